import { integer, key, optional, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createLedger(schema: SchemaBuilder): Promise<void> {
  await schema.table("ledgerEntries", {
    id: key,
    businessId: ref("businesses"),
    kind: text,
    amount: integer,
    category: text,
    date: text,
    refId: optional(text),
    invoiceId: optional(text),
    note: text,
    search: text,
    archived: integer,
  });
  await schema.index("ledgerEntries", ["businessId", "date", "id"]);
}
