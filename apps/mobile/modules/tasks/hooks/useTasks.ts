import type { Page } from "@bqs/domain/common";
import type {
  NewTask,
  NewTaskUpdate,
  Reassignment,
  Task,
  TaskChanges,
  TaskDetail,
  TaskUpdate,
  Workload,
} from "@bqs/domain/tasks";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { api, useServerData, useServerList, useUser, type ServerList } from "@/common/services";

export const taskService = {
  add: (task: NewTask): Promise<Task> => api.post("/tasks", task),
  change: (id: string, changes: TaskChanges): Promise<Task> => api.patch(`/tasks/${id}`, changes),
  reassign: (reassignment: Reassignment): Promise<Page<Task>> => api.post("/tasks/reassign", reassignment),
  report: (update: NewTaskUpdate): Promise<TaskUpdate> => api.post("/task-updates", update),
};

export const useTask = (id: string): UseQueryResult<TaskDetail> => useServerData(`/tasks/${id}`);

export const useWorkload = (day?: string): UseQueryResult<Workload> =>
  useServerData("/workload", { day: day || undefined });

/** Open tasks by due date, then the done ones, latest first. */
export function useMyTasks(): Omit<ServerList<Task>, "first"> {
  const assigneeId = useUser().id;
  const open = useServerList<Task>("/tasks", { assigneeId, open: true });
  const done = useServerList<Task>("/tasks", { assigneeId, status: "done" });
  const items = useMemo(() => {
    // The two lists refresh apart, so a task can be in both for a moment.
    const openIds = new Set(open.items.map((task) => task.id));
    return [...open.items, ...done.items.filter((task) => !openIds.has(task.id))];
  }, [open.items, done.items]);
  return {
    items,
    isPending: open.isPending || done.isPending,
    error: open.error ?? done.error,
    refetch: () => Promise.all([open.refetch(), done.refetch()]),
    hasMore: open.hasMore || done.hasMore,
    loadMore: open.hasMore ? open.loadMore : done.loadMore,
  };
}
