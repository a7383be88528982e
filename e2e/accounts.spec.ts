import { expect, test } from "./support/fixtures";

async function createAccount(page, name: string, email: string) {
  await page.getByRole("textbox", { name: "Your name" }).fill(name);
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill("correct horse");
  await page.getByRole("button", { name: "Create account" }).click();
}

test("Check 1: new business", async ({ open }) => {
  const page = await open(null, "/");
  await page.getByRole("button", { name: "New here? Create an account" }).click();
  await page.getByLabel("Business name").fill("Sample Glazing");
  await createAccount(page, "Nora", "nora@example.com");
  await expect(page.getByText("Nothing yet")).toHaveCount(5);
  await page.getByRole("tab", { name: "Stock" }).click();
  await expect(page.getByText("No items yet")).toBeVisible();
});

test("a fitter joins by invite code, and is signed out when deactivated", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(null, "/sign-up");
  await page.getByRole("tab", { name: "I have an invite code" }).click();
  await page.getByLabel("Invite code").fill((await owner.get("/settings")).inviteCode.toLowerCase());
  await createAccount(page, "Finn", "finn@example.com");
  await expect(page.getByRole("heading", { name: "Hello, Finn" })).toBeVisible();

  const finn = (await owner.get("/team")).items.find(({ name }) => name === "Finn");
  await owner.patch(`/team/${finn.id}`, { active: false });
  await expect(page.getByRole("heading", { name: "Welcome back" })).toBeVisible();
});

test("a wrong password keeps the typing, and signing out returns to Sign in", async ({
  workshop: { owner },
  open,
}) => {
  const page = await open(null, "/");
  await page.getByLabel("E-mail").fill(owner.email);
  await page.getByRole("textbox", { name: "Password" }).fill("not the one");
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("The e-mail or the password is wrong.")).toBeVisible();
  await page.getByRole("textbox", { name: "Password" }).fill("correct horse");
  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("button", { name: "Menu" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("heading", { name: "Welcome back" })).toBeVisible();
});

test("Check 12: employee access", async ({ workshop: { owner, hire }, open }) => {
  const fitter = await hire("Finn");
  for (const [person, count] of [
    [owner, 3],
    [fitter, 0],
  ]) {
    const page = await open(person, "/");
    await page.getByRole("button", { name: "Menu" }).click();
    await expect(page.getByRole("link", { name: "Settings" })).toBeVisible();
    await expect(page.getByRole("link", { name: /Invoices|Ledger|Reports/ })).toHaveCount(count);
  }
  const typed = await open(fitter, "/ledger");
  await expect(typed.getByRole("heading", { name: "Hello, Finn" })).toBeVisible();
});

test("the server's address can be changed, and its sheet asks before dropping typing", async ({ open }) => {
  const page = await open(null, "/");
  await page.getByRole("button", { name: /^Server:/ }).click();
  await page.getByRole("textbox", { name: "Server address" }).fill("127.0.0.1:4999/app/");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Server: http://127.0.0.1:4999", { exact: true })).toBeVisible();
});
