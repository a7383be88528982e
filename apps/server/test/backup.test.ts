import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { beforeEach, expect, it, onTestFinished, vi } from "vitest";
import { buildApp } from "../src/app";
import { backUp, restore } from "../src/cli/backup";
import { writeBackup } from "../src/cli/backupFile";
import { chooseStorage, openMigrated } from "../src/cli/storage";
import { contentsOf } from "./support/inspection";
import { aPicture, form } from "./support/photos";
import { aServerProcess, aTemporaryFolder, anOwnerAt, anUnusedDatabase, asFlags } from "./support/process";
import { aWorkshop, person } from "./support/server";
import { aJob } from "./support/tasks";

beforeEach(() => vi.spyOn(console, "log").mockImplementation(() => {}).mockRestore);

const aNewFile = () => join(aTemporaryFolder(), "workshop.backup");

async function aBackup(workshop?) {
  const file = aNewFile();
  await writeBackup((workshop ?? (await aWorkshop())).database, file);
  return file;
}

async function looking(flags, look) {
  const { db, close } = await chooseStorage(flags).open();
  return look(db).finally(close);
}

it("brings back every row and photo, also where a server has started but was never used", async () => {
  const workshop = await aWorkshop();
  const { fitter, assign } = await aJob(workshop);
  const task = await assign({ title: "تركيب 'النافذة' \\ 🪟" });
  const photo = await aPicture(64, 48).jpeg().toBuffer();
  // More photos and rows than a copy reads at once.
  for (let count = 0; count < 9; count++)
    await fitter.post("/task-updates", form({ taskId: task.id, photo }));
  const counters = Array.from({ length: 450 }, (_, at) => ({
    businessId: fitter.businessId,
    name: `n${at}`,
    value: 2 ** 52 + at,
  }));
  await workshop.db.insertInto("counters").values(counters).execute();
  const file = await aBackup(workshop);
  expect(statSync(file).mode & 0o077).toBe(0);

  const target = await anUnusedDatabase();
  await (await openMigrated(chooseStorage(target))).close();
  await restore(file, target);
  expect(await looking(target, contentsOf)).toEqual(await contentsOf(workshop.db));
  expect(readdirSync(join(file, ".."))).toEqual(["workshop.backup"]);

  const app = await buildApp({ database: await openMigrated(chooseStorage(target)), clock: workshop.clock });
  onTestFinished(() => app.close());
  const [{ photoUrl }] = (await fitter.get(`/tasks/${task.id}`)).updates;
  expect(await person(app, fitter.token).get(photoUrl)).toEqual(await fitter.get(photoUrl));
});

it("holds one moment of a server that is being written to", async () => {
  const source = await anUnusedDatabase();
  const { origin } = await aServerProcess(asFlags(source));
  const owner = await anOwnerAt(() => origin);
  const item = await owner.post("/stock-items", { name: "Hinge", category: "door", qty: 1 });
  let acknowledged = 0;
  let isWriting = true;
  const writers = [1, 2, 3].map(async () => {
    for (; isWriting; acknowledged++)
      await owner.post("/stock-moves", { itemId: item.id, type: "in", qty: 1 });
  });
  const backups = [];
  for (const atLeast of [5, 15, 25]) {
    await vi.waitUntil(() => acknowledged >= atLeast, { timeout: 30_000 });
    backups.push({ file: aNewFile(), atLeast });
    await backUp(backups.at(-1).file, source);
  }
  isWriting = false;
  await Promise.all(writers);

  for (const { file, atLeast } of backups) {
    const sqlite = new Sqlite(file);
    const one = (query) => sqlite.prepare(query).pluck().get();
    expect(one("select count(*) from stockMoves")).toBeGreaterThan(atLeast);
    expect(one("select qty from stockItems")).toBe(one("select sum(qty) from stockMoves"));
    sqlite.close();
  }
});

it("overwrites neither a file nor a database that holds data", async () => {
  const [first, second] = [await aBackup(), await aBackup()];
  const target = await anUnusedDatabase();
  await restore(first, target);
  const before = { rows: await looking(target, contentsOf), file: readFileSync(second) };
  await expect(restore(second, target)).rejects.toThrow("holds data already");
  await expect(backUp(second, target)).rejects.toThrow("exists already");
  expect(await looking(target, contentsOf)).toEqual(before.rows);
  expect(readFileSync(second).equals(before.file)).toBe(true);
});

it("makes no backup of a database that is missing or unused, and leaves no file", async () => {
  const file = aNewFile();
  const data = join(aTemporaryFolder(), "mistyped");
  await expect(backUp(file, { data })).rejects.toThrow("There is no database");
  await expect(backUp(join(data, "backup"), { data })).rejects.toThrow("There is no folder");
  expect(existsSync(data)).toBe(false);

  const { database } = await aWorkshop();
  const closed = await openMigrated(chooseStorage(await anUnusedDatabase()));
  await closed.close();
  await expect(writeBackup({ ...database, db: closed.db }, file)).rejects.toThrow("destroyed");
  expect(readdirSync(join(file, ".."))).toEqual([]);
});

it("names what is wrong with a file, and restores none of it", async () => {
  const whole = readFileSync(await aBackup());
  function edited(statements, from = whole) {
    const sqlite = new Sqlite(from);
    const content = sqlite.exec(`pragma foreign_keys = off; ${statements}`).serialize();
    sqlite.close();
    return content;
  }
  const target = await anUnusedDatabase();
  for (const [content, message] of [
    [whole.subarray(0, whole.length / 2), "damaged or cut short"],
    [whole.subarray(0, -1), "damaged or cut short"],
    ["name,qty\n".repeat(100), "not a backup"],
    ["", "not a backup"],
    [edited("create table songs (title)", ":memory:"), "not a backup"],
    [edited("insert into migrations values (999)"), "newer release"],
    // Found only once the first tables have been copied.
    [edited("update sessions set userId = 'nobody'"), /foreign key/i],
  ]) {
    const file = aNewFile();
    writeFileSync(file, content);
    await expect(restore(file, target)).rejects.toThrow(message);
    expect(await looking(target, (db) => db.introspection.getTables())).toEqual([]);
  }
  await expect(restore(aNewFile(), target)).rejects.toThrow("There is no file");
});

it("leaves a database of a newer release untouched", async () => {
  const target = await anUnusedDatabase();
  const backup = await aBackup();
  await restore(backup, target);
  await looking(target, (db) => sql`insert into migrations (version) values (999)`.execute(db));
  const before = await looking(target, contentsOf);
  await expect(openMigrated(chooseStorage(target))).rejects.toThrow("written by a newer release");
  await expect(restore(backup, target)).rejects.toThrow("written by a newer release");
  await expect(backUp(aNewFile(), target)).rejects.toThrow("written by a newer release");
  expect(await looking(target, contentsOf)).toEqual(before);
});
