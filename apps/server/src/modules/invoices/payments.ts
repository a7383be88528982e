import { Money } from "@bqs/domain/common";
import {
  statusFor,
  type Invoice,
  type Payment,
  type PaymentChanges,
  type PaymentInput,
} from "@bqs/domain/invoices";
import type { WriteContext } from "../../common/context";
import { newId } from "../../common/database/columns";
import { updateRow } from "../../common/database/rows";
import { conflict } from "../../common/errors";
import { recordIncome } from "../ledger";
import { getInvoice, getPayment } from "./queries";

interface Receipt {
  refId: string;
  amount: number;
  date: string;
  category: string;
  reason?: string;
}

/** The only place that moves an invoice's `paid`, so it and the ledger always move together. */
async function book(context: WriteContext, invoice: Invoice, { reason, ...receipt }: Receipt): Promise<void> {
  const paid = Money.sum([invoice.paid, receipt.amount]);
  await updateRow(context.db, "invoices", {
    id: invoice.id,
    paid: Money.toSteps(paid),
    status: statusFor(invoice.total, paid),
    // An invoice that has a balance again must not stay hidden.
    archived: 0,
  });
  const note = [invoice.number, invoice.clientName, reason].filter(Boolean).join(" · ");
  await recordIncome(context, { ...receipt, invoiceId: invoice.id, note });
  context.changed("invoices");
  context.changed("payments");
}

export async function recordPayment(context: WriteContext, input: PaymentInput): Promise<Payment> {
  const { invoiceId, amount, method, date = context.today } = input;
  const invoice = await getInvoice(context, invoiceId);
  if (invoice.status === "void") throw conflict("void", `${invoice.number} is void and takes no payments.`);
  if (amount > invoice.balance) {
    const balance = invoice.balance.toFixed(Money.places);
    throw conflict("overpayment", `Amount is more than the ${balance} still due.`, "amount");
  }
  const id = newId();
  await context.db
    .insertInto("payments")
    .values({
      id,
      businessId: context.caller.businessId,
      invoiceId,
      amount: Money.toSteps(amount),
      method,
      date,
    })
    .execute();
  await book(context, invoice, { refId: id, amount, date, category: "Payment" });
  return getPayment(context, id);
}

export async function reversePayment(context: WriteContext, id: string, reason: string): Promise<Payment> {
  const { invoiceId, amount, date: paidOn, reversedAt } = await getPayment(context, id);
  if (reversedAt) throw conflict("reversed", "This payment has already been reversed.");
  await updateRow(context.db, "payments", { id, reversedAt: context.now, reverseReason: reason });
  // A post-dated payment is taken back on its own day, or this month would lose income that it never had.
  const date = paidOn > context.today ? paidOn : context.today;
  const reversal = { refId: id, amount: -amount, date, category: "Payment reversed", reason };
  await book(context, await getInvoice(context, invoiceId), reversal);
  return getPayment(context, id);
}

export async function changePayment(
  context: WriteContext,
  id: string,
  changes: PaymentChanges,
): Promise<Payment> {
  const stored = await getPayment(context, id);
  const { amount, date, method, archived } = { ...stored, ...changes };
  if (amount !== stored.amount || date !== stored.date || archived) {
    throw conflict("payment_fixed", "Only a payment's method can change. Reverse it and record it again.");
  }
  await updateRow(context.db, "payments", { id, method });
  context.changed("invoices");
  context.changed("payments");
  return { ...stored, method };
}
