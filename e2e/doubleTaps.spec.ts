import { anInvoice } from "../apps/server/test/support/invoices";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

/** The touches are stamped 250 ms apart, however long this machine takes to draw what comes `between`. */
async function doubleTap(page, control, between) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  for (const value of [0, 250]) {
    await page.evaluate(
      (value) => void Object.defineProperty(UIEvent.prototype, "timeStamp", { value, configurable: true }),
      value,
    );
    await page.touchscreen.tap(x + width / 4, y + height / 2);
    await between.waitFor();
    await page.waitForTimeout(250);
  }
  await page.evaluate("delete UIEvent.prototype.timeStamp");
}

test.use({ hasTouch: true });

test("a double tap on Record payment records nothing", async ({ workshop: { owner }, open }) => {
  const { id } = await anInvoice(owner);
  const page = await open(owner, `/invoices/${id}`);
  await doubleTap(page, button(page, "Record payment"), button(page, "Save payment"));
  await box(page, "Amount").fill("400");
  await button(page, "Save payment").tap();
  await expect(shown(page, "Partly paid")).toBeVisible();
  expect((await owner.get(`/invoices/${id}`)).paid).toBe(400);
});

test("a double tap on Tell the owner does not reach Mark Done", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  const { id } = await assign();
  const page = await open(fitter, `/tasks/${id}`);
  await button(page, "I'm blocked").tap();
  await box(page, "What is stopping you?").fill("No glass");
  await doubleTap(page, button(page, "Tell the owner"), shown(page, "Blocked: No glass"));
  await expect.poll(() => fitter.get(`/tasks/${id}`)).toMatchObject({ blocked: true, progress: 0 });
});

test("a button that stays in place counts both taps", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/ledger");
  await doubleTap(page, button(page, "Previous month"), page.getByText(/ember 2026/));
  await expect(shown(page, "November 2026")).toBeVisible();
});
