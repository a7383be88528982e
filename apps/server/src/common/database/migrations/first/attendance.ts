import { integer, key, optional, optionalRef, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createAttendance(schema: SchemaBuilder): Promise<void> {
  await schema.table(
    "attendance",
    {
      businessId: ref("businesses"),
      userId: ref("users"),
      date: text,
      checkIn: optional(text),
      checkOut: optional(text),
      status: text,
      underLeave: integer,
      receivedAt: optional(text),
      recordedOffline: integer,
      editedBy: optionalRef("users"),
      editReason: optional(text),
    },
    ["userId", "date"],
  );
  await schema.index("attendance", ["businessId", "date"]);
  await schema.table("offDutySpans", { id: key, userId: ref("users"), from: text, to: optional(text) });
  await schema.index("offDutySpans", ["userId"]);
}
