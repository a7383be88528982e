import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import { sql } from "kysely";
import { expect, it, vi } from "vitest";
import { aLastingDatabase, anOwnerAt, aServerProcess } from "../support/process";
import { aProject } from "../support/projects";
import { DOOR } from "../support/quotations";
import { anItem } from "../support/stock";

const KILLS = Number(process.env.KILLS ?? 5);
const WRITERS = 6;
const PAUSES_MS = fc.sample(fc.noBias(fc.integer({ min: 0, max: 250 })), { seed: 7, numRuns: KILLS });

/** Which table each kind of write adds one row to. */
const TABLE_OF = {
  "/quotations": "quotations",
  "/projects": "projects",
  "/task-updates": "taskUpdates",
  "/stock-moves": "stockMoves",
  "/invoices": "invoices",
  "/payments": "payments",
};

/** The core job, from quotation to payment, without end. Each answer is sent back in. */
function* jobs(owner, item, clientId) {
  for (;;) {
    const lines = [DOOR, { ...DOOR, itemId: item.id }];
    const { id: quotationId } = yield ["/quotations", { clientId, lines }];
    yield [`/quotations/${quotationId}/send`];
    yield [`/quotations/${quotationId}/confirm`];
    const step = { title: "Fit", assigneeId: owner.id, dueDate: "2027-01-20" };
    const project = yield ["/projects", { quotationId, tasks: [step, step, step] }];
    for (const task of project.tasks) yield ["/task-updates", { taskId: task.id, progress: 100 }];
    yield ["/stock-moves", { itemId: item.id, type: "in", qty: 3 }];
    yield ["/stock-moves", { itemId: item.id, type: "out", qty: 2, projectId: project.id }];
    const invoice = yield ["/invoices", { quotationId }];
    yield ["/payments", { invoiceId: invoice.id, amount: 100, method: "cash" }];
  }
}

/** Like a phone, it keeps a write and its key until the answer comes. */
function aWriter(name, owner, steps, acknowledged) {
  let count = 0;
  let pending = steps.next().value;
  const key = () => `${name}-${count}`;
  async function writeOne() {
    const [path, body] = pending;
    const answer = await owner.send("POST", path, body, { key: key() }).catch(() => undefined);
    if (!answer) return false;
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    acknowledged.push({ path, id: answer.body.id, key: key() });
    count++;
    pending = steps.next(answer.body).value;
    return true;
  }
  async function writeUntilCutOff() {
    while (await writeOne());
  }
  return { key, writeOne, writeUntilCutOff };
}

/** Each finds the rows that half a write would leave behind. */
const HALF_WRITTEN = [
  sql`select id from "stockItems" i where qty != (select sum(difference) from "stockMoves" where "itemId" = i.id)`,
  sql`select id from quotations q where 2 != (select count(*) from "quotationLines" where "quotationId" = q.id)`,
  sql`select id from projects p where 3 != (select count(*) from tasks where "projectId" = p.id)`,
  sql`select id from tasks where (progress = 100) != (id in (select "taskId" from "taskUpdates"))`,
  sql`select id from invoices i where paid != (select coalesce(sum(amount), 0) from payments where "invoiceId" = i.id)`,
  sql`select id from payments where id not in (select "refId" from "ledgerEntries")`,
  sql`select name from counters where name = 'Q' and value != (select count(distinct number) from quotations)`,
];

async function expectWhole({ db, engine }) {
  for (const query of HALF_WRITTEN) expect((await query.execute(db)).rows).toEqual([]);
  if (engine !== "sqlite") return;
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: "ok" }]);
  expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([]);
}

it(`loses and doubles nothing when killed ${KILLS} times`, { timeout: KILLS * 60_000 }, async () => {
  const { flags, open } = await aLastingDatabase();
  const start = () => aServerProcess([...flags, "--rate-limit", "0"]);
  let server = await start();
  const owner = await anOwnerAt(() => server.origin);
  const item = await anItem(owner);
  const project = await aProject(owner, { tasks: [{}, {}, {}], lines: [DOOR, DOOR] });
  const acknowledged = [
    { path: "/quotations", id: project.quotationId },
    { path: "/projects", id: project.id },
  ];
  await owner
    .post("/stock-moves", { itemId: item.id, type: "in", qty: 1 })
    .then(({ id }) => acknowledged.push({ path: "/stock-moves", id }));
  const writers = Array.from({ length: WRITERS }, (_, index) =>
    aWriter(index, owner, jobs(owner, item, project.clientId), acknowledged),
  );

  /** Opened only while the server runs, so that recovering from a kill is the server's work. */
  async function inspect(look) {
    const database = await open();
    return look(database).finally(() => database.close());
  }

  let storedUnanswered = 0;
  for (const pause of PAUSES_MS) {
    const enough = acknowledged.length + WRITERS * 2;
    const writing = Promise.all(writers.map((writer) => writer.writeUntilCutOff()));
    await Promise.race([writing, vi.waitUntil(() => acknowledged.length >= enough, { timeout: 50_000 })]);
    await sleep(pause);
    await server.kill();
    await writing;
    server = await start();
    await inspect(async (database) => {
      await expectWhole(database);
      const keys = await database.db.selectFrom("idempotencyKeys").select("key").execute();
      const stored = new Set(keys.map(({ key }) => key));
      expect(acknowledged.filter(({ key }) => key && !stored.has(key))).toEqual([]);
      storedUnanswered += writers.filter((writer) => stored.has(writer.key())).length;
    });
  }

  for (const writer of writers) expect(await writer.writeOne()).toBe(true);
  await inspect(async (database) => {
    await expectWhole(database);
    for (const [path, table] of Object.entries(TABLE_OF)) {
      const stored = await database.db.selectFrom(table).select("id").execute();
      const answered = acknowledged.filter((write) => write.path === path);
      expect(stored.map(({ id }) => id).sort(), table).toEqual(answered.map(({ id }) => id).sort());
    }
  });
  console.log(
    `${KILLS} kills, ${acknowledged.length} writes, ${storedUnanswered} of them stored but cut off before the answer`,
  );
});
