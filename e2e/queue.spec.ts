import { anItem, levelsOf } from "../apps/server/test/support/stock";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, PASSWORD, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";
import { killAndReopen, loseSignal } from "./support/signal";

const queued = (page) => page.getByText("Queued", { exact: true }).filter({ visible: true });
const movesOf = async (owner, item) =>
  (await owner.get(`/stock-moves?itemId=${item.id}`)).items.filter(({ opening }) => !opening);

async function recordOut(page, qty) {
  await button(page, "Out").click();
  await box(page, "Quantity").fill(qty);
  await button(page, "Record out").click();
  await expect(button(page, "Record out")).toHaveCount(0);
}

async function saveUpdate(page, { progress = undefined, note = "" }) {
  if (progress) await page.getByRole("slider", { name: "Progress" }).fill(progress);
  await box(page, "Note").fill(note);
  await button(page, "Save update").click();
  await expect(box(page, "Note")).toHaveValue("");
  await expect(button(page, /Mark Done$/)).toBeEnabled();
}

test("Check 11: offline check-in", async ({ workshop: { hire, setTime }, open }) => {
  const finn = await hire("Finn");
  const phone = await open(finn, "/");
  await expect(shown(phone, "Not checked in yet")).toBeVisible();
  await phone.context().setOffline(true);
  await phone.clock.setSystemTime("2027-01-06T08:40:00Z");
  await button(phone, "Check in").dblclick();
  await expect(shown(phone, "Checked in at 08:40")).toBeVisible();
  await expect(queued(phone)).toHaveCount(1);
  await expect(shown(phone, "1 waiting to send")).toBeVisible();

  setTime("2027-01-06T11:00:00Z");
  await phone.context().setOffline(false);
  await expect(queued(phone)).toHaveCount(0);
  await expect(shown(phone, "Checked in at 08:40")).toBeVisible();
  expect((await finn.get("/attendance/today")).today).toMatchObject({
    checkIn: expect.stringContaining("T08:40"),
    checkOut: null,
    status: "present",
    recordedOffline: true,
  });
});

test("a queued out whose reply is lost counts once, on screen too", async ({ workshop: { owner }, open }) => {
  const item = await anItem(owner, { qty: 12 });
  const page = await open(owner, `/stock/${item.id}`);
  await page.route("**/stock-moves", (route) => route.fetch().then(() => route.abort()));
  await recordOut(page, "3");
  // The live hint brings data that has the movement, while its entry still waits.
  await expect(shown(page, "Balance 9")).toBeVisible();
  await expect(shown(page, "9 pcs")).toBeVisible();
  await expect(queued(page).first()).toBeVisible();

  await page.unrouteAll({ behavior: "wait" });
  await expect(queued(page)).toHaveCount(0);
  await expect(shown(page, "9 pcs")).toBeVisible();
  expect(await movesOf(owner, item)).toMatchObject([{ qtyAfter: 9 }]);
});

test("what was queued when the app was killed arrives with its own times", async ({ workshop, open }) => {
  const { owner, urlOf, setTime } = workshop;
  const { fitter, assign } = await aJob(workshop);
  const [task, item] = [await assign(), await anItem(owner, { qty: 12 })];
  const first = await open(fitter, "/");
  const phone = first.context();
  await phone.route(/\/(attendance|task-updates|stock-moves)$/, (route) => route.abort());

  await phone.clock.setSystemTime("2027-01-06T08:30:00Z");
  await button(first, "Check in").click();
  await expect(queued(first)).toHaveCount(1);
  await first.goto(urlOf(`/tasks/${task.id}`));
  await phone.clock.setSystemTime("2027-01-06T09:10:00Z");
  await saveUpdate(first, { progress: "50" });
  // Only an employee has Check in, and only an owner moves stock.
  await owner.patch(`/team/${fitter.id}`, { role: "owner" });
  await expect(button(first, "Edit task")).toBeVisible();
  await first.goto(urlOf(`/stock/${item.id}`));
  await phone.clock.setSystemTime("2027-01-06T10:20:00Z");
  await recordOut(first, "3");

  const page = await killAndReopen(first, urlOf("/outbox"));
  await expect(queued(page)).toHaveCount(3);
  setTime("2027-01-06T12:00:00Z");
  await phone.unrouteAll();
  await expect(shown(page, "Everything is sent")).toBeVisible();
  expect((await fitter.get("/attendance/today")).today.checkIn).toContain("T08:30");
  expect((await owner.get(`/tasks/${task.id}`)).updates).toMatchObject([
    { progress: 50, at: expect.stringContaining("T09:10") },
  ]);
  expect(await movesOf(owner, item)).toMatchObject([{ qtyAfter: 9, at: expect.stringContaining("T10:20") }]);
});

test("a refused out is flagged and holds back nothing", async ({ workshop: { owner }, open }) => {
  const item = await anItem(owner, { qty: 5 });
  const page = await open(owner, `/stock/${item.id}`);
  await expect(shown(page, "5 pcs")).toBeVisible();
  const regainSignal = await loseSignal(page);
  await recordOut(page, "8");
  await recordOut(page, "2");
  await expect(shown(page, "3 pcs")).toBeVisible();

  await regainSignal();
  await expect(shown(page, "Balance 3")).toBeVisible();
  await expect(shown(page, "Stock out: 8 pcs")).toBeVisible();
  await shown(page, "1 needs your attention").click();
  await expect(shown(page, "Only 5 available")).toBeVisible();
  await button(page, "Retry").click();
  await expect(shown(page, "Only 3 available")).toBeVisible();

  await button(page, "Discard").click();
  await button(page.getByRole("dialog"), "Discard").click();
  await expect(shown(page, "Everything is sent")).toBeVisible();
  expect((await levelsOf(owner, item)).qty).toBe(3);
});

test("another user on the phone neither sees nor sends the first one's entries", async ({
  workshop,
  open,
}) => {
  const { fitter, assign } = await aJob(workshop);
  const mia = await workshop.hire("Mia");
  const task = await assign({ title: "Fit the porch" });
  const page = await open(fitter, `/tasks/${task.id}`);
  await expect(box(page, "Note")).toBeVisible();
  await page.route("**/task-updates", (route) => route.abort());
  await saveUpdate(page, { progress: "30", note: "Finn's own words" });

  async function switchTo({ email }, { unsent }) {
    await page.goto(workshop.urlOf("/settings"));
    await button(page, "Sign out").click();
    if (unsent) {
      await expect(page.getByRole("dialog")).toContainText("1");
      await page
        .getByRole("dialog")
        .getByRole("button", { name: /Sign out/ })
        .click();
    }
    await page.getByLabel("E-mail").fill(email);
    await page.unrouteAll();
    await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
    await button(page, "Sign in").click();
    await button(page, "Menu").click();
    await page.getByRole("link", { name: "Waiting to send" }).click();
    await expect(shown(page, "Everything is sent")).toBeVisible();
  }

  await switchTo(mia, { unsent: true });
  await expect(page.locator("body")).not.toContainText(/Finn|Fit the porch/);
  expect((await workshop.owner.get(`/tasks/${task.id}`)).updates).toEqual([]);

  await switchTo(fitter, { unsent: false });
  expect((await workshop.owner.get(`/tasks/${task.id}`)).updates).toMatchObject([
    { userName: "Finn", note: "Finn's own words" },
  ]);
});

test("two tabs keep each other's entries, and each is applied once", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  const first = await open(fitter, `/tasks/${task.id}`);
  const second = await first.context().newPage();
  await second.goto(first.url());
  for (const tab of [first, second]) await expect(box(tab, "Note")).toBeVisible();
  const regainSignal = await loseSignal(first);
  await saveUpdate(first, { note: "One" });
  await saveUpdate(second, { note: "Two" });
  await saveUpdate(first, { note: "Three" });
  for (const tab of [first, second]) await expect(shown(tab, "3 waiting to send")).toBeVisible();

  await regainSignal();
  for (const tab of [first, second]) await expect(queued(tab)).toHaveCount(0);
  const { updates } = await fitter.get(`/tasks/${task.id}`);
  expect(updates.map(({ note }) => note)).toEqual(["Three", "Two", "One"]);
});
