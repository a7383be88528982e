import type { SchemaBuilder } from "../schemaBuilder";

/** For the filters of lists, and for counts and totals, which then never visit a table's rows. */
export async function indexMoneyAndPeople(schema: SchemaBuilder): Promise<void> {
  await schema.index("clients", ["businessId", "archived", "leadStatus", "sortName", "id"]);
  await schema.index("invoices", ["businessId", "archived", "status", "id"]);
  await schema.index("invoices", ["businessId", "status", "dueDate", "total", "paid"]);
  await schema.index("invoices", ["businessId", "archived", "clientId", "id"]);
  await schema.index("payments", ["businessId", "invoiceId", "date", "id"]);
  await schema.index("ledgerEntries", ["businessId", "date", "kind", "amount"]);
  await schema.index("leaves", ["businessId", "archived", "status", "id"]);
}
