import { z } from "zod";
import { field } from "../common";

export const MAX_REPORT_MONTHS = 60;

/** Both months are included. Without them: the twelve months up to this one. */
export const reportQuery = z.object({
  from: field.month("From").optional(),
  to: field.month("To").optional(),
});
export type ReportQuery = z.output<typeof reportQuery>;

export const monthSales = z.object({ month: z.string(), total: z.number(), count: z.number() });
export type MonthSales = z.output<typeof monthSales>;

export const salesReport = z.object({
  from: z.string(),
  to: z.string(),
  salesTotal: z.number(),
  salesByMonth: z.array(monthSales),
  leads: z.object({ total: z.number(), won: z.number(), conversionPct: z.number() }),
  quotations: z.object({ sent: z.number(), confirmed: z.number() }),
  topItems: z.array(
    z.object({ itemId: z.string().nullable(), name: z.string(), qty: z.number(), total: z.number() }),
  ),
  paymentsReceived: z.number(),
});
export type SalesReport = z.output<typeof salesReport>;
