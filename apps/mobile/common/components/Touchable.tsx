import { useId, type ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { feelTap } from "../platform/device";
import { size } from "../theme";
import { isStrayTap } from "./strayTaps";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

const TARGET: ViewStyle = { minWidth: size.target, minHeight: size.target };
const PRESSED: ViewStyle = { opacity: 0.8, transform: [{ scale: 0.98 }] };

export function Touchable({ label, style, onPress, ...props }: Props): ReactElement {
  const control = `${useId()} ${label}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [TARGET, style, pressed && PRESSED, props.disabled && { opacity: 0.5 }]}
      onPress={(event) => {
        if (isStrayTap(control, event)) return;
        feelTap();
        onPress();
      }}
      {...props}
    />
  );
}
