import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";
import { buildApp } from "../src/app";
import { restore } from "../src/cli/backup";
import { chooseStorage, openMigrated } from "../src/cli/storage";
import { CURRENT_FORMAT } from "../src/common/database/migrations";
import { aTemporaryFolder, anUnusedDatabase } from "./support/process";
import { person } from "./support/testServer";

const FIXTURES = join(import.meta.dirname, "fixtures/databases");
const folders = readdirSync(FIXTURES).filter((name) => name.startsWith("format-"));

beforeEach(() => vi.spyOn(console, "log").mockImplementation(() => {}).mockRestore);

function rowsIn(file) {
  const sqlite = new Sqlite(file);
  const tables = sqlite
    .prepare("select name from sqlite_schema where type = 'table' and name not like 'sqlite%'")
    .pluck()
    .all();
  const rows = Object.fromEntries(
    tables.map((name) => [name, sqlite.prepare(`select * from "${name}"`).all()]),
  );
  sqlite.close();
  return rows;
}

describe.each(folders)("the stored sample of %s", (folder) => {
  const pathOf = (name) => join(FIXTURES, folder, `sample-${name}.gz`);
  const read = (name) => gunzipSync(readFileSync(pathOf(name)));
  const sample = JSON.parse(String(read("answers.json")));

  function unpack(name) {
    const data = aTemporaryFolder();
    const file = join(data, "bqs.sqlite");
    writeFileSync(file, read(name));
    return { data, file };
  }

  async function expectWhole(flags, storedRows) {
    const database = await openMigrated(chooseStorage(flags));
    const app = await buildApp({ database, clock: () => new Date(sample.now) });
    onTestFinished(() => app.close());
    for (const [table, stored] of Object.entries(storedRows)) {
      const { rows } = await sql`select * from ${sql.table(table)}`.execute(database.db);
      expect(rows, table).toEqual(expect.arrayContaining(stored.map((row) => expect.objectContaining(row))));
    }

    const owner = person(app, sample.token);
    const { path, body, key } = sample.write;
    expect(await owner.post(path, body, { key })).toEqual(sample.written);
    for (const [list, items] of Object.entries(sample.answers)) {
      expect((await owner.get(list)).items, list).toMatchObject(items);
    }
    if (sample.photoUrl) expect((await owner.send("GET", sample.photoUrl)).status).toBe(200);
    expect((await person(app).send("POST", "/auth/login", sample.login)).status).toBe(200);
    const open = (await owner.get("/tasks?status=in_progress")).items[0];
    await owner.post("/task-updates", { taskId: open.id, progress: 99 });
    expect((await owner.get(`/tasks/${open.id}`)).progress).toBe(99);
  }

  it("opens whole, after a private copy is set aside", async () => {
    const { data, file } = unpack("database.sqlite");
    const stored = rowsIn(file);
    await expectWhole({ data }, stored);
    const copies = readdirSync(data).filter((name) => name.includes("format"));
    expect(copies).toEqual(folder === `format-${CURRENT_FORMAT}` ? [] : [`bqs.${folder}.sqlite`]);
    for (const copy of copies) {
      expect(rowsIn(join(data, copy))).toEqual(stored);
      expect(statSync(join(data, copy)).mode & 0o077).toBe(0);
    }
  });

  const restorable = ["database.sqlite", "backup.sqlite"].filter((name) => existsSync(pathOf(name)));
  it.each(restorable)("is restored whole from its %s", async (name) => {
    const { file } = unpack(name);
    const target = await anUnusedDatabase();
    await restore(file, target);
    await expectWhole(target, rowsIn(file));
  });
});

it("works out what is reserved when it upgrades format 1, which did not store that", async () => {
  const file = join(aTemporaryFolder(), "bqs.sqlite");
  writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, "format-1/sample-database.sqlite.gz"))));
  const sqlite = new Sqlite(file);
  const issue = sqlite.prepare(
    "update projectMaterials set issued = ? where itemId = (select id from stockItems where name = ?)",
  );
  issue.run(2500, "Weather seal");
  issue.run(2000, "Oak front door");
  sqlite.exec("update projects set status = 'cancelled' where title like 'Hillside%'");
  sqlite.exec("update projects set status = 'completed' where title like 'Harbour%'");
  sqlite.close();

  const target = await anUnusedDatabase();
  await restore(file, target);
  const { db, close } = await openMigrated(chooseStorage(target));
  onTestFinished(close);
  const items = await db.selectFrom("stockItems").select(["name", "reserved"]).execute();
  expect(Object.fromEntries(items.map(({ name, reserved }) => [name, reserved / 1000]))).toEqual({
    "Casement window": 3, // completed, but not settled
    "Weather seal": 16, // 18.5 less 2.5 issued, and none of the cancelled project's 30
    "Oak front door": 0, // issued more than planned
    "Sliding window": 0, // cancelled
    "Interior door, white": 0, // settled
    "Lever handle set": 0,
  });
});
