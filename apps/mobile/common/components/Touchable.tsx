import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { feelTap } from "../platform/device";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const PRESSED: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export function Touchable({ label, style, onPress, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && PRESSED, props.disabled && { opacity: 0.5 }]}
      onPress={() => {
        feelTap();
        onPress();
      }}
      {...props}
    />
  );
}
