import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { radius, size, space, useColors, type ColorName, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Txt } from "./Txt";

export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  kind?: "solid" | "soft" | "plain";
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row. */
  grow?: boolean;
}

export function ActionButton({
  label,
  onPress,
  kind = "solid",
  tone = "brand",
  icon,
  busy,
  disabled,
  grow,
}: Props): ReactElement {
  const colors = useColors();
  const ink = kind === "solid" ? "onTone" : tone;
  const backgroundColor = { solid: colors[tone], soft: colors[`${tone}Soft`], plain: undefined }[kind];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor }, grow && styles.grow]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon name={icon} color={ink} size={20} />}
      <Txt type="strong" color={ink} center>
        {label}
      </Txt>
    </Touchable>
  );
}

export function IconButton({
  icon,
  color,
  ...props
}: Action & { icon: IconName; color?: ColorName; disabled?: boolean }): ReactElement {
  return (
    <Touchable {...props} style={styles.icon}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: "row",
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: { ...centred, width: size.target, height: size.target },
});
