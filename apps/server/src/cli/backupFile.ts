import { mkdtempSync, renameSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { copyDatabase } from "../common/database/copy";
import { formatOf } from "../common/database/migrations";
import { overSqlite } from "../common/database/sqlite";
import type { Database } from "../common/database/types";
import { Failure } from "./failure";

const SIGNALS = ["SIGINT", "SIGTERM"] as const;

/**
 * A backup is a SQLite database in one file, whichever engine it came from. It is written under
 * another name, so `file` is either whole or absent.
 */
export async function writeBackup(source: Database, file: string): Promise<void> {
  const scratch = mkdtempSync(`${file}.partial-`);
  const discard = (): void => rmSync(scratch, { recursive: true, force: true });
  const abandon = (signal: NodeJS.Signals): void => {
    discard();
    process.kill(process.pid, signal);
  };
  for (const signal of SIGNALS) process.once(signal, abandon);
  try {
    const draft = join(scratch, "backup");
    writeFileSync(draft, "", { mode: 0o600 });
    if (source.engine === "sqlite") await sql`vacuum into ${draft}`.execute(source.db);
    else {
      const copy = overSqlite(new Sqlite(draft));
      await copyDatabase(source, copy).finally(copy.close);
    }
    renameSync(draft, file);
  } finally {
    for (const signal of SIGNALS) process.off(signal, abandon);
    discard();
  }
}

/** Reads every page first, so that a damaged file is refused before anything is written. */
export async function openBackup(file: string): Promise<Database> {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Failure(`There is no file at ${file}.`);
  const foreign = new Failure(`${file} is not a backup made by bqs. Nothing was restored.`);
  const damaged = new Failure(`${file} is damaged or cut short. Nothing was restored.`);
  const sqlite = new Sqlite(file, { readonly: true });
  const backup = overSqlite(sqlite);
  try {
    if (sqlite.pragma("integrity_check(1)", { simple: true }) !== "ok") throw damaged;
    // SQLite reads the missing end of a last page as zeros.
    if (stats.size % Number(sqlite.pragma("page_size", { simple: true })) !== 0) throw damaged;
    sqlite.prepare("select version, inviteCode from migrations, businesses");
    await formatOf(backup.db, backup.engine);
    return backup;
  } catch (error) {
    sqlite.close();
    if (!(error instanceof Sqlite.SqliteError)) throw error;
    if (error.code === "SQLITE_CORRUPT") throw damaged;
    throw ["SQLITE_NOTADB", "SQLITE_ERROR"].includes(error.code) ? foreign : error;
  }
}
