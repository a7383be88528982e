import { aClient } from "../apps/server/test/support/quotations";
import { aJob } from "../apps/server/test/support/tasks";
import { expect, PASSWORD, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";
import { cachedKeys, loseSignal, offlineBanner, untilCached } from "./support/signal";

test("a fitter with no signal opens a task for the first time, and is told the data's age", async ({
  workshop,
  open,
}) => {
  const { fitter, assign } = await aJob(workshop);
  const task = await assign();
  const page = await open(fitter);
  await untilCached(page, "/settings", "/home", "/tasks", `/tasks/${task.id}`);
  const regainSignal = await loseSignal(page);
  await page.clock.setSystemTime(+new Date(workshop.clock()) + 86_400_000);

  await page.goto(workshop.urlOf("/tasks"));
  await expect(offlineBanner(page)).toHaveText(/from yesterday, \d\d:\d\d\.$/);
  await expect(page.getByText(/^Updated \d+ \w+$/)).toBeVisible();
  await shown(page, task.title).click();
  await expect(shown(page, "12 Mill Lane, Bristol")).toBeVisible();
  await expect(page.getByText(/Kitchen window/).first()).toBeVisible();

  await button(page, "Back").click();
  await page.getByRole("tab", { name: "Leave" }).click();
  await expect(shown(page, "Not on this phone yet")).toBeVisible();
  await regainSignal();
  await expect(shown(page, "Live")).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
  await expect(shown(page, "Not on this phone yet")).toBeHidden();
});

test("a change to one task fetches that task ahead, and not the others", async ({ workshop, open }) => {
  const { owner } = workshop;
  const { fitter, assign } = await aJob(workshop);
  const add = (title) => assign({ title });
  const [changed, other] = [await add("Glaze"), await add("Seal")];
  const page = await open(fitter, "/leave");
  await untilCached(page, `/tasks/${changed.id}`, `/tasks/${other.id}`);
  const asked: string[] = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));

  for (let n = 1; n <= 20; n++) await owner.patch(`/tasks/${changed.id}`, { title: `Glaze ${n}` });
  const last = await add("Clean up");
  await untilCached(page, `/tasks/${last.id}`);
  expect(asked).toContain(`/tasks/${changed.id}`);
  expect(asked).not.toContain(`/tasks/${other.id}`);
});

test("a hanging server counts as offline, and a save says that it needs the server", async ({
  workshop,
  open,
}) => {
  await aClient(workshop.owner);
  const page = await open(workshop.owner, "/clients");
  await untilCached(page, "/settings", "/clients");
  await loseSignal(page, { hanging: true });
  await page.reload();
  await expect(shown(page, "Ada Byrne")).toBeVisible();
  await expect(offlineBanner(page)).toBeVisible();

  await page.goto(workshop.urlOf("/clients/new"));
  await expect(offlineBanner(page)).toBeVisible();
  await box(page, "Name").fill("Noor");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/^This needs the server/)).toBeVisible();
  await expect(box(page, "Name")).toHaveValue("Noor");
});

test("signing out in one tab with no signal signs out the other", async ({ workshop, open }) => {
  const page = await open(workshop.owner, "/clients");
  const other = await page.context().newPage();
  await other.goto(workshop.urlOf("/clients"));
  await Promise.all([page, other].map((tab) => expect(shown(tab, "Live")).toBeVisible()));
  await loseSignal(page);
  await button(page, "Menu").click();
  await button(page, "Sign out").click();
  await expect(shown(other, "Welcome back")).toBeVisible();
});

test("signing out clears the cache, and the next user sees none of it", async ({ workshop, open }) => {
  await aClient(workshop.owner);
  const { owner: stranger } = await workshop.addWorkshop();
  const page = await open(workshop.owner, "/clients");
  const asked = new Set<string>();
  page.on("request", (request) => asked.add(new URL(request.url()).origin));
  await untilCached(page, "/clients");
  await button(page, "Menu").click();
  await button(page, "Sign out").click();
  await expect.poll(() => cachedKeys(page)).toEqual([]);

  await page.getByRole("textbox", { name: /mail/i }).fill((await stranger.get("/auth/me")).email);
  await page.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await button(page, "Sign in").click();
  await untilCached(page, "/settings", "/clients");
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Ada Byrne");
  expect(asked).toEqual(new Set([workshop.origin]));
});
