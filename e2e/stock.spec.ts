import { aJobNeeding, anItem, levelsOf, lowStockAlerts } from "../apps/server/test/support/stock";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

async function recordOut(page, qty) {
  await button(page, "Out").click();
  await box(page, "Quantity").fill(qty);
  await button(page, "Record out").click();
}

test("Check 6: low-stock alert", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/stock");
  await expect(shown(page, "No items yet")).toBeVisible();
  await button(page, "Add item").first().click();
  await box(page, "Name").fill("Oak door");
  await box(page, "Quantity").fill("12");
  await box(page, "Reorder level").fill("10");
  await button(page, "Save").click();

  await page.getByRole("button", { name: /Oak door/ }).click();
  await recordOut(page, "3");
  await expect(shown(page, "Balance 9")).toBeVisible();
  await button(page, "Back").click();

  await expect(page.getByRole("button", { name: /Oak door.*9 pcs.*Low/ })).toBeVisible();
  await expect(button(page, "Alerts, 1 unread")).toBeVisible();
  expect(await lowStockAlerts(owner)).toHaveLength(1);
});

test("Check 7: stock floor", async ({ workshop: { owner }, open }) => {
  const item = await anItem(owner, { qty: 5 });
  const page = await open(owner, `/stock/${item.id}`);
  await recordOut(page, "8");
  await expect(shown(page, "Only 5 available")).toBeVisible();
  await expect(box(page, "Quantity")).toHaveValue("8");
  expect((await levelsOf(owner, item)).qty).toBe(5);
});

test("two jobs compete for one item, through to settling and buying", async ({
  workshop: { owner },
  open,
}) => {
  const item = await anItem(owner, { qty: 5, reorderLevel: 1 });
  const porch = await aJobNeeding(owner, [[item, 4]], { title: "Porch" });
  await aJobNeeding(owner, [[item, 3]], { title: "Loft", dueDate: "2027-02-01" });
  const page = await open(owner, `/stock/${item.id}`);
  await expect(page.getByRole("button", { name: /Loft.*2 short/ })).toBeVisible();

  await button(page, "Count").click();
  await box(page, "Counted quantity").fill("4");
  await page.getByRole("radio", { name: "Porch" }).click();
  await button(page, "Record count").click();
  await expect(shown(page, "Found taken at a count · Porch")).toBeVisible();

  await porch.setProgress(100);
  const offer = await open(owner, `/stock/settle?projectId=${porch.id}`);
  await expect(box(offer, "Oak door")).toHaveValue("3");
  await box(offer, "Oak door").fill("9");
  await button(offer, "Record outs").click();
  await expect(shown(offer, "Oak door: Only 4 available")).toBeVisible();
  await box(offer, "Oak door").fill("3");
  await button(offer, "Record outs").click();
  await expect(shown(page, "Balance 1")).toBeVisible();

  const buying = await open(owner, "/stock/to-buy");
  await expect(shown(buying, "4 pcs")).toBeVisible();
  await button(buying, "Receive a delivery").click();
  await button(buying, "Everything arrived").click();
  await button(buying, "Record ins").click();
  await expect(shown(buying, "Nothing to buy")).toBeVisible();
  expect(await levelsOf(owner, item)).toMatchObject({ qty: 5, reserved: 3, free: 2 });
});
