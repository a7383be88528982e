import { sql } from "kysely";
import { describe, expect, it, vi } from "vitest";
import { onPostgres } from "../support/database";
import { captureLog, contentsOf } from "../support/inspection";
import { aLastingDatabase, anOwnerAt, aServerProcess } from "../support/process";
import { aClient, aConfirmedQuotation } from "../support/quotations";
import { aWorkshop } from "../support/server";

const DISK_FULL = "The server's disk is full, so nothing was saved. Tell whoever runs the server.";

describe.skipIf(onPostgres)("a full disk", () => {
  it("refuses a write whole, goes on reading, and takes the retry once there is room", async () => {
    const { db, owner, setTime } = await aWorkshop();
    const quotation = await aConfirmedQuotation(owner);
    const task = { title: "Fit ".repeat(49), assigneeId: owner.id, dueDate: "2027-01-20" };
    const plan = () =>
      owner.send(
        "POST",
        "/projects",
        { quotationId: quotation.id, tasks: Array(60).fill(task) },
        { key: "k" },
      );
    const before = await contentsOf(db);
    const [{ page_count: pages }] = (await sql`pragma page_count`.execute(db)).rows;
    captureLog();

    // One more page each time, so that the disk fills at every stage of the write.
    let [room, answer] = [0, undefined];
    for (; ; room++) {
      await sql.raw(`pragma max_page_count = ${pages + room}`).execute(db);
      answer = await plan();
      if (answer.status === 201) break;
      expect(answer).toBeRefused(DISK_FULL, 507);
      expect(await contentsOf(db)).toEqual(before);
      expect((await owner.get("/projects")).items).toEqual([]);
    }
    expect(room).toBeGreaterThan(10);
    expect((await plan()).body).toEqual(answer.body);
    expect((await owner.get("/tasks?limit=200")).items).toHaveLength(60);

    // A sign-in's last use is noted once a day, which must not stop a read.
    await sql`pragma query_only = true`.execute(db);
    setTime("2027-01-09T08:00:00Z");
    expect((await owner.send("GET", "/home")).status).toBe(200);
  });

  it.skipIf(process.platform === "win32")("does not end a real process", { timeout: 240_000 }, async () => {
    const { flags } = await aLastingDatabase();
    // The system refuses to grow any file of this process past 3 MB, in blocks of 512 bytes.
    let server = await aServerProcess(flags, { launcher: ["sh", "-c", 'ulimit -f 6000; exec "$@"', "sh"] });
    const owner = await anOwnerAt(() => server.origin);
    const client = await aClient(owner);
    const lines = Array(40).fill({ description: "Oak ".repeat(1000), qty: 1, unitPrice: 1 });
    const save = (key) =>
      owner.send("POST", "/quotations", { clientId: client.id, lines }, { key: String(key) });
    const stored = async () =>
      (await owner.get("/quotations?limit=200")).items.map((each) => each.lines.length);

    let saved = 0;
    while (saved < 100 && (await save(saved)).status === 201) saved++;
    expect(saved).toBeGreaterThan(0);
    expect(await save(saved)).toBeRefused(DISK_FULL, 507);
    expect(await stored()).toEqual(Array(saved).fill(40));
    await vi.waitFor(() => expect(server.output()).toContain("SQLITE_"));

    await server.kill();
    server = await aServerProcess(flags);
    expect((await save(saved)).status).toBe(201);
    expect(await stored()).toEqual(Array(saved + 1).fill(40));
  });
});
