import { DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { keepAppOffline } from "../../platform/offlineApp";
import { cacheRestored } from "../../services/cache/keepOnDisk";
import { queryClient } from "../../services/queryClient";
import { restoreSession, useSession } from "../../services/session";
import { useColors } from "../../theme";
import { FONTS } from "../../theme/fonts";
import { QuestionHost } from "../Questions";
import { ToastHost } from "../Toasts";

void SplashScreen.preventAutoHideAsync();

export function RootShell(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const { token } = useSession();
  const [restored, setRestored] = useState(false);
  const { page } = useColors();
  const ready = restored && (fontsLoaded || fontError !== null);
  useEffect(() => void restoreSession().finally(() => cacheRestored().then(() => setRestored(true))), []);
  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    keepAppOffline();
  }, [ready]);
  if (!ready) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ToastHost>
        <StatusBar style="auto" />
        <SafeAreaView edges={["top", "left", "right"]} style={{ flex: 1, backgroundColor: page }}>
          {/* Every navigator shows this behind a screen that is still loading. */}
          <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={token !== null}>
                <Stack.Screen name="(signed-in)" />
              </Stack.Protected>
              <Stack.Protected guard={token === null}>
                <Stack.Screen name="(signed-out)" />
              </Stack.Protected>
            </Stack>
          </ThemeProvider>
        </SafeAreaView>
        <QuestionHost />
      </ToastHost>
    </QueryClientProvider>
  );
}
