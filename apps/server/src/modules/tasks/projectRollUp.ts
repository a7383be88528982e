import { DONE, meanProgress } from "@bqs/domain/tasks";
import { sql } from "kysely";
import type { ReadContext, WriteContext } from "../../common/context";
import { ifChanged, type Bit } from "../../common/database/columns";
import { precompiled } from "../../common/database/precompiled";
import { updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { alertOwners } from "../alerts";

const projectById = precompiled((db, { businessId, id }: { businessId: string; id: string }) =>
  db.selectFrom("projects").selectAll().where("id", "=", id).where("businessId", "=", businessId),
);

export async function projectRow({ db, caller }: ReadContext, id: string): Promise<Row<"projects">> {
  const [project] = await projectById(db, { businessId: caller.businessId, id });
  return found(project, "That project");
}

const isOpen = sql<Bit>`case when status != 'done' and archived = 0
  and (select status from projects where id = "projectId") != 'cancelled' then 1 else 0 end`;

/** Call it when a project's status has changed. `rollUp` does so for a change to its tasks. */
export const markOpenTasks = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .updateTable("tasks")
    .set({ open: isOpen })
    .where("projectId", "=", projectId)
    .where("open", "!=", isOpen),
);

const assigneesOf = precompiled((db, { projectId }: { projectId: string }) =>
  db.selectFrom("tasks").select("assigneeId").distinct().where("projectId", "=", projectId),
);

/** Tells everyone on a project that something which their tasks show has changed. */
export async function announceTasks({ db, changed }: WriteContext, projectId: string): Promise<void> {
  changed("tasks", ...(await assigneesOf(db, { projectId })).map(({ assigneeId }) => assigneeId));
}

const latestDueFirst = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .selectFrom("tasks")
    .select(["progress", "dueDate", "assigneeId"])
    .where("projectId", "=", projectId)
    .where("archived", "=", 0)
    .orderBy("dueDate", "desc"),
);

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
  await markOpenTasks(db, { projectId });
  const tasks = await latestDueFirst(db, { projectId });
  const progress = meanProgress(tasks.map((task) => task.progress));
  const lastDueDate = tasks[0]?.dueDate ?? null;
  const decided = progress === DONE ? "completed" : "active";
  const status = workChanged && project.status !== "cancelled" ? decided : project.status;
  const reopened = project.status === "completed" && status === "active";
  await updateRow(db, "projects", {
    id: projectId,
    progress,
    lastDueDate,
    lastActivityAt: now,
    status: ifChanged(status, project.status),
    ...(reopened && { settled: 0, archived: 0 }),
  });

  changed("tasks", ...new Set(tasks.map((task) => task.assigneeId)));
  changed("projects");
  changed("team");
  if (status !== project.status || lastDueDate !== project.lastDueDate) changed("stock-items");
  if (project.status === "active" && status === "completed") {
    const alert = { kind: "project_completed", refId: projectId, subject: project.title } as const;
    await alertOwners(context, alert, { except: caller.id });
  }
}
