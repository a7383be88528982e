import { fold } from "@bqs/domain/common";
import { orderChanges, suggestTasks, type Candidate, type Plan } from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import type { Step } from "@bqs/domain/settings";
import { sql, type RawBuilder } from "kysely";
import type { ReadContext } from "../../common/context";
import { getQuotation } from "../quotations";
import { readSettings } from "../settings";
import { previewMaterials } from "../stock";
import { openTaskCount } from "../tasks";
import { confirmedOrder, projectDefaults, stockLines } from "./orders";
import { getProject } from "./queries";
import { otherVersions } from "./versions";

async function candidates({ db, caller, today }: ReadContext, steps: readonly Step[]): Promise<Candidate[]> {
  const hasDone = ({ title }: Step): RawBuilder<unknown> => sql`case when exists (select 1 from tasks
    where "assigneeId" = users.id and search = ${fold(title)} and status = 'done') then 'y' else 'n' end`;
  // One letter for each step.
  const experience = sql<string>`${sql.join([sql`''`, ...steps.map(hasDone)], sql` || `)}`;
  const employees = await db
    .selectFrom("users")
    .select(["id", "name", openTaskCount.as("openTasks"), experience.as("experience")])
    .where("businessId", "=", caller.businessId)
    .where("role", "=", "employee")
    .where("active", "=", 1)
    .orderBy("id")
    .execute();
  const leave = await db
    .selectFrom("leaves")
    .select(["userId", "from", "to"])
    .where("businessId", "=", caller.businessId)
    .where("status", "=", "approved")
    .where("to", ">=", today)
    .execute();
  return employees.map(({ id, name, openTasks, experience: letters }) => ({
    id,
    name,
    openTasks,
    hasDone: steps.filter((_step, index) => letters[index] === "y").map(({ title }) => title),
    leave: leave.filter(({ userId }) => userId === id),
  }));
}

async function amongVersions(
  context: ReadContext,
  order: Quotation,
): Promise<Pick<Plan, "replaces" | "rival">> {
  const versions = await otherVersions(context, order);
  const rival = versions.find(({ isEarlier, projectId }) => !isEarlier || !projectId) ?? null;
  const planned = versions.find(({ isEarlier, projectId }) => isEarlier && projectId);
  if (!planned?.projectId) return { replaces: null, rival };
  const { lines, invoiceId = null } = await getQuotation(context, planned.id);
  const changes = orderChanges(lines, order.lines).map(({ text }) => text);
  return { replaces: { ...(await getProject(context, planned.projectId)), invoiceId, changes }, rival };
}

export async function suggestPlan(context: ReadContext, quotationId: string): Promise<Plan> {
  const order = await confirmedOrder(context, quotationId);
  const { steps, daysOff } = await readSettings(context);
  const employees = await candidates(context, steps);
  return {
    ...(await projectDefaults(context, order)),
    clientName: order.clientName,
    quotationNumber: order.number,
    startDate: context.today,
    tasks: suggestTasks({ steps, daysOff, employees, start: context.today, owner: context.caller }),
    materials: await previewMaterials(context, stockLines(order)),
    lines: order.lines,
    projectId: order.projectId,
    ...(await amongVersions(context, order)),
  };
}
