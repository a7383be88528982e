/** Whole lists of items at once, by the same rules as one item. */
import { Quantity } from "@bqs/domain/common";
import { isLow, type NewStockItem, type StockItemFields } from "@bqs/domain/stock";
import type { ReadContext, WriteContext } from "../../common/context";
import { inBatches } from "../../common/database/batches";
import type { Row } from "../../common/database/types";
import { alertOwners } from "../alerts";
import { fieldsOf, type ItemRow } from "./itemQueries";
import { columnsOf, newItemRow } from "./items";
import { lowStockAlert } from "./lowStock";
import { moveRow, openingMove } from "./moves";

export type StoredItem = StockItemFields & { archived: boolean; stored: ItemRow };

/** Archived ones too, in the list's order. */
export async function everyItem({ db, caller }: ReadContext): Promise<StoredItem[]> {
  const rows = await db
    .selectFrom("stockItems")
    .selectAll()
    .where("businessId", "=", caller.businessId)
    .orderBy("archived")
    .orderBy("sortName")
    .orderBy("id")
    .execute();
  return rows.map((row) => Object.assign(fieldsOf(row), { archived: row.archived === 1, stored: row }));
}

/** The caller has made sure that no SKU is taken. A changed quantity is recorded as a count. */
export async function storeItems(
  context: WriteContext,
  additions: readonly NewStockItem[],
  updates: readonly { item: StoredItem; changes: Partial<StockItemFields> }[],
): Promise<void> {
  const items: ItemRow[] = [];
  const moves: Row<"stockMoves">[] = [];
  const turnedLow: ItemRow[] = [];
  for (const addition of additions) {
    const row = newItemRow(context, addition);
    if (addition.qty) moves.push(moveRow(context, row, openingMove(addition.qty)));
    items.push({ ...row, qty: Quantity.toSteps(addition.qty ?? 0) });
  }
  for (const { item, changes } of updates) {
    const { qty = item.qty } = changes;
    const row = { ...item.stored, ...columnsOf({ ...item, ...changes }), qty: Quantity.toSteps(qty) };
    if (qty !== item.qty) {
      moves.push(moveRow(context, item.stored, { type: "adjust", qty, reason: "Set by an import" }));
    }
    if (isLow(row) && !isLow(item)) turnedLow.push(row);
    items.push(row);
  }
  if (items.length === 0) return;

  const { db } = context;
  const columns = Object.keys(items[0] ?? {}).filter((name) => name !== "id") as (keyof ItemRow)[];
  for (const batch of inBatches(items)) {
    await db
      .insertInto("stockItems")
      .values(batch)
      .onConflict((clash) =>
        clash
          .column("id")
          .doUpdateSet(({ ref }) =>
            Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])),
          ),
      )
      .execute();
  }
  for (const batch of inBatches(moves)) await db.insertInto("stockMoves").values(batch).execute();
  await alertOwners(context, turnedLow.map(lowStockAlert));
  context.changed("stock-items");
  context.changed("stock-moves");
  context.changed("projects");
}
