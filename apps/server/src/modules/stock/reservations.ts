import { Quantity } from "@bqs/domain/common";
import { shareOut, type Claim, type Reservation } from "@bqs/domain/stock";
import { sql } from "kysely";
import type { ReadContext } from "../../common/context";

const remainingSteps = sql<number>`${sql.ref("projectMaterials.planned")} - ${sql.ref("projectMaterials.issued")}`;

/** What projects that are neither cancelled nor settled still have to take. */
function openClaims({ db, caller }: ReadContext) {
  return db
    .selectFrom("projects")
    .innerJoin("projectMaterials", "projectMaterials.projectId", "projects.id")
    .where("projects.businessId", "=", caller.businessId)
    .where("projects.status", "in", ["active", "completed"])
    .where("projects.settled", "=", 0)
    .whereRef("projectMaterials.planned", ">", "projectMaterials.issued");
}

/** A subquery with a row for each reserved item. */
export function reservedPerItem(context: ReadContext) {
  return openClaims(context)
    .select(["projectMaterials.itemId", sql<number>`sum(${remainingSteps})`.as("steps")])
    .groupBy("projectMaterials.itemId")
    .as("reserved");
}

/** The reservations on the given items, or on all, each item's in the order in which they are served. */
export async function reservationsOn(
  context: ReadContext,
  itemIds?: string[],
): Promise<(Reservation & { itemId: string })[]> {
  if (itemIds?.length === 0) return [];
  const all = openClaims(context)
    .innerJoin("stockItems", "stockItems.id", "projectMaterials.itemId")
    .select(["projectId", "itemId", "title", "status", "lastDueDate", "qty", remainingSteps.as("remaining")]);
  const rows = await (itemIds ? all.where("itemId", "in", itemIds) : all).execute();

  const items = new Map<string, { onHand: number; claims: (Claim & { itemId: string; title: string })[] }>();
  for (const { qty, status, remaining, ...row } of rows) {
    const item = items.get(row.itemId) ?? { onHand: Quantity.fromSteps(qty), claims: [] };
    item.claims.push({ ...row, completed: status === "completed", remaining: Quantity.fromSteps(remaining) });
    items.set(row.itemId, item);
  }
  return [...items.values()].flatMap(({ onHand, claims }) => shareOut(onHand, claims));
}

export async function shortProjectIds(context: ReadContext): Promise<string[]> {
  const reservations = await reservationsOn(context);
  return [...new Set(reservations.filter(({ short }) => short > 0).map(({ projectId }) => projectId))];
}
