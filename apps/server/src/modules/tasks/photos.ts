import type { TaskUpdate } from "@bqs/domain/tasks";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId } from "../../common/database/columns";
import { found } from "../../common/errors";
import type { Download } from "../../common/http/router";
import { ownUpdate } from "./history";
import type { Photo } from "./photoProcessing";
import { rollUp } from "./projectRollUp";
import { maySee, someTasks } from "./queries";

/** Returns the photo's id. */
export async function storePhoto({ db }: WriteContext, updateId: string, photo: Photo): Promise<string> {
  const id = newId();
  await db.deleteFrom("photos").where("updateId", "=", updateId).execute();
  await db
    .insertInto("photos")
    .values({ id, updateId, ...photo })
    .execute();
  return id;
}

export async function attachPhoto(
  context: WriteContext,
  updateId: string,
  photo: Photo,
): Promise<TaskUpdate> {
  const { projectId } = await ownUpdate(context, updateId);
  await storePhoto(context, updateId, photo);
  await rollUp(context, projectId, { workChanged: false });
  return ownUpdate(context, updateId);
}

export async function photoFile(context: ReadContext, id: string, size: keyof Photo): Promise<Download> {
  const { db, caller } = context;
  const photo = await someTasks(db, caller.businessId)
    .innerJoin("taskUpdates", "taskUpdates.taskId", "tasks.id")
    .innerJoin("photos", "photos.updateId", "taskUpdates.id")
    .where("photos.id", "=", id)
    .clearSelect()
    .select(["tasks.assigneeId", `photos.${size} as content`])
    .executeTakeFirst();
  return {
    contentType: "image/jpeg",
    content: found(photo && maySee(context, photo) ? photo : undefined, "That photo").content,
    // A browser may keep it, but only for the same sign-in.
    headers: { "cache-control": "private, max-age=86400, immutable", vary: "Authorization" },
  };
}
