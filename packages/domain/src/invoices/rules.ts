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
