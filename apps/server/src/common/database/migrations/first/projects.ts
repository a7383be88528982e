import { integer, key, optional, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createProjects(schema: SchemaBuilder): Promise<void> {
  await schema.table("projects", {
    id: key,
    businessId: ref("businesses"),
    quotationId: ref("quotations"),
    clientId: ref("clients"),
    title: text,
    siteAddress: text,
    instructions: text,
    status: text,
    progress: integer,
    lastDueDate: optional(text),
    lastActivityAt: optional(text),
    settled: integer,
    createdAt: text,
    archived: integer,
    search: text,
  });
  await schema.index("projects", ["quotationId"], { unique: true });
  await schema.index("projects", ["businessId", "archived", "id"]);
  await schema.index("projects", ["businessId", "status", "settled"]);
  await schema.index("projects", ["clientId"]);
}
