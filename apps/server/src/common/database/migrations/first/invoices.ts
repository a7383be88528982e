import { integer, key, optional, optionalRef, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createInvoices(schema: SchemaBuilder): Promise<void> {
  await schema.table("invoices", {
    id: key,
    businessId: ref("businesses"),
    number: text,
    clientId: ref("clients"),
    quotationId: optionalRef("quotations"),
    taxPct: integer,
    subtotal: integer,
    taxTotal: integer,
    total: integer,
    paid: integer,
    status: text,
    issueDate: text,
    dueDate: text,
    voidedAt: optional(text),
    voidReason: optional(text),
    archived: integer,
    search: text,
  });
  await schema.index("invoices", ["businessId", "archived", "id"]);
  await schema.index("invoices", ["businessId", "status"]);
  await schema.index("invoices", ["clientId"]);
  await schema.index("invoices", ["quotationId"]);
  await schema.table(
    "invoiceLines",
    {
      invoiceId: ref("invoices"),
      id: text,
      position: integer,
      itemId: optional(text),
      description: text,
      widthMm: optional(integer),
      heightMm: optional(integer),
      qty: integer,
      unitPrice: integer,
      discountPct: integer,
      lineTotal: integer,
    },
    ["invoiceId", "id"],
  );
  await schema.table("payments", {
    id: key,
    businessId: ref("businesses"),
    invoiceId: ref("invoices"),
    amount: integer,
    date: text,
    method: text,
    reversedAt: optional(text),
    reverseReason: optional(text),
  });
  await schema.index("payments", ["invoiceId"]);
  await schema.index("payments", ["businessId", "date", "id"]);
}
