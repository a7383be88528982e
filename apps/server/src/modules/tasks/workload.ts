import type { PersonWorkload, Workload, WorkloadQuery } from "@bqs/domain/tasks";
import type { ReadContext } from "../../common/context";
import { fetchPage } from "../../common/database/paging";
import { lastUpdates } from "./history";
import { openTaskRows } from "./overview";
import { fetchTasks } from "./queries";

/** A page of the active people, employees first, each with their open tasks. */
export async function listWorkload(context: ReadContext, query: WorkloadQuery): Promise<Workload> {
  const { db, caller } = context;
  const { day = context.today, leaveUntil = day } = query;
  const team = db
    .selectFrom("users")
    .select(["id", "name", "role"])
    .where("businessId", "=", caller.businessId)
    .where("active", "=", 1);
  const { items: people, nextCursor } = await fetchPage(
    team,
    { by: ["role", "name", "id"], direction: "asc" },
    query,
  );
  const ids = people.map(({ id }) => id);
  if (ids.length === 0) return { day, items: [], nextCursor };
  const away = await db
    .selectFrom("leaves")
    .select("userId")
    .where("userId", "in", ids)
    .where("status", "=", "approved")
    .where("from", "<=", leaveUntil > day ? leaveUntil : day)
    .where("to", ">=", day)
    .execute();
  const open = await fetchTasks(context, openTaskRows(db).where("assigneeId", "in", ids));
  const updates = await lastUpdates(context, ids);

  const items = people.map((person): PersonWorkload => {
    const tasks = open.filter((task) => task.assigneeId === person.id);
    return {
      ...person,
      open: tasks.length,
      overdue: tasks.filter((task) => task.overdue).length,
      blocked: tasks.filter((task) => task.blocked).length,
      tasks,
      dueThatDay: tasks.filter((task) => task.dueDate === day),
      onLeave: away.some((leave) => leave.userId === person.id),
      lastUpdate: updates.find((update) => update.userId === person.id) ?? null,
    };
  });
  return { day, items, nextCursor };
}
