import { Price, Quantity } from "@bqs/domain/common";
import {
  isLow,
  quantityToBuy,
  STOCK_CATEGORIES,
  stockItemQuery,
  type StockCounts,
  type StockItem,
  type StockItemDetail,
  type StockItemFields,
  type StockItemPage,
  type StockItemQuery,
  type StockOverview,
} from "@bqs/domain/stock";
import type { ReadContext } from "../../common/context";
import { inBusiness, toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { LEVELS, reservationsOn } from "./reservations";

export type ItemRow = Row<"stockItems">;

const LOW_ITEMS_ON_HOME = 5;

const itemById = precompiled((db, { id, businessId }: { id: string; businessId: string }) =>
  db.selectFrom("stockItems").selectAll().where("id", "=", id).where("businessId", "=", businessId),
);

export function fieldsOf(row: ItemRow): StockItemFields {
  const { name, sku, category, unit } = row;
  return {
    name,
    sku,
    category,
    unit,
    qty: Quantity.fromSteps(row.qty),
    reorderLevel: Quantity.fromSteps(row.reorderLevel),
    cost: Price.fromSteps(row.cost),
    price: Price.fromSteps(row.price),
  };
}

function toItem(row: ItemRow): StockItem {
  const fields = fieldsOf(row);
  const free = Quantity.fromSteps(row.qty - row.reserved);
  return Object.assign(fields, {
    id: row.id,
    businessId: row.businessId,
    free,
    reserved: Quantity.fromSteps(row.reserved),
    low: isLow(row),
    toBuy: quantityToBuy(free, fields.reorderLevel),
    archived: row.archived === 1,
  });
}

export async function findItemRow({ db, caller }: ReadContext, id: string): Promise<ItemRow> {
  const [row] = await itemById(db, { id, businessId: caller.businessId });
  return found(row, "That stock item");
}

/** Those of the ids that are this business's items, in the list's order. */
export async function itemsAmong({ db, caller }: ReadContext, ids: string[]): Promise<StockItem[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom("stockItems")
    .selectAll()
    .where("id", "in", ids)
    .where(inBusiness("stockItems", caller.businessId))
    .orderBy("sortName")
    .execute();
  return rows.map(toItem);
}

export async function getItem(context: ReadContext, id: string): Promise<StockItemDetail> {
  const row = await findItemRow(context, id);
  const reservations = row.reserved > 0 ? await reservationsOn(context, id) : [];
  const movement = await context.db
    .selectFrom("stockMoves")
    .select("id")
    .where("itemId", "=", id)
    .where("opening", "=", 0)
    .limit(1)
    .executeTakeFirst();
  return { ...toItem(row), reservations, deletable: !movement && row.reserved === 0 };
}

function searched({ db, caller }: ReadContext, { archived, category, q }: StockItemQuery) {
  let items = db
    .selectFrom("stockItems")
    .where("businessId", "=", caller.businessId)
    .where("archived", "=", toBit(archived));
  if (category) {
    // A category is a stretch of the list's order, which the indexes hold.
    const place = STOCK_CATEGORIES.indexOf(category);
    items = items.where("sortName", ">=", `${place}`).where("sortName", "<", `${place + 1}`);
  }
  return q ? items.where(matchesSearch(q, "search")) : items;
}

function countItems(context: ReadContext, query: StockItemQuery): Promise<StockCounts> {
  const items = searched(context, query);
  const count = context.db.fn.countAll<number>();
  return items
    .where(LEVELS.toBuy)
    .select([
      items.select(count.as("all")).$asScalar().as("all"),
      count.filterWhere(LEVELS.low).as("low"),
      count.filterWhere(LEVELS.short).as("short"),
      count.as("toBuy"),
    ])
    .executeTakeFirstOrThrow();
}

export async function listItems(context: ReadContext, query: StockItemQuery): Promise<StockItemPage> {
  let wanted = searched(context, query).selectAll();
  for (const level of ["low", "short", "toBuy"] as const) {
    if (query[level] === undefined) continue;
    // Asked by id, since only a query that reads nothing but the small index is given it.
    const atLevel = searched(context, query).select("id").where(LEVELS[level]);
    wanted = wanted.where("id", query[level] ? "in" : "not in", atLevel);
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
