import { sql } from "kysely";
import type { Database, Db } from "../types";
import { createFirstSchema } from "./first";
import { schemaBuilder, type Engine, type SchemaBuilder } from "./schemaBuilder";
import { createSecondSchema } from "./second";

/** Append only: a released migration never changes. A database's format is the number it has run. */
const MIGRATIONS: readonly ((schema: SchemaBuilder) => Promise<void>)[] = [
  createFirstSchema,
  createSecondSchema,
];

export const CURRENT_FORMAT = MIGRATIONS.length;

export class NewerDatabase extends Error {
  override message = "This database was written by a newer release. Upgrade the server; nothing was changed.";
}

/** 0 for a database that has never been set up. */
export async function formatOf(db: Db, engine: Engine): Promise<number> {
  const ledger =
    engine === "sqlite"
      ? sql`select 1 from sqlite_schema where name = 'migrations'`
      : sql`select 1 where to_regclass('migrations') is not null`;
  if ((await ledger.execute(db)).rows.length === 0) return 0;
  const { rows } = await sql<{ version: number }>`select version from migrations`.execute(db);
  const format = Math.max(0, ...rows.map(({ version }) => version));
  if (format > CURRENT_FORMAT) throw new NewerDatabase();
  return format;
}

/** The transaction must hold the schema lock. */
export async function upgrade(transaction: Db, engine: Engine, to = CURRENT_FORMAT): Promise<void> {
  const from = await formatOf(transaction, engine);
  await sql`create table if not exists migrations (version bigint primary key)`.execute(transaction);
  for (const [index, migration] of MIGRATIONS.slice(from, to).entries()) {
    await migration(schemaBuilder(transaction, engine));
    await sql`insert into migrations (version) values (${from + index + 1})`.execute(transaction);
  }
}

export async function migrate({ db, engine, lockSchema }: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await lockSchema(transaction);
    await upgrade(transaction, engine);
  });
}
