import { expect, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name }).first();
const box = (page, name) => page.getByRole("textbox", { name, exact: true });

test("an owner and a fitter do a job, from the quotation to the stock", async ({
  workshop: { owner, hire },
  open,
}) => {
  const fitter = await hire("Finn");
  await owner.patch("/settings", { steps: [{ title: "Fit", dueInDays: 0 }] });
  await owner.post("/clients", { name: "Ada Byrne" });
  const door = await owner.post("/stock-items", {
    name: "Oak door",
    category: "door",
    qty: 5,
    reorderLevel: 3,
    price: 400,
  });
  const office = await open(owner, "/");
  const site = await open(fitter, "/");

  await button(office, "Add quotation").click();
  await button(office, /^Client$/).click();
  await button(office, /Ada Byrne/).click();
  await button(office, "Stock item").click();
  await button(office, /Oak door/).click();
  await box(office, "Quantity").fill("2");
  const [pdf] = await Promise.all([office.waitForEvent("download"), button(office, "Share").click()]);
  expect(pdf.suggestedFilename()).toContain("Q-0001");
  await button(office, "Confirm").click();
  await button(office, "Create project").click();
  await button(office, /^Assign/).click();

  await button(site, /Fit.*Ada Byrne/).click();
  await button(site, "Mark Done").click();
  await expect(office.getByText("Completed", { exact: true }).filter({ visible: true })).toBeVisible();

  await office.goto(office.url().replace(/\/projects.*/, "/"));
  await button(office, /Record stock/).click();
  await button(office, /^Record(?! stock$)/).click();
  await expect(button(office, /Oak door.*Low/)).toBeVisible();
  expect(await owner.get(`/stock-items/${door.id}`)).toMatchObject({ qty: 3, reserved: 0, low: true });
});
