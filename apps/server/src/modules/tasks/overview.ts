import type { Day } from "@bqs/domain/common";
import type { PersonWorkload, Task, TaskSummary, Workload } from "@bqs/domain/tasks";
import type { ReadContext } from "../../common/context";
import { lastUpdateBy } from "./history";
import { fetchTasks, openTasks, type TaskSelection } from "./queries";

const FIRST_FEW = 3;

async function count(selection: TaskSelection): Promise<number> {
  const { total } = await selection
    .clearSelect()
    .clearOrderBy()
    .select(({ fn }) => fn.countAll<number>().as("total"))
    .executeTakeFirstOrThrow();
  return total;
}

export async function taskSummary(context: ReadContext): Promise<TaskSummary> {
  const open = openTasks(context);
  const overdue = open.where("tasks.dueDate", "<", context.today);
  const blocked = open.where("tasks.blocked", "=", 1);
  return {
    open: await count(open),
    overdue: await count(overdue),
    blocked: await count(blocked),
    overdueTasks: await fetchTasks(context, overdue.limit(FIRST_FEW)),
    blockedTasks: await fetchTasks(context, blocked.limit(FIRST_FEW)),
  };
}

/** The caller's own tasks that are overdue, due today or in progress. */
export function todaysTasks(context: ReadContext): Promise<Task[]> {
  return fetchTasks(
    context,
    openTasks(context)
      .where("tasks.assigneeId", "=", context.caller.id)
      .where((task) =>
        task.or([task("tasks.dueDate", "<=", context.today), task("tasks.status", "=", "in_progress")]),
      ),
  );
}

export async function workloadOn(context: ReadContext, day: Day): Promise<Workload> {
  const { db, caller } = context;
  const people = await db
    .selectFrom("users")
    .select(["id", "name", "role"])
    .where("businessId", "=", caller.businessId)
    .where("active", "=", 1)
    .orderBy("role")
    .orderBy("name")
    .execute();
  const away = await db
    .selectFrom("leaves")
    .select("userId")
    .where("businessId", "=", caller.businessId)
    .where("status", "=", "approved")
    .where("from", "<=", day)
    .where("to", ">=", day)
    .execute();
  const open = await fetchTasks(context, openTasks(context));

  const items: PersonWorkload[] = [];
  for (const person of people) {
    const tasks = open.filter((task) => task.assigneeId === person.id);
    items.push({
      ...person,
      open: tasks.length,
      overdue: tasks.filter((task) => task.overdue).length,
      blocked: tasks.filter((task) => task.blocked).length,
      tasks,
      dueThatDay: tasks.filter((task) => task.dueDate === day),
      onLeave: away.some((leave) => leave.userId === person.id),
      lastUpdate: await lastUpdateBy(context, person.id),
    });
  }
  return { day, items };
}
