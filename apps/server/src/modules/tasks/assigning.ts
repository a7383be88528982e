import { addDays, fold, LIMITS } from "@bqs/domain/common";
import type { NewTask, PlannedTask, Reassignment, Task, TaskChanges } from "@bqs/domain/tasks";
import type { WriteContext } from "../../common/context";
import { ifGiven, newId, toBit } from "../../common/database/columns";
import { precompiled } from "../../common/database/precompiled";
import { insertRow, updateRow } from "../../common/database/rows";
import { conflict, found, notFound } from "../../common/errors";
import { alertUser } from "../alerts";
import { openingsOf, requireLines } from "./openings";
import { projectRow, rollUp } from "./projectRollUp";
import { fetchTasks, getTask, someTasks, tasksOfProject } from "./queries";

const storeLineIds = (lineIds: string[] | null | undefined): string | null =>
  lineIds?.length ? JSON.stringify([...new Set(lineIds)]) : null;

const member = precompiled((db, { businessId, id }: { businessId: string; id: string }) =>
  db.selectFrom("users").select(["name", "active"]).where("id", "=", id).where("businessId", "=", businessId),
);

async function requireAssignees({ db, caller }: WriteContext, ids: readonly string[]): Promise<void> {
  for (const id of new Set(ids)) {
    const [person] = await member(db, { businessId: caller.businessId, id });
    const { name, active } = found(person, "That person");
    if (!active) throw conflict("inactive", `${name} is deactivated. Choose someone else.`, "assigneeId");
  }
}

function requireRoom(taskCount: number): void {
  if (taskCount > LIMITS.tasks)
    throw conflict("too_many_tasks", `A project can have at most ${LIMITS.tasks} tasks.`);
}

async function tellAssignee(
  context: WriteContext,
  { id, title, assigneeId }: Pick<Task, "id" | "title" | "assigneeId">,
  projectTitle: string,
): Promise<void> {
  if (assigneeId === context.caller.id) return;
  await alertUser(context, assigneeId, {
    kind: "task_assigned",
    refId: id,
    subject: title,
    detail: projectTitle,
  });
}

/** Tasks without a position go to the end, in the order given. Returns their ids. */
export async function addTasks(
  context: WriteContext,
  projectId: string,
  tasks: readonly PlannedTask[],
): Promise<string[]> {
  const project = await projectRow(context, projectId);
  if (project.status === "cancelled")
    throw conflict("cancelled", "This project is cancelled. Reopen it to add tasks.");
  if (tasks.length === 0) return [];
  const existing = await tasksOfProject(context, projectId);
  requireRoom(existing.length + tasks.length);
  await requireAssignees(
    context,
    tasks.map((task) => task.assigneeId),
  );
  const covered = tasks.flatMap((task) => task.lineIds ?? []);
  if (covered.length > 0) requireLines(await openingsOf(context, projectId), covered);

  const nextPosition = (existing.at(-1)?.position ?? -1) + 1;
  const rows = tasks.map(({ title, assigneeId, dueDate, position, lineIds }, index) => ({
    id: newId(),
    businessId: project.businessId,
    projectId,
    assigneeId,
    title,
    dueDate,
    status: "todo" as const,
    progress: 0,
    position: position ?? nextPosition + index,
    lineIds: storeLineIds(lineIds),
    blocked: toBit(false),
    blockedNote: "",
    open: toBit(true),
    archived: toBit(false),
    createdAt: context.now,
    search: fold(title),
  }));
  for (const row of rows) {
    await insertRow(context.db, "tasks", row);
    await tellAssignee(context, row, project.title);
  }
  await rollUp(context, projectId, { workChanged: true });
  return rows.map((row) => row.id);
}

export async function addTask(context: WriteContext, { projectId, ...task }: NewTask): Promise<Task> {
  const [id] = await addTasks(context, projectId, [task]);
  return getTask(context, found(id, "That task"));
}

async function handOver(context: WriteContext, tasks: readonly Task[], assigneeId: string): Promise<void> {
  const moving = tasks.filter((task) => task.assigneeId !== assigneeId);
  if (moving.length === 0) return;
  await requireAssignees(context, [assigneeId]);
  await context.db
    .insertInto("formerAssignees")
    .values(moving.map((task) => ({ taskId: task.id, userId: task.assigneeId })))
    .onConflict((known) => known.doNothing())
    .execute();
  await context.db
    .updateTable("tasks")
    .set({ assigneeId })
    .where(
      "id",
      "in",
      moving.map((task) => task.id),
    )
    .execute();
  context.changed("tasks", ...moving.map((task) => task.assigneeId));
  for (const task of moving) await tellAssignee(context, { ...task, assigneeId }, task.projectTitle);
}

export async function changeTask(context: WriteContext, id: string, changes: TaskChanges): Promise<Task> {
  const task = await getTask(context, id);
  const { title = task.title, archived = task.archived, assigneeId, dueDate, position, lineIds } = changes;
  // A changed order may have dropped a line that the task already covers.
  const addedLines = lineIds?.filter((lineId) => !task.lineIds?.includes(lineId));
  if (addedLines) requireLines(await openingsOf(context, task.projectId), addedLines);
  if (task.archived && !archived) requireRoom((await tasksOfProject(context, task.projectId)).length + 1);
  await context.db
    .updateTable("tasks")
    .set({
      title,
      search: fold(title),
      dueDate,
      position,
      lineIds: ifGiven(lineIds, storeLineIds),
      archived: toBit(archived),
    })
    .where("id", "=", id)
    .execute();
  if (assigneeId) await handOver(context, [{ ...task, title }], assigneeId);
  context.changed("tasks", task.assigneeId);
  await rollUp(context, task.projectId, { workChanged: archived !== task.archived });
  return getTask(context, id);
}

export async function reassignTasks(
  context: WriteContext,
  { taskIds, assigneeId }: Reassignment,
): Promise<Task[]> {
  if (taskIds.length === 0) return [];
  const chosen = someTasks(context.db, context.caller.businessId).where("tasks.id", "in", taskIds);
  const tasks = await fetchTasks(context, chosen);
  if (tasks.length < new Set(taskIds).size) throw notFound("That task");
  await handOver(context, tasks, assigneeId);
  for (const projectId of new Set(tasks.map((task) => task.projectId)))
    await rollUp(context, projectId, { workChanged: false });
  return fetchTasks(context, chosen);
}

/** Moves the due date of every task that is not done by calendar days. */
export async function shiftOpenTasks(context: WriteContext, projectId: string, days: number): Promise<void> {
  const open = (await tasksOfProject(context, projectId)).filter((task) => task.status !== "done");
  for (const { id, dueDate } of open)
    await updateRow(context.db, "tasks", { id, dueDate: addDays(dueDate, days) });
  await rollUp(context, projectId, { workChanged: false });
}
