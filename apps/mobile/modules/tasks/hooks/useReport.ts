import { newTaskUpdate, type NewTaskUpdate, type Task } from "@bqs/domain/tasks";
import { useTranslation } from "react-i18next";
import { showToast } from "@/common/components";
import { isOffline } from "@/common/services/connection";
import { enqueue } from "@/common/services/queue";

export type Report = Partial<Omit<NewTaskUpdate, "taskId">>;

/** Queues an update. It resolves once that is on disk and on screen. */
export function useReport(task: Task): (report: Report, photoUri?: string) => Promise<void> {
  const { t } = useTranslation();
  return async (report, photoUri) => {
    const body = newTaskUpdate.parse({ ...report, taskId: task.id });
    await enqueue({ kind: "taskUpdate", body, taskTitle: task.title, projectId: task.projectId }, photoUri);
    showToast(t(isOffline() ? "common.savedHere" : "common.saved"));
  };
}
