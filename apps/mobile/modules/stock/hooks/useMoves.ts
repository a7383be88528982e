import { Quantity } from "@bqs/domain/common";
import type { StockMove } from "@bqs/domain/stock";
import { useServerList, useUser, type ServerList } from "@/common/services";
import { isAbout, isRowOf, useEntries, type Entry, type EntryOf } from "@/common/services/queue";

/** `entry` is set while the movement is queued. */
export type ShownMove = Pick<
  StockMove,
  "id" | "type" | "reason" | "projectTitle" | "userName" | "at" | "difference"
> & {
  qtyAfter?: number;
  entry?: Entry;
};

function expectedMove(
  entry: EntryOf<"stockMove" | "delivery">,
  itemId: string,
  userName: string,
): ShownMove[] {
  return entry.levels
    .filter((levels) => levels.itemId === itemId)
    .map(({ qty, qtyBefore }) => ({
      id: entry.id,
      type: entry.kind === "delivery" ? "in" : entry.body.type,
      reason: entry.body.reason ?? "",
      projectTitle: null,
      userName,
      at: entry.at,
      difference: Quantity.minus(qty, qtyBefore),
      entry,
    }));
}

/** An item's movements, newest first, under those of this phone's that the list does not have yet. */
export function useMoves(itemId: string): Omit<ServerList<ShownMove>, "first"> {
  const list = useServerList<StockMove>("/stock-moves", { itemId });
  const { name } = useUser();
  // Ids sort oldest first.
  const newest = list.items[0]?.id ?? "";
  const own = useEntries((entry) => !entry.refusal && isAbout(entry, itemId)).flatMap(
    (entry): ShownMove[] => {
      if (entry.kind !== "stockMove" && entry.kind !== "delivery") return [];
      if (list.items.some((move) => isRowOf(entry, move))) return [];
      if (entry.answeredAt === undefined) return expectedMove(entry, itemId, name);
      return entry.answer && entry.answer.id > newest ? [entry.answer] : [];
    },
  );
  return { ...list, items: [...own.reverse(), ...list.items] };
}
