import { Quantity } from "@bqs/domain/common";
import { isLow } from "@bqs/domain/stock";
import type { WriteContext } from "../../common/context";
import { alertOwners, type NewAlert } from "../alerts";
import { findItemRow, type ItemRow } from "./itemQueries";

export function lowStockAlert(item: ItemRow): NewAlert {
  const detail = `${Quantity.fromSteps(item.qty)} ${item.unit} left, reorder level ${Quantity.fromSteps(item.reorderLevel)}`;
  return { kind: "low_stock", refId: item.id, subject: item.name, detail };
}

/** Call it once a whole change is stored, so that its steps cannot count as crossings of their own. */
export async function alertIfTurnedLow(context: WriteContext, before: ItemRow): Promise<void> {
  if (isLow(before)) return;
  const item = await findItemRow(context, before.id);
  if (isLow(item)) await alertOwners(context, lowStockAlert(item));
}
