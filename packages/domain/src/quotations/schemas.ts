import { z } from "zod";
import { field, listQuery, pageOf } from "../common";
import { line, linesInput } from "./lines";
import { QUOTATION_STATUSES } from "./status";

export const quotationInput = z.object({
  clientId: field.id("Client"),
  lines: linesInput,
  taxPct: field.percent("Tax").optional(),
  validUntil: field.day("Valid until").optional(),
});
export type QuotationInput = z.output<typeof quotationInput>;

export const newQuotation = quotationInput.extend({
  /** Makes it a version of that quotation, as duplicating does. */
  duplicateOf: field.id("Original").optional(),
});
export type NewQuotation = z.output<typeof newQuotation>;

export const quotationChanges = quotationInput
  .extend({ version: field.wholeNumber("Version", 0, 1e9), archived: field.flag("Archived") })
  .partial();
export type QuotationChanges = z.output<typeof quotationChanges>;

export const quotation = z.object({
  id: z.string(),
  businessId: z.string(),
  /** Null until it is first sent. */
  number: z.string().nullable(),
  clientId: z.string(),
  clientName: z.string(),
  status: z.enum(QUOTATION_STATUSES),
  lines: z.array(line),
  taxPct: z.number(),
  subtotal: z.number(),
  taxTotal: z.number(),
  total: z.number(),
  validUntil: z.string(),
  version: z.number(),
  changedSinceShared: z.boolean(),
  duplicateOf: z.string().nullable(),
  projectId: z.string().nullable(),
  /** Its invoice that is not void. For an owner only. */
  invoiceId: z.string().nullable().optional(),
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  sentAt: z.string().nullable(),
  confirmedAt: z.string().nullable(),
  withdrawnAt: z.string().nullable(),
  archived: z.boolean(),
});
export type Quotation = z.output<typeof quotation>;

export const quotationQuery = listQuery.extend({
  status: field.oneOf("Status", QUOTATION_STATUSES).optional(),
  clientId: field.id("Client").optional(),
  unplanned: field.queryFlag("Unplanned").optional(),
  uninvoiced: field.queryFlag("Uninvoiced").optional(),
});
export type QuotationQuery = z.output<typeof quotationQuery>;

export const quotationPage = pageOf(quotation).extend({
  counts: z.record(z.enum(["all", "unplanned", ...QUOTATION_STATUSES]), z.number()).optional(),
});
export type QuotationPage = z.output<typeof quotationPage>;
