import type { Page } from "@bqs/domain/common";
import { waitsOn, type Task, type TaskQuery } from "@bqs/domain/tasks";
import { sql, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";

export const OPEN_STATUSES = ["todo", "in_progress"] as const;

export type TaskRow = Row<"tasks"> & {
  projectTitle: string;
  projectStatus: Row<"projects">["status"];
  clientName: string;
  assigneeName: string;
};

export function tasksOfBusiness({ db, caller }: ReadContext) {
  return db
    .selectFrom("tasks")
    .innerJoin("projects", "projects.id", "tasks.projectId")
    .innerJoin("clients", "clients.id", "projects.clientId")
    .innerJoin("users", "users.id", "tasks.assigneeId")
    .where("tasks.businessId", "=", caller.businessId)
    .selectAll("tasks")
    .select([
      "projects.title as projectTitle",
      "projects.status as projectStatus",
      "clients.name as clientName",
      "users.name as assigneeName",
    ]);
}

export type TaskSelection = ReturnType<typeof tasksOfBusiness>;

export function visibleTasks(context: ReadContext): TaskSelection {
  const { role, id } = context.caller;
  const tasks = tasksOfBusiness(context);
  return role === "owner" ? tasks : tasks.where("tasks.assigneeId", "=", id);
}

/** The work that is still to be done, the soonest due first. */
export function openTasks(context: ReadContext): TaskSelection {
  return visibleTasks(context)
    .where("tasks.status", "in", OPEN_STATUSES)
    .where("tasks.archived", "=", 0)
    .where("projects.status", "!=", "cancelled")
    .orderBy("tasks.dueDate")
    .orderBy("tasks.id");
}

const readLineIds = (stored: string | null): string[] | null => (stored ? JSON.parse(stored) : null);

export async function toTasks({ db, today }: ReadContext, rows: readonly TaskRow[]): Promise<Task[]> {
  if (rows.length === 0) return [];
  const openSteps = await db
    .selectFrom("tasks")
    .select(["projectId", "position", "lineIds"])
    .where("projectId", "in", [...new Set(rows.map((row) => row.projectId))])
    .where("status", "!=", "done")
    .where("archived", "=", 0)
    .execute();
  const stepsByProject = new Map<string, Pick<Task, "position" | "lineIds">[]>();
  for (const { projectId, position, lineIds } of openSteps) {
    const steps = stepsByProject.get(projectId) ?? [];
    steps.push({ position, lineIds: readLineIds(lineIds) });
    stepsByProject.set(projectId, steps);
  }
  return rows.map((row) => {
    const lineIds = readLineIds(row.lineIds);
    const cancelled = row.projectStatus === "cancelled";
    const open = row.status !== "done" && !row.archived && !cancelled;
    return {
      ...row,
      lineIds,
      cancelled,
      archived: row.archived === 1,
      blocked: row.blocked === 1,
      overdue: open && row.dueDate < today,
      waiting: open && waitsOn({ position: row.position, lineIds }, stepsByProject.get(row.projectId) ?? []),
    };
  });
}

export async function fetchTasks(context: ReadContext, selection: TaskSelection): Promise<Task[]> {
  return toTasks(context, await selection.execute());
}

export async function getTask(context: ReadContext, id: string): Promise<Task> {
  const [task] = await fetchTasks(context, visibleTasks(context).where("tasks.id", "=", id));
  return found(task, "That task");
}

/** In the order of the work, without archived tasks. */
export function tasksOfProject(context: ReadContext, projectId: string): Promise<Task[]> {
  return fetchTasks(
    context,
    visibleTasks(context)
      .where("tasks.projectId", "=", projectId)
      .where("tasks.archived", "=", 0)
      .orderBy("tasks.position")
      .orderBy("tasks.id"),
  );
}

export async function listTasks(context: ReadContext, query: TaskQuery): Promise<Page<Task>> {
  const { projectId, assigneeId, status, open, overdue, blocked, dueFrom, dueTo, q } = query;
  let tasks = visibleTasks(context).where("tasks.archived", "=", toBit(query.archived));
  // A cancelled project's tasks are on nobody's list; the owner still finds them under the project.
  if (!projectId || open || context.caller.role !== "owner")
    tasks = tasks.where("projects.status", "!=", "cancelled");
  if (projectId) tasks = tasks.where("tasks.projectId", "=", projectId);
  if (assigneeId) tasks = tasks.where("tasks.assigneeId", "=", assigneeId);
  if (status) tasks = tasks.where("tasks.status", "=", status);
  if (open !== undefined) tasks = tasks.where("tasks.status", "in", open ? OPEN_STATUSES : ["done"]);
  if (blocked !== undefined) tasks = tasks.where("tasks.blocked", "=", toBit(blocked));
  if (dueFrom) tasks = tasks.where("tasks.dueDate", ">=", dueFrom);
  if (dueTo) tasks = tasks.where("tasks.dueDate", "<=", dueTo);
  if (q) tasks = tasks.where(matchesSearch(q, "tasks.search", "projects.search", "clients.search"));
  if (overdue !== undefined) {
    const late = sql<SqlBool>`(tasks.status in (${sql.join(OPEN_STATUSES)}) and tasks."dueDate" < ${context.today})`;
    tasks = tasks.where(overdue ? late : sql<SqlBool>`not ${late}`);
  }
  const direction = status === "done" ? "desc" : "asc";
  const page = await fetchPage(tasks, { by: ["tasks.dueDate", "tasks.id"], direction }, query);
  return { ...page, items: await toTasks(context, page.items) };
}
