import { SKETCH_STROKE, sketchOpening } from "@bqs/domain/quotations";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useColors } from "@/common/theme";

interface Props {
  widthMm?: number | null;
  heightMm?: number | null;
  /** The side of the square that it is drawn in. */
  size?: number;
}

/** An opening drawn to proportion. It draws nothing without both sizes. */
export function OpeningSketch({ widthMm, heightMm, size = 44 }: Props): ReactNode {
  const colors = useColors();
  if (!widthMm || !heightMm) return null;
  const { frame, pane } = sketchOpening(widthMm, heightMm, size);
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect {...frame} fill="none" stroke={colors.brand} strokeWidth={SKETCH_STROKE} />
        <Rect {...pane} fill={colors.brandSoft} stroke={colors.brand} strokeWidth={SKETCH_STROKE / 2} />
      </Svg>
    </View>
  );
}
