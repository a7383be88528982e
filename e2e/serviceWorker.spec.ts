import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { aClient } from "../apps/server/test/support/quotations";
import { buildTestServer } from "../apps/server/test/support/testServer";
import { writeServiceWorker } from "../scripts/serviceWorker.js";
import { expect, test } from "./support/fixtures";
import { shown } from "./support/locators";
import { offlineBanner, untilCached } from "./support/signal";

test.skip(Boolean(process.env.APP_URL), "This is about the web build, not the dev server.");
test.use({ serviceWorkers: "allow" });

const untilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test("the web app opens with no network, also on screens never visited", async ({ workshop, open }) => {
  await aClient(workshop.owner);
  const page = await open(workshop.owner);
  await untilInstalled(page);
  await untilCached(page, "/settings", "/home", "/clients");
  await page.getByRole("tab", { name: "Stock" }).click();
  await page.getByRole("tab", { name: "Home" }).click();
  await workshop.app.close();

  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await page.goto(workshop.urlOf("/clients"));
  await expect(shown(page, "Ada Byrne")).toBeVisible();
});

test("a new release takes over by itself, but not while something is typed", async ({ page }) => {
  const webRoot = test.info().outputPath("web");
  cpSync(new URL("../dist/web", import.meta.url), webRoot, { recursive: true });
  const { app } = await buildTestServer({ webRoot });
  await page.goto(`${await app.listen({ port: 0, host: "127.0.0.1" })}/app/sign-in`);
  await untilInstalled(page);
  const email = page.getByRole("textbox", { name: /mail/i });
  await email.fill("half@typed");

  const index = join(webRoot, "index.html");
  writeFileSync(index, readFileSync(index, "utf8").replace("<body", '<body data-release="next"'));
  for (const ending of ["br", "gz"]) rmSync(join(webRoot, `sw.js.${ending}`), { force: true });
  await writeServiceWorker(webRoot);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);
  // Long enough for the page to count as idle and to look twice. Watching it would count as use.
  await page.waitForTimeout(9000);
  await expect(email).toHaveValue("half@typed");

  await email.fill("");
  await page.waitForEvent("load");
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await app.close();
});
