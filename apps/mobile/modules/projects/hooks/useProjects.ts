import type { NewProject, Plan, ProjectChanges, ProjectDetail } from "@bqs/domain/projects";
import type { Business, Step } from "@bqs/domain/settings";
import type { Task, Workload } from "@bqs/domain/tasks";
import type { UseQueryResult } from "@tanstack/react-query";
import { api, useServerData, useServerList } from "@/common/services";

export const projectService = {
  create: (project: NewProject): Promise<ProjectDetail> => api.post("/projects", project),
  change: (id: string, changes: ProjectChanges): Promise<ProjectDetail> =>
    api.patch(`/projects/${id}`, changes),
  shift: (id: string, days: number): Promise<ProjectDetail> => api.post(`/projects/${id}/shift`, { days }),
  saveSteps: (steps: Step[]): Promise<Business> => api.patch("/settings", { steps }),
};

export const useProject = (id: string): UseQueryResult<ProjectDetail> => useServerData(`/projects/${id}`);

export const usePlan = (quotationId: string): UseQueryResult<Plan> =>
  useServerData(`/quotations/${quotationId}/plan`);

export const useArchivedTasks = (projectId: string): Task[] =>
  useServerList<Task>("/tasks", { projectId, archived: true }).items;

export const usePeople = (): UseQueryResult<Workload> => useServerData("/workload");
