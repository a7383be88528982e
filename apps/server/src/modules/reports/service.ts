import { addMonths, instantAt, Money, monthOf, Quantity } from "@bqs/domain/common";
import { MAX_REPORT_MONTHS, type MonthSales, type ReportQuery, type SalesReport } from "@bqs/domain/reports";
import { sql } from "kysely";
import type { ReadContext } from "../../common/context";
import { invalid } from "../../common/errors";
import { ledgerTotals } from "../ledger";

const TOP_ITEMS = 5;

/** Instants; the end is excluded. */
interface Span {
  start: string;
  end: string;
}

function spanOf({ caller }: ReadContext, from: string, to: string): Span {
  const startOf = (month: string): string => instantAt(`${month}-01`, "00:00", caller.timeZone);
  return { start: startOf(from), end: startOf(addMonths(to, 1)) };
}

function monthsOf(from: string, to: string): string[] {
  if (from > to) throw invalid("from", "From must not be after To.");
  if (addMonths(from, MAX_REPORT_MONTHS) <= to) {
    throw invalid("from", `From can be at most ${MAX_REPORT_MONTHS} months back from To.`);
  }
  const months: string[] = [];
  for (let month = from; month <= to; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Confirmed quotations, less those withdrawn or whose project was cancelled. */
function salesIn({ db, caller }: ReadContext, { start, end }: Span) {
  return db
    .selectFrom("quotations")
    .leftJoin("projects", "projects.quotationId", "quotations.id")
    .where("quotations.businessId", "=", caller.businessId)
    .where("quotations.status", "=", "confirmed")
    .where("quotations.confirmedAt", ">=", start)
    .where("quotations.confirmedAt", "<", end)
    .where("quotations.withdrawnAt", "is", null)
    .where((row) => row("projects.id", "is", null).or("projects.status", "!=", "cancelled"));
}

export async function salesOfMonth(context: ReadContext, month: string): Promise<MonthSales> {
  const { steps, count } = await salesIn(context, spanOf(context, month, month))
    .select(({ fn }) => [
      fn.sum<number | null>("quotations.total").as("steps"),
      fn.countAll<number>().as("count"),
    ])
    .executeTakeFirstOrThrow();
  return { month, total: Money.fromSteps(steps ?? 0), count };
}

async function topItems(context: ReadContext, span: Span): Promise<SalesReport["topItems"]> {
  const name = sql<string>`coalesce(item.name, line.description)`;
  const rows = await salesIn(context, span)
    .innerJoin("quotationLines as line", "line.quotationId", "quotations.id")
    .leftJoin("stockItems as item", "item.id", "line.itemId")
    .select(({ fn }) => [
      "item.id as itemId",
      name.as("name"),
      fn.sum<number>("line.qty").as("qty"),
      fn.sum<number>("line.lineTotal").as("steps"),
    ])
    .groupBy(["item.id", name])
    .orderBy("steps", "desc")
    .orderBy(name)
    .limit(TOP_ITEMS)
    .execute();
  return rows.map(({ steps, ...row }) => ({
    ...row,
    qty: Quantity.fromSteps(row.qty),
    total: Money.fromSteps(steps),
  }));
}

async function leadsAdded({ db, caller }: ReadContext, { start, end }: Span): Promise<SalesReport["leads"]> {
  const { total, won } = await db
    .selectFrom("clients")
    .where("businessId", "=", caller.businessId)
    .where("createdAt", ">=", start)
    .where("createdAt", "<", end)
    .select((row) => {
      const confirmed = row
        .selectFrom("quotations")
        .select("quotations.id")
        .whereRef("quotations.clientId", "=", "clients.id")
        .where("quotations.status", "=", "confirmed");
      const isWon = row.or([row("leadStatus", "=", "won"), row.exists(confirmed)]);
      return [row.fn.countAll<number>().as("total"), row.fn.countAll<number>().filterWhere(isWon).as("won")];
    })
    .executeTakeFirstOrThrow();
  return { total, won, conversionPct: total && Math.round((won * 1000) / total) / 10 };
}

function quotationsSent(
  { db, caller }: ReadContext,
  { start, end }: Span,
): Promise<SalesReport["quotations"]> {
  return db
    .selectFrom("quotations")
    .where("businessId", "=", caller.businessId)
    .where("sentAt", ">=", start)
    .where("sentAt", "<", end)
    .select(({ fn }) => [
      fn.countAll<number>().as("sent"),
      fn.countAll<number>().filterWhere("status", "=", "confirmed").as("confirmed"),
    ])
    .executeTakeFirstOrThrow();
}

export async function reportSales(context: ReadContext, query: ReportQuery): Promise<SalesReport> {
  const { to = monthOf(context.today), from = addMonths(to, -11) } = query;
  const salesByMonth = await Promise.all(monthsOf(from, to).map((month) => salesOfMonth(context, month)));
  const span = spanOf(context, from, to);
  return {
    from,
    to,
    salesByMonth,
    salesTotal: Money.sum(salesByMonth.map(({ total }) => total)),
    leads: await leadsAdded(context, span),
    quotations: await quotationsSent(context, span),
    topItems: await topItems(context, span),
    paymentsReceived: (await ledgerTotals(context, from, to)).income,
  };
}
