import { Money, Percent, tally } from "@bqs/domain/common";
import {
  QUOTATION_STATUSES,
  type Line,
  type Quotation,
  type QuotationPage,
  type QuotationQuery,
} from "@bqs/domain/quotations";
import { sql, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import type { Db, Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { toLine } from "./lines";

type JoinedRow = Row<"quotations"> & Pick<Quotation, "clientName" | "projectId" | "invoiceId">;

const isUninvoiced = sql<SqlBool>`(quotations.status = 'confirmed' and quotations."withdrawnAt" is null
  and not exists (select 1 from invoices where "quotationId" = quotations.id and invoices.status != 'void'))`;

const ofBusiness = (db: Db, businessId: string) =>
  db.selectFrom("quotations").where("quotations.businessId", "=", businessId);
type Selection = ReturnType<typeof ofBusiness>;

const withColumns = (query: Selection) =>
  query
    .innerJoin("clients", "clients.id", "quotations.clientId")
    .leftJoin("projects", "projects.quotationId", "quotations.id")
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

function toQuotation({ caller }: ReadContext, row: JoinedRow, lines: Line[]): Quotation {
  return {
    ...row,
    lines,
    taxPct: Percent.fromSteps(row.taxPct),
    subtotal: Money.fromSteps(row.subtotal),
    taxTotal: Money.fromSteps(row.taxTotal),
    total: Money.fromSteps(row.total),
    changedSinceShared: row.status === "sent" && row.sharedVersion !== row.version,
    invoiceId: caller.role === "owner" ? row.invoiceId : undefined,
    archived: row.archived === 1,
  };
}

const quotationRow = precompiled((db, { businessId, id }: { businessId: string; id: string }) =>
  withColumns(ofBusiness(db, businessId)).where("quotations.id", "=", id),
);

const lineRows = (db: Db) => db.selectFrom("quotationLines").selectAll().orderBy("position");
const linesOf = precompiled((db, { id }: { id: string }) => lineRows(db).where("quotationId", "=", id));

export async function getQuotation(context: ReadContext, id: string): Promise<Quotation> {
  const { db, caller } = context;
  const [row] = await quotationRow(db, { businessId: caller.businessId, id });
  return toQuotation(context, found(row, "That quotation"), (await linesOf(db, { id })).map(toLine));
}

async function toQuotations(context: ReadContext, rows: JoinedRow[]): Promise<Quotation[]> {
  if (rows.length === 0) return [];
  const lines = new Map(rows.map(({ id }): [string, Line[]] => [id, []]));
  const stored = await lineRows(context.db)
    .where("quotationId", "in", [...lines.keys()])
    .execute();
  for (const line of stored) lines.get(line.quotationId)?.push(toLine(line));
  return rows.map((row) => toQuotation(context, row, lines.get(row.id) ?? []));
}

export async function listQuotations(context: ReadContext, query: QuotationQuery): Promise<QuotationPage> {
  const { db, caller } = context;
  const { clientId, status, unplanned, uninvoiced, q } = query;
  let matching = ofBusiness(db, caller.businessId).where("quotations.archived", "=", toBit(query.archived));
  if (clientId) matching = matching.where("quotations.clientId", "=", clientId);
  if (q) {
    const client = db
      .selectFrom("clients as its")
      .select("its.id")
      .where("its.id", "=", sql.ref<string>("quotations.clientId"));
    matching = matching.where(({ exists }) =>
      exists(client.where(matchesSearch(q, "quotations.search", "its.search"))),
    );
  }

  let wanted = status ? matching.where("quotations.status", "=", status) : matching;
  if (unplanned !== undefined) wanted = wanted.where("unplanned", "=", toBit(unplanned));
  // A seller may not learn which quotations have invoices.
  if (uninvoiced !== undefined && caller.role === "owner")
    wanted = wanted.where(uninvoiced ? isUninvoiced : sql<SqlBool>`not ${isUninvoiced}`);
  const rows = await fetchPage(withColumns(wanted), { by: ["quotations.id"], direction: "desc" }, query);
  const page = { ...rows, items: await toQuotations(context, rows.items) };
  return query.cursor ? page : { ...page, counts: await countByStatus(matching) };
}

async function countByStatus(matching: Selection): Promise<QuotationPage["counts"]> {
  const counted = matching.select(({ fn }) => fn.countAll<number>().as("count"));
  const { count: unplanned } = await counted.where("unplanned", "=", 1).executeTakeFirstOrThrow();
  return {
    unplanned,
    ...tally(QUOTATION_STATUSES, await counted.select("status").groupBy("status").execute()),
  };
}
