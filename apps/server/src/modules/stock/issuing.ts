import { Quantity } from "@bqs/domain/common";
import type { ReadContext, WriteContext } from "../../common/context";
import { conflict, found } from "../../common/errors";

interface Standing {
  title: string;
  settled: boolean;
  /** In steps, like `issued`. */
  planned: number;
  issued: number;
}

export async function standingOf(
  { db, caller }: ReadContext,
  projectId: string,
  itemId: string,
): Promise<Standing> {
  const row = await db
    .selectFrom("projects")
    .leftJoin("projectMaterials", (join) => join.onRef("projectId", "=", "id").on("itemId", "=", itemId))
    .select(["title", "settled", "planned", "issued"])
    .where("id", "=", projectId)
    .where("businessId", "=", caller.businessId)
    .executeTakeFirst();
  const { title, settled, planned, issued } = found(row, "That project");
  return { title, settled: settled === 1, planned: planned ?? 0, issued: issued ?? 0 };
}

/** Adds to what a project has been issued. Negative steps are a return. */
export async function issueToProject(
  context: WriteContext,
  projectId: string,
  itemId: string,
  steps: number,
): Promise<void> {
  const standing = await standingOf(context, projectId, itemId);
  const issued = standing.issued + steps;
  if (issued < 0) {
    const message = `Only ${Quantity.fromSteps(standing.issued)} issued to ${standing.title}`;
    throw conflict("not_issued", message, "qty");
  }
  // A late return must not leave a remainder that reopening would reserve.
  const planned = standing.settled ? issued : standing.planned;
  await context.db
    .insertInto("projectMaterials")
    .values({ projectId, itemId, planned, issued })
    .onConflict((clash) => clash.columns(["projectId", "itemId"]).doUpdateSet({ planned, issued }))
    .execute();
  await announceMaterials(context, projectId);
}

/** A project's materials also show on each of its tasks. */
export async function announceMaterials(context: WriteContext, projectId: string): Promise<void> {
  const tasks = await context.db
    .selectFrom("tasks")
    .select("assigneeId")
    .distinct()
    .where("projectId", "=", projectId)
    .execute();
  context.changed("tasks", ...tasks.map(({ assigneeId }) => assigneeId));
  context.changed("stock-items");
  context.changed("projects");
}
