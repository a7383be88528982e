import type { WriteContext } from "../../common/context";
import { conflict } from "../../common/errors";
import { projectRow, rollUp } from "./projectRollUp";
import { tasksOfProject } from "./queries";

/** `taskIds` names each of the project's tasks once, so an order made from an older list is refused. */
export async function reorderTasks(
  context: WriteContext,
  projectId: string,
  taskIds: readonly string[],
): Promise<void> {
  await projectRow(context, projectId);
  const tasks = await tasksOfProject(context, projectId);
  if (taskIds.length !== tasks.length || !tasks.every(({ id }) => taskIds.includes(id)))
    throw conflict("tasks_changed", "The project's tasks have changed. Put them in order again.");
  for (const { id, position } of tasks) {
    const wanted = taskIds.indexOf(id);
    if (wanted !== position)
      await context.db.updateTable("tasks").set({ position: wanted }).where("id", "=", id).execute();
  }
  await rollUp(context, projectId, { workChanged: false });
}
