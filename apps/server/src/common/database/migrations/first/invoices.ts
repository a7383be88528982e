import { integer, key, optionalRef, ref, text, type SchemaBuilder } from "../schemaBuilder";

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
    archived: integer,
  });
  await schema.index("invoices", ["businessId", "archived", "id"]);
  await schema.index("invoices", ["businessId", "status"]);
  await schema.index("invoices", ["clientId"]);
  await schema.index("invoices", ["quotationId"]);
}
