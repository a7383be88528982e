/** Stock arithmetic, on quantities in whole units. */
import { Quantity } from "../common";
import type { MoveType } from "./moves";

export function isLow({ qty, reorderLevel }: { qty: number; reorderLevel: number }): boolean {
  return qty <= reorderLevel;
}

/** Negative when an out asks for more than is on hand. */
export function quantityAfter(onHand: number, type: MoveType, qty: number): number {
  if (type === "adjust") return qty;
  return type === "in" ? Quantity.sum([onHand, qty]) : Quantity.minus(onHand, qty);
}

/** How much of `wanted` is not covered by `had`. */
export function lacking(wanted: number, had: number): number {
  return Math.max(0, Quantity.minus(wanted, had));
}

/** The smallest whole quantity that lifts `free` above the reorder level. */
export function quantityToBuy(free: number, reorderLevel: number): number {
  return free > reorderLevel ? 0 : Math.floor(Quantity.minus(reorderLevel, free)) + 1;
}

export function onlyAvailable(onHand: number): string {
  return `Only ${onHand} available`;
}

/** The quantity per item, leaving out lines that name none. */
export function sumByItem(lines: readonly { itemId?: string | null; qty: number }[]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const { itemId, qty } of lines) {
    if (itemId) sums.set(itemId, Quantity.sum([sums.get(itemId) ?? 0, qty]));
  }
  return sums;
}
