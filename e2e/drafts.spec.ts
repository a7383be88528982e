import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { aClient, aDraft } from "../apps/server/test/support/quotations";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";
import { loseSignal, untilCached } from "./support/signal";

const listed = async (owner) => (await owner.get("/quotations")).items;

async function saveTax(page: Page, percent: string) {
  await box(page, "Tax %").fill(percent);
  await button(page, "Save").click();
  await expect(button(page, "Save")).toBeHidden();
}

test("a draft written offline survives a restart, and goes up once though a reply is lost", async ({
  workshop,
  open,
}) => {
  const { owner } = workshop;
  const client = await aClient(owner);
  await owner.post("/stock-items", { name: "Oak door", category: "door", price: 150 });
  await owner.post("/stock-items", { name: "Brass handle", category: "material", price: 12.5 });
  const page = await open(owner, `/clients/${client.id}`);
  await untilCached(page, "/settings", "/clients", `/clients/${client.id}`, "/stock-items", "/quotations");
  const regainSignal = await loseSignal(page);
  await page.goto(workshop.urlOf("/quotations/new"));
  await button(page, "Client: Choose a client").click();
  await page.getByRole("button", { name: /Ada Byrne/ }).click();
  await button(page, "Stock item").click();
  await page.getByRole("dialog").locator("input").fill("brass");
  await expect(page.getByText("Oak door")).toBeHidden();
  await page.getByRole("button", { name: /Brass handle/ }).click();
  await button(page, "Share").click();
  await expect(page.getByText(/Sharing needs the server/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Q-pending" })).toBeVisible();

  await page.goto(workshop.urlOf(`/clients/${client.id}`));
  await expect(button(page, /Q-pending.*12\.50.*Waiting to send/)).toBeVisible();
  await expect(button(page, "Archive client")).toBeVisible();
  await page.goto(workshop.urlOf("/quotations"));
  await page.getByRole("button", { name: /Ada Byrne.*12\.50.*Q-pending.*Waiting to send/ }).click();
  await expect(button(page, "Client: Ada Byrne")).toBeVisible();
  await saveTax(page, "20");

  let posts = 0;
  await page.route(
    ({ pathname }) => pathname === "/quotations",
    async (route) => {
      if (route.request().method() !== "POST" || ++posts > 1) return route.fallback();
      await route.fetch();
      await route.abort();
    },
  );
  await regainSignal();
  await expect(shown(page, "Draft")).toBeVisible();
  expect(await listed(owner)).toMatchObject([{ status: "draft", number: null, total: 15 }]);
  expect(posts).toBeGreaterThan(1);
});

test("a draft changed elsewhere meanwhile is kept in both versions", async ({ workshop, open }) => {
  const { owner } = workshop;
  const { id } = await aDraft(owner);
  const page = await open(owner, "/quotations");
  await untilCached(page, "/settings", "/quotations");
  const regainSignal = await loseSignal(page);
  await page.goto(workshop.urlOf(`/quotations/${id}`));
  await saveTax(page, "20");
  await owner.patch(`/quotations/${id}`, { taxPct: 5 });

  await regainSignal();
  await expect(page.getByText(/Both are kept/)).toBeVisible();
  await expect(box(page, "Tax %")).toHaveValue("20");
  expect(await listed(owner)).toMatchObject([
    { taxPct: 20, duplicateOf: id },
    { taxPct: 5, id },
  ]);
});

test("two tabs that save over one draft lose nothing, and signing out warns", async ({ workshop, open }) => {
  const { owner } = workshop;
  const { id } = await aDraft(owner);
  const first = await open(owner, `/quotations/${id}`);
  await untilCached(first, "/settings", `/quotations/${id}`);
  const regainSignal = await loseSignal(first);
  await saveTax(first, "1");
  const second = await first.context().newPage();
  await second.goto(first.url());
  await saveTax(second, "2");
  await saveTax(first, "3");

  await second.goto(workshop.urlOf("/quotations"));
  await button(second, "Menu").click();
  await button(second, "Sign out").click();
  await expect(second.getByText(/^2 entries have not reached the server/)).toBeVisible();
  await button(second, "Stay signed in").click();
  await regainSignal();
  await expect(second.getByText("Waiting to send")).toHaveCount(0);
  expect((await listed(owner)).map(({ taxPct }) => taxPct).sort()).toEqual([2, 3]);
});

test("a draft that the phone cannot store is not shown as saved", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, `/quotations/${(await aDraft(owner)).id}`);
  await box(page, "Tax %").fill("20");
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await button(page, "Save").click();
  await expect(page.getByText(/could not store the draft/)).toBeVisible();
  await expect(box(page, "Tax %")).toHaveValue("20");
  await expect(button(page, "Save")).toBeVisible();
});

test("what is typed while a save is on its way stays", async ({ workshop: { owner }, open }) => {
  const { id } = await aDraft(owner);
  const page = await open(owner, `/quotations/${id}`);
  await page.route(
    ({ pathname }) => pathname === `/quotations/${id}`,
    async (route) => {
      if (route.request().postDataJSON()?.taxPct === 20) await box(page, "Tax %").fill("21");
      await route.fallback();
    },
  );
  await box(page, "Tax %").fill("20");
  await button(page, "Save").click();
  await expect(shown(page, "Saved")).toBeVisible();
  await expect(box(page, "Tax %")).toHaveValue("21");
  await button(page, "Save").click();
  await expect.poll(() => listed(owner)).toMatchObject([{ id, taxPct: 21 }]);
});

test("drafts stored in format 1 open, and a refused one can be mended", async ({ workshop, open }) => {
  const { owner } = workshop;
  const client = await aClient(owner);
  const stored = readFileSync(new URL("./fixtures/draftsFormat1.json", import.meta.url), "utf8")
    .replaceAll("USER", (await owner.get("/auth/me")).id)
    .replaceAll("CLIENT", client.id);
  const page = await open(owner, "/quotations");
  await page.evaluate((records) => {
    for (const [key, value] of Object.entries(records)) localStorage.setItem(key, JSON.stringify(value));
  }, JSON.parse(stored));
  await page.reload();
  await expect.poll(() => listed(owner)).toMatchObject([{ total: 318.6, lines: [{ widthMm: 1200 }] }]);

  await page.getByRole("button", { name: /Deleted client.*Not sent/ }).click();
  await expect(page.getByText(/^The server refused this draft/)).toBeVisible();
  await button(page, "Client: Choose a client").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Ada Byrne/ })
    .click();
  await button(page, "Save").click();
  await expect.poll(() => listed(owner)).toHaveLength(2);
});
