import { integer, key, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createClients(schema: SchemaBuilder): Promise<void> {
  await schema.table("clients", {
    id: key,
    businessId: ref("businesses"),
    name: text,
    phone: text,
    address: text,
    notes: text,
    leadStatus: text,
    source: text,
    createdBy: ref("users"),
    createdAt: text,
    archived: integer,
    sortName: text,
    search: text,
  });
  await schema.index("clients", ["businessId", "archived", "sortName", "id"]);
}
