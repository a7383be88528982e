import { integer, key, optional, ref, text, type SchemaBuilder } from "../schemaBuilder";

export async function createTasks(schema: SchemaBuilder): Promise<void> {
  await schema.table("tasks", {
    id: key,
    businessId: ref("businesses"),
    projectId: ref("projects"),
    assigneeId: ref("users"),
    title: text,
    dueDate: text,
    status: text,
    progress: integer,
    position: integer,
    lineIds: optional(text),
    blocked: integer,
    blockedNote: text,
    archived: integer,
    createdAt: text,
    search: text,
  });
  await schema.index("tasks", ["projectId"]);
  await schema.index("tasks", ["assigneeId", "status", "dueDate"]);
  await schema.index("tasks", ["businessId", "dueDate", "id"]);
  await schema.index("tasks", ["businessId", "status", "dueDate"]);
  await schema.table("formerAssignees", { taskId: ref("tasks"), userId: ref("users") }, ["taskId", "userId"]);
  await schema.table("taskUpdates", {
    id: key,
    taskId: ref("tasks"),
    projectId: ref("projects"),
    userId: ref("users"),
    progress: optional(integer),
    note: text,
    previousProgress: integer,
    blocked: optional(integer),
    measured: text,
    applied: integer,
    unappliedReason: optional(text),
    at: text,
    receivedAt: text,
  });
  await schema.index("taskUpdates", ["taskId", "at"]);
  await schema.index("taskUpdates", ["userId", "at", "id"]);
  await schema.index("taskUpdates", ["projectId", "at", "id"]);
  await schema.table(
    "measuredSizes",
    { projectId: ref("projects"), lineId: text, widthMm: integer, heightMm: integer, at: text },
    ["projectId", "lineId"],
  );
}
