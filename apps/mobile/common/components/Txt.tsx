import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { TYPE, useColors, type ColorName, type TypeName } from "../theme";

interface Props extends TextProps {
  type?: TypeName;
  color?: ColorName;
  center?: boolean;
  /** A number: its digits line up, and it never gives way to its neighbours. */
  figure?: boolean;
}

export function Txt({ type = "body", color = "ink", center, figure, style, ...props }: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={TYPE[type].maxScale}
      style={[
        TYPE[type].style,
        { color: useColors()[color], flexShrink: figure ? 0 : 1 },
        center && { textAlign: "center" },
        figure && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
