import { execFileSync } from "node:child_process";
import { documentHtml, type PrintedDocument, type PrintedLine } from "@bqs/domain/documents";
import { expect, type Page, test } from "@playwright/test";

const aLine = (description: string, changes: Partial<PrintedLine> = {}): PrintedLine => ({
  description,
  widthMm: 1200,
  heightMm: 1500,
  qty: 2,
  unitPrice: 150,
  discountPct: 10,
  lineTotal: 270,
  ...changes,
});

/** Prints the document and gives the text of each page. */
async function print(page: Page, changes: Partial<PrintedDocument>): Promise<string[]> {
  const document: PrintedDocument = {
    kind: "quotation",
    number: "Q-0042",
    business: {
      name: "Oak & Glass Joinery",
      address: "4 Mill Lane\nLeeds LS1 4AB",
      phone: "0113 496 0000",
      taxNumber: "GB 123 4567 89",
      currency: "GBP",
    },
    client: { name: "Mira Shah", address: "18 Orchard Road\nHarrogate", phone: "07700 900123" },
    issueDate: "2027-01-06",
    deadline: "2027-02-05",
    lines: [aLine("Casement window")],
    subtotal: 270,
    taxPct: 18,
    taxTotal: 48.6,
    total: 318.6,
    ...changes,
  };
  await page.setContent(documentHtml(document, "en-GB"));
  const path = test.info().outputPath("document.pdf");
  await page.pdf({ path, preferCSSPageSize: true });
  const pages = execFileSync("pdftotext", ["-layout", path, "-"], { encoding: "utf8" })
    .split("\f")
    .slice(0, -1);
  // More paper than sheets would mean that a sheet ran over, onto a page with no heading.
  expect(pages).toHaveLength(await page.locator(".sheet").count());
  return pages;
}

const numbered = (label: string, count: number): string[] =>
  Array.from({ length: count }, (_, index) => `${label} ${index + 1}.`);

test("a description of 45 lines is printed once, clear of the repeated heading", async ({ page }) => {
  const details = numbered("Detail", 45);
  const lines = [...numbered("Window", 6), details.join("\n"), "Fitting"].map((text) => aLine(text));
  const pages = await print(page, { lines });

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join("").match(/Detail \d+\./g)).toEqual(details);
  for (const text of pages) {
    expect(text).toContain("Q-0042");
    expect(text).toMatch(/^\s*#\s+DESCRIPTION\s+QTY\s+UNIT PRICE\s+DISCOUNT\s+AMOUNT$/m);
  }
});

test("any script and markup characters are printed as typed", async ({ page }) => {
  const typed = "Cửa sổ nhôm 1200×1500 ₹ <b>&";
  const [text] = await print(page, { lines: [aLine(typed)] });

  expect(text).toContain(typed);
  for (const detail of [
    "Oak & Glass Joinery",
    "GB 123 4567 89",
    "Mira Shah",
    "W 1200 × H 1500 mm",
    "5 Feb 2027",
  ]) {
    expect(text).toContain(detail);
  }
  expect(text).toMatch(/Subtotal\s+270\.00\s+Tax 18%\s+48\.60[^]*Total \(GBP\)\s+318\.60/);
});

test("wide letters and the largest figures stay on their sheets", async ({ page }) => {
  const texts = [
    "WIDE OAK DOOR ".repeat(350),
    "W".repeat(2000),
    "铝合金窗".repeat(400),
    "oak sash, ".repeat(500),
  ];
  const largest = { qty: 999_999.999, unitPrice: 999_999.9999, lineTotal: 899_999_999_010 };
  const pages = await print(page, { lines: [...texts.map((text) => aLine(text)), aLine("Last", largest)] });

  expect(pages.join("").match(/DOOR/g)).toHaveLength(350);
  expect(pages.at(-1)).toContain("899,999,999,010.00");
});

test("an invoice shows what is paid and what is due", async ({ page }) => {
  const [text] = await print(page, { kind: "invoice", number: "INV-0007", paid: 100.1 });

  expect(text).toMatch(/Paid\s+100\.10\s+Balance due\s+218\.50/);
  expect(text).not.toContain("Accepted by");
});
