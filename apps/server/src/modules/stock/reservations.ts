import { Quantity } from "@bqs/domain/common";
import type { Reservation } from "@bqs/domain/stock";
import { sql, type SqlBool } from "kysely";
import type { ReadContext, WriteContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
import { updateRow } from "../../common/database/rows";
import type { Db } from "../../common/database/types";

/** Word for word the condition of its index. SQLite matches it only with the lone column first. */
const TO_BUY = sql<SqlBool>`"reorderLevel" >= qty - reserved`;

/** The domain's rules, as the database asks them. Each implies `TO_BUY`, and names it so as to use its index. */
export const LEVELS = {
  low: sql<SqlBool>`(${TO_BUY} and qty <= "reorderLevel")`,
  short: sql<SqlBool>`(${TO_BUY} and qty < reserved)`,
  toBuy: TO_BUY,
};

const isClaim = sql<SqlBool>`remaining > 0`;

/** Settling sets planned to issued, so a settled project has nothing left either. */
const leftToTake = sql<number>`case when planned > issued
  and (select status from projects where id = "projectId") != 'cancelled' then planned - issued else 0 end`;

const storeRemaining = precompiled((db, { projectId }: { projectId: string }) =>
  db
    .updateTable("projectMaterials")
    .set({ remaining: leftToTake })
    .where("projectId", "=", projectId)
    .where("remaining", "!=", leftToTake)
    .returning("itemId"),
);

const storeReserved = precompiled((db, { itemId }: { itemId: string }) => {
  const claims = db.selectFrom("projectMaterials").where("itemId", "=", itemId).where(isClaim);
  const reserved = claims.select(sql<number>`coalesce(sum(remaining), 0)`.as("steps"));
  return db
    .updateTable("stockItems")
    .set({ reserved })
    .where("id", "=", itemId)
    .returning(["archived", "reserved"]);
});

/** Call it when a project's materials or status have changed. A cancelled project reserves nothing. */
export async function refreshReserved({ db, changed }: WriteContext, projectId: string): Promise<void> {
  for (const { itemId } of await storeRemaining(db, { projectId })) {
    const { archived, reserved } = await storeReserved.one(db, { itemId });
    // Archived, it would be missing from To buy and Short.
    if (archived && reserved > 0) await updateRow(db, "stockItems", { id: itemId, archived: 0 });
  }
  changed("stock-items");
}

/**
 * How far a claim, with those served before it, goes past what is on hand. Completed projects are
 * served first, then the soonest due, then the oldest.
 */
const beyondStock = sql<number>`sum(remaining) over (partition by "itemId"
  order by status != 'completed', "lastDueDate" nulls last, "projectId" rows unbounded preceding) - qty`;

const claimRows = (db: Db) =>
  db
    .selectFrom("stockItems")
    .innerJoin("projectMaterials", "projectMaterials.itemId", "stockItems.id")
    .innerJoin("projects", "projects.id", "projectMaterials.projectId")
    .select(["projectId", "title", "remaining", beyondStock.as("beyond")])
    .where(isClaim);

const claimsOn = precompiled((db, { itemId }: { itemId: string }) =>
  claimRows(db).where("itemId", "=", itemId).orderBy("beyond"),
);

/** In the order in which they are served. */
export async function reservationsOn({ db }: ReadContext, itemId: string): Promise<Reservation[]> {
  return (await claimsOn(db, { itemId })).map(({ projectId, title, remaining, beyond }) => ({
    projectId,
    title,
    remaining: Quantity.fromSteps(remaining),
    short: Quantity.fromSteps(Math.min(remaining, Math.max(0, beyond))),
  }));
}

/** The projects that lack some material, oldest first. */
export const shortProjects = precompiled((db, { businessId }: { businessId: string }) =>
  db
    .selectFrom(
      claimRows(db).where("stockItems.businessId", "=", businessId).where(LEVELS.short).as("claims"),
    )
    .select(["projectId as id", "title"])
    .distinct()
    .where("beyond", ">", 0)
    .orderBy("id"),
);
