import type { Day, Page } from "@bqs/domain/common";
import { waitsOn, type Task, type TaskQuery } from "@bqs/domain/tasks";
import { sql, type InferResult, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { inBusiness, toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import type { Db } from "../../common/database/types";
import { found } from "../../common/errors";

/** Written as the index of blocked tasks has it. */
export const isBlocked = sql<SqlBool>`tasks.blocked = 1`;

const isCancelled = sql<SqlBool>`(projects.status = 'cancelled')`;
const followsOpenTask = sql<SqlBool>`exists (select 1 from tasks as earlier
  where earlier."projectId" = tasks."projectId" and earlier.open = 1 and earlier.position < tasks.position)`;

export function taskRows(db: Db) {
  return db
    .selectFrom("tasks")
    .innerJoin("projects", "projects.id", "tasks.projectId")
    .innerJoin("clients", "clients.id", "projects.clientId")
    .innerJoin("users", "users.id", "tasks.assigneeId")
    .select([
      "tasks.id",
      "projectId",
      "assigneeId",
      "tasks.title",
      "dueDate",
      "tasks.status",
      "tasks.progress",
      "position",
      "lineIds",
      "blocked",
      "blockedNote",
      "open",
      "tasks.archived",
      "tasks.createdAt",
      "projects.title as projectTitle",
      isCancelled.as("cancelled"),
      "clients.name as clientName",
      "users.name as assigneeName",
      followsOpenTask.as("followsOpenTask"),
    ]);
}

export type TaskSelection = ReturnType<typeof taskRows>;
export type TaskRow = InferResult<TaskSelection>[number];

/** For a query that ids, a project or some people narrow down. */
export const someTasks = (db: Db, businessId: string): TaskSelection =>
  taskRows(db).where(inBusiness("tasks", businessId));

const readLineIds = (stored: string | null): string[] | null => (stored ? JSON.parse(stored) : null);

/** Each field is named because spreading a row takes longer than reading it from the database. */
function toTask(row: TaskRow, today: Day): Task {
  return {
    id: row.id,
    projectId: row.projectId,
    projectTitle: row.projectTitle,
    clientName: row.clientName,
    assigneeId: row.assigneeId,
    assigneeName: row.assigneeName,
    title: row.title,
    dueDate: row.dueDate,
    status: row.status,
    progress: row.progress,
    position: row.position,
    lineIds: readLineIds(row.lineIds),
    blocked: row.blocked === 1,
    blockedNote: row.blockedNote,
    waiting: Boolean(row.open && row.followsOpenTask),
    overdue: row.open === 1 && row.dueDate < today,
    cancelled: Boolean(row.cancelled),
    archived: row.archived === 1,
    createdAt: row.createdAt,
  };
}

export async function toTasks({ db, today }: ReadContext, rows: readonly TaskRow[]): Promise<Task[]> {
  const tasks = rows.map((row) => toTask(row, today));
  // A task that covers only some lines waits only for an earlier one that shares a line with it.
  const partial = tasks.filter(({ waiting, lineIds }) => waiting && lineIds);
  if (partial.length === 0) return tasks;
  const stored = await db
    .selectFrom("tasks")
    .select(["projectId", "position", "lineIds"])
    .where("projectId", "in", [...new Set(partial.map(({ projectId }) => projectId))])
    .where("open", "=", 1)
    .execute();
  const steps = stored.map((step) => ({ ...step, lineIds: readLineIds(step.lineIds) }));
  for (const task of partial) {
    task.waiting = waitsOn(
      task,
      steps.filter(({ projectId }) => projectId === task.projectId),
    );
  }
  return tasks;
}

export async function fetchTasks(context: ReadContext, selection: TaskSelection): Promise<Task[]> {
  return toTasks(context, await selection.execute());
}

interface Within {
  businessId: string;
  id: string;
}

const taskById = precompiled((db, { businessId, id }: Within) =>
  someTasks(db, businessId).where("tasks.id", "=", id),
);

/** Whoever it is assigned to. */
export async function findTask(context: ReadContext, id: string): Promise<Task | undefined> {
  const rows = await taskById(context.db, { businessId: context.caller.businessId, id });
  return (await toTasks(context, rows))[0];
}

export const maySee = ({ caller }: ReadContext, task: Pick<Task, "assigneeId">): boolean =>
  caller.role === "owner" || caller.id === task.assigneeId;

export async function getTask(context: ReadContext, id: string): Promise<Task> {
  const task = await findTask(context, id);
  return found(task && maySee(context, task) ? task : undefined, "That task");
}

const tasksByProject = precompiled((db, { businessId, id }: Within) =>
  someTasks(db, businessId)
    .where("tasks.projectId", "=", id)
    .where("tasks.archived", "=", 0)
    .orderBy("tasks.position")
    .orderBy("tasks.id"),
);

/** In the order of the work, without archived tasks. */
export async function tasksOfProject(context: ReadContext, projectId: string): Promise<Task[]> {
  const rows = await tasksByProject(context.db, { businessId: context.caller.businessId, id: projectId });
  return (await toTasks(context, rows)).filter((task) => maySee(context, task));
}

export async function listTasks(context: ReadContext, query: TaskQuery): Promise<Page<Task>> {
  const { db, caller, today } = context;
  const { projectId, assigneeId, archived, status, open, overdue, blocked, dueFrom, dueTo, q } = query;
  const isOwner = caller.role === "owner";
  let tasks =
    projectId || assigneeId || !isOwner
      ? someTasks(db, caller.businessId)
      : taskRows(db).where("tasks.businessId", "=", caller.businessId);
  if (!isOwner) tasks = tasks.where("tasks.assigneeId", "=", caller.id);

  // A cancelled project's tasks are on nobody's list; the owner still finds them under the project.
  const withCancelled = projectId && !open && isOwner;
  const undone = open || overdue || blocked || (status && status !== "done");
  if (undone && !archived && !withCancelled) tasks = tasks.where("open", "=", 1);
  else tasks = tasks.where("tasks.archived", "=", toBit(archived));
  if (!withCancelled) tasks = tasks.where(sql<SqlBool>`not ${isCancelled}`);

  if (projectId) tasks = tasks.where("tasks.projectId", "=", projectId);
  if (assigneeId) tasks = tasks.where("tasks.assigneeId", "=", assigneeId);
  if (status) tasks = tasks.where("tasks.status", "=", status);
  if (open !== undefined) tasks = tasks.where("tasks.status", open ? "!=" : "=", "done");
  if (blocked !== undefined) tasks = tasks.where(blocked ? isBlocked : sql<SqlBool>`not (${isBlocked})`);
  if (dueFrom) tasks = tasks.where("tasks.dueDate", ">=", dueFrom);
  if (dueTo) tasks = tasks.where("tasks.dueDate", "<=", dueTo);
  if (q) tasks = tasks.where(matchesSearch(q, "tasks.search", "projects.search", "clients.search"));
  if (overdue !== undefined) {
    const late = sql<SqlBool>`(tasks.open = 1 and tasks."dueDate" < ${today})`;
    tasks = tasks.where(overdue ? late : sql<SqlBool>`not ${late}`);
  }
  const direction = status === "done" ? "desc" : "asc";
  const page = await fetchPage(tasks, { by: ["tasks.dueDate", "tasks.id"], direction }, query);
  return { items: await toTasks(context, page.items), nextCursor: page.nextCursor };
}
