import { integer, key, optional, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createQuotations(schema: SchemaBuilder): Promise<void> {
  await schema.table("quotations", {
    id: key,
    businessId: ref("businesses"),
    number: optional(text),
    clientId: ref("clients"),
    status: text,
    taxPct: integer,
    subtotal: integer,
    taxTotal: integer,
    total: integer,
    validUntil: text,
    version: integer,
    sharedVersion: optional(integer),
    duplicateOf: optional(text),
    createdBy: ref("users"),
    createdAt: text,
    updatedAt: text,
    sentAt: optional(text),
    confirmedAt: optional(text),
    withdrawnAt: optional(text),
    archived: integer,
    search: text,
  });
  await schema.index("quotations", ["businessId", "archived", "id"]);
  await schema.index("quotations", ["businessId", "status", "confirmedAt"]);
  await schema.index("quotations", ["clientId"]);
  await schema.table(
    "quotationLines",
    {
      quotationId: ref("quotations"),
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
    ["quotationId", "id"],
  );
}
