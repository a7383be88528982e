import { randomUUID } from "node:crypto";
import pg from "pg";
import { migrate } from "../../src/common/database/migrations";
import { openPostgres } from "../../src/common/database/postgres";
import { openSqlite } from "../../src/common/database/sqlite";

/** Whether this run is `npm run test:postgres`. */
export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

/** Copying this database is quicker than migrating a new one. */
export const MIGRATED = "migrated";

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the run's cluster, without tables unless `template` has them. */
export async function createPostgres({ name = randomUUID(), template = "template0" } = {}) {
  await administer(`create database "${name}" template "${template}"`);
  return {
    url: new URL(name, process.env.TEST_POSTGRES_URL).href,
    drop: () => administer(`drop database if exists "${name}" with (force)`),
  };
}

/** A new, empty, migrated database. */
export async function testDatabase() {
  if (onPostgres) {
    const { url, drop } = await createPostgres({ template: MIGRATED });
    const database = openPostgres(url);
    return { ...database, close: () => database.close().then(drop) };
  }
  const database = openSqlite(":memory:");
  await migrate(database);
  return database;
}
