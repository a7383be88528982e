import { integer, key, optional, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createAccounts(schema: SchemaBuilder): Promise<void> {
  await schema.table("businesses", {
    id: key,
    name: text,
    currency: text,
    defaultTaxPct: integer,
    workStart: text,
    timeZone: text,
    daysOff: text,
    steps: text,
    address: text,
    phone: text,
    taxNumber: text,
    inviteCode: optional(text),
    inviteExpiresAt: optional(text),
    createdAt: text,
  });
  await schema.index("businesses", ["inviteCode"], { unique: true });
  await schema.table("users", {
    id: key,
    businessId: ref("businesses"),
    name: text,
    email: text,
    passwordHash: text,
    role: text,
    canSell: integer,
    active: integer,
    resetCodeHash: optional(text),
    resetExpiresAt: optional(text),
    createdAt: text,
  });
  await schema.index("users", ["email"], { unique: true });
  await schema.index("users", ["businessId"]);
  await schema.table("sessions", {
    tokenHash: key,
    userId: ref("users"),
    lastUsedAt: text,
  });
  await schema.index("sessions", ["userId"]);
}
