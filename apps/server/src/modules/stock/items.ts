import { fold, Price, Quantity } from "@bqs/domain/common";
import {
  DEFAULT_UNIT,
  STOCK_CATEGORIES,
  type NewStockItem,
  type StockItemChanges,
  type StockItemDetail,
  type StockItemFields,
} from "@bqs/domain/stock";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { conflict } from "../../common/errors";
import { findItemRow, getItem, type ItemRow } from "./itemQueries";
import { alertIfTurnedLow } from "./lowStock";
import { openingMove, recordCount, storeMove } from "./moves";

type Description = Omit<StockItemFields, "qty">;
type DescriptionColumns = Omit<ItemRow, "id" | "businessId" | "qty" | "reserved" | "archived">;

export function columnsOf({
  name,
  category,
  sku,
  unit,
  reorderLevel,
  cost,
  price,
}: Description): DescriptionColumns {
  return {
    name,
    category,
    sku,
    unit,
    skuKey: sku.toLowerCase() || null,
    reorderLevel: Quantity.toSteps(reorderLevel),
    cost: Price.toSteps(cost),
    price: Price.toSteps(price),
    sortName: `${STOCK_CATEGORIES.indexOf(category)} ${fold(name)}`,
    search: fold(name, sku),
  };
}

async function refuseTakenSku({ db }: WriteContext, { id, businessId, skuKey }: ItemRow): Promise<void> {
  if (skuKey === null) return;
  const holder = await db
    .selectFrom("stockItems")
    .select(["name", "sku", "archived"])
    .where("businessId", "=", businessId)
    .where("skuKey", "=", skuKey)
    .where("id", "!=", id)
    .executeTakeFirst();
  if (!holder) return;
  const name = holder.archived ? `${holder.name} (archived)` : holder.name;
  throw conflict("duplicate_sku", `SKU ${holder.sku} already belongs to ${name}.`, "sku");
}

/** With nothing on hand yet: the opening quantity is a movement. */
export function newItemRow(context: WriteContext, input: NewStockItem): ItemRow {
  return {
    id: newId(),
    businessId: context.caller.businessId,
    qty: 0,
    reserved: 0,
    archived: 0,
    ...columnsOf({ sku: "", unit: DEFAULT_UNIT, reorderLevel: 0, cost: 0, price: 0, ...input }),
  };
}

export async function createItem(context: WriteContext, input: NewStockItem): Promise<StockItemDetail> {
  const row = newItemRow(context, input);
  await refuseTakenSku(context, row);
  await context.db.insertInto("stockItems").values(row).execute();
  if (input.qty) await storeMove(context, row, openingMove(input.qty));
  context.changed("stock-items");
  return getItem(context, row.id);
}

export async function changeItem(
  context: WriteContext,
  id: string,
  { qty, seenQty, archived, ...changes }: StockItemChanges,
): Promise<StockItemDetail> {
  const before = await findItemRow(context, id);
  const item = await getItem(context, id);
  if (archived) refuseIfReserved(item);
  const columns = { ...columnsOf({ ...item, ...changes }), archived: toBit(archived ?? item.archived) };
  await refuseTakenSku(context, { ...before, ...columns });
  await context.db.updateTable("stockItems").set(columns).where("id", "=", id).execute();
  if (qty !== undefined && qty !== item.qty) {
    await recordCount(context, before, { qty, seenQty, reason: "Quantity edited" });
  }
  await alertIfTurnedLow(context, before);
  context.changed("stock-items");
  // Projects list their materials by name.
  context.changed("projects");
  return getItem(context, id);
}

export async function deleteItem(context: WriteContext, id: string): Promise<void> {
  const item = await getItem(context, id);
  refuseIfReserved(item);
  if (!item.deletable) throw conflict("has_movements", `${item.name} has movements. Archive it instead.`);
  await context.db.deleteFrom("projectMaterials").where("itemId", "=", id).execute();
  await context.db.deleteFrom("stockMoves").where("itemId", "=", id).execute();
  await context.db.deleteFrom("stockItems").where("id", "=", id).execute();
  context.changed("stock-items");
}

function refuseIfReserved({ name, reservations: [first] }: StockItemDetail): void {
  if (first) throw conflict("reserved", `${name} is reserved for ${first.title}.`);
}
