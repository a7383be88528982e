import { migrate } from "../../src/common/database/migrations";
import { openSqlite } from "../../src/common/database/sqlite";

/** A new, empty, migrated database. */
export async function testDatabase() {
  const database = openSqlite(":memory:");
  await migrate(database);
  return database;
}
