import { anInvoice, paying } from "../apps/server/test/support/invoices";
import { anItem } from "../apps/server/test/support/stock";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

test("each of the owner's five cards shows its figure and leads to its list", async ({ workshop, open }) => {
  const { owner } = workshop;
  const { fitter, assign } = await aJob(workshop, [{ description: "Door", qty: 2, unitPrice: 150 }]);
  await assign();
  await fitter.post("/attendance", { action: "check_in" });
  await owner.post("/payments", paying(await anInvoice(owner, 1000), 400));
  await anItem(owner, { name: "Brass hinge", qty: 2, reorderLevel: 10 });
  const page = await open(owner, "/");
  for (const [card, heading, row] of [
    [/Open tasks\s*1$/i, "Projects", "Mill Lane"],
    [/In today\s*1 of 1$/i, "Attendance", "Checked in at 08:00"],
    [/Sales this month\s*\$300\.00$/i, "Reports", "Top items"],
    [/Unpaid\s*\$600\.00$/i, "Invoices", "$600.00 left"],
    ["See all", "Stock", "Brass hinge"],
  ]) {
    await button(page, card).click();
    await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
    await expect(shown(page, row)).toBeVisible();
    await page.getByRole("tab", { name: "Home" }).click();
  }
});
