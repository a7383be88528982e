export const INVOICE_STATUSES = ["unpaid", "partly_paid", "paid", "void"] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const PAYMENT_METHODS = ["cash", "bank", "card", "other"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Days from issue to the due date, unless one is given. */
export const PAYMENT_TERM_DAYS = 14;

/** The status of an invoice that is not void. A total of 0 is paid. */
export function statusFor(total: number, paid: number): InvoiceStatus {
  if (paid >= total) return "paid";
  return paid > 0 ? "partly_paid" : "unpaid";
}

/** Why an invoice's lines and tax can no longer change, as the end of a sentence about it. */
export function whyLinesAreFixed(invoice: {
  status: InvoiceStatus;
  quotationId: string | null;
  payments: readonly unknown[];
}): string | undefined {
  if (invoice.status === "void") return "is void";
  if (invoice.quotationId) return "comes from a quotation";
  return invoice.payments.length > 0 ? "has payments" : undefined;
}
