/** The lines of a quotation, which invoices share. */
import { z } from "zod";
import { field, LIMITS } from "../common";

export const lineInput = z.object({
  /** Names a line across edits and duplicates. A line without one gets one from the server. */
  id: field.id("Line id").optional(),
  itemId: field.id("Item").nullish(),
  description: field.requiredText("Description", LIMITS.note),
  widthMm: field.sizeMm("Width").nullish(),
  heightMm: field.sizeMm("Height").nullish(),
  qty: field.quantity("Quantity", { positive: true }),
  unitPrice: field.price("Unit price"),
  discountPct: field.percent("Discount").optional(),
});
export type LineInput = z.output<typeof lineInput>;

export const linesInput = field.list("Lines", lineInput, LIMITS.lines).superRefine((lines, context) => {
  const seen = new Set<string>();
  lines.forEach(({ id }, index) => {
    if (id === undefined) return;
    if (seen.has(id)) {
      context.addIssue({ code: "custom", path: [index, "id"], message: "Line id is used by another line." });
    }
    seen.add(id);
  });
});

export const line = z.object({
  id: z.string(),
  itemId: z.string().nullable(),
  description: z.string(),
  widthMm: z.number().nullable(),
  heightMm: z.number().nullable(),
  qty: z.number(),
  unitPrice: z.number(),
  discountPct: z.number(),
  lineTotal: z.number(),
});
export type Line = z.output<typeof line>;
