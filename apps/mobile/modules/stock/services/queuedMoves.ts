import { Quantity } from "@bqs/domain/common";
import {
  lacking,
  quantityAfter,
  type ItemQuantity,
  type Material,
  type NewStockMove,
  type StockItem,
  type StockItemDetail,
} from "@bqs/domain/stock";
import { enqueue, enqueueAndHear, type Levels } from "@/common/services/queue";

function levelsAfter(
  { id, name, unit, qty, reserved }: StockItem,
  move: Pick<NewStockMove, "type" | "qty">,
): Levels {
  return { itemId: id, name, unit, qtyBefore: qty, qty: quantityAfter(qty, move.type, move.qty), reserved };
}

/** What goes to a project is no longer reserved for it. `material` is known only on the project's screen. */
function levelsAfterIssue(item: StockItemDetail, move: NewStockMove, material?: Material): Levels {
  const levels = levelsAfter(item, move);
  const taken = Quantity.minus(item.qty, levels.qty);
  const issued = material && Quantity.sum([material.issued, taken]);
  const held = material ?? item.reservations.find(({ projectId }) => projectId === move.projectId);
  if (!held || !move.projectId || (move.type === "adjust" && taken < 0)) return levels;
  const remaining =
    issued === undefined ? lacking(held.remaining, taken) : lacking(material?.planned ?? 0, issued);
  return { ...levels, issued, reserved: lacking(item.reserved, Quantity.minus(held.remaining, remaining)) };
}

/** The phone's figures may be old, so a movement that they speak against is still put to the server. */
export async function queueMove(
  item: StockItemDetail,
  move: NewStockMove,
  material?: Material,
): Promise<void> {
  const levels = levelsAfterIssue(item, move, material);
  const isDoubtful = levels.qty < 0 || (levels.issued ?? 0) < 0 || (move.seenQty ?? item.qty) !== item.qty;
  await (isDoubtful ? enqueueAndHear : enqueue)({
    kind: "stockMove",
    body: move,
    levels: [levels],
    doubtful: isDoubtful,
  });
}

export async function queueDelivery(items: readonly StockItem[], moves: ItemQuantity[]): Promise<void> {
  const arrived = new Map(moves.map(({ itemId, qty }) => [itemId, qty]));
  const levels = items.flatMap((item) => {
    const qty = arrived.get(item.id);
    return qty === undefined ? [] : levelsAfter(item, { type: "in", qty });
  });
  await enqueue({ kind: "delivery", body: { moves }, levels });
}
