import { newTaskUpdate } from "@bqs/domain/tasks";
import { z } from "zod";

const photo = z
  .unknown()
  .refine(Buffer.isBuffer, "Photo must be a file, sent as a multipart part.")
  .meta({ type: "string", format: "binary" }) as z.ZodType<Buffer>;

export const photoUpload = z.object({ photo });

export const updateWithPhoto = newTaskUpdate.safeExtend({ photo: photo.optional() });
