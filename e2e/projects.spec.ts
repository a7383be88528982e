import { aChangedOrder, aProject, finishTask } from "../apps/server/test/support/projects";
import { aConfirmedQuotation, DOOR } from "../apps/server/test/support/quotations";
import { expect, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test("two taps turn a confirmed quotation into assigned tasks, followed live", async ({
  workshop: { owner, hire },
  open,
}) => {
  const ben = await hire("Ben");
  await hire("Cat");
  const quotation = await aConfirmedQuotation(owner);
  const page = await open(owner, `/quotations/${quotation.id}`);
  await button(page, "Create project").click();
  await button(page, "Assign 4 tasks").click();
  await expect(shown(page, "0 of 4 tasks done")).toBeVisible();

  const { items } = await ben.get("/tasks");
  expect(items.map(({ title }) => title)).toEqual(["Measure on site", "Fit"]);
  await finishTask(ben, items[0]);
  await expect(shown(page, "1 of 4 tasks done")).toBeVisible();
});

test("the owner reshapes a plan before assigning it", async ({ workshop: { owner, hire }, open }) => {
  await hire("Ben");
  await aConfirmedQuotation(owner, { lines: [DOOR, { ...DOOR, description: "Sash window" }] });
  const page = await open(owner, "/projects");
  await page.getByRole("button", { name: /Ada Byrne/ }).click();
  await button(page, "Edit Hand over").click();
  await button(page, "Remove").click();
  await button(page, "Edit Make").click();
  await page.getByRole("textbox", { name: "Task", exact: true }).fill("Build");
  await button(page, "Make one task per opening").click();
  await button(page, "Move Build: Sash window up").click();
  await button(page, "Fit goes to Ben. Change").click();
  await page.getByRole("radio", { name: /Olive/ }).click();
  await page.getByLabel("Start date").fill("2027-01-13");
  await button(page, "Assign 4 tasks").click();
  await expect(shown(page, "0 of 4 tasks done")).toBeVisible();

  const [{ id }] = (await owner.get("/projects")).items;
  expect((await owner.get(`/projects/${id}`)).tasks).toMatchObject([
    { title: "Measure on site", assigneeName: "Ben", dueDate: "2027-01-15", lineIds: null },
    { title: "Build: Sash window", dueDate: "2027-01-20", lineIds: [expect.any(String)] },
    { title: "Build: Oak door", dueDate: "2027-01-20", lineIds: [expect.any(String)] },
    { title: "Fit", assigneeName: "Olive", dueDate: "2027-01-23" },
  ]);
});

test("the owner adds, archives and restores a task", async ({ workshop: { owner }, open }) => {
  const project = await aProject(owner);
  const page = await open(owner, `/projects/${project.id}`);
  await button(page, "Add task").click();
  await page.getByRole("dialog").getByRole("textbox").first().fill("Seal");
  await page.getByRole("button", { name: /^Assign/ }).click();
  await page.getByRole("radio", { name: /Olive/ }).click();
  await button(page, "Save").click();
  await button(page, "Edit or reassign Seal").click();
  await button(page, "Archive").click();
  await expect(shown(page, "0 of 1 task done")).toBeVisible();
  await page.getByRole("button", { name: /^Seal/ }).click();
  await button(page, "Restore").click();
  await expect(shown(page, "0 of 2 tasks done")).toBeVisible();
});

test("a changed order takes over the running project, which can be cancelled and reopened", async ({
  workshop: { owner },
  open,
}) => {
  const project = await aProject(owner, { tasks: [{}, {}] });
  await finishTask(owner, project.tasks[0]);
  const order = await aChangedOrder(owner, project.quotationId);
  const page = await open(owner, `/projects/new?quotationId=${order.id}`);
  await button(page, "Replace the earlier order").click();
  await expect(page.getByRole("heading", { name: "Ada Byrne · Q-0002" })).toBeVisible();
  await expect(shown(page, "1 of 2 tasks done")).toBeVisible();

  await button(page, "Cancel project").click();
  await button(page.getByRole("dialog"), "Cancel project").click();
  await button(page, "Reopen").click();
  await expect(button(page, "Add task")).toBeVisible();
});
