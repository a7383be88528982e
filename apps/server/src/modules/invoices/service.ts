import { addDays, fold } from "@bqs/domain/common";
import {
  PAYMENT_TERM_DAYS,
  statusFor,
  whyLinesAreFixed,
  type InvoiceChanges,
  type InvoiceDetail,
  type InvoiceInput,
} from "@bqs/domain/invoices";
import { documentTotals, type LineInput } from "@bqs/domain/quotations";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { nextDocumentNumber } from "../../common/database/counters";
import { updateRow } from "../../common/database/rows";
import { conflict, invalid } from "../../common/errors";
import { getClient } from "../clients";
import { checkLineItems, getQuotation, priceLines, storedTotals, toLineRow } from "../quotations";
import { readSettings } from "../settings";
import { reversePayment } from "./payments";
import { getInvoice } from "./queries";

interface Content {
  clientId: string;
  lines: LineInput[];
  taxPct: number;
}

async function quotedContent(
  context: ReadContext,
  quotationId: string,
  given: InvoiceInput,
): Promise<Content> {
  const quotation = await getQuotation(context, quotationId);
  if (quotation.status !== "confirmed" || quotation.withdrawnAt) {
    throw conflict("not_confirmed", "Only a confirmed quotation that is not withdrawn can be invoiced.");
  }
  if (quotation.invoiceId) {
    const { number } = await getInvoice(context, quotation.invoiceId);
    throw conflict("already_invoiced", `${quotation.number} already has invoice ${number}.`);
  }
  const { clientId, lines, taxPct } = { ...quotation, ...given };
  if (clientId !== quotation.clientId || documentTotals(lines, taxPct).total !== quotation.total) {
    throw conflict("locked", `An invoice of ${quotation.number} takes its client, lines and tax from it.`);
  }
  return quotation;
}

async function typedContent(
  context: ReadContext,
  { clientId, lines, taxPct }: InvoiceInput,
): Promise<Content> {
  if (!clientId) throw invalid("clientId", "Client is required.");
  if (!lines) throw invalid("lines", "Lines are required.");
  await getClient(context, clientId);
  await checkLineItems(context, lines);
  return { clientId, lines, taxPct: taxPct ?? (await readSettings(context)).defaultTaxPct };
}

function unpaidTotals(lines: LineInput[], taxPct: number) {
  const totals = storedTotals(lines, taxPct);
  return { ...totals, paid: 0, status: statusFor(totals.total, 0) };
}

async function insertLines({ db }: WriteContext, invoiceId: string, lines: LineInput[]): Promise<void> {
  const rows = priceLines(lines).map((line, position) => ({ ...toLineRow(line, position), invoiceId }));
  await db.insertInto("invoiceLines").values(rows).execute();
}

export async function createInvoice(context: WriteContext, input: InvoiceInput): Promise<InvoiceDetail> {
  const { db, caller, today } = context;
  const { quotationId, dueDate = addDays(today, PAYMENT_TERM_DAYS) } = input;
  const { clientId, lines, taxPct } = await (quotationId
    ? quotedContent(context, quotationId, input)
    : typedContent(context, input));
  const id = newId();
  const number = await nextDocumentNumber(context, "INV");
  await db
    .insertInto("invoices")
    .values({
      id,
      businessId: caller.businessId,
      number,
      clientId,
      quotationId,
      ...unpaidTotals(lines, taxPct),
      issueDate: today,
      dueDate,
      archived: 0,
      search: fold(number),
    })
    .execute();
  await insertLines(context, id, lines);
  context.changed("invoices");
  if (quotationId) context.changed("quotations");
  return getInvoice(context, id);
}

async function reprice(
  context: WriteContext,
  invoice: InvoiceDetail,
  changes: InvoiceChanges,
): Promise<void> {
  const { db } = context;
  const { id, lines, taxPct } = { ...invoice, ...changes };
  const why = whyLinesAreFixed(invoice);
  if (why) throw conflict("locked", `${invoice.number} ${why}, so its lines and tax cannot change.`);
  await checkLineItems(context, lines, invoice.lines);
  await updateRow(db, "invoices", { id, ...unpaidTotals(lines, taxPct) });
  await db.deleteFrom("invoiceLines").where("invoiceId", "=", id).execute();
  await insertLines(context, id, lines);
}

export async function changeInvoice(
  context: WriteContext,
  id: string,
  changes: InvoiceChanges,
): Promise<InvoiceDetail> {
  if (changes.lines || changes.taxPct !== undefined)
    await reprice(context, await getInvoice(context, id), changes);
  const invoice = { ...(await getInvoice(context, id)), ...changes };
  if (invoice.archived && invoice.balance > 0) {
    throw conflict("balance_due", `${invoice.number} cannot be archived while it has a balance due.`);
  }
  await updateRow(context.db, "invoices", {
    id,
    dueDate: invoice.dueDate,
    archived: toBit(invoice.archived),
  });
  context.changed("invoices");
  return getInvoice(context, id);
}

export async function voidInvoice(context: WriteContext, id: string, reason: string): Promise<InvoiceDetail> {
  const invoice = await getInvoice(context, id);
  if (invoice.status === "void") throw conflict("void", `${invoice.number} is already void.`);
  for (const payment of invoice.payments) {
    if (!payment.reversedAt) await reversePayment(context, payment.id, reason);
  }
  await updateRow(context.db, "invoices", { id, status: "void", voidedAt: context.now, voidReason: reason });
  context.changed("invoices");
  if (invoice.quotationId) context.changed("quotations");
  return getInvoice(context, id);
}
