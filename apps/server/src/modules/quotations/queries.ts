import { Money, Percent } from "@bqs/domain/common";
import type { Line, Quotation, QuotationPage, QuotationQuery } from "@bqs/domain/quotations";
import { sql, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { toLine } from "./lines";

type JoinedRow = Row<"quotations"> & Pick<Quotation, "clientName" | "projectId" | "invoiceId">;

const isUnplanned = sql<SqlBool>`(quotations.status = 'confirmed' and quotations."withdrawnAt" is null and projects.id is null)`;

const ofBusiness = ({ db, caller }: ReadContext) =>
  db
    .selectFrom("quotations")
    .innerJoin("clients", "clients.id", "quotations.clientId")
    .leftJoin("projects", "projects.quotationId", "quotations.id")
    .where("quotations.businessId", "=", caller.businessId);

const withColumns = (query: ReturnType<typeof ofBusiness>) =>
  query
    .selectAll("quotations")
    .select(({ selectFrom }) => [
      "clients.name as clientName",
      "projects.id as projectId",
      selectFrom("invoices")
        .select("invoices.id")
        .whereRef("invoices.quotationId", "=", "quotations.id")
        .where("invoices.status", "!=", "void")
        .limit(1)
        .as("invoiceId"),
    ]);

async function toQuotations({ db, caller }: ReadContext, rows: JoinedRow[]): Promise<Quotation[]> {
  if (rows.length === 0) return [];
  const lines = new Map(rows.map(({ id }): [string, Line[]] => [id, []]));
  const lineRows = await db
    .selectFrom("quotationLines")
    .selectAll()
    .where("quotationId", "in", [...lines.keys()])
    .orderBy("position")
    .execute();
  for (const row of lineRows) lines.get(row.quotationId)?.push(toLine(row));
  return rows.map((row) => ({
    ...row,
    lines: lines.get(row.id) ?? [],
    taxPct: Percent.fromSteps(row.taxPct),
    subtotal: Money.fromSteps(row.subtotal),
    taxTotal: Money.fromSteps(row.taxTotal),
    total: Money.fromSteps(row.total),
    changedSinceShared: row.status === "sent" && row.sharedVersion !== row.version,
    invoiceId: caller.role === "owner" ? row.invoiceId : undefined,
    archived: row.archived === 1,
  }));
}

export async function getQuotation(context: ReadContext, id: string): Promise<Quotation> {
  const rows = await withColumns(ofBusiness(context)).where("quotations.id", "=", id).execute();
  const [quotation] = await toQuotations(context, rows);
  return found(quotation, "That quotation");
}

export async function listQuotations(context: ReadContext, query: QuotationQuery): Promise<QuotationPage> {
  let matching = ofBusiness(context).where("quotations.archived", "=", toBit(query.archived));
  if (query.clientId) matching = matching.where("quotations.clientId", "=", query.clientId);
  if (query.q) matching = matching.where(matchesSearch(query.q, "quotations.search", "clients.search"));

  let wanted = query.status ? matching.where("quotations.status", "=", query.status) : matching;
  if (query.unplanned) wanted = wanted.where(isUnplanned);
  const rows = await fetchPage(withColumns(wanted), { by: ["quotations.id"], direction: "desc" }, query);
  const page = { ...rows, items: await toQuotations(context, rows.items) };
  return query.cursor ? page : { ...page, counts: await countByStatus(matching) };
}

async function countByStatus(matching: ReturnType<typeof ofBusiness>): Promise<QuotationPage["counts"]> {
  const groups = await matching
    .select(({ fn }) => [
      "quotations.status",
      fn.countAll<number>().as("count"),
      fn.countAll<number>().filterWhere(isUnplanned).as("unplanned"),
    ])
    .groupBy("quotations.status")
    .execute();
  const counts = { all: 0, unplanned: 0, draft: 0, sent: 0, confirmed: 0, rejected: 0 };
  for (const { status, count, unplanned } of groups) {
    counts[status] = count;
    counts.all += count;
    counts.unplanned += unplanned;
  }
  return counts;
}
