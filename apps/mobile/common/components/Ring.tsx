import type { ReactElement } from "react";
import { CircularProgress } from "react-native-circular-progress";
import { useColors } from "../theme";
import { Txt } from "./Txt";

export function Ring({ percent, size = 44 }: { percent: number; size?: number }): ReactElement {
  const colors = useColors();
  return (
    <CircularProgress
      size={size}
      width={Math.floor(size / 12)}
      fill={percent}
      rotation={0}
      tintColor={percent === 100 ? colors.success : colors.brand}
      backgroundColor={colors.tintStrong}
    >
      {() => (
        <Txt type={size > 72 ? "strong" : "caption"} figure maxFontSizeMultiplier={1}>{`${percent}%`}</Txt>
      )}
    </CircularProgress>
  );
}
