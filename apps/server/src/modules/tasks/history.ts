import type { Page } from "@bqs/domain/common";
import type { TaskUpdate, TimelineQuery } from "@bqs/domain/tasks";
import type { ReadContext } from "../../common/context";
import { fetchPage } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { projectRow } from "./projectRollUp";

function updates({ db }: ReadContext) {
  return db
    .selectFrom("taskUpdates")
    .innerJoin("tasks", "tasks.id", "taskUpdates.taskId")
    .innerJoin("users", "users.id", "taskUpdates.userId")
    .selectAll("taskUpdates")
    .select(["tasks.title as taskTitle", "users.name as userName"]);
}

const newestFirst = (context: ReadContext): ReturnType<typeof updates> =>
  updates(context).orderBy("taskUpdates.at", "desc").orderBy("taskUpdates.id", "desc");

export function toUpdate(row: Row<"taskUpdates"> & Pick<TaskUpdate, "taskTitle" | "userName">): TaskUpdate {
  return {
    ...row,
    applied: row.applied === 1,
    blocked: row.blocked === null ? null : row.blocked === 1,
    measured: JSON.parse(row.measured),
    photoUrl: null,
  };
}

export async function updatesOfTask(context: ReadContext, taskId: string): Promise<TaskUpdate[]> {
  return (await newestFirst(context).where("taskUpdates.taskId", "=", taskId).execute()).map(toUpdate);
}

export async function lastUpdateBy(context: ReadContext, userId: string): Promise<TaskUpdate | null> {
  const row = await newestFirst(context).where("taskUpdates.userId", "=", userId).limit(1).executeTakeFirst();
  return row ? toUpdate(row) : null;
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
