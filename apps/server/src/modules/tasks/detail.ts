import { Quantity } from "@bqs/domain/common";
import type { TaskDetail } from "@bqs/domain/tasks";
import type { ReadContext } from "../../common/context";
import { updatesOfTask } from "./history";
import { openingsOfTask } from "./openings";
import { getTask } from "./queries";

/** Everything that the assignee needs on site. */
export async function taskInDetail(context: ReadContext, id: string): Promise<TaskDetail> {
  const { db } = context;
  const task = await getTask(context, id);
  const { phone, ...site } = await db
    .selectFrom("projects")
    .innerJoin("clients", "clients.id", "projects.clientId")
    .select(["clients.phone", "projects.siteAddress", "projects.instructions"])
    .where("projects.id", "=", task.projectId)
    .executeTakeFirstOrThrow();
  const materials = await db
    .selectFrom("projectMaterials")
    .innerJoin("stockItems", "stockItems.id", "projectMaterials.itemId")
    .select(["projectMaterials.itemId", "projectMaterials.planned", "stockItems.name", "stockItems.unit"])
    .where("projectMaterials.projectId", "=", task.projectId)
    .where("projectMaterials.planned", ">", 0)
    .orderBy("stockItems.sortName")
    .execute();
  return {
    ...task,
    ...site,
    client: { name: task.clientName, phone },
    lines: await openingsOfTask(context, task),
    materials: materials.map((material) => ({ ...material, planned: Quantity.fromSteps(material.planned) })),
    updates: await updatesOfTask(context, id),
  };
}
