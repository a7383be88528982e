import { sql } from "kysely";
import { formatOf, upgrade } from "./migrations";
import { inSnapshot } from "./snapshot";
import { openSqlite } from "./sqlite";
import type { Database, Db } from "./types";

/** Bounds the memory of a copy, whatever the size of the database. */
const ROWS_AT_ONCE = { plain: 200, withFiles: 8 };

interface TableShape {
  name: string;
  primaryKey: string[];
  hasFiles: boolean;
}

export class DatabaseInUse extends Error {}

/** The tables that a format's migrations make, each after those that it refers to. */
async function tablesOf(format: number): Promise<TableShape[]> {
  const { db, engine, close } = openSqlite(":memory:");
  try {
    await upgrade(db, engine, format);
    const { rows } = await sql<{ name: string; primaryKey: string; hasFiles: number }>`
      select t.name,
        json_group_array(c.name order by c.pk) filter (where c.pk > 0) as "primaryKey",
        max(c.type = 'bytea') as "hasFiles"
      from sqlite_schema t, pragma_table_info(t.name) c
      where t.type = 'table' and t.name <> 'migrations' and t.name not like 'sqlite%'
      group by t.rowid order by t.rowid`.execute(db);
    return rows.map(({ name, primaryKey, hasFiles }) => ({
      name,
      primaryKey: JSON.parse(primaryKey) as string[],
      hasFiles: hasFiles === 1,
    }));
  } finally {
    await close();
  }
}

async function copyRows(from: Db, to: Db, { name, primaryKey, hasFiles }: TableShape): Promise<void> {
  const table = sql.table(name);
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const limit = sql.lit(hasFiles ? ROWS_AT_ONCE.withFiles : ROWS_AT_ONCE.plain);
  let unread = sql`true`;
  for (;;) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${table} where ${unread} order by ${key} limit ${limit}`.execute(from);
    const last = rows.at(-1);
    if (!last) return;
    const columns = sql.join(Object.keys(last).map((column) => sql.ref(column)));
    const values = sql.join(rows.map((row) => sql`(${sql.join(Object.values(row))})`));
    await sql`insert into ${table} (${columns}) values ${values}`.execute(to);
    unread = sql`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`;
  }
}

/** A server that was started but never used has left tables, perhaps of another format than the copy's. */
async function dropUnusedTables(transaction: Db, { engine }: Database): Promise<void> {
  const format = await formatOf(transaction, engine);
  if (format === 0) return;
  // Holds off a sign-up that would arrive between the look and the drop.
  if (engine === "postgres") await sql`lock table businesses`.execute(transaction);
  if (await transaction.selectFrom("businesses").select("id").limit(1).executeTakeFirst()) {
    throw new DatabaseInUse();
  }
  const names = (await tablesOf(format)).map(({ name }) => name).reverse();
  for (const name of [...names, "migrations"]) await transaction.schema.dropTable(name).execute();
}

/**
 * Fills a database that holds no business with everything in `source`, as it stood at one moment.
 * It is all or nothing. The copy has the source's format, unless `toFormat` is a later one.
 */
export async function copyDatabase(source: Database, target: Database, toFormat = 0): Promise<void> {
  await inSnapshot(source.db, async (snapshot) => {
    const format = await formatOf(snapshot, source.engine);
    await target.db.transaction().execute(async (transaction) => {
      await target.lockSchema(transaction);
      await dropUnusedTables(transaction, target);
      await upgrade(transaction, target.engine, format);
      for (const table of await tablesOf(format)) await copyRows(snapshot, transaction, table);
      await upgrade(transaction, target.engine, toFormat);
    });
  });
}
