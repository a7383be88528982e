import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useConnection } from "../services/connection";
import { lift, radius, size, space, useColors } from "../theme";
import { Txt } from "./Txt";

type ToastTone = "success" | "danger";

const OFFLINE_BARS_HEIGHT = space.xxl + size.target;

// Without a second wrapper the library never removes a toast.
const useToast = createToastHook(View, View);
/** The app has one, and on a phone so has each layer that covers it. */
const hosts = new Set<ReturnType<typeof useToast>>();

export function showToast(message: string, tone: ToastTone = "success"): void {
  for (const host of hosts) {
    host.closeAll();
    host.show({
      placement: "top",
      // The library's own timer would outlive the toast.
      duration: null,
      render: ({ id }) => <Toast message={message} tone={tone} onEnd={() => host.close(id)} />,
    });
  }
}

function Toast({ message, tone, onEnd }: { message: string; tone: ToastTone; onEnd(): void }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(onEnd, tone === "danger" ? 6000 : 2500);
    return () => clearTimeout(timer);
  }, [tone, onEnd]);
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

function ToastLink(): null {
  const toast = useToast();
  useEffect(() => {
    hosts.add(toast);
    return () => void hosts.delete(toast);
  }, [toast]);
  return null;
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastLink />
        {children}
      </ToastProvider>
    </OverlayProvider>
  );
}
