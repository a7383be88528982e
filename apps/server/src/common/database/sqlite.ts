import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  Kysely,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type LimitNode,
  type SqliteDialectConfig,
  type SqliteStatement,
  type TransactionSettings,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Tables } from "./tables";
import type { Database } from "./types";

class ImmediateDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly sqlite: Sqlite.Database,
  ) {
    super(config);
  }

  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const isRead = settings?.accessMode === "read only";
    await connection.executeQuery(CompiledQuery.raw(isRead ? "begin" : "begin immediate"));
  }

  /** On a full disk SQLite has rolled back already, and a second rollback's error would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** SQLite plans a statement anew on every run when its limit is a bare parameter. */
class SteadyLimitCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    this.append(" + 0");
  }
}

/** `file` may be `:memory:`. */
export function openSqlite(file: string): Database {
  const sqlite = new Sqlite(file);
  sqlite.pragma("journal_mode = WAL");
  // A database in WAL mode reopens as NORMAL, which can lose the last commits in a power cut.
  sqlite.pragma("synchronous = FULL");
  // What a savepoint may have to undo would otherwise go to a temporary file. No commit depends on it.
  sqlite.pragma("temp_store = MEMORY");
  return overSqlite(sqlite);
}

export function overSqlite(sqlite: Sqlite.Database): Database {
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
    createDriver: () => new ImmediateDriver(config, sqlite),
    createQueryCompiler: () => new SteadyLimitCompiler(),
  });
  const db = new Kysely<Tables>({ dialect });

  // One process serves a SQLite database, and a transaction already excludes every other writer.
  const nothingToDo = async (): Promise<void> => {};
  return {
    engine: "sqlite",
    db,
    lockBusiness: nothingToDo,
    lockSchema: nothingToDo,
    notifyOthers: nothingToDo,
    listen: nothingToDo,
    close: () => db.destroy(),
  };
}
