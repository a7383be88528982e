import { describe, expect, it } from "vitest";
import { listenAs } from "./support/live";
import { aChangedOrder, aProject, finishTask } from "./support/projects";
import { aConfirmedQuotation, DOOR } from "./support/quotations";
import { aWorkshop } from "./support/server";
import { anItem, levelsOf, moveStock } from "./support/stock";

const change = (owner, project, changes) => owner.send("PATCH", `/projects/${project.id}`, changes);

async function aStockedJob(fields = {}) {
  const workshop = await aWorkshop();
  const item = await anItem(workshop.owner, { qty: 10 });
  const project = await aProject(workshop.owner, { lines: [{ ...DOOR, itemId: item.id }], ...fields });
  return { ...workshop, item, project, path: `/projects/${project.id}` };
}

describe("the list of projects", () => {
  it("filters, searches, counts and pages", async () => {
    const { owner } = await aWorkshop();
    await aProject(owner, { title: "Café front", tasks: [{ dueDate: "2027-01-05" }] });
    const stuck = await aProject(owner, { title: "Stuck" });
    await owner.post("/task-updates", { taskId: stuck.tasks[0].id, blocked: true, note: "No key" });
    await finishTask(owner, (await aProject(owner, { title: "Done" })).tasks[0]);
    const dropped = await aProject(owner, { title: "Dropped", tasks: [{ dueDate: "2027-01-05" }] });
    await change(owner, dropped, { status: "cancelled" });
    await aConfirmedQuotation(owner);

    const titles = async (query) => (await owner.get(`/projects?${query}`)).items.map(({ title }) => title);
    expect(await titles("overdue=true")).toEqual(["Café front"]);
    expect(await titles("blocked=true")).toEqual(["Stuck"]);
    expect(await titles("status=completed")).toEqual(["Done"]);
    expect(await titles("q=CAFE+byrne")).toEqual(["Café front"]);
    expect(await titles(`clientId=${stuck.clientId}`)).toEqual(["Stuck"]);
    const { counts, nextCursor } = await owner.get("/projects?limit=3");
    expect(counts).toEqual({ toPlan: 1, active: 2, overdue: 1, blocked: 1, completed: 1, cancelled: 1 });
    expect(await titles(`cursor=${nextCursor}`)).toEqual(["Café front"]);
  });
});

describe("what Home hears of projects", () => {
  it("names what waits to be planned or settled, and what is short", async () => {
    const { owner, project, item } = await aStockedJob();
    await finishTask(owner, project.tasks[0]);
    const large = await aProject(owner, { lines: [{ ...DOOR, itemId: item.id, qty: 9 }] });
    const { id } = await aConfirmedQuotation(owner);
    expect((await owner.get("/home")).projects).toEqual({
      any: true,
      toPlan: { count: 1, items: [{ id, number: "Q-0003", clientName: "Ada Byrne", total: 300 }] },
      toSettle: { count: 1, items: [{ id: project.id, title: project.title }] },
      short: { count: 1, items: [{ id: large.id, title: large.title }] },
    });
  });
});

describe("a project's status", () => {
  it("stays open once reopened, until the owner completes it", async () => {
    const { owner, project } = await aStockedJob();
    expect(await change(owner, project, { status: "completed" })).toBeRefused(/open tasks/);
    await finishTask(owner, project.tasks[0]);
    await change(owner, project, { status: "active" });
    expect((await change(owner, project, { title: "Snags" })).body).toMatchObject({
      status: "active",
      progress: 100,
    });
    expect((await change(owner, project, { status: "completed" })).body.status).toBe("completed");
  });

  it("takes tasks and reservations away while cancelled, and tells the fitter", async () => {
    const { app, owner, hire, project, item } = await aStockedJob();
    const ben = await hire("Ben");
    await owner.patch(`/tasks/${project.tasks[0].id}`, { assigneeId: ben.id });
    const heard = await listenAs(app, ben);
    await change(owner, project, { status: "cancelled" });
    await expect.poll(() => heard.resources).toContain("tasks");
    expect((await ben.get("/tasks")).items).toEqual([]);
    expect((await levelsOf(owner, item)).reserved).toBe(0);
    await change(owner, project, { status: "active" });
    expect((await ben.get("/tasks")).items).toHaveLength(1);
    expect((await levelsOf(owner, item)).reserved).toBe(2);
  });

  it("is cancelled for good when its quotation is withdrawn", async () => {
    const { owner, project, path } = await aStockedJob();
    expect((await owner.post(`/quotations/${project.quotationId}/withdraw`)).withdrawnAt).not.toBeNull();
    expect((await owner.get(path)).status).toBe("cancelled");
    expect(await change(owner, project, { status: "active" })).toBeRefused(/withdrawn/);
  });

  it("is archived only when completed and settled, and unsettled by reopening", async () => {
    const { owner, project, path, item } = await aStockedJob();
    const settle = () => owner.send("POST", `${path}/settle`, { moves: [{ itemId: item.id, qty: 1 }] });
    expect(await settle()).toBeRefused(/Only a completed/);
    expect(await change(owner, project, { archived: true })).toBeRefused(/Complete or cancel/);
    await finishTask(owner, project.tasks[0]);
    expect(await change(owner, project, { archived: true })).toBeRefused(/reserves stock/);
    expect((await settle()).body).toMatchObject({ settled: true, materials: [{ planned: 1, issued: 1 }] });
    expect(await settle()).toBeRefused(/already settled/);
    await change(owner, project, { archived: true });
    expect((await owner.get("/projects")).items).toEqual([]);
    expect((await owner.get("/projects?archived=true")).items).toHaveLength(1);
    expect((await change(owner, project, { status: "active" })).body).toMatchObject({
      settled: false,
      archived: false,
    });
    expect(await levelsOf(owner, item)).toMatchObject({ qty: 9, reserved: 0 });
  });
});

it("reserves nothing again when stock comes back from an archived job", async () => {
  const { owner, project, path, item } = await aStockedJob();
  await moveStock(owner, item, "out", 2, { projectId: project.id });
  await finishTask(owner, project.tasks[0]);
  await owner.patch(path, { archived: true });
  await moveStock(owner, item, "in", 1, { projectId: project.id });
  expect(await levelsOf(owner, item)).toMatchObject({ qty: 9, reserved: 0 });
});

describe("a job that changes", () => {
  it("shifts only the open tasks", async () => {
    const { owner, project, path } = await aStockedJob({ tasks: [{}, {}] });
    await finishTask(owner, project.tasks[0]);
    const { tasks } = await owner.post(`${path}/shift`, { days: 3 });
    expect(tasks.map(({ dueDate }) => dueDate)).toEqual(["2027-01-20", "2027-01-23"]);
  });

  it("takes a confirmed duplicate in place of its quotation, keeping the work done", async () => {
    const { owner, project, path, item } = await aStockedJob();
    const measured = [{ lineId: project.lines[0].id, widthMm: 910, heightMm: 2040 }];
    await owner.post("/task-updates", { taskId: project.tasks[0].id, progress: 40, measured });
    await moveStock(owner, item, "out", 1, { projectId: project.id });
    await owner.put(`${path}/materials`, { materials: [{ itemId: item.id, planned: 3 }] });
    const order = await aChangedOrder(owner, project.quotationId, ([line]) => [{ ...line, qty: 5 }]);
    expect((await owner.get(`/quotations/${order.id}/plan`)).replaces.id).toBe(project.id);

    expect(await owner.patch(path, { quotationId: order.id })).toMatchObject({
      title: "Ada Byrne · Q-0002",
      status: "active",
      progress: 40,
      lines: [{ qty: 5, measured: { widthMm: 910, heightMm: 2040 } }],
      materials: [{ planned: 6, issued: 1, remaining: 5 }],
    });
    expect((await owner.get(`/quotations/${project.quotationId}`)).withdrawnAt).not.toBeNull();
    expect((await owner.get("/projects")).counts.toPlan).toBe(0);
  });

  it("lets a task be edited after the changed order dropped its line", async () => {
    const { owner } = await aWorkshop();
    const project = await aProject(owner, { lines: [DOOR, DOOR] });
    const lineIds = [project.lines[1].id];
    const taskPath = `/tasks/${project.tasks[0].id}`;
    await owner.patch(taskPath, { lineIds });
    const order = await aChangedOrder(owner, project.quotationId, ([first]) => [first]);
    await owner.patch(`/projects/${project.id}`, { quotationId: order.id });
    expect((await owner.patch(taskPath, { title: "Collect", lineIds })).title).toBe("Collect");
  });

  it("refuses an unrelated quotation as a replacement", async () => {
    const { owner, project } = await aStockedJob();
    const other = await aConfirmedQuotation(owner, { clientId: project.clientId });
    expect(await change(owner, project, { quotationId: other.id })).toBeRefused(/Only a duplicate/);
  });
});

it("puts a running project's tasks in a new order, and refuses an order made from an older list", async () => {
  const { owner } = await aWorkshop();
  const project = await aProject(owner, { tasks: [{ title: "Make" }, { title: "Measure" }] });
  const [make, measure] = project.tasks.map(({ id }) => id);
  const reorder = (taskIds) => owner.send("PUT", `/projects/${project.id}/task-order`, { taskIds });

  for (const stale of [[measure], [measure, measure], [measure, make, "another"]])
    expect(await reorder(stale)).toBeRefused(/tasks have changed/);
  expect((await reorder([measure, make])).body.tasks).toMatchObject([
    { title: "Measure", waiting: false },
    { title: "Make", waiting: true },
  ]);
});
