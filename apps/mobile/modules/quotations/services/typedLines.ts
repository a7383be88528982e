/** Lines as they stand in a form, where any value can be missing or wrong. */
import { field, LIMITS, Money } from "@bqs/domain/common";
import { documentTotals, lineInput, lineTotal, type LineInput, type Totals } from "@bqs/domain/quotations";
import type { Control } from "react-hook-form";

export type TypedLine = Partial<LineInput>;
export interface PricedForm {
  lines: TypedLine[];
  taxPct?: number;
}
export type PricedControl = Control<PricedForm>;

const pricing = lineInput.pick({ qty: true, unitPrice: true, discountPct: true });
const sizing = lineInput.pick({ widthMm: true, heightMm: true });
const taxRate = field.percent("Tax");

/** Every keystroke adds up all the lines again, so each price is worked out only once. */
const knownTotals = new Map<string, number | undefined>();

export function typedLineTotal(line: TypedLine): number | undefined {
  const key = `${line.qty} ${line.unitPrice} ${line.discountPct}`;
  if (!knownTotals.has(key)) {
    if (knownTotals.size > 4 * LIMITS.lines) knownTotals.clear();
    const { data } = pricing.safeParse(line);
    knownTotals.set(key, data && lineTotal(data));
  }
  return knownTotals.get(key);
}

export function typedSize(line: TypedLine): Pick<LineInput, "widthMm" | "heightMm"> {
  return sizing.safeParse(line).data ?? {};
}

/** A line or a tax rate that is not valid yet counts as nothing. */
export function typedTotals(
  lines: readonly TypedLine[],
  typedTax: number | undefined,
): Totals & { taxPct: number } {
  const taxPct = taxRate.safeParse(typedTax).data ?? 0;
  const subtotal = Money.sum(lines.map((line) => typedLineTotal(line) ?? 0));
  return { ...documentTotals([{ qty: 1, unitPrice: subtotal }], taxPct), taxPct };
}
