import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { useConnection } from "../services/connection";
import { lift, radius, size, space, useColors } from "../theme";
import { Txt } from "./Txt";

interface Content {
  message: string;
  tone: "success" | "danger";
}

const OFFLINE_BARS_HEIGHT = space.xxl + size.target;

// Given a second wrapper, the library runs an animation that shows nothing and that browsers warn of.
const useToast = createToastHook(View, null);
const useLatest = create<{ count: number; content?: Content }>(() => ({ count: 0 }));

export function showToast(message: string, tone: Content["tone"] = "success"): void {
  useLatest.setState(({ count }) => ({ count: count + 1, content: { message, tone } }));
}

const endToast = (): void => useLatest.setState({ content: undefined });

function Toast({ message, tone }: Content): ReactElement {
  useEffect(() => {
    const timer = setTimeout(endToast, tone === "danger" ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [tone]);
  const backgroundColor = useColors()[tone];
  const { top } = useSafeAreaInsets();
  const { isOffline } = useConnection();
  // The library keeps clear of the status bar everywhere else.
  const marginTop = (Platform.OS === "android" ? top : 0) + (isOffline ? OFFLINE_BARS_HEIGHT : 0);
  // The library's full-width strip swallows taps in a browser, so the toast hangs from one of no height.
  return (
    <View style={styles.anchor}>
      <View role="alert" style={[styles.toast, { backgroundColor, marginTop }]}>
        <Txt type="label" color="onTone" center>
          {message}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { width: 280, height: 0, pointerEvents: "none" },
  toast: {
    ...lift,
    position: "absolute",
    top: space.sm,
    width: "100%",
    padding: space.md,
    borderRadius: radius.sm,
  },
});

function ShowOnMount({ content }: { content: Content }): null {
  const { show } = useToast();
  useEffect(() => {
    show({ placement: "top", duration: null, render: () => <Toast {...content} /> });
  }, [show, content]);
  return null;
}

/** The app has one, and on a phone so has each layer that covers it. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const { count, content } = useLatest();
  return (
    <OverlayProvider>
      {children}
      {/* The library removes a toast only after that animation, so each one goes with its provider. */}
      {content && (
        <ToastProvider key={count}>
          <ShowOnMount content={content} />
        </ToastProvider>
      )}
    </OverlayProvider>
  );
}
