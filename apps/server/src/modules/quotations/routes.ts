import {
  newQuotation,
  quotation,
  quotationChanges,
  quotationPage,
  quotationQuery,
} from "@bqs/domain/quotations";
import type { Router } from "../../common/http/router";
import { getQuotation, listQuotations } from "./queries";
import { addQuotation, changeQuotation, deleteDraft, duplicateQuotation } from "./service";
import { confirmQuotation, rejectQuotation, sendQuotation } from "./status";

export function quotationsRoutes(router: Router): void {
  const one = { who: "seller", reply: quotation } as const;
  router.read(
    "GET /quotations",
    { who: "seller", summary: "List quotations, newest first", query: quotationQuery, reply: quotationPage },
    (context, { query }) => listQuotations(context, query),
  );
  router.read("GET /quotations/:id", { ...one, summary: "Read a quotation" }, (context, { id }) =>
    getQuotation(context, id),
  );
  router.write(
    "POST /quotations",
    { ...one, summary: "Save a new draft", body: newQuotation, status: 201 },
    (context, { body }) => addQuotation(context, body),
  );
  router.write(
    "PATCH /quotations/:id",
    { ...one, summary: "Edit, archive or restore a quotation", body: quotationChanges },
    (context, { id, body }) => changeQuotation(context, id, body),
  );
  router.write("DELETE /quotations/:id", { who: "seller", summary: "Delete a draft" }, (context, { id }) =>
    deleteDraft(context, id),
  );
  router.write(
    "POST /quotations/:id/send",
    { ...one, summary: "Mark it sent, numbering it the first time" },
    (context, { id }) => sendQuotation(context, id),
  );
  router.write(
    "POST /quotations/:id/confirm",
    { ...one, summary: "Confirm and lock a sent quotation" },
    (context, { id }) => confirmQuotation(context, id),
  );
  router.write(
    "POST /quotations/:id/reject",
    { ...one, summary: "Reject and lock a sent quotation" },
    (context, { id }) => rejectQuotation(context, id),
  );
  router.write(
    "POST /quotations/:id/duplicate",
    { ...one, summary: "Copy it as a new draft", status: 201 },
    (context, { id }) => duplicateQuotation(context, id),
  );
}
