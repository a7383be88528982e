import { useEffect, useState, type ReactElement } from "react";
import { Keyboard, KeyboardAvoidingView, Platform, type KeyboardAvoidingViewProps } from "react-native";

/**
 * Pads its content by what the keyboard covers. Android reports a closed keyboard as standing the
 * height of the system bars above the screen's edge, so there the padding is switched off with it.
 */
export function KeyboardRoom({ enabled = true, ...props }: KeyboardAvoidingViewProps): ReactElement {
  const [hasClosed, setHasClosed] = useState(false);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const listeners = [
      Keyboard.addListener("keyboardDidShow", () => setHasClosed(false)),
      Keyboard.addListener("keyboardDidHide", () => setHasClosed(true)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled && !hasClosed} {...props} />;
}
