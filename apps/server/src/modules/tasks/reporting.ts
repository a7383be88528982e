import { actionTime } from "@bqs/domain/common";
import {
  DONE,
  statusAt,
  type NewTaskUpdate,
  type Task,
  type TaskUpdate,
  type UnappliedReason,
} from "@bqs/domain/tasks";
import type { WriteContext } from "../../common/context";
import { ifGiven, newId, toBit } from "../../common/database/columns";
import { found } from "../../common/errors";
import { alertOwners } from "../alerts";
import { toUpdate } from "./history";
import { recordSizes } from "./openings";
import { rollUp } from "./projectRollUp";
import { fetchTasks, tasksOfBusiness } from "./queries";

/** A former assignee may have done the work before hearing of the change, so their report is kept. */
async function reportableTask(context: WriteContext, id: string): Promise<Task> {
  const { db, caller } = context;
  let selection = tasksOfBusiness(context).where("tasks.id", "=", id);
  if (caller.role !== "owner") {
    const hadIt = db
      .selectFrom("formerAssignees")
      .select("taskId")
      .where("taskId", "=", id)
      .where("userId", "=", caller.id);
    selection = selection.where((task) =>
      task.or([task("tasks.assigneeId", "=", caller.id), task.exists(hadIt)]),
    );
  }
  const [task] = await fetchTasks(context, selection);
  return found(task, "That task");
}

function whyClosed({ caller }: WriteContext, task: Task): UnappliedReason | null {
  if (task.cancelled) return "cancelled";
  if (task.archived) return "archived";
  return caller.role === "owner" || caller.id === task.assigneeId ? null : "reassigned";
}

async function setLaterByAnother({ db, caller }: WriteContext, taskId: string, at: string): Promise<boolean> {
  const later = await db
    .selectFrom("taskUpdates")
    .select("id")
    .where("taskId", "=", taskId)
    .where("at", ">", at)
    .where("userId", "!=", caller.id)
    .where("applied", "=", 1)
    .where("progress", "is not", null)
    .limit(1)
    .executeTakeFirst();
  return later !== undefined;
}

async function applyToTask(context: WriteContext, task: Task, update: NewTaskUpdate): Promise<void> {
  const { progress = task.progress } = update;
  const blocked = progress < DONE && (update.blocked ?? task.blocked);
  const reason = update.blocked ? update.note : task.blockedNote;
  await context.db
    .updateTable("tasks")
    .set({
      progress,
      status: statusAt(progress),
      blocked: toBit(blocked),
      blockedNote: blocked ? reason : "",
    })
    .where("id", "=", task.id)
    .execute();
  if (blocked && reason !== task.blockedNote) {
    const alert = { kind: "task_blocked", refId: task.id, subject: task.title, detail: reason } as const;
    await alertOwners(context, alert, { except: context.caller.id });
  }
}

export async function reportOnTask(context: WriteContext, update: NewTaskUpdate): Promise<TaskUpdate> {
  const { db, caller, now } = context;
  const { progress, measured = [] } = update;
  const task = await reportableTask(context, update.taskId);
  const at = actionTime(update.at, now);
  const closed = whyClosed(context, task);
  const superseded = progress !== undefined && (await setLaterByAnother(context, task.id, at));
  const unappliedReason = closed ?? (superseded ? "superseded" : null);
  const applied = unappliedReason === null;

  if (applied) await applyToTask(context, task, update);
  // Someone else's newer progress says nothing against a measurement.
  if (!closed && measured.length > 0) await recordSizes(context, task, measured, at);
  const row = await db
    .insertInto("taskUpdates")
    .values({
      id: newId(),
      taskId: task.id,
      projectId: task.projectId,
      userId: caller.id,
      progress: progress ?? null,
      previousProgress: task.progress,
      note: update.note,
      blocked: ifGiven(update.blocked, toBit) ?? null,
      measured: JSON.stringify(measured),
      applied: toBit(applied),
      unappliedReason,
      at,
      receivedAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const workChanged = applied && progress !== undefined && progress !== task.progress;
  await rollUp(context, task.projectId, { workChanged });
  return toUpdate({ ...row, taskTitle: task.title, userName: caller.name });
}
