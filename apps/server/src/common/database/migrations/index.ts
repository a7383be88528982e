import { sql } from "kysely";
import type { Database } from "../types";
import { createFirstSchema } from "./first";
import { schemaBuilder, type SchemaBuilder } from "./schemaBuilder";

/** Append only: a released migration never changes. A database's format is the number it has run. */
const MIGRATIONS: readonly ((schema: SchemaBuilder) => Promise<void>)[] = [createFirstSchema];

export class NewerDatabase extends Error {
  override message = "This database was written by a newer release. Upgrade the server; nothing was changed.";
}

export async function migrate({ db, engine }: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await sql`create table if not exists migrations (version bigint primary key)`.execute(transaction);
    const { rows: applied } = await sql`select version from migrations`.execute(transaction);
    if (applied.length > MIGRATIONS.length) throw new NewerDatabase();
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < applied.length) continue;
      await migration(schemaBuilder(transaction, engine));
      await sql`insert into migrations (version) values (${index + 1})`.execute(transaction);
    }
  });
}
