import { aClient, aConfirmedQuotation, aDraft } from "../apps/server/test/support/quotations";
import { expect, test } from "./support/fixtures";
import { box, button } from "./support/locators";

test("a client is added, edited, moved along and deleted", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/clients");
  await expect(page.getByText("No clients yet")).toBeVisible();
  await button(page, "Add client").first().click();
  await box(page, "Phone").fill("079 123 45 67");
  await button(page, "Save client").click();
  await expect(page.getByText("Name is required.")).toBeVisible();
  await box(page, "Name").fill("Zoë Müller");
  await button(page, "Save client").click();
  await expect(button(page, /^.?Phone.*079 123 45 67/)).toBeVisible();

  await page.getByRole("radio", { name: "Contacted", exact: true }).click();
  await expect(page.getByRole("radio", { name: "Contacted", exact: true })).toBeChecked();
  await button(page, "Edit client").click();
  await box(page, "Name").fill("Zoë Keller");
  await button(page, "Save client").click();
  await expect(page.getByRole("heading", { name: "Zoë Keller" })).toBeVisible();
  expect((await owner.get("/clients")).items).toMatchObject([
    { name: "Zoë Keller", leadStatus: "contacted" },
  ]);

  await button(page, "Delete client").click();
  await button(page, "Delete").click();
  await expect(page.getByText("No clients yet")).toBeVisible();
});

test("a client with documents is found, archived and restored", async ({ workshop: { owner }, open }) => {
  await aClient(owner, { name: "Harbour View Apartments Management Company Limited", phone: "555 0101" });
  const { id: clientId } = await aClient(owner, {
    name: "Émile Roy",
    phone: "555 0102",
    address: "4 Mill Lane",
  });
  const { id: quotationId } = await aConfirmedQuotation(owner, { clientId });
  await owner.post("/invoices", { quotationId });
  await owner.post("/projects", { quotationId, title: "Front doors" });

  const page = await open(owner, "/clients");
  await expect(button(page, /Harbour/)).toBeVisible();
  await page.getByRole("radio", { name: "New 1" }).click();
  await expect(button(page, /Émile/)).toBeHidden();
  await page.getByRole("radio", { name: "All 2" }).click();
  await page.getByRole("textbox", { name: /Search/ }).fill("emile");
  await expect(button(page, /Harbour/)).toBeHidden();
  await button(page, /Émile/).click();

  await expect(button(page, /Q-0001/)).toContainText("300.00");
  await page.getByRole("tab", { name: "Projects", exact: true }).click();
  await expect(button(page, /Front doors/)).toContainText("Active");
  await page.getByRole("tab", { name: "Invoices", exact: true }).click();
  await expect(button(page, /INV-0001/)).toContainText("Unpaid");

  await button(page, "Archive client").click();
  await expect(page.getByText("Nothing matches")).toBeVisible();
  await page.getByRole("radio", { name: "Archived" }).click();
  await button(page, /Émile/).click();
  await button(page, "Restore client").click();
  await expect(button(page, "New quotation")).toBeVisible();
});

test("a seller sees only quotations, and adds a client while quoting", async ({ workshop, open }) => {
  const { clientId } = await aDraft(workshop.owner);
  const page = await open(await workshop.hire("Sam", { canSell: true }), `/clients/${clientId}`);
  await expect(button(page, /Q-pending/)).toBeVisible();
  await expect(page.getByRole("tab", { name: "Invoices" })).toHaveCount(0);

  await button(page, "New quotation").click();
  await button(page, "Client: Ada Byrne").click();
  await expect(button(page, /^Ada Byrne/)).toBeVisible();
  await button(page, "New client").click();
  await box(page, "Name").fill("Noor Haddad");
  await button(page, "Save client").click();
  await expect(button(page, "Client: Noor Haddad")).toBeVisible();
});
