import { anInvoice, paying } from "../apps/server/test/support/invoices";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

/** Without the icon font's glyphs. */
const namesOf = async (controls) =>
  (await controls.allTextContents()).map((text) => text.replace(/[^\w ]/g, ""));

test("Check 12: employee access", async ({ workshop: { owner, hire }, open }) => {
  async function placesOf(person) {
    const page = await open(person, "/");
    await button(page, "Menu").waitFor();
    const tabs = await namesOf(page.getByRole("tab"));
    await button(page, "Menu").click();
    await page.getByRole("link", { name: "Settings" }).waitFor();
    return { tabs, drawer: await namesOf(page.getByRole("link")) };
  }
  expect(await placesOf(owner)).toEqual({
    tabs: ["Home", "Quotations", "Projects", "Stock"],
    drawer: expect.arrayContaining(["Invoices", "Ledger", "Reports"]),
  });
  const { tabs, drawer } = await placesOf(await hire("Finn"));
  expect(tabs).toEqual(["Home", "My tasks", "Attendance", "Leave"]);
  expect(drawer.filter((place) => !tabs.includes(place))).toEqual(["Settings", "Waiting to send"]);
});

test("an employee who types the address of a money screen gets neither it nor its data", async ({
  workshop,
  open,
}) => {
  const invoice = await anInvoice(workshop.owner, 1000);
  await workshop.owner.post("/payments", paying(invoice, 400));
  // A seller, who has the most rights that an employee can have.
  const sam = await workshop.hire("Sam", { canSell: true });
  const page = await open(sam, "/");
  const asked: string[] = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));

  for (const address of ["/invoices", `/invoices/${invoice.id}`, "/ledger", "/reports"]) {
    await page.goto(workshop.urlOf(address));
    await expect(page.getByRole("heading", { name: "Hello, Sam" })).toBeVisible();
    await expect(page.getByText(/INV-0001|400\.00/)).toHaveCount(0);
  }
  expect(asked.filter((path) => /^\/(invoices|payments|ledger|reports)/.test(path))).toEqual([]);
  for (const route of ["/invoices", `/invoices/${invoice.id}`, "/payments", "/ledger", "/reports/sales"]) {
    expect(await sam.send("GET", route)).toMatchObject({ status: 403, body: { code: "forbidden" } });
  }
});
