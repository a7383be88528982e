import { Quantity } from "@bqs/domain/common";
import { shareOut, type Claim, type Reservation } from "@bqs/domain/stock";
import { sql, type InferResult, type SqlBool } from "kysely";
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

const claimRows = (db: Db) =>
  db
    .selectFrom("stockItems")
    .innerJoin("projectMaterials", "projectMaterials.itemId", "stockItems.id")
    .innerJoin("projects", "projects.id", "projectMaterials.projectId")
    .select(["projectId", "itemId", "title", "status", "lastDueDate", "qty", "remaining"])
    .where(isClaim);

type ItemReservation = Reservation & { itemId: string };

/** Each item's reservations, in the order in which they are served. */
function shareAmong(rows: InferResult<ReturnType<typeof claimRows>>): ItemReservation[] {
  const items = new Map<string, { onHand: number; claims: (Claim & { itemId: string; title: string })[] }>();
  for (const { projectId, itemId, title, status, lastDueDate, qty, remaining } of rows) {
    const item = items.get(itemId) ?? { onHand: Quantity.fromSteps(qty), claims: [] };
    const completed = status === "completed";
    item.claims.push({
      projectId,
      itemId,
      title,
      lastDueDate,
      completed,
      remaining: Quantity.fromSteps(remaining),
    });
    items.set(itemId, item);
  }
  return [...items.values()].flatMap(({ onHand, claims }) => shareOut(onHand, claims));
}

const claimsOn = precompiled((db, { itemId }: { itemId: string }) =>
  claimRows(db).where("itemId", "=", itemId),
);

export async function reservationsOn({ db }: ReadContext, itemId: string): Promise<ItemReservation[]> {
  return shareAmong(await claimsOn(db, { itemId }));
}

const claimsOnShortItems = precompiled((db, { businessId }: { businessId: string }) =>
  claimRows(db).where("stockItems.businessId", "=", businessId).where(LEVELS.short),
);

/** The projects that lack some material, oldest first. */
export async function shortProjects({ db, caller }: ReadContext): Promise<{ id: string; title: string }[]> {
  const lacking = shareAmong(await claimsOnShortItems(db, caller)).filter(({ short }) => short > 0);
  const titles = new Map(lacking.map(({ projectId, title }) => [projectId, title]));
  return [...titles].map(([id, title]) => ({ id, title })).sort((one, other) => (one.id < other.id ? -1 : 1));
}
