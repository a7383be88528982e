/** An order that the client changes is a series of quotations, each a duplicate of an earlier one. */
import type { OrderChange } from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import { coversLine } from "@bqs/domain/tasks";
import type { ReadContext, WriteContext } from "../../common/context";
import { alertUser } from "../alerts";
import { tasksOfProject } from "../tasks";

type Version = Pick<Quotation, "id" | "projectId"> & { number: string; isEarlier: boolean };

/** The order's other confirmed versions that are to plan or have an open project, the latest first. */
export async function otherVersions({ db }: ReadContext, order: Quotation): Promise<Version[]> {
  const quotations = await db
    .selectFrom("quotations")
    .leftJoin("projects", (join) =>
      join
        .onRef("quotationId", "=", "quotations.id")
        .on("projects.status", "!=", "cancelled")
        .on("projects.archived", "=", 0),
    )
    .select(["quotations.id", "number", "duplicateOf", "unplanned", "projects.id as projectId"])
    .where("quotations.clientId", "=", order.clientId)
    .orderBy("confirmedAt", "desc")
    .orderBy("quotations.id", "desc")
    .execute();
  const sources = new Map(quotations.map(({ id, duplicateOf }) => [id, duplicateOf]));
  const originalOf = (id: string): string => {
    const source = sources.get(id);
    return source ? originalOf(source) : id;
  };
  const place = quotations.findIndex(({ id }) => id === order.id);
  return quotations
    .map((version, index) => ({ ...version, number: version.number ?? "", isEarlier: index > place }))
    .filter(({ id, unplanned, projectId }) => id !== order.id && (unplanned || projectId))
    .filter(({ id }) => originalOf(id) === originalOf(order.id));
}

/** Tells the assignee of each open task what has changed among its lines. */
export async function alertToChanges(
  context: WriteContext,
  projectId: string,
  changes: OrderChange[],
): Promise<void> {
  for (const task of await tasksOfProject(context, projectId)) {
    const own = changes.filter(({ lineId }) => coversLine(task, lineId));
    if (own.length === 0 || task.status === "done" || task.assigneeId === context.caller.id) continue;
    await alertUser(context, task.assigneeId, {
      kind: "order_changed",
      refId: task.id,
      subject: `${task.title} · ${task.projectTitle}`,
      detail: own.map(({ text }) => text).join("; "),
    });
  }
}
