import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

async function createAccount(page, name: string, email: string) {
  await box(page, "Your name").fill(name);
  await box(page, "E-mail").fill(email);
  await box(page, "Password").fill("correct horse");
  await button(page, "Create account").click();
}

test("Check 1: new business", async ({ open }) => {
  const page = await open(null, "/");
  await button(page, "New here? Create an account").click();
  await page.getByLabel("Business name").fill("Sample Glazing");
  await createAccount(page, "Nora", "nora@example.com");
  await expect(page.getByText("Nothing yet")).toHaveCount(5);
  await page.getByRole("tab", { name: "Stock" }).click();
  await expect(page.getByText("No items yet")).toBeVisible();
});

test.describe("in Britain", () => {
  test.use({ locale: "en-GB" });

  test("a new business counts in pounds", async ({ open }) => {
    const page = await open(null, "/sign-up");
    await page.getByLabel("Business name").fill("Sample Glazing");
    await createAccount(page, "Nora", "nora@example.com");
    await button(page, "Add quotation").click();
    await expect(shown(page, "£0.00")).toBeVisible();
  });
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
  await box(page, "Password").fill("not the one");
  await button(page, "Sign in").click();
  await expect(page.getByText("The e-mail or the password is wrong.")).toBeVisible();
  await box(page, "Password").fill("correct horse");
  await button(page, "Sign in").click();
  await button(page, "Menu").click();
  await button(page, "Sign out").click();
  await expect(page.getByRole("heading", { name: "Welcome back" })).toBeVisible();
});

test("a reset code sets a new password and signs in", async ({ workshop: { owner, hire, nobody }, open }) => {
  const finn = await hire("Finn");
  const { code } = await owner.post(`/team/${finn.id}/reset-code`);
  const page = await open(null, "/");
  await button(page, "Forgot your password?").click();
  await box(page, "E-mail").fill(finn.email);
  await box(page, "Reset code").fill("AAAAAAAA");
  await box(page, "New password").fill("a new password");
  await button(page, "Set password").click();
  await expect(page.getByRole("alert").filter({ hasText: /code/i })).toBeVisible();
  await box(page, "Reset code").fill(code.toLowerCase());
  await button(page, "Set password").click();
  await expect(page.getByRole("heading", { name: "Hello, Finn" })).toBeVisible();
  await nobody.post("/auth/login", { email: finn.email, password: "a new password" });
});

test("the server's address can be changed, and its sheet asks before dropping typing", async ({ open }) => {
  const page = await open(null, "/");
  await button(page, /^Server:/).click();
  await box(page, "Server address").fill("127.0.0.1:4999/app/");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await expect(shown(page, "Server: http://127.0.0.1:4999")).toBeVisible();
});
