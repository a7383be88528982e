import { useRef, useState, type ReactElement } from "react";
import { View, type KeyboardAvoidingViewProps } from "react-native";
import { KeyboardRoom } from "../platform/KeyboardRoom";

/** Fills its parent, and gives way to the keyboard. */
export function AboveKeyboard({ style, children, enabled }: KeyboardAvoidingViewProps): ReactElement {
  const frame = useRef<View>(null);
  // The keyboard is placed on the screen, so whatever stands above this view counts: the status bar, a banner.
  const [top, setTop] = useState(0);
  const findTop = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _left, pageY) => setTop(pageY));
  return (
    <View ref={frame} onLayout={findTop} style={style}>
      <KeyboardRoom keyboardVerticalOffset={top} enabled={enabled} style={{ flex: 1 }}>
        {children}
      </KeyboardRoom>
    </View>
  );
}
