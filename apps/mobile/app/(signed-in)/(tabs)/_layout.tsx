import type { ReactElement } from "react";
import { TabsShell } from "@/common/components/shell/TabsShell";
import { AlertBell } from "@/modules/alerts";
import { useResumedUpdate } from "@/modules/tasks/hooks/useResumedUpdate";

export default function TabsLayout(): ReactElement {
  useResumedUpdate();
  return <TabsShell bell={<AlertBell />} />;
}
