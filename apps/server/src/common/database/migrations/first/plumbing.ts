import { integer, key, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createPlumbing(schema: SchemaBuilder): Promise<void> {
  await schema.table(
    "idempotencyKeys",
    {
      userId: ref("users"),
      key: text,
      fingerprint: text,
      status: integer,
      body: text,
      createdAt: text,
    },
    ["userId", "key"],
  );
  await schema.index("idempotencyKeys", ["createdAt"]);
  await schema.table("attempts", {
    subject: key,
    count: integer,
    resetAt: text,
  });
  await schema.table(
    "counters",
    {
      businessId: ref("businesses"),
      name: text,
      value: integer,
    },
    ["businessId", "name"],
  );
}
