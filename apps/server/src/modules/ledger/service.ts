import { fold, Money } from "@bqs/domain/common";
import type {
  ExpenseFields,
  LedgerChanges,
  LedgerEntry,
  LedgerPage,
  LedgerQuery,
  LedgerTotals,
} from "@bqs/domain/ledger";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict, found } from "../../common/errors";

type NewEntry = Omit<LedgerEntry, "id" | "businessId" | "archived">;

const toEntry = (row: Row<"ledgerEntries">): LedgerEntry => ({
  ...row,
  amount: Money.fromSteps(row.amount),
  archived: row.archived === 1,
});

function entriesOf({ db, caller }: ReadContext, fromMonth?: string, toMonth = fromMonth) {
  const all = db.selectFrom("ledgerEntries").where("businessId", "=", caller.businessId);
  return fromMonth ? all.where("date", ">=", `${fromMonth}-01`).where("date", "<=", `${toMonth}-31`) : all;
}

async function addEntry(context: WriteContext, entry: NewEntry): Promise<LedgerEntry> {
  const row = await context.db
    .insertInto("ledgerEntries")
    .values({
      ...entry,
      id: newId(),
      businessId: context.caller.businessId,
      amount: Money.toSteps(entry.amount),
      search: fold(entry.category, entry.note),
      archived: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  context.changed("ledger");
  return toEntry(row);
}

export function recordIncome(context: WriteContext, entry: Omit<NewEntry, "kind">): Promise<LedgerEntry> {
  return addEntry(context, { ...entry, kind: "income" });
}

export function addExpense(
  context: WriteContext,
  { note = "", ...expense }: ExpenseFields,
): Promise<LedgerEntry> {
  return addEntry(context, { ...expense, note, kind: "expense", refId: null, invoiceId: null });
}

export async function getEntry(context: ReadContext, id: string): Promise<LedgerEntry> {
  const row = await entriesOf(context).selectAll().where("id", "=", id).executeTakeFirst();
  return toEntry(found(row, "That ledger entry"));
}

export async function changeEntry(
  context: WriteContext,
  id: string,
  changes: LedgerChanges,
): Promise<LedgerEntry> {
  const stored = await getEntry(context, id);
  const { amount, category, date, note, archived } = { ...stored, ...changes };
  const altersRecord = amount !== stored.amount || date !== stored.date || category !== stored.category;
  if (stored.kind === "income" && (altersRecord || archived)) {
    throw conflict(
      "payment_entry",
      "This entry records a payment, so it cannot be changed or archived. Reverse the payment on its invoice.",
    );
  }
  await updateRow(context.db, "ledgerEntries", {
    id,
    amount: Money.toSteps(amount),
    category,
    date,
    note,
    search: fold(category, note),
    archived: toBit(archived),
  });
  context.changed("ledger");
  return getEntry(context, id);
}

/** Archived entries count too: archiving changes no total. */
export async function ledgerTotals(
  context: ReadContext,
  fromMonth?: string,
  toMonth?: string,
): Promise<LedgerTotals> {
  const sums = await entriesOf(context, fromMonth, toMonth)
    .select(({ fn }) => [
      fn.sum<number | null>("amount").filterWhere("kind", "=", "income").as("income"),
      fn.sum<number | null>("amount").filterWhere("kind", "=", "expense").as("expense"),
    ])
    .executeTakeFirstOrThrow();
  const [income, expense] = [Money.fromSteps(sums.income ?? 0), Money.fromSteps(sums.expense ?? 0)];
  return { income, expense, net: Money.minus(income, expense) };
}

export async function listLedger(context: ReadContext, query: LedgerQuery): Promise<LedgerPage> {
  let wanted = entriesOf(context, query.month).selectAll().where("archived", "=", toBit(query.archived));
  if (query.q) wanted = wanted.where(matchesSearch(query.q, "search"));
  const { items, nextCursor } = await fetchPage(wanted, { by: ["date", "id"], direction: "desc" }, query);
  return { items: items.map(toEntry), nextCursor, totals: await ledgerTotals(context, query.month) };
}
