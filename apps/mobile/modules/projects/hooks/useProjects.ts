import type { NewProject, Plan, ProjectChanges, ProjectDetail } from "@bqs/domain/projects";
import type { Business, Step } from "@bqs/domain/settings";
import type { PersonWorkload, Task } from "@bqs/domain/tasks";
import type { UseQueryResult } from "@tanstack/react-query";
import { api, useServerData, useServerList, type ServerList } from "@/common/services";

export const projectService = {
  create: (project: NewProject): Promise<ProjectDetail> => api.post("/projects", project),
  change: (id: string, changes: ProjectChanges): Promise<ProjectDetail> =>
    api.patch(`/projects/${id}`, changes),
  shift: (id: string, days: number): Promise<ProjectDetail> => api.post(`/projects/${id}/shift`, { days }),
  reorder: (id: string, taskIds: string[]): Promise<ProjectDetail> =>
    api.put(`/projects/${id}/task-order`, { taskIds }),
  saveSteps: (steps: Step[]): Promise<Business> => api.patch("/settings", { steps }),
};

export const useProject = (id: string): UseQueryResult<ProjectDetail> => useServerData(`/projects/${id}`);

export const usePlan = (quotationId: string): UseQueryResult<Plan> =>
  useServerData(`/quotations/${quotationId}/plan`);

export const useArchivedTasks = (projectId: string): Task[] =>
  useServerList<Task>("/tasks", { projectId, archived: true }).items;

/** Short pages, since each person comes with their tasks. */
export const usePeople = (): ServerList<PersonWorkload> => useServerList("/workload", { limit: 10 });
