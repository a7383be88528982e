import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

test("Check 9: late check-in", async ({ workshop: { owner, hire, setTime }, open }) => {
  const finn = await hire("Finn");
  await owner.patch("/settings", { workStart: "09:00" });
  setTime("2027-01-07T09:20:00Z");
  const phone = await open(finn, "/attendance");
  await button(phone, "Check in").click();
  await expect(phone.getByText("Late", { exact: true })).toHaveCount(2);
  await expect(button(phone, "Check in")).toHaveCount(0);
  expect((await finn.send("POST", "/attendance", { action: "check_in" })).status).toBe(409);

  const office = await open(owner, "/attendance");
  await button(office, /Finn.*Late/).click();
  await office.getByRole("radio", { name: "Present" }).click();
  await office.getByLabel("Check-in").fill("08:50");
  await button(office, "Save correction").click();
  await expect(office.getByText("Reason is required.")).toBeVisible();
  await office.getByLabel("Reason").fill("Started on site");
  await button(office, "Save correction").click();
  await expect(phone.getByText("Checked in at 08:50 · Corrected by Olive: Started on site")).toBeVisible();
});

test("Check 10: approved leave", async ({ workshop: { owner, hire }, open }) => {
  const phone = await open(await hire("Finn"), "/leave/new");
  await phone.getByLabel("First day").fill("2027-01-08");
  await expect(phone.getByLabel("Last day")).toHaveValue("2027-01-08");
  await phone.getByLabel("First day").fill("2027-01-07");
  await phone.getByLabel("Reason").fill("Family visit");
  await button(phone, "Send request").click();
  await expect(phone.getByText("2 days · Casual · Family visit")).toBeVisible();

  const office = await open(owner, "/leave");
  await button(office, "Approve").click();
  await expect(phone.getByText("Approved", { exact: true })).toBeVisible();
  await button(office, "Menu").click();
  await shown(office, "Attendance").click();
  for (const day of ["Thursday, 7 Jan 2027", "Friday, 8 Jan 2027"]) {
    await button(office, "Day after").click();
    await expect(office.getByText(day)).toBeVisible();
    await expect(button(office, /Finn.*On leave/)).toBeVisible();
  }
});

test.describe("seen from New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("a check-in shows in the business's time zone", async ({
    workshop: { owner, hire, setTime },
    open,
  }) => {
    const finn = await hire("Finn");
    await owner.patch("/settings", { timeZone: "Asia/Kolkata", workStart: "09:00" });
    setTime("2027-01-07T03:50:00Z");
    await finn.post("/attendance", { action: "check_in" });
    const office = await open(owner, "/attendance");
    await expect(shown(office, "Thursday, 7 Jan 2027")).toBeVisible();
    await expect(button(office, /Finn.*Late.*Checked in at 09:20/)).toBeVisible();
  });
});

test("the grid shows a team that is longer than one page", async ({
  workshop: { owner, hire, db, setTime },
  open,
}) => {
  const finn = await db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", (await hire("Finn")).id)
    .executeTakeFirst();
  const crew = Array.from({ length: 205 }, (_, n) => ({
    ...finn,
    id: `z${1000 + n}`,
    name: `Fitter ${n + 1}`,
    email: `crew${n}@example.com`,
  }));
  await db.insertInto("users").values(crew).execute();
  setTime("2027-01-07T08:00:00Z");
  const office = await open(owner, "/attendance");
  await button(office, "Day before").click();
  await expect(shown(office, "Absent 206")).toBeVisible();
  await button(office, "Show more").click();
  await expect(shown(office, "Fitter 205")).toBeVisible();
});
