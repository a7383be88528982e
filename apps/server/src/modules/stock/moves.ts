import { actionTime, LIMITS, Quantity } from "@bqs/domain/common";
import {
  onlyAvailable,
  quantityAfter,
  sumByItem,
  type ItemQuantity,
  type NewStockMove,
  type StockMove,
} from "@bqs/domain/stock";
import { sql } from "kysely";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { precompiled } from "../../common/database/precompiled";
import { insertRow, updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict } from "../../common/errors";
import { issueToProject, standingOf } from "./issuing";
import { findItemRow, type ItemRow } from "./itemQueries";
import { alertIfTurnedLow } from "./lowStock";
import { getMove } from "./moveQueries";

type Movement = Omit<NewStockMove, "itemId"> & { opening?: boolean };

export const openingMove = (qty: number): Movement => ({
  type: "in",
  qty,
  reason: "Opening quantity",
  opening: true,
});

/** On hand is only ever set to a stored movement's `qtyAfter`, so it is always the sum of the movements. */
export function moveRow(
  { caller, now }: WriteContext,
  item: ItemRow,
  { type, qty, reason = "", projectId = null, at, opening = false }: Movement,
): Row<"stockMoves"> {
  const qtyAfter = Quantity.toSteps(quantityAfter(Quantity.fromSteps(item.qty), type, qty));
  return {
    id: newId(),
    businessId: caller.businessId,
    itemId: item.id,
    type,
    qty: Quantity.toSteps(qty),
    difference: qtyAfter - item.qty,
    qtyAfter,
    reason,
    projectId,
    userId: caller.id,
    opening: toBit(opening),
    at: actionTime(at, now),
    receivedAt: now,
  };
}

/** Gives the movement's id. */
export async function storeMove(context: WriteContext, item: ItemRow, movement: Movement): Promise<string> {
  const { db } = context;
  const row = moveRow(context, item, movement);
  const { id, projectId, difference, qtyAfter } = row;
  if (projectId) await issueToProject(context, projectId, item.id, -difference);
  if (qtyAfter < 0) throw conflict("not_enough_stock", onlyAvailable(Quantity.fromSteps(item.qty)), "qty");
  if (qtyAfter > Quantity.toSteps(LIMITS.quantity)) {
    const most = LIMITS.quantity.toLocaleString("en-US");
    throw conflict("too_much_stock", `${item.name} can have at most ${most} on hand.`, "qty");
  }
  await insertRow(db, "stockMoves", row);
  await updateRow(db, "stockItems", { id: item.id, qty: qtyAfter });
  context.changed("stock-items");
  context.changed("stock-moves");
  context.changed("projects");
  return id;
}

/** With a project, what is missing is first issued to it, as far as it still had that to take. */
export async function recordCount(
  context: WriteContext,
  item: ItemRow,
  { seenQty, projectId, ...count }: Omit<Movement, "type">,
): Promise<string> {
  const onHand = Quantity.fromSteps(item.qty);
  if (seenQty !== undefined && seenQty !== onHand) {
    throw conflict("recount", `On hand changed from ${seenQty} to ${onHand}. Please count again.`, "qty");
  }
  if (count.at) await refuseIfCountedSince(context, item, count.at);
  let taken = 0;
  if (projectId) {
    const { planned, issued } = await standingOf(context, projectId, item.id);
    taken = Math.max(0, Math.min(item.qty - Quantity.toSteps(count.qty), planned - issued));
  }
  if (taken > 0) {
    const qty = Quantity.fromSteps(taken);
    await storeMove(context, item, {
      type: "out",
      qty,
      projectId,
      at: count.at,
      reason: "Found taken at a count",
    });
  }
  return storeMove(context, { ...item, qty: item.qty - taken }, { ...count, type: "adjust" });
}

const countSince = precompiled((db, { itemId, at }: { itemId: string; at: string }) =>
  db
    .selectFrom("stockMoves")
    .select("id")
    .where("itemId", "=", itemId)
    .where("type", "=", sql.lit("adjust"))
    .where("at", ">", at)
    .limit(1),
);

async function refuseIfCountedSince({ db, now }: WriteContext, item: ItemRow, at?: string): Promise<void> {
  const [laterCount] = await countSince(db, { itemId: item.id, at: actionTime(at, now) });
  if (laterCount) {
    throw conflict(
      "counted_since",
      `${item.name} was counted after this movement, so the count may include it.`,
    );
  }
}

export async function recordMove(
  context: WriteContext,
  { itemId, ...move }: NewStockMove,
): Promise<StockMove> {
  const item = await findItemRow(context, itemId);
  if (move.type !== "adjust") await refuseIfCountedSince(context, item, move.at);
  const id = await (move.type === "adjust" ? recordCount : storeMove)(context, item, move);
  await alertIfTurnedLow(context, item);
  return getMove(context, id);
}

/** One movement per item, all or none. The refusal names every item that is short. */
export async function recordBatch(
  context: WriteContext,
  quantities: readonly ItemQuantity[],
  shared: { type: "in" | "out"; reason: string; projectId?: string; at?: string },
): Promise<void> {
  const shortages: string[] = [];
  for (const [itemId, qty] of sumByItem(quantities)) {
    const item = await findItemRow(context, itemId);
    const onHand = Quantity.fromSteps(item.qty);
    if (quantityAfter(onHand, shared.type, qty) < 0) {
      shortages.push(`${item.name}: ${onlyAvailable(onHand)}`);
    } else if (qty > 0) {
      if (shared.at) await refuseIfCountedSince(context, item, shared.at);
      await storeMove(context, item, { ...shared, qty });
      await alertIfTurnedLow(context, item);
    }
  }
  if (shortages.length > 0) throw conflict("not_enough_stock", shortages.join(". "));
}

export async function changeMoveReason(
  context: WriteContext,
  id: string,
  reason: string,
): Promise<StockMove> {
  const move = await getMove(context, id);
  await context.db.updateTable("stockMoves").set({ reason }).where("id", "=", id).execute();
  context.changed("stock-moves");
  return { ...move, reason };
}
