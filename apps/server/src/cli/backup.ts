import { existsSync, statSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { sql } from "kysely";
import { copyDatabase, DatabaseInUse } from "../common/database/copy";
import { CURRENT_FORMAT, formatOf } from "../common/database/migrations";
import { openBackup, writeBackup } from "./backupFile";
import { Failure } from "./failure";
import { chooseStorage, mustExist, type StorageFlags } from "./storage";

/** It never migrates, so it is safe beside a running server of an older release. */
export async function backUp(path: string, flags: StorageFlags): Promise<void> {
  const file = resolve(path);
  if (existsSync(file)) throw new Failure(`${file} exists already. Give the name of a new file.`);
  if (!existsSync(dirname(file))) throw new Failure(`There is no folder ${dirname(file)}.`);
  const storage = mustExist(chooseStorage(flags));
  const source = await storage.open();
  try {
    if ((await formatOf(source.db, source.engine)) === 0) {
      throw new Failure(`No server has used ${storage.name}, so there is nothing to back up.`);
    }
    await writeBackup(source, file);
  } finally {
    await source.close();
  }
  console.log(`Backed up ${storage.name} to ${file} (${(statSync(file).size / 1e6).toFixed(1)} MB)`);
}

export async function restore(path: string, flags: StorageFlags): Promise<void> {
  const storage = chooseStorage(flags);
  const file = resolve(path);
  const backup = await openBackup(file);
  try {
    const target = await storage.open();
    try {
      await copyDatabase(backup, target, CURRENT_FORMAT);
      // Until it has counted the new rows, PostgreSQL plans its queries as for empty tables.
      if (target.engine === "postgres") await sql`analyze`.execute(target.db);
    } finally {
      await target.close();
    }
  } catch (error) {
    if (!(error instanceof DatabaseInUse)) throw error;
    throw new Failure(
      `${storage.name} holds data already, and was left as it is. Restore into a new --data folder or an empty PostgreSQL database.`,
    );
  } finally {
    await backup.close();
  }
  console.log(`Restored ${file} into ${storage.name}`);
}
