import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

const press = (page, name) => button(page, name).first().click();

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

  await press(office, "Add quotation");
  await press(office, "Client: Choose a client");
  await press(office, /Ada Byrne/);
  await press(office, "Stock item");
  await press(office, /Oak door/);
  await box(office, "Quantity").fill("2");
  const [pdf] = await Promise.all([office.waitForEvent("download"), button(office, "Share").click()]);
  expect(pdf.suggestedFilename()).toContain("Q-0001");
  await press(office, "Confirm");
  await press(office, "Create project");
  await press(office, /^Assign/);

  await press(site, /Fit.*Ada Byrne/);
  await press(site, "Mark Done");
  await expect(shown(office, "Completed")).toBeVisible();

  await office.goto(office.url().replace(/\/projects.*/, "/"));
  await press(office, /Record stock/);
  await press(office, /^Record(?! stock$)/);
  await expect(button(office, /Oak door.*Low/).first()).toBeVisible();
  expect(await owner.get(`/stock-items/${door.id}`)).toMatchObject({ qty: 3, reserved: 0, low: true });
});
