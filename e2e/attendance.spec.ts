import { expect, test } from "./support/fixtures";

test("Check 9: late check-in", async ({ workshop: { owner, hire, setTime }, open }) => {
  const finn = await hire("Finn");
  await owner.patch("/settings", { workStart: "09:00" });
  setTime("2027-01-07T09:20:00Z");
  const phone = await open(finn, "/attendance");
  await phone.getByRole("button", { name: "Check in" }).click();
  await expect(phone.getByText("Late", { exact: true })).toHaveCount(2);
  await expect(phone.getByRole("button", { name: "Check in" })).toHaveCount(0);
  expect((await finn.send("POST", "/attendance", { action: "check_in" })).status).toBe(409);

  const office = await open(owner, "/attendance");
  await office.getByRole("button", { name: /Finn.*Late/ }).click();
  await office.getByRole("radio", { name: "Present" }).click();
  await office.getByLabel("Check-in").fill("08:50");
  await office.getByRole("button", { name: "Save correction" }).click();
  await expect(office.getByText("Reason is required.")).toBeVisible();
  await office.getByLabel("Reason").fill("Started on site");
  await office.getByRole("button", { name: "Save correction" }).click();
  await expect(phone.getByText("Checked in at 08:50 · Corrected by Olive: Started on site")).toBeVisible();
});

test("Check 10: approved leave", async ({ workshop: { owner, hire }, open }) => {
  const phone = await open(await hire("Finn"), "/leave/new");
  await phone.getByLabel("Last day").fill("2027-01-08");
  await phone.getByLabel("Reason").fill("Family visit");
  await phone.getByRole("button", { name: "Send request" }).click();
  await expect(phone.getByText("2 days · Casual · Family visit")).toBeVisible();

  const office = await open(owner, "/leave");
  await office.getByRole("button", { name: "Approve" }).click();
  await expect(phone.getByText("Approved", { exact: true })).toBeVisible();
  await office.getByRole("button", { name: "Menu" }).click();
  await office.getByText("Attendance", { exact: true }).filter({ visible: true }).click();
  for (const day of ["Thursday, 7 Jan 2027", "Friday, 8 Jan 2027"]) {
    await office.getByRole("button", { name: "Day after" }).click();
    await expect(office.getByText(day)).toBeVisible();
    await expect(office.getByRole("button", { name: /Finn.*On leave/ })).toBeVisible();
  }
});
