import { anInvoice, aSale, paying } from "../apps/server/test/support/invoices";
import { expect, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

test("Check 8: partial payment", async ({ workshop, open }) => {
  const invoice = await anInvoice(workshop.owner, 1000);
  const page = await open(workshop.owner, `/invoices/${invoice.id}`);

  await button(page, "Record payment").click();
  await expect(page.getByLabel("Amount")).toHaveValue("1000");
  await page.getByLabel("Amount").fill("400");
  await button(page, "Save payment").click();
  await expect(shown(page, "Partly paid")).toBeVisible();

  await button(page, "Record payment").click();
  await page.getByLabel("Amount").fill("700");
  await button(page, "Save payment").click();
  await expect(shown(page, "Amount is more than the 600.00 still due.")).toBeVisible();

  await page.goto(workshop.urlOf("/ledger"));
  await expect(page.getByRole("button", { name: /INV-0001/ })).toHaveText(/^Payment\+\$400\.00/);
});

test("invoices a confirmed quotation, shares its PDF, reverses a payment and voids it", async ({
  workshop,
  open,
}) => {
  const { owner } = workshop;
  await aSale(owner);
  const page = await open(owner, "/invoices");
  await button(page, "New invoice").last().click();
  await page.getByRole("button", { name: /Q-0001/ }).click();
  await button(page, "Create invoice").click();
  await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();

  const download = page.waitForEvent("download");
  await button(page, "Share PDF").click();
  expect((await download).suggestedFilename()).toMatch(/INV-0001.*\.pdf$/);

  const [invoice] = (await owner.get("/invoices")).items;
  await owner.post("/payments", paying(invoice, 40));
  await button(page, "Reverse").click();
  await page.getByLabel("Reason").fill("Typo");
  await button(page, "Reverse payment").click();
  await expect(shown(page, "Reversed: Typo")).toBeVisible();

  await button(page, "Void invoice").click();
  await page.getByLabel("Reason").fill("Order cancelled");
  await button(page.getByRole("dialog"), "Void invoice").click();
  await expect(shown(page, "Voided: Order cancelled")).toBeVisible();
  await expect(button(page, "Record payment")).toHaveCount(0);
});

test("adds and edits an expense, and reports sales", async ({ workshop, open }) => {
  await aSale(workshop.owner, { taxPct: 18 });
  const page = await open(workshop.owner, "/ledger");
  await button(page, "Add expense").last().click();
  await page.getByLabel("Amount").fill("12,5");
  await page.getByLabel("Category").fill("Fuel");
  await button(page, "Save").click();
  await page.getByRole("button", { name: /Fuel-\$12\.50|Fuel -\$12\.50/ }).click();
  await page.getByLabel("Amount").fill("20");
  await button(page, "Save").click();
  await expect(shown(page, "-$20.00")).toBeVisible();

  await page.goto(workshop.urlOf("/reports"));
  await expect(shown(page, "$118.00")).toBeVisible();
  await expect(shown(page, "100%")).toBeVisible();
});

test("invoices typed lines without a quotation", async ({ workshop, open }) => {
  await workshop.owner.post("/clients", { name: "Ada Moss" });
  const page = await open(workshop.owner, "/invoices/new");
  await button(page, "Invoice without a quotation").click();
  await button(page, "Create invoice").click();
  await expect(shown(page, "Client is required.")).toBeVisible();

  await button(page, "Client").click();
  await page.getByRole("button", { name: /Ada Moss/ }).click();
  await button(page, "Free item").click();
  await page.getByLabel("Description").fill("Lock repair");
  await page.getByLabel("Unit price").fill("85");
  await button(page, "Create invoice").click();
  await expect(shown(page, "$0.00 paid of $85.00")).toBeVisible();
});
