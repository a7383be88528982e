import { anInvoice, paying } from "../apps/server/test/support/invoices";
import { anItem } from "../apps/server/test/support/stock";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const chip = (page, name) => page.getByRole("radio", { name });

test("a paid invoice is archived, found and restored", async ({ workshop: { owner }, open }) => {
  await owner.post("/payments", paying(await anInvoice(owner), 1000));
  const page = await open(owner, "/invoices");
  for (const [action, thenUnder] of [
    ["Archive", "Archived"],
    ["Restore", "All"],
  ]) {
    await button(page, /INV-0001/).click();
    await button(page, action).click();
    await expect(button(page, action)).toHaveCount(0);
    await button(page, "Back").click();
    await expect(button(page, /INV-0001/)).toHaveCount(0);
    await chip(page, thenUnder).click();
  }
  await expect(button(page, /INV-0001/)).toBeVisible();
});

test("an archived expense still counts, and is found from another month", async ({
  workshop: { owner },
  open,
}) => {
  await owner.post("/ledger", { kind: "expense", amount: 20, category: "Fuel", date: "2027-01-04" });
  const page = await open(owner, "/ledger");
  const archived = page.getByRole("checkbox", { name: "Archived" });
  await button(page, /Fuel/).click();
  await button(page, "Archive").click();
  await expect(shown(page, "Nothing in this month")).toBeVisible();
  await expect(shown(page, "-$20.00")).toBeVisible();

  await button(page, "Next month").click();
  await archived.click();
  await button(page, /Fuel/).click();
  await button(page, "Restore").click();
  await expect(shown(page, "No archived expenses")).toBeVisible();
  await archived.click();
  await expect(button(page, /Fuel/)).toBeVisible();
});

test("rejected leave is archived, found and restored", async ({ workshop: { owner, hire }, open }) => {
  await (
    await hire("Finn")
  ).post("/leave", { from: "2027-01-07", to: "2027-01-07", type: "sick", reason: "Flu" });
  const page = await open(owner, "/leave");
  await button(page, "Reject").click();
  await button(page.getByRole("dialog"), "Reject").click();
  for (const [action, thenUnder] of [
    ["Archive", "Archived"],
    ["Restore", "All"],
  ]) {
    await button(page, action).click();
    await expect(shown(page, "No leave requests")).toBeVisible();
    await chip(page, thenUnder).click();
  }
  await expect(shown(page, "1 day · Sick · Flu")).toBeVisible();
});

test("an archived quotation, project and stock item are each found and restored", async ({
  workshop,
  open,
}) => {
  const { owner } = workshop;
  const { project } = await aJob(workshop);
  await owner.patch(`/projects/${project.id}`, { status: "cancelled" });
  const item = await anItem(owner, { name: "Brass hinge" });
  const page = await open(owner, "/");
  for (const [record, tab, row] of [
    [`/quotations/${project.quotationId}`, "Quotations", /Q-0001/],
    [`/projects/${project.id}`, "Projects", /Mill Lane/],
    [`/stock-items/${item.id}`, "Stock", /Brass hinge/],
  ]) {
    await owner.patch(record, { archived: true });
    await page.getByRole("tab", { name: tab }).click();
    await chip(page, "Archived").click();
    await button(page, row).click();
    await button(page, /^Restore/).click();
    await expect.poll(() => owner.get(record)).toMatchObject({ archived: false });
    await button(page, "Back").click();
  }
});
