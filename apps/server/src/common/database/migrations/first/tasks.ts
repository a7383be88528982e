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
    archived: integer,
    createdAt: text,
  });
  await schema.index("tasks", ["projectId"]);
  await schema.index("tasks", ["assigneeId", "status"]);
  await schema.index("tasks", ["businessId", "dueDate", "id"]);
  await schema.table("taskUpdates", {
    id: key,
    taskId: ref("tasks"),
    projectId: ref("projects"),
    userId: ref("users"),
    progress: optional(integer),
    note: text,
    applied: integer,
    at: text,
    receivedAt: text,
  });
  await schema.index("taskUpdates", ["taskId"]);
  await schema.index("taskUpdates", ["projectId", "at", "id"]);
}
