import { closeSync, mkdirSync, openSync } from "node:fs";
import { resolve } from "node:path";
import { migrate, NewerDatabase } from "../common/database/migrations";
import { openSqlite } from "../common/database/sqlite";
import type { Database } from "../common/database/types";
import { Failure } from "./failure";

export const IN_MEMORY = ":memory:";

export const databaseFile = (folder: string): string => resolve(folder, "bqs.sqlite");

/** Only this user may read them. SQLite gives its side files the permissions of the main one. */
export function createDataFolder(folder: string): void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  closeSync(openSync(databaseFile(folder), "a", 0o600));
}

export async function openMigrated(file: string): Promise<Database> {
  const database = openSqlite(file);
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error instanceof NewerDatabase ? new Failure(error.message) : error;
  }
}
