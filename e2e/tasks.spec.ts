import { aJob, report } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

test("Check 5: task progress", async ({ workshop, open }) => {
  const { fitter, project, assign, projectNow } = await aJob(workshop);
  await assign({ title: "Fit the windows" });
  const office = await open(workshop.owner, `/projects/${project.id}`);
  const phone = await open(fitter, "/tasks");
  await expect(shown(office, "0%")).toBeVisible();
  // The 15-second refresh cannot start again, so the later changes can only come by the socket.
  await office.evaluate("window.setInterval = () => 0");

  await button(phone, /Fit the windows/).click();
  await phone.getByRole("slider", { name: "Progress" }).fill("60");
  await box(phone, "Note").fill("Frames are in");
  await button(phone, "Save update").click();
  await expect(shown(office, "60%")).toBeVisible();
  await expect(shown(phone, "0 → 60%")).toBeVisible();

  await phone.getByRole("slider", { name: "Progress" }).fill("100");
  await button(phone, "Save update").click();
  await expect(shown(office, "Completed")).toBeVisible();
  await expect(shown(phone, "Done")).toBeVisible();

  await button(phone, "Undo Mark Done").click();
  await expect(shown(office, "60%")).toBeVisible();
  expect(await projectNow()).toMatchObject({ status: "active", progress: 60 });
  await button(phone, "Mark Done").click();
  await expect(shown(office, "Completed")).toBeVisible();
});

test("a block reaches the owner, who clears it and reassigns the task", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  await workshop.hire("Mia");
  const task = await assign();
  const office = await open(workshop.owner, `/tasks/${task.id}`);
  const phone = await open(fitter, `/tasks/${task.id}`);

  await box(phone, "Note").fill("Not sent yet");
  await button(phone, "I'm blocked").click();
  await button(phone, "Tell the owner").click();
  await expect(shown(phone, "Say in the note why the task is blocked.")).toBeVisible();
  await phone.getByRole("textbox", { name: "What is stopping you?" }).fill("The glass has not come");
  await button(phone, "Tell the owner").click();
  await expect(shown(office, "Blocked: The glass has not come")).toBeVisible();

  await button(office, "No longer blocked").click();
  await expect(button(phone, "I'm blocked")).toBeVisible();
  await expect(box(phone, "Note")).toHaveValue("Not sent yet");

  await button(office, "Edit task").click();
  await button(office, "Assignee: Finn").click();
  await office.getByRole("radio", { name: /Mia/ }).click();
  await button(office, "Save").click();
  await expect(shown(phone, "This task has been given to someone else.")).toBeVisible();
});

test("a measured size reaches the maker", async ({ workshop, open }) => {
  const { fitter, assign } = await aJob(workshop);
  const maker = await workshop.hire("Mia");
  const measuring = await assign({ title: "Measure on site" });
  const bench = await open(maker, "/tasks");
  await expect(shown(bench, "No tasks yet")).toBeVisible();
  await assign({ title: "Make", assigneeId: maker.id });
  await button(bench, /Make/).click();

  const phone = await open(fitter, `/tasks/${measuring.id}`);
  await button(phone, "Measure Kitchen window").click();
  await phone.getByRole("textbox", { name: "Width (mm)" }).fill("1185");
  await button(phone, "Save size").click();
  await expect(shown(bench, "1185 × 1500 mm")).toBeVisible();
  await expect(shown(bench, "Quoted 1200 × 1500 mm")).toBeVisible();
});

test("the owner adds a task, reads the timeline and hands some work over", async ({ workshop, open }) => {
  const { fitter, project, assign } = await aJob(workshop);
  const mia = await workshop.hire("Mia");
  const making = await assign({ title: "Make" });
  const office = await open(workshop.owner, `/projects/${project.id}`);

  await button(office, "Add task").click();
  await office.getByRole("textbox", { name: "Title" }).fill("Seal the frames");
  await button(office, "Save").click();
  await expect(shown(office, "Assignee is required.")).toBeVisible();
  await button(office, "Assignee: Choose a person").click();
  await office.getByRole("radio", { name: /Finn/ }).click();
  await button(office, "Save").click();
  await expect(shown(office, "Seal the frames")).toBeVisible();

  await office.getByRole("tab", { name: "Timeline" }).click();
  await expect(shown(office, "No updates yet")).toBeVisible();
  await report(fitter, making, { progress: 30, note: "Frames cut" });
  await expect(shown(office, "0 → 30%")).toBeVisible();

  await office.goto(workshop.urlOf("/workload"));
  await button(office, "Reassign").click();
  await office.getByRole("checkbox", { name: /Make/ }).click();
  await button(office, "Give to…").click();
  await office.getByRole("radio", { name: /Mia/ }).click();
  await expect(shown(office, "Tasks handed over")).toBeVisible();
  expect((await mia.get("/tasks")).items).toMatchObject([{ title: "Seal the frames" }]);
});
