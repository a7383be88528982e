import { anInvoice, aSale, paying } from "../apps/server/test/support/invoices";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

/** Shares the invoice and gives its words. A browser's PDF is a picture, so they are read as it is drawn. */
async function sharedText(page): Promise<string> {
  const download = page.waitForEvent("download");
  const drawn = await page.evaluateHandle(() => {
    const seen = { html: "" };
    const note = () => (seen.html ||= document.querySelector(".sheet")?.innerHTML ?? "");
    new MutationObserver(note).observe(document.body, { childList: true });
    return seen;
  });
  await button(page, "Share PDF").click();
  expect((await download).suggestedFilename()).toBe("Invoice-INV-0001.pdf");
  return (await drawn.jsonValue()).html.replace(/(<[^>]*>|\s)+/g, " ").trim();
}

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

  const [invoice] = (await owner.get("/invoices")).items;
  await owner.post("/payments", paying(invoice, 40));
  await expect(shown(page, "Partly paid")).toBeVisible();
  expect(await sharedText(page)).toMatch(
    /Invoice INV-0001 Bill to Ada Moss .*Due date Jan 20, 2027 .*Oak door .*Total \(USD\) 100.00 Paid 40.00 Balance due 60.00/,
  );

  await button(page, "Reverse").click();
  await page.getByLabel("Reason").fill("Typo");
  await button(page, "Reverse payment").click();
  await expect(shown(page, "Reversed: Typo")).toBeVisible();

  await button(page, "Void invoice").click();
  await page.getByLabel("Reason").fill("Order cancelled");
  await button(page.getByRole("dialog"), "Void invoice").click();
  await expect(shown(page, "Voided: Order cancelled")).toBeVisible();
  await expect(button(page, "Record payment")).toHaveCount(0);
  expect(await sharedText(page)).toMatch(/Invoice Void INV-0001 .*Total \(USD\) 100.00$/);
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

test("invoices typed lines, edits them until it is paid, and corrects the method", async ({
  workshop,
  open,
}) => {
  await workshop.owner.post("/clients", { name: "Ada Moss" });
  const page = await open(workshop.owner, "/invoices/new");
  await button(page, "Invoice without a quotation").click();
  await button(page, "Create invoice").click();
  await expect(shown(page, "Client is required.")).toBeVisible();

  await button(page, "Client: Choose a client").click();
  await page.getByRole("button", { name: /Ada Moss/ }).click();
  await button(page, "Free item").click();
  await page.getByLabel("Description").fill("Lock repair");
  await page.getByLabel("Unit price").fill("85");
  await button(page, "Create invoice").click();
  await expect(shown(page, "$0.00 paid of $85.00")).toBeVisible();

  await button(page, "Edit lines").click();
  await button(page, /Lock repair/).click();
  await box(page, "Quantity").fill("2");
  await button(page, "Save").click();
  await expect(shown(page, "$0.00 paid of $170.00")).toBeVisible();

  await button(page, "Record payment").click();
  await button(page, "Save payment").click();
  await button(page, "Change method").click();
  await page.getByRole("radio", { name: "Bank" }).click();
  await button(page, "Save").click();
  await expect(shown(page, "6 Jan 2027 · Bank")).toBeVisible();
  await expect(button(page, "Edit lines")).toHaveCount(0);
});
