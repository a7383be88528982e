import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { queryClient } from "../../services/queries";
import { restoreSession, useSession } from "../../services/session";
import { useColors } from "../../theme";
import { FONTS } from "../../theme/fonts";
import { QuestionHost } from "../Questions";
import { ToastHost } from "../Toasts";

void SplashScreen.preventAutoHideAsync();

export function RootShell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { restored, token } = useSession();
  const { page } = useColors();
  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ToastHost>
        <StatusBar style="auto" />
        <SafeAreaView edges={["top", "left", "right"]} style={{ flex: 1, backgroundColor: page }}>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
            <Stack.Protected guard={token !== null}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={token === null}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
          </Stack>
        </SafeAreaView>
        <QuestionHost />
      </ToastHost>
    </QueryClientProvider>
  );
}
