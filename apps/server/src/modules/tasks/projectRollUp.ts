import { DONE, meanProgress } from "@bqs/domain/tasks";
import type { ReadContext, WriteContext } from "../../common/context";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { alertOwners } from "../alerts";

export async function projectRow({ db, caller }: ReadContext, id: string): Promise<Row<"projects">> {
  const project = await db
    .selectFrom("projects")
    .selectAll()
    .where("id", "=", id)
    .where("businessId", "=", caller.businessId)
    .executeTakeFirst();
  return found(project, "That project");
}

/**
 * Brings a project's row in line with its tasks and tells everyone on it. Only a change in the amount
 * of work decides completion, so a project that the owner reopened survives a note or a new due date.
 */
export async function rollUp(
  context: WriteContext,
  projectId: string,
  { workChanged }: { workChanged: boolean },
): Promise<void> {
  const { db, caller, now, changed } = context;
  const project = await projectRow(context, projectId);
  const tasks = await db
    .selectFrom("tasks")
    .select(["progress", "dueDate", "assigneeId"])
    .where("projectId", "=", projectId)
    .where("archived", "=", 0)
    .orderBy("dueDate", "desc")
    .execute();
  const progress = meanProgress(tasks.map((task) => task.progress));
  const lastDueDate = tasks[0]?.dueDate ?? null;
  const decided = progress === DONE ? "completed" : "active";
  const status = workChanged && project.status !== "cancelled" ? decided : project.status;
  const reopened = project.status === "completed" && status === "active";
  await db
    .updateTable("projects")
    .set({ progress, status, lastDueDate, lastActivityAt: now, ...(reopened && { settled: 0, archived: 0 }) })
    .where("id", "=", projectId)
    .execute();

  changed("tasks", ...new Set(tasks.map((task) => task.assigneeId)));
  changed("projects");
  changed("team");
  changed("task-updates");
  changed("workload");
  if (status !== project.status || lastDueDate !== project.lastDueDate) changed("stock-items");
  if (project.status === "active" && status === "completed") {
    const alert = { kind: "project_completed", refId: projectId, subject: project.title } as const;
    await alertOwners(context, alert, { except: caller.id });
  }
}
