import { aPicture } from "../apps/server/test/support/photos";
import { anItem, levelsOf } from "../apps/server/test/support/stock";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";
import { killAndReopen, loseSignal } from "./support/signal";

async function aFitterOnATask(workshop, open) {
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  const path = `/tasks/${task.id}`;
  const phone = await open(fitter, path);
  await expect(box(phone, "Note")).toBeVisible();
  return { fitter, path, phone };
}

const widthOf = (image) => image.evaluate(({ naturalWidth }) => naturalWidth);

test("a photo taken with no signal reaches the owner's full screen", async ({ workshop, open }) => {
  const { path, phone: before } = await aFitterOnATask(workshop, open);
  const regainSignal = await loseSignal(before);
  const chooser = before.waitForEvent("filechooser");
  await button(before, "Gallery").click();
  const buffer = await aPicture(640, 480).jpeg().toBuffer();
  await (await chooser).setFiles({ name: "sill.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(before, "Remove photo")).toBeVisible();
  await box(before, "Note").fill("The sill is rotten");
  await button(before, "Save update").click();
  await expect(shown(before, "Queued")).toBeVisible();

  const phone = await killAndReopen(before, workshop.urlOf("/outbox"));
  await expect(shown(phone, "The sill is rotten")).toBeVisible();
  await expect.poll(() => widthOf(phone.locator("img[alt='Queued photo']"))).toBe(640);
  await regainSignal();
  await expect(shown(phone, "Everything is sent")).toBeVisible();

  const office = await open(workshop.owner, path);
  await button(office, "Open photo").click();
  await expect.poll(() => widthOf(office.getByRole("dialog", { name: "Photo" }).locator("img"))).toBe(640);
  await button(office, "Zoom in").click();
  await expect
    .poll(() => office.getByRole("dialog").locator("img").boundingBox())
    .toMatchObject({ x: -390, width: 3 * 390 });
});

test("progress does not go back for a slow read, or an old cache after a restart", async ({
  workshop,
  open,
}) => {
  const { fitter, path, phone } = await aFitterOnATask(workshop, open);
  const old = { ...(await fitter.get(path)), instructions: "Read before the update" };
  const reads = [];
  await phone.context().route(workshop.origin + path, (route) => void reads.push(route));
  await workshop.owner.patch(path, { dueDate: "2027-01-09" });
  await expect.poll(() => reads.length).toBeGreaterThan(0);

  const answered = phone.waitForResponse("**/task-updates");
  await button(phone, "Mark Done").click();
  await answered;
  await expect(phone.getByText("Queued", { exact: true })).toHaveCount(0);
  await reads[0].fulfill({ json: old });
  await expect(button(phone, "Undo Mark Done")).toBeEnabled();
  await expect(shown(phone, "100%")).toBeVisible();

  await expect
    .poll(() => phone.evaluate(() => Object.values(localStorage).join()))
    .toContain("Gate code 4711");
  await loseSignal(phone);
  const restarted = await killAndReopen(phone, workshop.urlOf(path));
  await expect(shown(restarted, "100%")).toBeVisible();
  await expect(shown(restarted, "0 → 100%")).toBeVisible();
});

test("an update on a task that was handed on says why it was not applied", async ({ workshop, open }) => {
  const { path, phone } = await aFitterOnATask(workshop, open);
  const regainSignal = await loseSignal(phone);
  await button(phone, "Mark Done").click();
  await workshop.owner.patch(path, { assigneeId: workshop.owner.id });
  await regainSignal();
  await shown(phone, "1 needs your attention").click();
  await expect(shown(phone, "Not applied")).toBeVisible();
  await expect(shown(phone, "Kept in the history only: the task now belongs to someone else.")).toBeVisible();
  await button(phone, "Got it").click();
  await expect(shown(phone, "Everything is sent")).toBeVisible();
});

test("an entry that the phone cannot store is not shown as saved", async ({ workshop, open }) => {
  const { fitter, path, phone } = await aFitterOnATask(workshop, open);
  await phone.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await box(phone, "Note").fill("Frames are in");
  await button(phone, "Mark Done").click();
  await expect(phone.getByRole("alert")).toContainText("Not saved: this phone could not store it.");
  await expect(shown(phone, "0%")).toBeVisible();
  await expect(box(phone, "Note")).toHaveValue("Frames are in");
  expect((await fitter.get(path)).updates).toEqual([]);
});

test("a fitter who was last online yesterday can check in today", async ({ workshop, open }) => {
  const finn = await workshop.hire("Finn");
  await finn.post("/attendance", { action: "check_in" });
  const phone = await open(finn, "/");
  await expect(shown(phone, "Checked in at 08:00")).toBeVisible();
  await expect.poll(() => phone.evaluate(() => Object.values(localStorage).join())).toContain("todaysTasks");
  await loseSignal(phone);
  await phone.clock.setSystemTime("2027-01-07T08:30:00Z");
  await phone.reload();
  await button(phone, "Check in").click();
  await expect(shown(phone, "Checked in at 08:30")).toBeVisible();
});

test("openings are measured one after another with no signal", async ({ workshop, open }) => {
  const { fitter, path, phone } = await aFitterOnATask(workshop, open);
  const regainSignal = await loseSignal(phone);
  await button(phone, "Measure Kitchen window").click();
  await box(phone, "Width (mm)").fill("1185");
  await button(phone, "Save and next").click();
  await expect(box(phone, "Width (mm)")).toHaveValue("900");
  await box(phone, "Width (mm)").fill("910");
  await button(phone, "Save size").click();
  await expect(shown(phone, "1185 × 1500 mm")).toBeVisible();
  await expect(shown(phone, "910 × 2100 mm")).toBeVisible();

  await regainSignal();
  const widths = async () => (await fitter.get(path)).lines.map(({ measured }) => measured?.widthMm);
  await expect.poll(widths).toEqual([1185, 910]);
});

test("an item that was never opened can be counted with no signal", async ({ workshop: { owner }, open }) => {
  const item = await anItem(owner, { qty: 5 });
  const page = await open(owner, "/stock");
  await expect(shown(page, "5 pcs")).toBeVisible();
  const regainSignal = await loseSignal(page);
  await page.getByRole("button", { name: /Oak door/ }).click();
  await button(page, "Count").click();
  await box(page, "Counted quantity").fill("4");
  await button(page, "Record count").click();
  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /Oak door.*4 pcs.*Queued/ })).toBeVisible();

  await regainSignal();
  await expect.poll(async () => (await levelsOf(owner, item)).qty).toBe(4);
});
