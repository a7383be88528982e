import { Tabs } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useColors } from "../../theme";
import { gateByRole } from "./RoleGate";
import { TabStrip } from "./TabStrip";
import { TopBar } from "./TopBar";

export function TabsShell({ bell }: { bell: ReactNode }): ReactElement {
  const backgroundColor = useColors().page;
  return (
    <View style={{ flex: 1, backgroundColor }}>
      <TopBar bell={bell} />
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={gateByRole}
        tabBar={(props) => <TabStrip {...props} />}
      />
    </View>
  );
}
