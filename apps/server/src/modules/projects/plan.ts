import { suggestTasks, type Candidate, type Plan } from "@bqs/domain/projects";
import type { ReadContext } from "../../common/context";
import { readSettings } from "../settings";
import { previewMaterials } from "../stock";
import { confirmedOrder, projectDefaults, replaceableProjects, stockLines } from "./orders";

async function candidates({ db, caller, today }: ReadContext): Promise<Candidate[]> {
  const employees = await db
    .selectFrom("users")
    .select(({ selectFrom, fn }) => [
      "id",
      "name",
      selectFrom("tasks")
        .innerJoin("projects", "projects.id", "tasks.projectId")
        .whereRef("tasks.assigneeId", "=", "users.id")
        .where("tasks.status", "in", ["todo", "in_progress"])
        .where("tasks.archived", "=", 0)
        .where("projects.status", "!=", "cancelled")
        .select(fn.countAll<number>().as("count"))
        .$asScalar()
        .as("openTasks"),
    ])
    .where("businessId", "=", caller.businessId)
    .where("role", "=", "employee")
    .where("active", "=", 1)
    .orderBy("id")
    .execute();
  const finished = await db
    .selectFrom("tasks")
    .select(["assigneeId", "title"])
    .distinct()
    .where("businessId", "=", caller.businessId)
    .where("status", "=", "done")
    .execute();
  const leave = await db
    .selectFrom("leaves")
    .select(["userId", "from", "to"])
    .where("businessId", "=", caller.businessId)
    .where("status", "=", "approved")
    .where("to", ">=", today)
    .execute();
  return employees.map((employee) => ({
    ...employee,
    hasDone: finished.filter(({ assigneeId }) => assigneeId === employee.id).map(({ title }) => title),
    leave: leave.filter(({ userId }) => userId === employee.id),
  }));
}

export async function suggestPlan(context: ReadContext, quotationId: string): Promise<Plan> {
  const order = await confirmedOrder(context, quotationId);
  const { steps, daysOff } = await readSettings(context);
  const employees = await candidates(context);
  const [replaces = null] = await replaceableProjects(context, order);
  return {
    ...(await projectDefaults(context, order)),
    clientName: order.clientName,
    quotationNumber: order.number,
    startDate: context.today,
    tasks: suggestTasks({ steps, daysOff, employees, start: context.today, owner: context.caller }),
    materials: await previewMaterials(context, stockLines(order)),
    lines: order.lines,
    projectId: order.projectId,
    replaces,
  };
}
