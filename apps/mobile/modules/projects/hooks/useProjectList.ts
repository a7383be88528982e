import type { Project, ProjectCounts, ProjectPage } from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import { useServerList, type ServerList } from "@/common/services";

const FILTER_QUERIES = {
  active: { status: "active" },
  toPlan: { status: "active" },
  overdue: { overdue: true },
  blocked: { blocked: true },
  completed: { status: "completed" },
  cancelled: { status: "cancelled" },
  archived: { archived: true },
};
export type ProjectFilter = keyof typeof FILTER_QUERIES;
export const PROJECT_FILTERS = Object.keys(FILTER_QUERIES) as ProjectFilter[];

const WAITING_ABOVE_ACTIVE = 3;

interface ProjectList {
  list: Omit<ServerList<Project | Quotation>, "first">;
  counts?: Partial<Record<ProjectFilter, number>> & ProjectCounts;
}

/** The first few quotations that wait for a plan also lead the active projects, so none is overlooked. */
export function useProjectList(filter: ProjectFilter, q: string): ProjectList {
  const projects = useServerList<Project, ProjectPage>("/projects", { ...FILTER_QUERIES[filter], q });
  const waiting = useServerList<Quotation>("/quotations", { unplanned: true, q });
  const leading = filter === "active" ? waiting.items.slice(0, WAITING_ABOVE_ACTIVE) : [];
  return {
    list: filter === "toPlan" ? waiting : { ...projects, items: [...leading, ...projects.items] },
    counts: projects.first?.counts,
  };
}
