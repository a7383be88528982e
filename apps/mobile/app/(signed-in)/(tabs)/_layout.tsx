import type { ReactElement } from "react";
import { TabsShell } from "@/common/components/shell/TabsShell";
import { AlertBell } from "@/modules/alerts";

export default function TabsLayout(): ReactElement {
  return <TabsShell bell={<AlertBell />} />;
}
