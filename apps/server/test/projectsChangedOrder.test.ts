import { expect, it } from "vitest";
import { aChangedOrder, finishTask } from "./support/projects";
import { aConfirmedQuotation } from "./support/quotations";
import { aWorkshop } from "./support/server";
import { aJob, report } from "./support/tasks";

const SKYLIGHT = { description: "Skylight", qty: 1, unitPrice: 400 };

it("lists what changes, and tells those whose open tasks it touches", async () => {
  const workshop = await aWorkshop();
  const { owner } = workshop;
  const { fitter, project, assign, lineIds } = await aJob(workshop);
  const [whole, door] = [await assign(), await assign({ lineIds: [lineIds[1]] })];
  await finishTask(fitter, await assign());
  const invoice = await owner.post("/invoices", { quotationId: project.quotationId });
  const order = await aChangedOrder(owner, project.quotationId, ([window]) => [
    { ...window, qty: 3, widthMm: 1500, unitPrice: 999 },
    SKYLIGHT,
  ]);
  const changes = [
    "Kitchen window: now quantity 3, 1500 × 1500 mm",
    "Added: Skylight",
    "Removed: Front door",
  ];
  expect((await owner.get(`/quotations/${order.id}/plan`)).replaces).toMatchObject({
    invoiceId: invoice.id,
    changes,
  });

  await owner.patch(`/projects/${project.id}`, { quotationId: order.id });
  expect((await fitter.get("/alerts?kind=order_changed")).items).toMatchObject([
    { refId: door.id, detail: "Removed: Front door" },
    { refId: whole.id, detail: changes.join("; ") },
  ]);
});

it("doubts a measurement from before its line was resized, until it is taken again", async () => {
  const workshop = await aWorkshop();
  const { owner, setTime } = workshop;
  const { fitter, project, assign, lineIds, projectNow } = await aJob(workshop);
  const task = await assign();
  const measure = (lineId, widthMm, at?) =>
    report(fitter, task, { at, measured: [{ lineId, widthMm, heightMm: 1500 }] });
  const doubted = async () =>
    (await fitter.get(`/tasks/${task.id}`)).lines.map(({ measured }) => measured.outdated ?? false);
  async function resizeWindow(widthMm, at) {
    setTime(at);
    const order = await aChangedOrder(owner, (await projectNow()).quotationId, ([window, door]) => [
      { ...window, widthMm },
      door,
    ]);
    await owner.patch(`/projects/${project.id}`, { quotationId: order.id });
  }
  await measure(lineIds[0], 1195);
  await measure(lineIds[1], 905);

  await resizeWindow(1195, "2027-01-06T09:00:00Z");
  expect(await doubted()).toEqual([false, false]);
  await resizeWindow(1500, "2027-01-06T10:00:00Z");
  await resizeWindow(1500, "2027-01-06T11:00:00Z");
  expect(await doubted()).toEqual([true, false]);
  await measure(lineIds[0], 1196, "2027-01-06T09:30:00Z");
  expect(await doubted()).toEqual([true, false]);
  await measure(lineIds[0], 1495);
  expect(await doubted()).toEqual([false, false]);
});

it("warns of a second confirmed version, and never offers to go back to the earlier one", async () => {
  const { owner } = await aWorkshop();
  const planOf = ({ id }) => owner.get(`/quotations/${id}/plan`);
  const first = await aConfirmedQuotation(owner);
  const second = await aChangedOrder(owner, first.id);
  expect(await planOf(second)).toMatchObject({ replaces: null, rival: { number: "Q-0001" } });
  await owner.post("/projects", { quotationId: second.id });
  expect(await planOf(first)).toMatchObject({ replaces: null, rival: { number: "Q-0002" } });
  await owner.post(`/quotations/${first.id}/withdraw`);
  expect((await planOf(second)).rival).toBeNull();
});

it("doubts a measurement from before its line was first given a size", async () => {
  const workshop = await aWorkshop();
  const { owner, setTime } = workshop;
  const quotation = await aConfirmedQuotation(owner, { lines: [SKYLIGHT] });
  const tasks = [{ title: "Measure", assigneeId: owner.id, dueDate: "2027-01-20" }];
  const project = await owner.post("/projects", { quotationId: quotation.id, tasks });
  const size = { widthMm: 600, heightMm: 900 };
  await report(owner, project.tasks[0], { measured: [{ lineId: project.lines[0].id, ...size }] });

  setTime("2027-01-06T10:00:00Z");
  const order = await aChangedOrder(owner, quotation.id, ([line]) => [{ ...line, ...size, widthMm: 800 }]);
  const { lines } = await owner.patch(`/projects/${project.id}`, { quotationId: order.id });
  expect(lines[0].measured).toEqual({ ...size, outdated: true });
});
