import type { Page } from "@bqs/domain/common";
import type { TaskUpdate, TimelineQuery } from "@bqs/domain/tasks";
import type { InferResult } from "kysely";
import type { ReadContext } from "../../common/context";
import { fetchPage } from "../../common/database/paging";
import { found } from "../../common/errors";
import { projectRow } from "./projectRollUp";

function updates({ db }: ReadContext) {
  return db
    .selectFrom("taskUpdates")
    .innerJoin("tasks", "tasks.id", "taskUpdates.taskId")
    .innerJoin("users", "users.id", "taskUpdates.userId")
    .leftJoin("photos", "photos.updateId", "taskUpdates.id")
    .selectAll("taskUpdates")
    .select(["tasks.title as taskTitle", "users.name as userName", "photos.id as photoId"]);
}

type UpdateRow = InferResult<ReturnType<typeof updates>>[number];

export function toUpdate(row: UpdateRow): TaskUpdate {
  return {
    ...row,
    applied: row.applied === 1,
    blocked: row.blocked === null ? null : row.blocked === 1,
    measured: JSON.parse(row.measured),
    photoUrl: row.photoId && `/photos/${row.photoId}`,
  };
}

export async function updatesOfTask(context: ReadContext, taskId: string): Promise<TaskUpdate[]> {
  const rows = await updates(context)
    .where("taskUpdates.taskId", "=", taskId)
    .orderBy("taskUpdates.at", "desc")
    .orderBy("taskUpdates.id", "desc")
    .execute();
  return rows.map(toUpdate);
}

export async function ownUpdate(context: ReadContext, id: string): Promise<TaskUpdate> {
  const row = await updates(context)
    .where("taskUpdates.id", "=", id)
    .where("taskUpdates.userId", "=", context.caller.id)
    .executeTakeFirst();
  return toUpdate(found(row, "That update"));
}

/** The newest update of each of these people who has made one. */
export async function lastUpdates(context: ReadContext, userIds: string[]): Promise<TaskUpdate[]> {
  const newestIds = context.db
    .selectFrom("users as person")
    .where("person.id", "in", userIds)
    .select(({ selectFrom }) =>
      selectFrom("taskUpdates as own")
        .select("own.id")
        .whereRef("own.userId", "=", "person.id")
        .orderBy("own.at", "desc")
        .orderBy("own.id", "desc")
        .limit(1)
        .as("id"),
    );
  return (await updates(context).where("taskUpdates.id", "in", newestIds).execute()).map(toUpdate);
}

export async function projectTimeline(context: ReadContext, query: TimelineQuery): Promise<Page<TaskUpdate>> {
  const project = await projectRow(context, query.projectId);
  const page = await fetchPage(
    updates(context).where("taskUpdates.projectId", "=", project.id),
    { by: ["taskUpdates.at", "taskUpdates.id"], direction: "desc" },
    query,
  );
  return { ...page, items: page.items.map(toUpdate) };
}
