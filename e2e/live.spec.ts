import { expect, test } from "./support/fixtures";

test("the 15-second refresh takes over when the socket is down", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/stock");
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText("No items yet")).toBeVisible();
  await expect(page.getByText(/^Updated \d/)).toBeVisible();
  await owner.post("/stock-items", { name: "Oak door", category: "door" });
  await expect(page.getByText("Oak door")).toBeVisible();
});

test("a live refresh leaves typing alone", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/settings/business");
  await page.getByLabel("Business name").fill("Half typed");
  await owner.patch("/settings", { name: "Renamed elsewhere" });
  await page.waitForResponse(
    async (answer) =>
      answer.url().endsWith("/settings") && (await answer.text()).includes("Renamed elsewhere"),
  );
  await expect(page.getByLabel("Business name")).toHaveValue("Half typed");
});

test("a write whose reply is lost is sent again and counts once", async ({ workshop: { owner }, open }) => {
  const page = await open(owner, "/clients/new");
  let posts = 0;
  await page.route("**/clients", async (route) => {
    if (route.request().method() !== "POST" || ++posts > 1) return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await page.getByRole("textbox", { name: "Name" }).fill("Ada");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Ada" })).toBeVisible();
  expect(posts).toBe(2);
  expect((await owner.get("/clients")).items).toHaveLength(1);
});

test("a live refresh leaves the rows where they are on screen", async ({ workshop: { owner }, open }) => {
  const clients = [];
  for (let n = 10; n < 40; n++) clients.push(await owner.post("/clients", { name: `Client ${n}` }));
  const page = await open(owner, "/clients");
  await page.getByText("Client 12").hover();
  await page.mouse.wheel(0, 900);
  const row = page.getByText("Client 24");
  await expect(page.getByText("Client 27")).toBeInViewport();
  await row.hover();
  const { y } = await row.boundingBox();

  await owner.patch(`/clients/${clients[15].id}`, { name: "Client 25 renamed" });
  await expect(page.getByText("Client 25 renamed")).toBeInViewport();
  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
});

test("a request that hangs times out and is tried again", async ({ workshop: { owner }, open }) => {
  await owner.post("/clients", { name: "Ada" });
  const page = await open(owner, "/");
  await page.route(
    ({ pathname, searchParams }) => pathname === "/clients" && !searchParams.has("limit"),
    () => {},
    { times: 1 },
  );
  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("link", { name: "Clients" }).click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await expect(page.getByText("Ada")).toBeVisible();
});

test("an alert that leads to a tab does not stack a second set of tabs", async ({ workshop, open }) => {
  await workshop.hire("Finn");
  const page = await open(workshop.owner, "/");
  await page.getByRole("button", { name: /^Alerts/ }).click();
  await page.getByRole("button", { name: /Finn/ }).last().click();
  await expect(page.getByRole("heading", { name: "Team" })).toBeVisible();
  await expect(page.getByRole("tab", { name: "Home", includeHidden: true })).toHaveCount(1);
});
