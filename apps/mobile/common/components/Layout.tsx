import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "../theme";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Col({ gap = "md", grow, style, ...props }: Props): ReactElement {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1, minWidth: 0 }, style]} {...props} />;
}

export function Row({
  gap = "sm",
  between,
  wrap,
  top,
  style,
  ...props
}: Props & { between?: boolean; wrap?: boolean; top?: boolean }): ReactElement {
  return (
    <Col
      gap={gap}
      style={[
        { flexDirection: "row", alignItems: top ? "flex-start" : "center" },
        between && { justifyContent: "space-between" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...props}
    />
  );
}
