import { ledgerChanges, ledgerEntry, ledgerPage, ledgerQuery, newExpense } from "@bqs/domain/ledger";
import type { Router } from "../../common/http/router";
import { addExpense, changeEntry, getEntry, listLedger } from "./service";

export function ledgerRoutes(router: Router): void {
  router.read(
    "GET /ledger",
    { who: "owner", summary: "List income and expenses, with totals", query: ledgerQuery, reply: ledgerPage },
    (context, { query }) => listLedger(context, query),
  );
  router.read(
    "GET /ledger/:id",
    { who: "owner", summary: "Read a ledger entry", reply: ledgerEntry },
    (context, { id }) => getEntry(context, id),
  );
  router.write(
    "POST /ledger",
    { who: "owner", summary: "Add an expense", body: newExpense, reply: ledgerEntry, status: 201 },
    (context, { body }) => addExpense(context, body),
  );
  router.write(
    "PATCH /ledger/:id",
    { who: "owner", summary: "Edit or archive an expense", body: ledgerChanges, reply: ledgerEntry },
    (context, { id, body }) => changeEntry(context, id, body),
  );
}
