import type { Day } from "@bqs/domain/common";
import type { Task, TaskSummary } from "@bqs/domain/tasks";
import { sql, type SelectQueryBuilder } from "kysely";
import type { ReadContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import type { Tables } from "../../common/database/tables";
import type { Db } from "../../common/database/types";
import { isBlocked, taskRows, toTasks, type TaskSelection } from "./queries";

const FIRST_FEW = 3;

interface BusinessDay {
  businessId: string;
  today: Day;
}

/** The work that is still to be done, the soonest due first. */
export const openTaskRows = (db: Db): TaskSelection =>
  taskRows(db).where("open", "=", 1).orderBy("tasks.dueDate").orderBy("tasks.id");

type Tasks = SelectQueryBuilder<Tables, "tasks", object>;

/** The business's open tasks and those that need attention, for counting and for other queries to build on. */
export function openWork(
  db: Db,
  { businessId, today }: BusinessDay,
): Record<"open" | "overdue" | "blocked", Tasks> {
  const open = db.selectFrom("tasks").where("tasks.businessId", "=", businessId).where("open", "=", 1);
  return { open, overdue: open.where("dueDate", "<", today), blocked: open.where(isBlocked) };
}

const openCounts = precompiled((db, day: BusinessDay) => {
  const { open, overdue, blocked } = openWork(db, day);
  const countOf = (tasks: Tasks) => tasks.select(db.fn.countAll<number>().as("count")).$asScalar();
  return db.selectNoFrom([
    countOf(open).as("open"),
    countOf(overdue).as("overdue"),
    countOf(blocked).as("blocked"),
  ]);
});

const firstFew = (db: Db, businessId: string): TaskSelection =>
  openTaskRows(db).where("tasks.businessId", "=", businessId).limit(FIRST_FEW);
const firstOverdue = precompiled((db, { businessId, today }: BusinessDay) =>
  firstFew(db, businessId).where("dueDate", "<", today),
);
const firstBlocked = precompiled((db, { businessId }: BusinessDay) =>
  firstFew(db, businessId).where(isBlocked),
);

export async function taskSummary(context: ReadContext): Promise<TaskSummary> {
  const { db, caller, today } = context;
  const day = { businessId: caller.businessId, today };
  return {
    ...(await openCounts.one(db, day)),
    overdueTasks: await toTasks(context, await firstOverdue(db, day)),
    blockedTasks: await toTasks(context, await firstBlocked(db, day)),
  };
}

const dueOrStarted = precompiled((db, { userId, today }: { userId: string; today: Day }) =>
  openTaskRows(db)
    .where("assigneeId", "=", userId)
    .where((task) => task("dueDate", "<=", today).or("tasks.status", "=", "in_progress")),
);

/** The caller's own tasks that are overdue, due today or in progress. */
export async function todaysTasks(context: ReadContext): Promise<Task[]> {
  const { db, caller, today } = context;
  return toTasks(context, await dueOrStarted(db, { userId: caller.id, today }));
}

/** For a query on `users`. */
export const openTaskCount = sql<number>`(select count(*) from tasks where "assigneeId" = users.id and open = 1)`;
