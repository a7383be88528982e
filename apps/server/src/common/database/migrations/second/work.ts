import type { SchemaBuilder } from "../schemaBuilder";

/** Finished work piles up for ever, so whatever asks about running work gets an index that skips it. */
export async function indexWork(schema: SchemaBuilder): Promise<void> {
  await schema.derivedColumn(
    "tasks",
    "open",
    `case when status != 'done' and archived = 0
      and (select status from projects where id = "projectId") != 'cancelled' then 1 else 0 end`,
  );
  await schema.index("tasks", ["businessId", "open", "dueDate", "id"]);
  await schema.index("tasks", ["businessId", "blocked", "open", "dueDate", "id"], { where: "blocked = 1" });
  await schema.dropIndex("tasks", ["assigneeId", "status", "dueDate"]);
  await schema.index("tasks", ["assigneeId", "open", "dueDate", "id"]);
  await schema.index("tasks", ["assigneeId", "search"], { where: "status = 'done'" });
  await schema.dropIndex("tasks", ["projectId"]);
  await schema.index("tasks", ["projectId", "open", "position"]);

  await schema.index("projects", ["businessId", "archived", "status", "id"]);
  await schema.dropIndex("projects", ["clientId"]);
  await schema.index("projects", ["clientId", "businessId", "archived", "id"]);
}
