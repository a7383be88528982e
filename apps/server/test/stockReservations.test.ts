import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { listenAs } from "./support/live";
import { aConfirmedQuotation } from "./support/quotations";
import { aServer, aWorkshop } from "./support/server";
import { aJobNeeding, anItem, levelsOf, lowStockAlerts, moveStock } from "./support/stock";

describe("reservations", () => {
  it("serves completed projects first, then the soonest due", async () => {
    const { owner } = await aWorkshop();
    const item = await anItem(owner, { qty: 5, reorderLevel: 1.5 });
    const late = await aJobNeeding(
      owner,
      [
        [item, 1],
        [item, 3],
      ],
      { dueDate: "2027-02-01" },
    );
    const soon = await aJobNeeding(owner, [[item, 3]]);
    expect(await levelsOf(owner, item)).toMatchObject({
      qty: 5,
      reserved: 7,
      free: -2,
      toBuy: 4,
      low: false,
    });
    expect((await owner.get("/stock-items?short=true")).items).toMatchObject([{ reserved: 7 }]);
    expect(await late.materials()).toMatchObject([{ planned: 4, short: 2 }]);
    await late.setProgress(100);
    expect(await soon.materials()).toMatchObject([{ planned: 3, short: 2 }]);
    expect(await owner.send("PATCH", `/stock-items/${item.id}`, { archived: true })).toBeRefused(/reserved/);
    await owner.patch(soon.path, { status: "cancelled" });
    expect((await levelsOf(owner, item)).free).toBe(1);
  });

  it("serves the older of two equals first and an undated project last, and names the short on Home", async () => {
    const { owner } = await aWorkshop();
    const door = await anItem(owner, { qty: 2.5 });
    const handle = await anItem(owner, { name: "Handle", qty: 4 });
    const needs = [door, handle].map((item) => [item, 2]);
    const undated = await aJobNeeding(owner, needs);
    await owner.patch(`/tasks/${(await owner.get(undated.path)).tasks[0].id}`, { archived: true });
    const [older, newer] = [await aJobNeeding(owner, needs), await aJobNeeding(owner, needs)];
    const shortOnHome = async () => (await owner.get("/home")).projects.short;

    expect((await levelsOf(owner, door)).reservations).toMatchObject([
      { projectId: older.id, remaining: 2, short: 0 },
      { projectId: newer.id, remaining: 2, short: 1.5 },
      { projectId: undated.id, remaining: 2, short: 2 },
    ]);
    expect(await shortOnHome()).toMatchObject({ count: 2, items: [{ id: undated.id }, { id: newer.id }] });
    await moveStock(owner, door, "in", 1.5);
    expect(await shortOnHome()).toEqual({ count: 1, items: [{ id: undated.id, title: "Job" }] });
  });

  it("plans nothing for a quoted item that was deleted", async () => {
    const { owner } = await aWorkshop();
    const [door, handle] = [await anItem(owner, { qty: 5 }), await anItem(owner, { name: "Handle" })];
    const lines = [door, handle].map(({ id, name }) => ({
      itemId: id,
      description: name,
      qty: 2,
      unitPrice: 1,
    }));
    const quotation = await aConfirmedQuotation(owner, { lines });
    expect((await owner.send("DELETE", `/stock-items/${handle.id}`)).status).toBe(204);
    const { materials } = await owner.post("/projects", { quotationId: quotation.id });
    expect(materials).toMatchObject([{ itemId: door.id, planned: 2 }]);
  });

  it("brings an archived item back when a project reserves it", async () => {
    const { owner } = await aWorkshop();
    const item = await anItem(owner, { qty: 1 });
    const job = await aJobNeeding(owner, [[item, 2]]);
    await owner.patch(job.path, { status: "cancelled" });
    await owner.patch(`/stock-items/${item.id}`, { archived: true });
    await owner.patch(job.path, { status: "active" });
    expect((await owner.get("/stock-items?short=true")).items).toMatchObject([
      { id: item.id, archived: false, reserved: 2 },
    ]);
  });

  it("follows issues, returns and a count that a project explains", async () => {
    const { owner } = await aWorkshop();
    const item = await anItem(owner, { qty: 10 });
    const job = await aJobNeeding(owner, [[item, 4]]);
    const forJob = { projectId: job.id };
    await moveStock(owner, item, "out", 3, forJob);
    expect(await moveStock(owner, item, "in", 4, forJob)).toBeRefused("Only 3 issued to Job");
    await moveStock(owner, item, "in", 1, forJob);
    expect(await job.materials()).toMatchObject([{ issued: 2, remaining: 2 }]);
    expect((await moveStock(owner, item, "adjust", 5, forJob)).body).toMatchObject({
      difference: -1,
      qtyAfter: 5,
    });
    expect(await job.materials()).toMatchObject([{ issued: 4, remaining: 0 }]);
  });

  it("tells a task's assignee when the project's materials change", async () => {
    const { app, owner, hire } = await aWorkshop();
    const [item, fitter] = [await anItem(owner, { qty: 10 }), await hire("Finn")];
    const job = await aJobNeeding(owner, [[item, 4]]);
    await owner.post("/tasks", {
      projectId: job.id,
      title: "Seal",
      assigneeId: fitter.id,
      dueDate: "2027-01-21",
    });
    const heard = await listenAs(app, fitter);
    await moveStock(owner, item, "out", 1, { projectId: job.id });
    await vi.waitFor(() => expect(heard.resources).toEqual(["tasks"]));
  });

  it("settles all or nothing, alerts once, and reserves nothing on reopening", async () => {
    const { owner } = await aWorkshop();
    const door = await anItem(owner, { qty: 12, reorderLevel: 10 });
    const handle = await anItem(owner, { name: "Handle", category: "material", qty: 1, reorderLevel: 1 });
    const job = await aJobNeeding(owner, [
      [door, 3],
      [handle, 2],
    ]);
    await job.setProgress(100);
    expect(
      await job.settle([
        [door, 3],
        [handle, 2],
      ]),
    ).toBeRefused("Handle: Only 1 available");
    expect((await levelsOf(owner, door)).qty).toBe(12);
    expect(
      (
        await job.settle([
          [door, 3],
          [handle, 1],
        ])
      ).status,
    ).toBe(200);
    expect(await lowStockAlerts(owner)).toMatchObject([{ refId: door.id }]);
    await moveStock(owner, door, "in", 1, { projectId: job.id });
    await job.setProgress(50);
    expect((await owner.get("/stock-items")).items).toMatchObject([
      { qty: 10, reserved: 0 },
      { qty: 0, reserved: 0 },
    ]);
  });

  it("keeps its sums through any sequence of movements, plans, settlings and reopenings", async () => {
    const { addWorkshop } = await aServer();
    const kinds = ["in", "out", "adjust", "plan", "settle", "reopen", "cancel"];
    const step = fc.record({
      kind: fc.constantFrom(...kinds),
      qty: fc.integer({ min: 1, max: 80 }).map((tenths) => tenths / 10),
      jobIndex: fc.nat(1),
      forJob: fc.boolean(),
    });
    const tenths = (values) => values.reduce((sum, value) => sum + Math.round(value * 10), 0);
    const { owner } = await addWorkshop();

    const holds = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 25 }), async (steps) => {
      const item = await anItem(owner, { qty: 8, reorderLevel: 4 });
      const jobs = [await aJobNeeding(owner, [[item, 5]]), await aJobNeeding(owner, [[item, 6]])];
      let [wasLow, crossings] = [false, 0];
      for (const { kind, qty, jobIndex, forJob } of steps) {
        const job = jobs[jobIndex];
        const move = () => moveStock(owner, item, kind, qty, { projectId: forJob ? job.id : undefined });
        const actions = {
          plan: () =>
            owner.send("PUT", `${job.path}/materials`, { materials: [{ itemId: item.id, planned: qty }] }),
          settle: () => job.setProgress(100).then(() => job.settle([[item, qty]])),
          reopen: () => owner.send("PATCH", job.path, { status: "active" }),
          cancel: () => owner.send("PATCH", job.path, { status: "cancelled" }),
        };
        expect([200, 201, 409]).toContain((await (actions[kind] ?? move)()).status);

        const now = await levelsOf(owner, item);
        const { items: moves } = await owner.get(`/stock-moves?itemId=${item.id}&limit=200`);
        const materials = (await Promise.all(jobs.map((each) => each.materials()))).flat();
        expect(now.qty).toBeGreaterThanOrEqual(0);
        expect(tenths(moves.map(({ difference }) => difference))).toBe(tenths([now.qty]));
        expect(tenths(materials.map(({ short }) => short))).toBe(tenths([Math.max(0, -now.free)]));
        expect(tenths(now.reservations.map(({ remaining }) => remaining))).toBe(tenths([now.reserved]));
        if (now.qty <= 4 && !wasLow) crossings++;
        wasLow = now.qty <= 4;
      }
      expect((await lowStockAlerts(owner)).filter(({ refId }) => refId === item.id)).toHaveLength(crossings);
    });
    await fc.assert(holds, { seed: 4, numRuns: 10 });
  }, 60_000);
});
