import type { Page } from "@bqs/domain/common";
import type { NewTask, Reassignment, Task, TaskChanges, TaskDetail } from "@bqs/domain/tasks";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { api, useServerData, useServerList, useUser, type ServerList } from "@/common/services";

export const taskService = {
  add: (task: NewTask): Promise<Task> => api.post("/tasks", task),
  change: (id: string, changes: TaskChanges): Promise<Task> => api.patch(`/tasks/${id}`, changes),
  reassign: (reassignment: Reassignment): Promise<Page<Task>> => api.post("/tasks/reassign", reassignment),
};

export const useTask = (id: string): UseQueryResult<TaskDetail> => useServerData(`/tasks/${id}`);

/** Open tasks by due date, then the done ones, latest first. */
export function useMyTasks(): Omit<ServerList<Task>, "first"> {
  const assigneeId = useUser().id;
  const open = useServerList<Task>("/tasks", { assigneeId, open: true });
  const done = useServerList<Task>("/tasks", { assigneeId, status: "done" });
  const items = useMemo(() => {
    // The two lists refresh apart, so a task can be in both for a moment.
    const openIds = new Set(open.items.map((task) => task.id));
    const all = [...open.items, ...done.items.filter((task) => !openIds.has(task.id))];
    // A queued update can finish or reopen a task that its list still holds.
    const unfinished = all.filter((task) => task.status !== "done");
    unfinished.sort((first, second) => first.dueDate.localeCompare(second.dueDate));
    return [...unfinished, ...all.filter((task) => task.status === "done")];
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
