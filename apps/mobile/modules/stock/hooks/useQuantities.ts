import { itemQuantity, type ItemQuantity } from "@bqs/domain/stock";
import { useState } from "react";

export interface Quantities {
  /** The rows above 0, or undefined while any row is invalid. */
  moves: ItemQuantity[] | undefined;
  isEdited: boolean;
  boxFor(itemId: string): { value: number | null; error?: string; onChange(qty: number | null): void };
  setAll(quantities: ItemQuantity[]): void;
}

/** A quantity per item. A row follows its suggestion as the server changes it, until it is typed in. */
export function useQuantities(suggestions: { itemId: string; qty: number | null }[]): Quantities {
  const [typed, setTyped] = useState<Record<string, number | null>>({});
  const values = { ...Object.fromEntries(suggestions.map(({ itemId, qty }) => [itemId, qty])), ...typed };
  const check = (itemId: string) => itemQuantity.safeParse({ itemId, qty: values[itemId] ?? 0 });
  const rows = suggestions.map(({ itemId }) => check(itemId));
  return {
    moves: rows.every((row) => row.success)
      ? rows.map(({ data }) => data).filter(({ qty }) => qty > 0)
      : undefined,
    isEdited: Object.keys(typed).length > 0,
    boxFor: (itemId) => ({
      value: values[itemId] ?? null,
      error: check(itemId).error?.issues[0]?.message,
      onChange: (qty) => setTyped((before) => ({ ...before, [itemId]: qty })),
    }),
    setAll: (quantities) => setTyped(Object.fromEntries(quantities.map(({ itemId, qty }) => [itemId, qty]))),
  };
}
