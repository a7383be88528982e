import { aClient, aDraft } from "../apps/server/test/support/quotations";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

test("Next follows the fields as they stand, also into a line that opened later", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(owner, `/quotations/${(await aDraft(owner)).id}`);
  await button(page, /Oak door/).click();
  await box(page, "Width (mm)").focus();
  for (const name of ["Height (mm)", "Quantity", "Unit price", "Discount %", "Tax %"]) {
    await expect(page.locator(":focus")).toHaveAttribute("enterkeyhint", "next");
    await page.keyboard.press("Enter");
    await expect(box(page, name)).toBeFocused();
  }
  await expect(box(page, "Tax %")).toHaveAttribute("enterkeyhint", "done");
  await expect(box(page, "Tax %")).toHaveAttribute("inputmode", "decimal");
});

test("the field in use and the main button stay in sight when a keyboard takes the room", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(owner, "/clients/new");
  await box(page, "Notes").click();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(box(page, "Notes")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Save client")).toBeInViewport({ ratio: 1 });

  await button(page, "Save client").click();
  await expect(box(page, "Name")).toBeFocused();
  await expect(shown(page, "Name is required.")).toBeInViewport({ ratio: 1 });
});

test("leaving a field empty moves nothing from under the finger", async ({ open }) => {
  const page = await open(null, "/");
  await box(page, "E-mail").click();
  await button(page, "Forgot your password?").click({ delay: 300 });
  await expect(page.getByRole("heading", { name: "Reset your password" })).toBeVisible();
});

test("the browser's Back button asks before it drops a sheet's typing", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  await assign();
  const page = await open(fitter, "/tasks");
  await button(page, /^Fit/).click();
  await button(page, "I'm blocked").click();
  await box(page, "What is stopping you?").fill("No glass");
  for (let tries = 0; tries < 3; tries++) {
    await page.evaluate("history.back()");
    await button(page, "Keep editing").click();
  }
  await expect(box(page, "What is stopping you?")).toHaveValue("No glass");
  await page.evaluate("history.back()");
  await button(page, "Discard").click();
  await expect(page).toHaveURL(/tasks\/./);
  await page.evaluate("history.back()");
  await expect(page.getByRole("heading", { name: "My tasks" })).toBeVisible();
});

test("a form that is kept after the browser's Back button keeps its address", async ({ workshop, open }) => {
  const client = await aClient(workshop.owner);
  const page = await open(workshop.owner, "/clients");
  await button(page, /Ada Byrne/).click();
  await button(page, "Edit client").click();
  await box(page, "Name").fill("Ada Byrne-Hall");
  for (let tries = 0; tries < 3; tries++) {
    await page.evaluate("history.back()");
    await button(page, "Keep editing").click();
    await expect(page).toHaveURL(workshop.urlOf(`/clients/${client.id}/edit`));
  }
  await expect(box(page, "Name")).toHaveValue("Ada Byrne-Hall");
  await button(page, /^Save/).click();
  await expect(page.getByRole("heading", { name: "Ada Byrne-Hall" })).toBeVisible();
  await expect(page).toHaveURL(workshop.urlOf(`/clients/${client.id}`));
  await expect(page.getByRole("alert")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
});
