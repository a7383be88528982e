export const PROJECT_STATUSES = ["active", "completed", "cancelled"] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export interface ProjectStanding {
  status: ProjectStatus;
  taskCount: number;
  openTasks: number;
  quotationWithdrawn: boolean;
}

/** Why the owner cannot move the project to `status`, or nothing if they can. */
export function statusObstacle(project: ProjectStanding, status: ProjectStatus): string | undefined {
  if (status === project.status || status === "cancelled") return undefined;
  if (project.quotationWithdrawn) return "Its quotation was withdrawn, so the project stays cancelled.";
  if (status === "active") return undefined;
  if (project.status === "cancelled") return "Reopen the project before completing it.";
  if (project.taskCount === 0) return "A project with no tasks cannot be completed.";
  return project.openTasks > 0 ? "Finish or archive the open tasks first." : undefined;
}
