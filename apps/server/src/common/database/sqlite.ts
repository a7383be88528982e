import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteStatement,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Tables } from "./tables";
import type { Database } from "./types";

class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma("journal_mode = WAL");
  // A database in WAL mode reopens as NORMAL, which can lose the last commits in a power cut.
  sqlite.pragma("synchronous = FULL");

  // Kysely prepares every statement anew, which costs more than running most of ours.
  const statements = new LRUCache<string, SqliteStatement>({
    max: 1000,
    maxSize: 2_000_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const config = {
    database: { prepare: (sql: string) => statements.memo(sql), close: () => sqlite.close() },
  };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
  });
  const db = new Kysely<Tables>({ dialect });

  // One process serves a SQLite database, and a transaction already excludes every other writer.
  const nothingToDo = async (): Promise<void> => {};
  return {
    engine: "sqlite",
    db,
    lockBusiness: nothingToDo,
    notifyOthers: nothingToDo,
    listen: nothingToDo,
    close: () => db.destroy(),
  };
}
