import { aJob } from "../apps/server/test/support/tasks";
import { expect, PASSWORD, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

const press = (page, name) => button(page, name).last().click();

test("the owner shares a code, grants sales, gives a reset code and deactivates", async ({
  workshop: { owner, hire },
  open,
}) => {
  const finn = await hire("Finn");
  const stored = () => owner.get(`/team/${finn.id}`);
  const page = await open(owner, "/team");
  const { inviteCode } = await owner.get("/settings");
  await expect(page.getByText(inviteCode)).toBeVisible();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await press(page, "Copy");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);

  await button(page, /Finn/).click();
  await page.getByRole("checkbox", { name: "Sales permission" }).click();
  await expect.poll(stored).toMatchObject({ canSell: true });
  await press(page, "Make a reset code");
  await expect(page.getByText(/^[A-Z2-9]{8}$/)).toBeVisible();

  await press(page, "Deactivate");
  await press(page.getByRole("dialog"), "Deactivate");
  await expect(button(page, "Reactivate")).toBeVisible();
  expect(await stored()).toMatchObject({ active: false });
  await press(page, "Back");
  await expect(page.getByText("No invite code is valid now.")).toBeVisible();
  await press(page, "Make a code");
  await expect(page.getByText(/^[A-Z2-9]{6}$/)).toBeVisible();
});

test("the owner edits the business, and a bad value is named beside its field", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(owner, "/settings");
  await press(page, "Edit business");
  await page.getByLabel("Business name").fill("Sample Glazing");
  await page.getByLabel("Default tax %").fill("8,1");
  await page.getByLabel("Work start").fill("07:30");
  await press(page, "Time zone: UTC");
  await box(page, "Search by city or country").fill("switz");
  await page.getByRole("radio", { name: /Europe\/Zurich/ }).click();
  await page.getByRole("checkbox", { name: "Sun" }).click();
  await box(page, "Currency").fill("francs");
  await press(page, "Save");
  await expect(page.getByRole("alert").filter({ hasText: /^Currency/ })).toBeInViewport();
  await box(page, "Currency").fill("CHF");
  await press(page, "Save");
  await expect(page.getByText("From 07:30, Europe/Zurich")).toBeVisible();
  expect(await owner.get("/settings")).toMatchObject({
    name: "Sample Glazing",
    defaultTaxPct: 8.1,
    daysOff: [7],
  });
});

test("an employee's settings hold only their password and signing out", async ({
  workshop: { hire, nobody },
  open,
}) => {
  const finn = await hire("Finn");
  const page = await open(finn, "/settings");
  await press(page, "Change password");
  await page.getByLabel("Current password").fill("not my password");
  await page.getByLabel("New password").fill("a new password");
  await press(page, "Save");
  await expect(page.getByText("Current password is wrong.")).toBeVisible();
  await page.getByLabel("Current password").fill(PASSWORD);
  await press(page, "Save");
  await expect(page.getByText("Password changed")).toBeVisible();
  await nobody.post("/auth/login", { email: finn.email, password: "a new password" });
  await expect(button(page, "Edit business")).toHaveCount(0);
  await press(page, "Sign out");
  await expect(button(page, "Sign in")).toBeVisible();
});

test("approving leave, and deactivating, offer to hand over the tasks affected", async ({
  workshop,
  open,
}) => {
  const { owner } = workshop;
  const { fitter, assign } = await aJob(workshop);
  const duringLeave = await assign({ dueDate: "2027-01-08" });
  await assign({ title: "Seal the frames", dueDate: "2027-01-20" });
  await fitter.post("/leave", { from: "2027-01-07", to: "2027-01-08", type: "sick", reason: "Flu" });
  const page = await open(owner, "/leave");
  await press(page, "Approve");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
  await press(page, "Give to…");
  await page.getByRole("radio", { name: /Olive/ }).click();
  await expect.poll(() => owner.get(`/tasks/${duringLeave.id}`)).toMatchObject({ assigneeId: owner.id });

  await page.goto(workshop.urlOf(`/team/${fitter.id}`));
  await press(page, "Deactivate");
  await press(page.getByRole("dialog"), "Deactivate");
  await expect(page.getByRole("checkbox", { name: /Seal the frames/ })).toBeVisible();
});

test("someone on leave is marked in the by-person view and the person picker", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  await assign({ assigneeId: workshop.owner.id, dueDate: "2027-01-06" });
  const { id } = await fitter.post("/leave", {
    from: "2027-01-06",
    to: "2027-01-08",
    type: "sick",
    reason: "Flu",
  });
  await workshop.owner.patch(`/leave/${id}`, { status: "approved" });
  const page = await open(workshop.owner, "/workload");
  await expect(shown(page, "On leave")).toBeVisible();
  await press(page, "Reassign");
  await press(page, "Give to…");
  await expect(page.getByRole("radio", { name: /Finn.*On leave/ })).toBeVisible();
});
