import { integer, key, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createAlerts(schema: SchemaBuilder): Promise<void> {
  await schema.table("alerts", {
    id: key,
    businessId: ref("businesses"),
    userId: ref("users"),
    kind: text,
    refId: text,
    subject: text,
    detail: text,
    at: text,
    read: integer,
  });
  await schema.index("alerts", ["userId", "id"]);
  await schema.index("alerts", ["userId", "read"]);
}
