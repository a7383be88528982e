import { Money, Percent, tally, type Page } from "@bqs/domain/common";
import {
  INVOICE_STATUSES,
  type Invoice,
  type InvoiceDetail,
  type InvoicePage,
  type InvoiceQuery,
  type InvoiceStatus,
  type Payment,
  type PaymentQuery,
  type UnpaidInvoices,
} from "@bqs/domain/invoices";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { toLine } from "../quotations";

const DUE: InvoiceStatus[] = ["unpaid", "partly_paid"];

type InvoiceRow = Row<"invoices"> & { clientName: string };

function invoicesOf({ db, caller }: ReadContext) {
  return db.selectFrom("invoices").where("invoices.businessId", "=", caller.businessId);
}

type Invoices = ReturnType<typeof invoicesOf>;

const withClient = (invoices: Invoices) => invoices.innerJoin("clients", "clients.id", "invoices.clientId");

const rowsOf = (invoices: Invoices) =>
  withClient(invoices).selectAll("invoices").select("clients.name as clientName");

/** The ids of the invoices that a search finds, by their number or their client. */
const foundBy = (context: ReadContext, search: string) =>
  withClient(invoicesOf(context))
    .where(matchesSearch(search, "invoices.search", "clients.sortName"))
    .select("invoices.id");

function paymentsOf({ db, caller }: ReadContext) {
  return db.selectFrom("payments").selectAll().where("businessId", "=", caller.businessId);
}

const toPayment = (row: Row<"payments">): Payment => ({ ...row, amount: Money.fromSteps(row.amount) });

async function withLines({ db, today }: ReadContext, rows: InvoiceRow[]): Promise<Invoice[]> {
  if (rows.length === 0) return [];
  const linesOf = new Map(rows.map(({ id }): [string, Invoice["lines"]] => [id, []]));
  const lines = await db
    .selectFrom("invoiceLines")
    .selectAll()
    .where("invoiceId", "in", [...linesOf.keys()])
    .orderBy("position")
    .execute();
  for (const line of lines) linesOf.get(line.invoiceId)?.push(toLine(line));
  return rows.map((row) => {
    const isDue = DUE.includes(row.status);
    return {
      ...row,
      lines: linesOf.get(row.id) ?? [],
      taxPct: Percent.fromSteps(row.taxPct),
      subtotal: Money.fromSteps(row.subtotal),
      taxTotal: Money.fromSteps(row.taxTotal),
      total: Money.fromSteps(row.total),
      paid: Money.fromSteps(row.paid),
      balance: isDue ? Money.fromSteps(row.total - row.paid) : 0,
      overdue: isDue && row.dueDate < today,
      archived: row.archived === 1,
    };
  });
}

export async function getInvoice(context: ReadContext, id: string): Promise<InvoiceDetail> {
  const rows = await rowsOf(invoicesOf(context).where("invoices.id", "=", id)).execute();
  const [invoice] = await withLines(context, rows);
  const payments = await paymentsOf(context)
    .where("invoiceId", "=", id)
    .orderBy("date")
    .orderBy("id")
    .execute();
  return { ...found(invoice, "That invoice"), payments: payments.map(toPayment) };
}

export async function listInvoices(context: ReadContext, query: InvoiceQuery): Promise<InvoicePage> {
  let matching = invoicesOf(context).where("invoices.archived", "=", toBit(query.archived));
  if (query.clientId) matching = matching.where("invoices.clientId", "=", query.clientId);
  if (query.q) matching = matching.where("invoices.id", "in", foundBy(context, query.q));
  const wanted = query.status
    ? matching.where("invoices.status", "in", query.status === "due" ? DUE : [query.status])
    : matching;
  const { items, nextCursor } = await fetchPage(
    rowsOf(wanted),
    { by: ["invoices.id"], direction: "desc" },
    query,
  );
  const page = { items: await withLines(context, items), nextCursor };
  if (query.cursor) return page;

  const groups = await matching
    .select(({ fn }) => ["invoices.status", fn.countAll<number>().as("count")])
    .groupBy("invoices.status")
    .execute();
  const counts = tally(INVOICE_STATUSES, groups);
  return { ...page, counts: { ...counts, due: counts.unpaid + counts.partly_paid } };
}

export async function unpaidSummary({ db, caller, today }: ReadContext): Promise<UnpaidInvoices> {
  const { steps, ...counts } = await db
    .selectFrom("invoices")
    .where("businessId", "=", caller.businessId)
    .where("status", "in", DUE)
    .select(({ fn, eb, ref }) => [
      fn.sum<number | null>(eb("total", "-", ref("paid"))).as("steps"),
      fn.countAll<number>().as("count"),
      fn.countAll<number>().filterWhere("dueDate", "<", today).as("overdue"),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, total: Money.fromSteps(steps ?? 0) };
}

export async function getPayment(context: ReadContext, id: string): Promise<Payment> {
  return toPayment(found(await paymentsOf(context).where("id", "=", id).executeTakeFirst(), "That payment"));
}

export async function listPayments(context: ReadContext, query: PaymentQuery): Promise<Page<Payment>> {
  // A payment is never archived.
  if (query.archived) return { items: [], nextCursor: null };
  let wanted = paymentsOf(context);
  if (query.invoiceId) wanted = wanted.where("invoiceId", "=", query.invoiceId);
  if (query.q) wanted = wanted.where("invoiceId", "in", foundBy(context, query.q));
  const { items, nextCursor } = await fetchPage(wanted, { by: ["date", "id"], direction: "desc" }, query);
  return { items: items.map(toPayment), nextCursor };
}
