import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { lift, radius, size, space, themedStyles, useColors, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Col, Row } from "./Layout";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

interface CardProps {
  /** Colours the left edge. */
  edge?: Tone;
  /** For a row of three lines, so that six fit on a phone. */
  dense?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ edge, dense, onPress, style, children }: CardProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const look = [
    styles.card,
    dense && styles.dense,
    edge && { borderLeftWidth: 4, borderLeftColor: colors[edge] },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

export function Section({
  title,
  aside,
  children,
}: {
  title?: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Card style={useStyles().section}>
      {title ? (
        <Row between>
          <Txt type="subheading" role="heading">
            {title}
          </Txt>
          {aside}
        </Row>
      ) : null}
      {children}
    </Card>
  );
}

export function IconDisc({ icon, tone = "brand" }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View style={[useStyles().disc, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Icon name={icon} color={tone} size={18} />
    </View>
  );
}

export function FactRow({
  icon,
  label,
  value,
  onPress,
}: {
  icon: IconName;
  label: string;
  value: string;
  onPress?(): void;
}): ReactElement {
  const content = (
    <Row gap="md" style={{ minHeight: size.target }}>
      <IconDisc icon={icon} />
      <Col gap="hair" grow>
        <Txt type="caption" color="softInk">
          {label}
        </Txt>
        <Txt color={onPress ? "brand" : "ink"}>{value}</Txt>
      </Col>
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

export function Tag({ label, tone = "neutral" }: { label: string; tone?: Tone }): ReactElement {
  return (
    <View style={[useStyles().tag, { backgroundColor: useColors()[`${tone}Soft`] }]}>
      <Txt type="caption" color={tone}>
        {label}
      </Txt>
    </View>
  );
}

export function Notice({ text, tone = "warning" }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[useStyles().notice, { backgroundColor: useColors()[`${tone}Soft`] }]}
    >
      <Txt type="label" color={tone}>
        {text}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...lift,
    backgroundColor: colors.card,
    borderRadius: radius.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    gap: space.xs,
  },
  dense: { paddingVertical: space.sm, gap: space.hair },
  section: { paddingVertical: space.lg, gap: space.md },
  disc: { width: 36, height: 36, borderRadius: radius.round, alignItems: "center", justifyContent: "center" },
  tag: {
    maxWidth: "100%",
    borderRadius: radius.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
  },
  notice: { borderRadius: radius.sm, padding: space.md },
}));
