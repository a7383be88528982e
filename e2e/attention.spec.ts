import { aConfirmedQuotation } from "../apps/server/test/support/quotations";
import { aJob, report } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

test("a blocked task leads the owner's Home, and goes to a colleague from there", async ({
  workshop,
  open,
}) => {
  const { fitter, assign } = await aJob(workshop);
  const mia = await workshop.hire("Mia");
  const task = await assign({ dueDate: "2027-01-05" });
  const [office, phone] = [await open(workshop.owner), await open(mia)];
  await expect(button(office, /^Fit · Finn.*Overdue/)).toBeVisible();

  await report(fitter, task, { blocked: true, note: "The van broke down" });
  await expect(button(office, /^Fit · Finn/)).toHaveText(/Blocked.*The van broke down/);
  await button(office, /^Fit · Finn/).click();
  await button(office, /tap to change.*Finn/).click();
  await office.getByRole("radio", { name: /Mia/ }).click();

  await expect(button(phone, /^Fit.*Mill Lane/)).toBeVisible();
  await assign({ title: "Hand over", assigneeId: mia.id });
  await expect(button(phone, /^Hand over.*Mill Lane/)).toBeVisible();
  await button(phone, /^Alerts.*2/).click();
  await button(phone, /^New task: Fit/).click();
  await expect(shown(phone, "Gate code 4711")).toBeVisible();
});

test("a seller's confirmation alerts the owner, and waits to be planned", async ({
  workshop: { owner, hire },
  open,
}) => {
  const seller = await hire("Sam", { canSell: true });
  await owner.post("/alerts/read");
  const office = await open(owner);
  await aConfirmedQuotation(seller);
  await expect(button(office, /^Ada Byrne.*To plan/)).toBeVisible();

  await button(office, /^Alerts.*1/).click();
  await button(office, /^Confirmed/).click();
  await button(office, "Create project").click();
  await expect(button(office, "Assign 4 tasks")).toBeVisible();
});
