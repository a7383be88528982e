import Big from "big.js";
import { LIMITS, Money } from "../common";

export interface Priced {
  qty: number;
  unitPrice: number;
  discountPct?: number;
}

export interface Totals {
  subtotal: number;
  taxTotal: number;
  total: number;
}

// Multiplying is exact in big.js, while dividing stops at a set number of places.
const percentOf = (amount: Big, percent: Big.BigSource): Big =>
  amount.times(percent).times("0.01").round(Money.places, Big.roundHalfUp);

const roundedLine = ({ qty, unitPrice, discountPct = 0 }: Priced): Big =>
  percentOf(new Big(qty).times(unitPrice), new Big(100).minus(discountPct));

export function lineTotal(line: Priced): number {
  return roundedLine(line).toNumber();
}

/** Rounds each line, adds the rounded lines, then rounds the tax once. */
export function documentTotals(lines: readonly Priced[], taxPct: number): Totals {
  const subtotal = lines.reduce((sum, line) => sum.plus(roundedLine(line)), new Big(0));
  const tax = percentOf(subtotal, taxPct);
  return { subtotal: subtotal.toNumber(), taxTotal: tax.toNumber(), total: subtotal.plus(tax).toNumber() };
}

/** Why a document with these totals cannot be stored, if it cannot. */
export function totalsProblem({ total }: Totals): string | undefined {
  return total > LIMITS.total ? `Total can be at most ${LIMITS.total.toLocaleString("en-US")}.` : undefined;
}
