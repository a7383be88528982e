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
import { ifChanged, ifGiven, newId, toBit } from "../../common/database/columns";
import { precompiled } from "../../common/database/precompiled";
import { insertRow, updateRow } from "../../common/database/rows";
import { found } from "../../common/errors";
import { alertOwners } from "../alerts";
import { toUpdate } from "./history";
import { recordSizes } from "./openings";
import type { Photo } from "./photoProcessing";
import { storePhoto } from "./photos";
import { rollUp } from "./projectRollUp";
import { findTask, maySee } from "./queries";

/** A former assignee may have done the work before hearing of the change, so their report is kept. */
async function reportableTask(context: WriteContext, id: string): Promise<Task> {
  const task = found(await findTask(context, id), "That task");
  if (maySee(context, task)) return task;
  const hadIt = await context.db
    .selectFrom("formerAssignees")
    .select("taskId")
    .where("taskId", "=", id)
    .where("userId", "=", context.caller.id)
    .executeTakeFirst();
  return found(hadIt && task, "That task");
}

function whyClosed(context: WriteContext, task: Task): UnappliedReason | null {
  if (task.cancelled) return "cancelled";
  if (task.archived) return "archived";
  return maySee(context, task) ? null : "reassigned";
}

const laterProgress = precompiled((db, { taskId, at, userId }: Record<"taskId" | "at" | "userId", string>) =>
  db
    .selectFrom("taskUpdates")
    .select("id")
    .where("taskId", "=", taskId)
    .where("at", ">", at)
    .where("userId", "!=", userId)
    .where("applied", "=", 1)
    .where("progress", "is not", null)
    .limit(1),
);

async function setLaterByAnother({ db, caller }: WriteContext, taskId: string, at: string): Promise<boolean> {
  return (await laterProgress(db, { taskId, at, userId: caller.id })).length > 0;
}

async function applyToTask(context: WriteContext, task: Task, update: NewTaskUpdate): Promise<void> {
  const { progress = task.progress } = update;
  const blocked = progress < DONE && (update.blocked ?? task.blocked);
  const reason = update.blocked ? update.note : task.blockedNote;
  await updateRow(context.db, "tasks", {
    id: task.id,
    progress,
    status: ifChanged(statusAt(progress), task.status),
    blocked: ifChanged(toBit(blocked), toBit(task.blocked)),
    blockedNote: blocked ? reason : "",
  });
  if (blocked && reason !== task.blockedNote) {
    const subject = `${task.title} · ${task.projectTitle}`;
    const alert = { kind: "task_blocked", refId: task.id, subject, detail: reason } as const;
    await alertOwners(context, alert, { except: context.caller.id });
  }
}

export async function reportOnTask(
  context: WriteContext,
  update: NewTaskUpdate,
  photo?: Photo,
): Promise<TaskUpdate> {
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
  const row = {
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
  };
  await insertRow(db, "taskUpdates", row);
  const workChanged = applied && progress !== undefined && progress !== task.progress;
  await rollUp(context, task.projectId, { workChanged });
  const photoId = photo ? await storePhoto(context, row.id, photo) : null;
  return toUpdate({ ...row, taskTitle: task.title, userName: caller.name, photoId });
}
