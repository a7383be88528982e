import { readFile } from "node:fs/promises";
import iconv from "iconv-lite";
import { anItem, levelsOf } from "../apps/server/test/support/stock";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

async function choose(page, opener, content) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, opener).click();
  await (await chooser).setFiles({ name: "list.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

test("a first list: its questions are answered on screen, and it is imported", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(owner, "/stock");
  await button(page, "Import a spreadsheet").click();
  await choose(page, "Choose a file", "Tuote;Qty\nScrew;1.250\nHinge;4\nHinge;2");
  await expect(button(page, "Import")).toBeDisabled();

  await button(page, "Name: Choose a column").click();
  await page.getByRole("radio", { name: /^Tuote/ }).click();
  await expect(page.getByText('"Hinge" repeats row 3.')).toBeVisible();
  await page.getByRole("radio", { name: "1250 (decimal comma)" }).click();
  await page.getByRole("checkbox", { name: /Merge repeated rows/ }).click();
  expect((await owner.get("/stock-items")).items).toEqual([]);
  await button(page, "Import 2 items").click();

  await expect(page.getByRole("button", { name: /Screw.*1,250 pcs/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Hinge.*6 pcs/ })).toBeVisible();
});

test("a list in another alphabet waits for its encoding", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/stock");
  await button(page, "Import a spreadsheet").click();
  await choose(page, "Choose a file", iconv.encode("Name;Qty\nДверь;4", "windows-1251"));
  await expect(page.getByText(/Choose the file's encoding/)).toBeVisible();
  await page.getByText("Cyrillic").click();
  await button(page, "Import 1 item").click();
  await expect(page.getByRole("button", { name: /Дверь.*4 pcs/ })).toBeVisible();
});

test("an export is edited, corrected and imported with its quantities", async ({
  workshop: { owner },
  open,
}) => {
  const item = await anItem(owner, { sku: "007", qty: 5 });
  const page = await open(owner, "/stock");
  await button(page, "Import or export").click();
  const download = page.waitForEvent("download");
  await button(page, "Export to CSV").click();
  const exported = await readFile(await (await download).path(), "utf8");
  expect(exported).toBe((await owner.get("/stock-items/export")).toString());

  await choose(page, "Choose a file", exported.replace(",5,", ",few,"));
  await expect(page.getByText('Quantity "few" is not a number.')).toBeVisible();
  await choose(page, "Change file", exported.replace(",5,", ",8,"));
  await expect(button(page, "Nothing to change")).toBeDisabled();
  await page.getByRole("checkbox", { name: /Set quantities/ }).click();
  await expect(shown(page, "Quantity: 5 → 8")).toBeVisible();
  await button(page, "Import 1 item").click();
  await expect(shown(page, "Imported: 0 new, 1 changed")).toBeVisible();
  expect((await levelsOf(owner, item)).qty).toBe(8);
});
