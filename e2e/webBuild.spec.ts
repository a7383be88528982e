import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";

test.skip(Boolean(process.env.APP_URL), "This is about the web build, not the dev server.");

test("the root leads to the app, which loads compressed and within its security policy", async ({
  page,
  workshop,
}) => {
  const problems: string[] = [];
  const encodings = new Set();
  page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  page.on("pageerror", (error) => problems.push(error.message));
  page.on("response", (response) => {
    if (response.url().endsWith(".js")) encodings.add(response.headers()["content-encoding"]);
  });

  const response = await page.goto(workshop.origin);
  await expect(page.getByText(`Server: `)).toContainText(new URL(workshop.origin).host);
  await expect(page).toHaveURL(workshop.urlOf("/sign-in"));
  expect(response?.headers()["content-security-policy"]).toContain("script-src 'self';");
  expect(encodings).toEqual(new Set(["br"]));
  expect(problems).toEqual([]);
});

test("a link straight to a screen opens it", async ({ open, workshop: { owner } }) => {
  const item = await owner.post("/stock-items", { name: "Oak door", category: "door" });
  const page = await open(owner, `/stock/${item.id}`);
  await expect(page.getByText("Oak door").first()).toBeVisible();
});

test("dark mode stays dark while a screen's code is on its way", async ({ open, workshop: { owner } }) => {
  await owner.post("/stock-items", { name: "Oak door", category: "door" });
  const page = await open(owner, "/stock");
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(button(page, /Oak door/)).toBeVisible();
  await page.route("**/*.js", () => {});
  await button(page, /Oak door/).click();
  await expect(button(page, /Oak door/)).toBeHidden();
  const { dominant } = await sharp(await page.screenshot()).stats();
  expect(Math.max(dominant.r, dominant.g, dominant.b)).toBeLessThan(64);
});
