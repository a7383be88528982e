import { closeSync, existsSync, mkdirSync, openSync } from "node:fs";
import { dirname, resolve } from "node:path";
import envPaths from "env-paths";
import { CURRENT_FORMAT, formatOf, migrate } from "../common/database/migrations";
import { openPostgres } from "../common/database/postgres";
import { openSqlite } from "../common/database/sqlite";
import type { Database } from "../common/database/types";
import { writeBackup } from "./backupFile";
import { Failure } from "./failure";

export const DEFAULT_FOLDER = envPaths("bqs", { suffix: "" }).data;

export interface StorageFlags {
  data?: string;
  databaseUrl?: string;
  memory?: boolean;
}

export interface Storage {
  /** Safe to print: it holds no password. */
  name: string;
  /** SQLite's file, which `open` creates when it is missing. */
  file?: string;
  open(): Promise<Database>;
}

/** A flag wins over `DATABASE_URL`. */
export function chooseStorage({ data, databaseUrl, memory }: StorageFlags): Storage {
  if (memory)
    return { name: "memory, and is gone when the server stops.", open: async () => openSqlite(":memory:") };
  if (data !== undefined) return sqliteIn(data);
  const url = databaseUrl ?? (process.env.DATABASE_URL || undefined);
  return url === undefined ? sqliteIn(DEFAULT_FOLDER) : postgresAt(url);
}

function sqliteIn(folder: string): Storage {
  const file = resolve(folder, "bqs.sqlite");
  async function open(): Promise<Database> {
    // Only this user may read them. SQLite gives its side files the permissions of the main one.
    mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
    if (!existsSync(file)) closeSync(openSync(file, "a", 0o600));
    return openSqlite(file);
  }
  return { name: file, file, open };
}

function postgresAt(url: string): Storage {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new Failure(
      "The database URL must look like postgres://user:password@host:5432/name, with any @ / ? or # in the password percent-encoded.",
    );
  }
  const { host, pathname } = new URL(url);
  const name = `PostgreSQL at ${host}${pathname}`;
  async function open(): Promise<Database> {
    const database = openPostgres(url);
    await database.db
      .connection()
      .execute(async () => {})
      .catch(async (error: NodeJS.ErrnoException) => {
        await database.close();
        throw new Failure(`Cannot connect to ${name}: ${error.message || error.code}`);
      });
    return database;
  }
  return { name, open };
}

/** For a command that has no use for a new, empty database. */
export function mustExist(storage: Storage): Storage {
  if (!storage.file || existsSync(storage.file)) return storage;
  throw new Failure(`There is no database at ${storage.name}. Give the server's --data or --database-url.`);
}

async function copyBeforeUpgrade(database: Database, file: string): Promise<void> {
  const format = await formatOf(database.db, database.engine);
  if (format === 0 || format === CURRENT_FORMAT) return;
  const copy = resolve(dirname(file), `bqs.format-${format}.sqlite`);
  await writeBackup(database, copy);
  console.log(`Upgrading the database. A copy of it as it was is in ${copy}`);
}

export async function openMigrated(storage: Storage): Promise<Database> {
  const database = await storage.open();
  try {
    if (storage.file) await copyBeforeUpgrade(database, storage.file);
    await migrate(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
