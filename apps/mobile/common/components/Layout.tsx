import type { ReactElement, ReactNode, Ref } from "react";
import { View, type ViewProps } from "react-native";
import { space } from "../theme";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
  ref?: Ref<View>;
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

const PAIR = { justifyContent: "flex-end", rowGap: 0 } as const;

interface PairProps {
  /** The least width that the words are left with. */
  least?: number;
  children: [words: ReactNode, aside: ReactNode];
}

/** Words, and an amount or a tag to their right. That moves to a line of its own before it would squeeze them. */
export function Pair({ least = 112, children: [words, aside] }: PairProps): ReactElement {
  return (
    <Row wrap style={PAIR}>
      <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: least }}>{words}</View>
      {aside}
    </Row>
  );
}
