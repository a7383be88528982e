import { integer, key, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createLeave(schema: SchemaBuilder): Promise<void> {
  await schema.table("leaves", {
    id: key,
    businessId: ref("businesses"),
    userId: ref("users"),
    from: text,
    to: text,
    type: text,
    reason: text,
    status: text,
    archived: integer,
  });
  await schema.index("leaves", ["userId", "to"]);
  await schema.index("leaves", ["businessId", "id"]);
  await schema.index("leaves", ["businessId", "status"]);
}
