import { Quantity } from "@bqs/domain/common";
import type { ReadContext, WriteContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import type { Row } from "../../common/database/types";
import { conflict, found } from "../../common/errors";
import { announceTasks } from "../tasks";
import { refreshReserved } from "./reservations";

interface Standing {
  title: string;
  /** The job is over, and takes nothing more. */
  closed: boolean;
  /** In steps, like `issued`. */
  planned: number;
  issued: number;
}

const standingRow = precompiled(
  (db, { businessId, projectId, itemId }: Record<"businessId" | "projectId" | "itemId", string>) =>
    db
      .selectFrom("projects")
      .leftJoin("projectMaterials", (join) => join.onRef("projectId", "=", "id").on("itemId", "=", itemId))
      .select(["title", "status", "settled", "archived", "planned", "issued"])
      .where("id", "=", projectId)
      .where("businessId", "=", businessId),
);

export async function standingOf(
  { db, caller }: ReadContext,
  projectId: string,
  itemId: string,
): Promise<Standing> {
  const [row] = await standingRow(db, { businessId: caller.businessId, projectId, itemId });
  const { title, status, settled, archived, planned, issued } = found(row, "That project");
  const closed = settled === 1 || (archived === 1 && status === "completed");
  return { title, closed, planned: planned ?? 0, issued: issued ?? 0 };
}

const storeStanding = precompiled(
  (db, { projectId, itemId, planned, issued }: Omit<Row<"projectMaterials">, "remaining">) =>
    db
      .insertInto("projectMaterials")
      .values({ projectId, itemId, planned, issued, remaining: 0 })
      .onConflict((clash) => clash.columns(["projectId", "itemId"]).doUpdateSet({ planned, issued })),
);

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
  const planned = standing.closed ? issued : standing.planned;
  await storeStanding(context.db, { projectId, itemId, planned, issued });
  await materialsChanged(context, projectId);
}

/** Ends every change to a project's materials, which also show on each of its tasks. */
export async function materialsChanged(context: WriteContext, projectId: string): Promise<void> {
  await refreshReserved(context, projectId);
  await announceTasks(context, projectId);
  context.changed("projects");
}
