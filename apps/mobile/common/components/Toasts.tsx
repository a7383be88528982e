import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { lift, radius, space, useColors } from "../theme";
import { Txt } from "./Txt";

type ToastTone = "success" | "danger";

// Without a second wrapper the library never removes a toast.
const useToast = createToastHook(View, View);
let host: ReturnType<typeof useToast> | undefined;

export function showToast(message: string, tone: ToastTone = "success"): void {
  host?.closeAll();
  host?.show({
    placement: "top",
    duration: tone === "danger" ? 6000 : 2500,
    render: () => <Toast message={message} tone={tone} />,
  });
}

function Toast({ message, tone }: { message: string; tone: ToastTone }): ReactElement {
  const backgroundColor = useColors()[tone];
  // The library's full-width strip swallows taps in a browser, so the toast hangs from one of no height.
  return (
    <View style={styles.anchor}>
      <View role="alert" style={[styles.toast, { backgroundColor }]}>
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
    host = toast;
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
