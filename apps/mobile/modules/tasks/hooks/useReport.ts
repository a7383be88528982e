import type { NewTaskUpdate } from "@bqs/domain/tasks";
import { useTranslation } from "react-i18next";
import { showToast } from "@/common/components";
import { refreshAll } from "@/common/services";
import { taskService } from "./useTasks";

export type Report = Partial<Omit<NewTaskUpdate, "taskId">>;

/** Sends an update and says what became of it. It resolves once the screen holds the new state. */
export function useReport(taskId: string): (report: Report) => Promise<void> {
  const { t } = useTranslation();
  return async (report) => {
    const { unappliedReason } = await taskService.report({ note: "", ...report, taskId });
    if (unappliedReason) showToast(t(`tasks.unapplied.${unappliedReason}`), "danger");
    else showToast(t("common.saved"));
    await refreshAll();
  };
}
