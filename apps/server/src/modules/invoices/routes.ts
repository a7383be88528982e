import {
  invoiceChanges,
  invoiceDetail,
  invoiceInput,
  invoicePage,
  invoiceQuery,
  payment,
  paymentChanges,
  paymentInput,
  paymentPage,
  paymentQuery,
  reasonInput,
} from "@bqs/domain/invoices";
import type { Router } from "../../common/http/router";
import { changePayment, recordPayment, reversePayment } from "./payments";
import { getInvoice, getPayment, listInvoices, listPayments } from "./queries";
import { changeInvoice, createInvoice, voidInvoice } from "./service";

const who = "owner";

export function invoicesRoutes(router: Router): void {
  router.read(
    "GET /invoices",
    { who, summary: "List invoices, newest first", query: invoiceQuery, reply: invoicePage },
    (context, { query }) => listInvoices(context, query),
  );
  router.read(
    "GET /invoices/:id",
    { who, summary: "Read an invoice with its payments", reply: invoiceDetail },
    (context, { id }) => getInvoice(context, id),
  );
  router.write(
    "POST /invoices",
    {
      who,
      summary: "Invoice a quotation or some lines",
      body: invoiceInput,
      reply: invoiceDetail,
      status: 201,
    },
    (context, { body }) => createInvoice(context, body),
  );
  router.write(
    "PATCH /invoices/:id",
    { who, summary: "Edit or archive an invoice", body: invoiceChanges, reply: invoiceDetail },
    (context, { id, body }) => changeInvoice(context, id, body),
  );
  router.write(
    "POST /invoices/:id/void",
    { who, summary: "Void an invoice and reverse its payments", body: reasonInput, reply: invoiceDetail },
    (context, { id, body }) => voidInvoice(context, id, body.reason),
  );

  router.read(
    "GET /payments",
    { who, summary: "List payments, newest first", query: paymentQuery, reply: paymentPage },
    (context, { query }) => listPayments(context, query),
  );
  router.read("GET /payments/:id", { who, summary: "Read a payment", reply: payment }, (context, { id }) =>
    getPayment(context, id),
  );
  router.write(
    "POST /payments",
    { who, summary: "Record a payment", body: paymentInput, reply: payment, status: 201 },
    (context, { body }) => recordPayment(context, body),
  );
  router.write(
    "PATCH /payments/:id",
    { who, summary: "Correct a payment's method", body: paymentChanges, reply: payment },
    (context, { id, body }) => changePayment(context, id, body),
  );
  router.write(
    "POST /payments/:id/reverse",
    { who, summary: "Reverse a mistaken payment", body: reasonInput, reply: payment },
    (context, { id, body }) => reversePayment(context, id, body.reason),
  );
}
