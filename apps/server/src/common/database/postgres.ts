import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { noticeChannel } from "./postgresNotices";
import type { Tables } from "./tables";
import type { Database } from "./types";

/** Any number that other programs on the database are unlikely to lock. */
const SCHEMA_LOCK = 0x627173;

export function openPostgres(url: string): Database {
  // The driver gives big integers and sums as strings. Ours fit a double, as they do in SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: "bqs",
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    types,
  };
  const pool = new pg.Pool({ ...config, max: 10 });
  // A lost connection fails its query and leaves the pool. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const notices = noticeChannel(config);
  return {
    engine: "postgres",
    db,
    async lockBusiness(transaction, businessId) {
      await sql`select from businesses where id = ${businessId} for no key update`.execute(transaction);
    },
    async lockSchema(transaction) {
      await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(transaction);
    },
    notifyOthers: notices.send,
    listen: notices.listen,
    async close() {
      await notices.close();
      await db.destroy();
    },
  };
}
