import { readFileSync } from "node:fs";
import { expect, it, vi } from "vitest";
import { isListed, isWaiting } from "../../../mobile/common/services/queue/entries";
import { aPicture, form } from "../support/photos";
import { aWorkshop } from "../support/server";
import { anItem, levelsOf, moveStock } from "../support/stock";
import { aJob } from "../support/tasks";
import { diskOn } from "./disk";
import { aQueue, checking, manualClock, moving, reporting, settle } from "./phone";

const PHOTO = await aPicture(8, 8).jpeg().toBuffer();
const failure = (status, code = "failed") => ({ status, body: { error: `Failed with ${status}`, code } });

/** `answer` may stand in for the server's reply to a request, and is given the way to the server. */
function phoneOf(person, workshop, { keys = new Map(), ...around } = {}) {
  const clock = manualClock(() => workshop.clock().getTime());
  const phone = aQueue({
    userId: person.id,
    disk: diskOn(keys),
    clock,
    async send(request) {
      const { method, path, key, body, photo } = request;
      const deliver = () => person.send(method, path, photo ? form({ photo: PHOTO }) : body, { key });
      phone.requests.push(request);
      return (await phone.answer?.(request, deliver)) ?? deliver();
    },
    ...around,
  });
  const until = (holds) => vi.waitUntil(holds, { interval: 2, timeout: 30_000 });
  return Object.assign(phone, {
    keys,
    clock,
    requests: [],
    answer: undefined,
    until,
    listed: () => phone.state.entries.filter(isListed),
    drained: () => until(() => !phone.state.entries.some(isWaiting)),
    async backOff() {
      await until(() => clock.timers.size > 0);
      const [{ ms }] = clock.timers;
      clock.fire();
      await settle();
      return ms;
    },
  });
}

async function anOwnersPhone(around?) {
  const workshop = await aWorkshop();
  const item = await anItem(workshop.owner, { qty: 5 });
  const onHand = async () => (await levelsOf(workshop.owner, item)).qty;
  return { ...workshop, item, onHand, phone: phoneOf(workshop.owner, workshop, around) };
}

it.each([0, 408, 429, 502, 503])("backs off after a %i without end, and keeps the order", async (status) => {
  const { phone, item, onHand } = await anOwnersPhone();
  phone.answer = () => failure(status);
  await phone.queue.add(moving(item, "in", 3));
  await phone.queue.add(moving(item, "out", 8));
  const waits = [];
  for (let attempt = 0; attempt < 9; attempt++) waits.push(await phone.backOff());
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 30_000]);
  expect(new Set(phone.requests.map(({ key }) => key)).size).toBe(1);

  phone.answer = undefined;
  phone.queue.wake();
  await phone.drained();
  expect([await onHand(), phone.listed()]).toEqual([0, []]);
});

it("flags a refusal, goes on, and retries it with a new key behind its remedy", async () => {
  const { phone, item, onHand } = await anOwnersPhone();
  const { id, key } = await phone.queue.add(moving(item, "out", 8));
  await phone.queue.add(moving(item, "out", 2));
  await phone.drained();
  expect(phone.listed()).toMatchObject([{ id, refusal: { error: "Only 5 available" } }]);

  phone.answer = () => failure(0);
  await phone.queue.add(moving(item, "in", 6));
  await phone.queue.retry(id);
  phone.answer = undefined;
  phone.queue.wake();
  await phone.drained();
  expect([await onHand(), phone.listed()]).toEqual([1, []]);
  expect(phone.requests.at(-1).key).not.toBe(key);
});

it("dates a movement now when it is retried after a later count", async () => {
  const { phone, owner, item, onHand, setTime } = await anOwnersPhone();
  phone.answer = () => failure(0);
  const { id } = await phone.queue.add(moving(item, "out", 1));
  setTime("2027-01-06T09:00:00.000Z");
  await moveStock(owner, item, "adjust", 4);
  phone.answer = undefined;
  await phone.backOff();
  await phone.drained();
  expect(phone.listed()[0].refusal.code).toBe("counted_since");

  await phone.queue.retry(id);
  await phone.drained();
  expect(await onHand()).toBe(3);
});

it("flags five 500s in a row only while the server is healthy, and a retry cannot count twice", async () => {
  let healthy = false;
  const { phone, item, onHand } = await anOwnersPhone({ isHealthy: async () => healthy });
  phone.answer = (_, deliver) => deliver().then(() => failure(500));
  const { id } = await phone.queue.add(moving(item, "out", 1));
  for (let attempt = 0; attempt < 7; attempt++) await phone.backOff();
  await phone.until(() => phone.clock.timers.size > 0);
  healthy = true;
  for (let attempt = 0; attempt < 5; attempt++) await phone.backOff();
  await phone.drained();
  expect([phone.requests.length, phone.listed()[0].refusal.status]).toEqual([13, 500]);

  phone.answer = undefined;
  await phone.queue.retry(id);
  await phone.drained();
  expect([await onHand(), phone.listed()]).toEqual([4, []]);
});

it.each([failure(401), failure(403, "deactivated")])(
  "pauses at a $status until the next sign-in",
  async (reply) => {
    const { phone, item, onHand, ...workshop } = await anOwnersPhone();
    phone.answer = () => reply;
    await phone.queue.add(moving(item, "out", 1));
    await settle();
    phone.queue.wake();
    await settle();
    expect(phone.requests).toHaveLength(1);

    const someoneElse = phoneOf(await workshop.hire("Finn"), workshop, { keys: phone.keys });
    await someoneElse.queue.start();
    expect(someoneElse.state.entries).toEqual([]);

    const again = phoneOf(workshop.owner, workshop, { keys: phone.keys });
    await again.queue.start();
    await again.drained();
    expect(await onHand()).toBe(4);
  },
);

it("neither shows nor sends an entry that cannot be stored", async () => {
  const disk = { ...diskOn(new Map()), setItem: () => Promise.reject(new Error("Disk full")) };
  const { phone, item } = await anOwnersPhone({ disk });
  await expect(phone.queue.add(moving(item, "out", 1))).rejects.toThrow("Disk full");
  await settle();
  expect([phone.state.entries, phone.requests]).toEqual([[], []]);
});

it("sends on while a photo's upload hangs, and lets go of the photo once it is up", async () => {
  const workshop = await aWorkshop();
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  const dropPhoto = vi.fn(async () => {});
  const phone = phoneOf(fitter, workshop, { dropPhoto });
  let finishUpload;
  phone.answer = ({ photo }) => photo && new Promise((resume) => (finishUpload = resume));
  await phone.queue.add(reporting(task, { progress: 30 }), "sill.jpg");
  await phone.queue.add(reporting(task, { progress: 60 }));
  await phone.until(() => finishUpload && phone.listed().length === 1);
  expect(await fitter.get(`/tasks/${task.id}`)).toMatchObject({ progress: 60 });
  expect(dropPhoto).not.toHaveBeenCalled();

  finishUpload();
  await phone.drained();
  expect((await fitter.get(`/tasks/${task.id}`)).updates[1].photoUrl).toBeTruthy();
  expect(dropPhoto).toHaveBeenCalledWith("sill.jpg");
});

it("lists an update that was not applied until its author has seen why", async () => {
  const workshop = await aWorkshop();
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  await workshop.owner.patch(`/tasks/${task.id}`, { assigneeId: workshop.owner.id });
  const phone = phoneOf(fitter, workshop);
  const { id } = await phone.queue.add(reporting(task, { progress: 30 }));
  await phone.drained();
  expect(phone.listed()).toMatchObject([{ answer: { unappliedReason: "reassigned" } }]);
  await phone.queue.discard(id);
  expect(phone.keys.size).toBe(0);
});

it("keeps a bounded number of answered entries, and will not discard a waiting one", async () => {
  const { phone } = await anOwnersPhone();
  phone.answer = () => ({ status: 201, body: {} });
  for (let count = 0; count < 230; count++) await phone.queue.add(checking("check_in"));
  await phone.drained();
  await settle();
  expect(phone.keys.size).toBe(200);

  phone.answer = () => failure(0);
  await phone.queue.discard((await phone.queue.add(checking("check_out"))).id);
  expect(phone.listed()).toHaveLength(1);
});

it("opens a queue stored in format 1, and leaves alone what it cannot read", async () => {
  const workshop = await aWorkshop({ now: "2027-01-06T17:00:00.000Z" });
  const { owner } = workshop;
  const { project, assign, lineIds } = await aJob(workshop);
  const [task, item] = [await assign(), await anItem(owner, { qty: 5 })];
  const ids = { USER: owner.id, TASK: task.id, PROJECT: project.id, LINE: lineIds[0], ITEM: item.id };
  const stored = readFileSync(new URL("format1.json", import.meta.url), "utf8").replace(
    /\$([A-Z]+)/g,
    (_, name) => ids[name],
  );
  const keys = new Map(
    Object.entries(JSON.parse(stored)).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  keys.set(`bqs.queue.${owner.id}.newer`, '{"format":2,"record":{}}');
  keys.set(`bqs.queue.${owner.id}.damaged`, '{"form');

  const phone = phoneOf(owner, workshop, { keys });
  await phone.queue.start();
  await phone.drained();
  expect((await owner.get("/attendance/today")).today.checkIn).toBe("2027-01-06T08:05:00.000Z");
  const { progress, updates, lines } = await owner.get(`/tasks/${task.id}`);
  expect([progress, lines[0].measured.widthMm]).toEqual([50, 1185]);
  expect(updates).toMatchObject([{ note: "Frames are in", photoUrl: expect.any(String) }]);
  expect((await levelsOf(owner, item)).qty).toBe(7);
  expect(phone.listed()).toMatchObject([{ refusal: { error: "Only 5 available" } }]);
  expect([phone.state.unreadable, keys.size]).toEqual([2, 7]);
});
