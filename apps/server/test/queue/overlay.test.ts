import { expect, it } from "vitest";
import { isNewerThan, overlay } from "../../../mobile/common/services/queue/overlay";
import { aWorkshop, START } from "../support/server";
import { aJobNeeding, anItem } from "../support/stock";
import { aJob } from "../support/tasks";
import { reporting } from "./phone";

const queued = (action) => ({ id: "queued", key: "queued", order: 1, at: START, ...action });

/** Gives what the reads show with the entry laid over them, and what the server says once it has the entry. */
async function beforeAndAfter(person, paths, entry, route) {
  const read = () => Promise.all(paths.map((path) => person.get(path)));
  const old = await read();
  const answer = await person.post(route, { ...entry.body, at: entry.at });
  const fresh = await read();
  const answered = { ...entry, answer, answeredAt: 1 };
  // The reply may be lost, or later than the data: an entry must not count twice.
  expect(overlay(fresh, [entry], person)).toEqual(fresh);
  expect(overlay(fresh, [answered], person)).toEqual(fresh);
  return { fresh, waiting: overlay(old, [entry], person), answered: overlay(old, [answered], person) };
}

it("shows a task update as the server will, on the task, its lists and the project's other tasks", async () => {
  const { fitter, assign, lineIds } = await aJob(await aWorkshop());
  const [task, other] = [await assign({ dueDate: "2027-01-06" }), await assign()];
  const measured = [{ lineId: lineIds[0], widthMm: 1185, heightMm: 1500 }];
  const entry = queued(reporting(task, { progress: 40, blocked: true, note: "No glass", measured }));
  const paths = [`/tasks/${task.id}`, `/tasks/${other.id}`, "/tasks", "/home"];
  const { fresh, waiting, answered } = await beforeAndAfter(fitter, paths, entry, "/task-updates");
  expect(answered).toEqual(fresh);
  fresh[0].updates[0].id = "queued";
  expect(waiting).toEqual(fresh);
});

it("shows an issue to a project as the server will", async () => {
  const { owner } = await aWorkshop();
  const item = await anItem(owner, { qty: 12, reorderLevel: 10 });
  const job = await aJobNeeding(owner, [[item, 4]]);
  const entry = queued({
    kind: "stockMove",
    body: { itemId: item.id, type: "out", qty: 3, projectId: job.id },
    levels: [{ itemId: item.id, qty: 9, reserved: 1, issued: 3 }],
  });
  const { fresh, waiting } = await beforeAndAfter(owner, ["/stock-items", job.path], entry, "/stock-moves");
  expect(waiting[0].items).toEqual(fresh[0].items);
  expect(waiting[1].materials).toEqual(fresh[1].materials);
});

it("leaves a task alone when its update was not applied, and untouched data as it is", async () => {
  const workshop = await aWorkshop();
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  await workshop.owner.patch(`/tasks/${task.id}`, { archived: true });
  const entry = queued(reporting(task, { progress: 40 }));
  const answered = { ...entry, answer: await fitter.post("/task-updates", entry.body), answeredAt: 1 };
  const data = { task, settings: await fitter.get("/settings") };
  const shown = overlay(data, [answered], fitter);
  expect(shown.task.progress).toBe(0);
  expect(shown.settings).toBe(data.settings);
});

it.each([
  ["waiting", {}, true],
  ["refused", { refusal: {} }, false],
  ["answered after the data was asked for", { answeredAt: 150 }, true],
  ["answered before that", { answeredAt: 99 }, false],
  ["answered before the clock was set back", { answeredAt: 201 }, false],
])("an entry that is %s (%j) lies over the data: %s", (_, entry, lies) => {
  expect(isNewerThan(entry, 100, 200)).toBe(lies);
});
