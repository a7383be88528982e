import { Price, Quantity } from "@bqs/domain/common";
import {
  isLow,
  quantityToBuy,
  stockItemQuery,
  type StockCounts,
  type StockItem,
  type StockItemDetail,
  type StockItemPage,
  type StockItemQuery,
  type StockOverview,
} from "@bqs/domain/stock";
import { sql, type RawBuilder, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { reservationsOn, reservedPerItem } from "./reservations";

export type ItemRow = Row<"stockItems">;

const LOW_ITEMS_ON_HOME = 5;

const reservedSteps = sql<number>`coalesce(reserved.steps, 0)`;

/** The domain's rules for each filter, as the database asks them. */
const LEVELS = {
  low: sql<SqlBool>`qty <= "reorderLevel"`,
  short: sql<SqlBool>`qty < ${reservedSteps}`,
  toBuy: sql<SqlBool>`qty - ${reservedSteps} <= "reorderLevel"`,
};

function itemsWithReserved(context: ReadContext) {
  return context.db
    .selectFrom("stockItems")
    .leftJoin(reservedPerItem(context), "reserved.itemId", "stockItems.id")
    .where("businessId", "=", context.caller.businessId);
}

function toItem(row: ItemRow & { reserved: number }): StockItem {
  const qty = Quantity.fromSteps(row.qty);
  const reorderLevel = Quantity.fromSteps(row.reorderLevel);
  const free = Quantity.fromSteps(row.qty - row.reserved);
  return {
    ...row,
    qty,
    reorderLevel,
    free,
    reserved: Quantity.fromSteps(row.reserved),
    cost: Price.fromSteps(row.cost),
    price: Price.fromSteps(row.price),
    low: isLow(row),
    toBuy: quantityToBuy(free, reorderLevel),
    archived: row.archived === 1,
  };
}

export async function findItemRow({ db, caller }: ReadContext, id: string): Promise<ItemRow> {
  const row = await db
    .selectFrom("stockItems")
    .selectAll()
    .where("id", "=", id)
    .where("businessId", "=", caller.businessId)
    .executeTakeFirst();
  return found(row, "That stock item");
}

/** Those of the ids that are this business's items, in the list's order. */
export async function itemsAmong(context: ReadContext, ids: string[]): Promise<StockItem[]> {
  if (ids.length === 0) return [];
  const rows = await itemsWithReserved(context)
    .selectAll("stockItems")
    .select(reservedSteps.as("reserved"))
    .where("id", "in", ids)
    .orderBy("sortName")
    .execute();
  return rows.map(toItem);
}

export async function getItem(context: ReadContext, id: string): Promise<StockItemDetail> {
  const row = await findItemRow(context, id);
  const reservations = await reservationsOn(context, [id]);
  const reserved = Quantity.toSteps(Quantity.sum(reservations.map(({ remaining }) => remaining)));
  const movement = await context.db
    .selectFrom("stockMoves")
    .select("id")
    .where("itemId", "=", id)
    .where("opening", "=", 0)
    .limit(1)
    .executeTakeFirst();
  return { ...toItem({ ...row, reserved }), reservations, deletable: !movement && reserved === 0 };
}

function searched(context: ReadContext, { archived, category, q }: StockItemQuery) {
  let items = itemsWithReserved(context).where("archived", "=", toBit(archived));
  if (category) items = items.where("category", "=", category);
  return q ? items.where(matchesSearch(q, "search")) : items;
}

function countItems(context: ReadContext, query: StockItemQuery): Promise<StockCounts> {
  const countOf = (level: RawBuilder<SqlBool>): RawBuilder<number> => sql`count(*) filter (where ${level})`;
  return searched(context, query)
    .select([
      context.db.fn.countAll<number>().as("all"),
      countOf(LEVELS.low).as("low"),
      countOf(LEVELS.short).as("short"),
      countOf(LEVELS.toBuy).as("toBuy"),
    ])
    .executeTakeFirstOrThrow();
}

export async function listItems(context: ReadContext, query: StockItemQuery): Promise<StockItemPage> {
  let wanted = searched(context, query).selectAll("stockItems").select(reservedSteps.as("reserved"));
  for (const level of ["low", "short", "toBuy"] as const) {
    if (query[level] === undefined) continue;
    wanted = wanted.where(query[level] ? LEVELS[level] : sql<SqlBool>`not (${LEVELS[level]})`);
  }
  const { items, nextCursor } = await fetchPage(wanted, { by: ["sortName", "id"], direction: "asc" }, query);
  const counts = query.cursor ? undefined : await countItems(context, query);
  return { items: items.map(toItem), nextCursor, counts };
}

export async function stockSummary(context: ReadContext): Promise<StockOverview> {
  const query = { ...stockItemQuery.parse({}), low: true, limit: LOW_ITEMS_ON_HOME };
  const { items, counts } = await listItems(context, query);
  return { itemCount: counts?.all ?? 0, lowCount: counts?.low ?? 0, lowItems: items };
}
