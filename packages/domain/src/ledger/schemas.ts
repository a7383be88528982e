import { z } from "zod";
import { field, listQuery, pageOf } from "../common";

export const expenseFields = z.object({
  amount: field.amount("Amount", { positive: true }),
  category: field.requiredText("Category"),
  date: field.day("Date"),
  note: field.note("Note").optional(),
});
export type ExpenseFields = z.output<typeof expenseFields>;

export const newExpense = expenseFields.extend({
  kind: z.literal("expense", { error: "Kind must be expense: income is recorded as an invoice's payment." }),
});

export const ledgerChanges = expenseFields.extend({ archived: field.flag("Archived") }).partial();
export type LedgerChanges = z.output<typeof ledgerChanges>;

export const ledgerQuery = listQuery.extend({ month: field.month("Month").optional() });
export type LedgerQuery = z.output<typeof ledgerQuery>;

export const ledgerEntry = z.object({
  id: z.string(),
  businessId: z.string(),
  kind: z.enum(["income", "expense"]),
  /** Negative where it reverses a payment. */
  amount: z.number(),
  category: z.string(),
  date: z.string(),
  /** The payment that an income entry records or reverses. */
  refId: z.string().nullable(),
  invoiceId: z.string().nullable(),
  note: z.string(),
  archived: z.boolean(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const ledgerTotals = z.object({ income: z.number(), expense: z.number(), net: z.number() });
export type LedgerTotals = z.output<typeof ledgerTotals>;

export const ledgerPage = pageOf(ledgerEntry).extend({ totals: ledgerTotals });
export type LedgerPage = z.output<typeof ledgerPage>;
