import { z } from "zod";
import { field, LIMITS, listQuery, pageOf } from "../common";
import { line, linesInput } from "../quotations";
import { INVOICE_STATUSES, PAYMENT_METHODS } from "./rules";

const editable = z
  .object({
    lines: linesInput.refine((lines) => lines.length > 0, "Lines must have at least one entry."),
    taxPct: field.percent("Tax"),
    dueDate: field.day("Due date"),
  })
  .partial();

/** Either `quotationId`, or `clientId` with `lines`. */
export const invoiceInput = editable.extend({
  quotationId: field.id("Quotation").nullish(),
  clientId: field.id("Client").optional(),
});
export type InvoiceInput = z.output<typeof invoiceInput>;

export const typedInvoiceInput = editable.extend({
  clientId: field.id("Client"),
  lines: editable.shape.lines.unwrap(),
});

export const invoiceChanges = editable.extend({ archived: field.flag("Archived").optional() });
export type InvoiceChanges = z.output<typeof invoiceChanges>;

export const reasonInput = z.object({ reason: field.requiredText("Reason", LIMITS.note) });

export const paymentFields = z.object({
  amount: field.amount("Amount", { positive: true }),
  method: field.oneOf("Method", PAYMENT_METHODS),
  date: field.day("Date").optional(),
});
export const paymentInput = paymentFields.extend({ invoiceId: field.id("Invoice") });
export type PaymentInput = z.output<typeof paymentInput>;

export const paymentChanges = paymentFields.extend({ archived: field.flag("Archived") }).partial();
export type PaymentChanges = z.output<typeof paymentChanges>;

export const payment = z.object({
  id: z.string(),
  invoiceId: z.string(),
  amount: z.number(),
  date: z.string(),
  method: z.enum(PAYMENT_METHODS),
  reversedAt: z.string().nullable(),
  reverseReason: z.string().nullable(),
});
export type Payment = z.output<typeof payment>;

export const paymentQuery = listQuery.extend({ invoiceId: field.id("Invoice").optional() });
export type PaymentQuery = z.output<typeof paymentQuery>;
export const paymentPage = pageOf(payment);

export const invoice = z.object({
  id: z.string(),
  businessId: z.string(),
  number: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  quotationId: z.string().nullable(),
  lines: z.array(line),
  taxPct: z.number(),
  subtotal: z.number(),
  taxTotal: z.number(),
  total: z.number(),
  paid: z.number(),
  /** What is still to pay: 0 once it is void. */
  balance: z.number(),
  status: z.enum(INVOICE_STATUSES),
  overdue: z.boolean(),
  issueDate: z.string(),
  dueDate: z.string(),
  voidedAt: z.string().nullable(),
  voidReason: z.string().nullable(),
  archived: z.boolean(),
});
export type Invoice = z.output<typeof invoice>;

export const invoiceDetail = invoice.extend({ payments: z.array(payment) });
export type InvoiceDetail = z.output<typeof invoiceDetail>;

/** `due` is unpaid and partly paid together. */
export const INVOICE_FILTERS = ["due", ...INVOICE_STATUSES] as const;

export const invoiceQuery = listQuery.extend({
  status: field.oneOf("Status", INVOICE_FILTERS).optional(),
  clientId: field.id("Client").optional(),
});
export type InvoiceQuery = z.output<typeof invoiceQuery>;

export const invoicePage = pageOf(invoice).extend({
  counts: z.record(z.enum(["all", ...INVOICE_FILTERS]), z.number()).optional(),
});
export type InvoicePage = z.output<typeof invoicePage>;

export const unpaidInvoices = z.object({ count: z.number(), total: z.number(), overdue: z.number() });
export type UnpaidInvoices = z.output<typeof unpaidInvoices>;
