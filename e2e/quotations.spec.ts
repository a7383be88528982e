import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { aClient, aDraft, aSentQuotation, DOOR } from "../apps/server/test/support/quotations";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

/** Stands in for the system's share sheet, which a headless browser lacks. */
async function watchShareSheet(page: Page) {
  const shared: { name: string; path: string }[] = [];
  await page.exposeFunction("onShared", (name: string, bytes: number[]) => {
    const path = test.info().outputPath(name);
    writeFileSync(path, Buffer.from(bytes));
    shared.push({ name, path });
  });
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] }) =>
      window.onShared(file.name, [...new Uint8Array(await file.arrayBuffer())]);
  });
  return shared;
}

test("Check 2: quotation totals", async ({ workshop: { owner }, open }) => {
  await aClient(owner);
  const page = await open(owner, "/quotations");
  await expect(shown(page, "No quotations yet")).toBeVisible();
  await button(page, "New quotation").first().click();
  await button(page, "Client: Choose a client").click();
  await page.getByRole("button", { name: /Ada Byrne/ }).click();
  await button(page, "Share").click();
  await expect(shown(page, "Add at least one line before sharing.")).toBeVisible();

  await button(page, "Free item").click();
  await box(page, "Description").fill("Casement window");
  await box(page, "Width (mm)").fill("12000");
  await box(page, "Height (mm)").fill("1500");
  await box(page, "Quantity").fill("2");
  await box(page, "Unit price").fill("150");
  await box(page, "Discount %").fill("10");
  await box(page, "Tax %").fill("18");
  await expect(page.getByText(/^Subtotal\$270\.00Tax 18%\$48\.60Total\$318\.60$/)).toBeVisible();

  await button(page, "Save").click();
  await expect(shown(page, "Width can be at most 10,000.")).toBeVisible();
  await box(page, "Width (mm)").fill("1200");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Q-pending" })).toBeVisible();
  expect((await owner.get("/quotations")).items).toMatchObject([
    { status: "draft", subtotal: 270, taxTotal: 48.6, total: 318.6, lines: [{ widthMm: 1200 }] },
  ]);

  await button(page, "Back").click();
  await expect(page.getByRole("button", { name: /Ada Byrne.*318\.60/ })).toBeVisible();
});

test("Check 3: sharing a quotation", async ({ workshop: { owner, urlOf }, open }) => {
  const lines = Array.from({ length: 14 }, () => ({ ...DOOR, widthMm: 900, heightMm: 2100 }));
  const draft = await aDraft(owner, { lines });
  const page = await open(owner, `/quotations/${draft.id}`);
  const shared = await watchShareSheet(page);
  await button(page, "Share").click();

  await expect.poll(() => shared).toMatchObject([{ name: "Quotation-Q-0001.pdf" }]);
  expect(execFileSync("pdfinfo", [shared[0].path], { encoding: "utf8" })).toMatch(/Pages:\s+2\n[^]*\(A4\)/);
  await expect(shown(page, "Sent")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Q-0001" })).toBeVisible();
  expect(await owner.get(`/clients/${draft.clientId}`)).toMatchObject({ leadStatus: "quoted" });
  await page.goto(urlOf("/clients"));
  await expect(page.getByRole("button", { name: /Ada Byrne.*Quoted/ })).toBeVisible();
});

test("Check 4: locked quotation", async ({ workshop: { owner }, open }) => {
  const sent = await aSentQuotation(owner, { lines: [{ ...DOOR, widthMm: 900, heightMm: 2100 }] });
  const page = await open(owner, `/quotations/${sent.id}`);
  await expect(box(page, "Tax %")).toBeEditable();
  await button(page, "Confirm").click();

  await expect(button(page, "Create project")).toBeVisible();
  await expect(button(page, "Create invoice")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await button(page, "Duplicate as new draft").click();
  await expect(page.getByRole("heading", { name: "Q-pending" })).toBeVisible();
  await button(page, "Delete draft").click();
  await button(page, "Delete").click();
  await expect(button(page, "Create project")).toBeVisible();
  expect((await owner.get("/quotations")).items).toMatchObject([{ id: sent.id, status: "confirmed" }]);
});

test("an edit made elsewhere keeps the typing, and a rejection offers to lose the lead", async ({
  workshop: { owner },
  open,
}) => {
  const item = await owner.post("/stock-items", {
    name: "Brass handle",
    category: "material",
    price: 12.5,
    cost: 7,
  });
  const sent = await aSentQuotation(owner);
  const page = await open(owner, `/quotations/${sent.id}`);
  await button(page, "Stock item").click();
  await page.getByRole("button", { name: /Brass handle/ }).click();
  await expect(box(page, "Unit price")).toHaveValue("12.5");

  await owner.patch(`/quotations/${sent.id}`, { taxPct: 5 });
  await expect(button(page, "Keep mine")).toBeVisible();
  await button(page, "Keep mine").click();
  await button(page, "Save").click();
  await button(page, "Confirm").click();
  await expect(page.getByText(/the client may not have seen these figures/)).toBeVisible();
  await button(page, "Cancel").click();

  await button(page, "Reject").click();
  await button(page, "Mark rejected").click();
  await button(page, "Mark lost").click();
  await expect(shown(page, "Rejected")).toBeVisible();
  await expect.poll(() => owner.get(`/clients/${sent.clientId}`)).toMatchObject({ leadStatus: "lost" });
  expect(await owner.get(`/quotations/${sent.id}`)).toMatchObject({
    total: 312.5,
    lines: [{ id: sent.lines[0].id }, { itemId: item.id }],
  });
});

test("a new quotation for a new client is shared in one go, as a download", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(owner, "/quotations/new");
  await button(page, "Client: Choose a client").click();
  await button(page, "New client").click();
  await box(page, "Name").fill("Noor Aziz");
  await button(page, "Save client").click();

  await button(page, "Free item").click();
  await box(page, "Description").fill("Sash window");
  await box(page, "Unit price").fill("20,15");
  await button(page, "Copy line 1").click();
  await box(page, "Discount %").fill("50");
  await button(page, "Copy line 2").click();
  await box(page, "Description").fill("Bay window");
  await button(page, "Done").click();
  await page
    .getByRole("button", { name: /^Sash window/ })
    .first()
    .click();
  await button(page, "Remove line 1").click();
  await button(page, "Remove").click();

  const download = page.waitForEvent("download");
  await button(page, "Share").click();
  expect((await download).suggestedFilename()).toBe("Quotation-Q-0001.pdf");
  await expect(button(page, "Confirm")).toBeVisible();
  expect((await owner.get("/quotations")).items).toMatchObject([
    {
      clientName: "Noor Aziz",
      status: "sent",
      lines: [
        { description: "Sash window", lineTotal: 10.08 },
        { description: "Bay window", lineTotal: 10.08 },
      ],
    },
  ]);
});
