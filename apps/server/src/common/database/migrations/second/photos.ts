import { bytes, key, ref, type SchemaBuilder } from "../schemaBuilder";

export async function createPhotos(schema: SchemaBuilder): Promise<void> {
  // The large column comes last, so that SQLite reads a thumbnail without passing over it.
  await schema.table("photos", { id: key, updateId: ref("taskUpdates"), thumbnail: bytes, image: bytes });
  await schema.index("photos", ["updateId"], { unique: true });
}
