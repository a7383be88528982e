import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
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
  return (
    <View
      role="alert"
      style={{
        ...lift,
        backgroundColor,
        maxWidth: 280,
        margin: space.sm,
        padding: space.md,
        borderRadius: radius.sm,
      }}
    >
      <Txt type="label" color="onTone">
        {message}
      </Txt>
    </View>
  );
}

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
