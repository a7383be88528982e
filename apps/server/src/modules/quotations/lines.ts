import { Money, Percent, Price, Quantity } from "@bqs/domain/common";
import { documentTotals, lineTotal, totalsProblem, type Line, type LineInput } from "@bqs/domain/quotations";
import type { ReadContext } from "../../common/context";
import { inBusiness, newId } from "../../common/database/columns";
import type { Row } from "../../common/database/types";
import { invalid, notFound } from "../../common/errors";

/** A stored line of a quotation or an invoice, without the column that names its document. */
type LineRow = Omit<Row<"quotationLines">, "quotationId">;

/** Fills in what the input left out, and works out each line's total. */
export function priceLines(lines: readonly LineInput[]): Line[] {
  return lines.map((line) => ({
    id: line.id ?? newId(),
    itemId: line.itemId ?? null,
    description: line.description,
    widthMm: line.widthMm ?? null,
    heightMm: line.heightMm ?? null,
    qty: line.qty,
    unitPrice: line.unitPrice,
    discountPct: line.discountPct ?? 0,
    lineTotal: lineTotal(line),
  }));
}

export function toLineRow(line: Line, position: number): LineRow {
  return {
    ...line,
    position,
    qty: Quantity.toSteps(line.qty),
    unitPrice: Price.toSteps(line.unitPrice),
    discountPct: Percent.toSteps(line.discountPct),
    lineTotal: Money.toSteps(line.lineTotal),
  };
}

export function toLine(row: LineRow): Line {
  return {
    id: row.id,
    itemId: row.itemId,
    description: row.description,
    widthMm: row.widthMm,
    heightMm: row.heightMm,
    qty: Quantity.fromSteps(row.qty),
    unitPrice: Price.fromSteps(row.unitPrice),
    discountPct: Percent.fromSteps(row.discountPct),
    lineTotal: Money.fromSteps(row.lineTotal),
  };
}

/** A document's money columns. Refuses a total past the limit. */
export function storedTotals(
  lines: readonly LineInput[],
  taxPct: number,
): Pick<Row<"quotations">, "taxPct" | "subtotal" | "taxTotal" | "total"> {
  const totals = documentTotals(lines, taxPct);
  const problem = totalsProblem(totals);
  if (problem) throw invalid("lines", problem);
  return {
    taxPct: Percent.toSteps(taxPct),
    subtotal: Money.toSteps(totals.subtotal),
    taxTotal: Money.toSteps(totals.taxTotal),
    total: Money.toSteps(totals.total),
  };
}

/** Refuses an item that is not this business's. Those of `known` pass, as they may be deleted since. */
export async function checkLineItems(
  { db, caller }: ReadContext,
  lines: readonly LineInput[],
  known: readonly LineInput[] = [],
): Promise<void> {
  const wanted = new Set(lines.flatMap(({ itemId }) => itemId ?? []));
  for (const { itemId } of known) if (itemId) wanted.delete(itemId);
  if (wanted.size === 0) return;
  const items = await db
    .selectFrom("stockItems")
    .select("id")
    .where(inBusiness("stockItems", caller.businessId))
    .where("id", "in", [...wanted])
    .execute();
  if (items.length < wanted.size) throw notFound("A line's stock item");
}
