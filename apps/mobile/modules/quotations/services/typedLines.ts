/** Lines as they stand in a form, where any value can be missing or wrong. */
import { field } from "@bqs/domain/common";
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

export function typedLineTotal(line: TypedLine): number | undefined {
  const { data } = pricing.safeParse(line);
  return data && lineTotal(data);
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
  const priced = lines.flatMap((line) => pricing.safeParse(line).data ?? []);
  return { ...documentTotals(priced, taxPct), taxPct };
}
