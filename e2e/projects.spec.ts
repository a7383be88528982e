import { aChangedOrder, aProject, finishTask } from "../apps/server/test/support/projects";
import { aConfirmedQuotation, DOOR } from "../apps/server/test/support/quotations";
import { aJob, report } from "../apps/server/test/support/tasks";
import { expect, test } from "./support/fixtures";
import { box, button, shown } from "./support/locators";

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
  await button(page, /^Edit Hand over,/).click();
  await button(page, "Remove").click();
  await button(page, /^Edit Make,/).click();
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
  await button(page, "Assign 4 tasks").click();
  await expect(page.getByRole("heading", { name: "Start a second job?" })).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Replace the earlier order").click();
  await expect(page.getByRole("heading", { name: "Ada Byrne · Q-0002" })).toBeVisible();
  await expect(shown(page, "1 of 2 tasks done")).toBeVisible();

  await button(page, "Cancel project").click();
  await button(page.getByRole("dialog"), "Cancel project").click();
  await button(page, "Reopen").click();
  await expect(button(page, "Add task")).toBeVisible();
});

test("a plan leads to a second confirmed version of its order", async ({ workshop: { owner }, open }) => {
  const order = await aChangedOrder(owner, (await aConfirmedQuotation(owner)).id);
  const page = await open(owner, `/projects/new?quotationId=${order.id}`);
  await button(page, "Open Q-0001").click();
  await button(page, "Withdraw").click();
  await button(page.getByRole("dialog"), "Withdraw").click();
  await button(page, "Back").click();
  await expect(button(page, "Assign 4 tasks")).toBeVisible();
  await expect(button(page, "Open Q-0001")).toHaveCount(0);
});

test("a changed size reaches the maker, and the earlier invoice is offered for voiding", async ({
  workshop,
  open,
}) => {
  const { owner, setTime } = workshop;
  const { fitter, project, assign, lineIds } = await aJob(workshop);
  const task = await assign();
  await report(fitter, task, { measured: [{ lineId: lineIds[0], widthMm: 1195, heightMm: 1502 }] });
  await owner.post("/invoices", { quotationId: project.quotationId });
  setTime("2027-01-06T10:00:00Z");
  const order = await aChangedOrder(owner, project.quotationId, ([line]) => [{ ...line, widthMm: 1400 }]);
  const phone = await open(fitter, "/alerts");
  const office = await open(owner, `/projects/new?quotationId=${order.id}`);
  await expect(office.getByText("Kitchen window: now 1400 × 1500 mm")).toBeVisible();
  await button(office, "Replace the earlier order").click();
  await button(office, "Open invoice").click();
  await expect(button(office, "Void invoice")).toBeVisible();

  await button(phone, /Order changed/).click();
  await expect(phone.getByText(/Measure again/)).toBeVisible();
});

test("the owner gives a plan to one person, and keeps its steps for the next", async ({
  workshop: { owner, hire },
  open,
}) => {
  await hire("Ben");
  const cat = await hire("Cat");
  const page = await open(owner, `/projects/new?quotationId=${(await aConfirmedQuotation(owner)).id}`);
  await button(page, /^Edit Hand over,/).click();
  await button(page, "Remove").click();
  await button(page, "All to one person").click();
  await page.getByRole("radio", { name: /Cat.*1 in this plan/ }).click();
  await button(page, "Save these as the usual steps").click();
  await expect(shown(page, "New plans will start with these steps")).toBeVisible();
  await button(page, "Assign 3 tasks").click();
  await expect(shown(page, "0 of 3 tasks done")).toBeVisible();

  expect((await cat.get("/tasks")).items).toHaveLength(3);
  expect((await owner.get("/settings")).steps).toEqual([
    { title: "Measure on site", dueInDays: 2 },
    { title: "Make", dueInDays: 7 },
    { title: "Fit", dueInDays: 10 },
  ]);
});

test("the owner reorders a running job, shifts its dates and adds a gate code", async ({
  workshop: { owner },
  open,
}) => {
  const project = await aProject(owner, { tasks: [{ title: "Make" }, { title: "Measure" }] });
  const page = await open(owner, `/projects/${project.id}`);
  await button(page, "Reorder").click();
  await button(page, "Move Make down").click();
  await button(page, "Save").click();
  await expect(button(page, /^Make.*Waiting on an earlier step/)).toBeVisible();
  await button(page, "Shift dates").click();
  await button(page, "Save").click();
  await expect(shown(page, "Next due 27 Jan 2027")).toBeVisible();
  await button(page, "Edit project").click();
  await box(page, "Instructions").fill("Gate code 4711");
  await button(page, "Save").click();
  await button(page, /^Measure/).click();
  await expect(shown(page, "Gate code 4711")).toBeVisible();
});

test("a finished project is reopened, completed, archived and found again", async ({
  workshop: { owner },
  open,
}) => {
  const project = await aProject(owner, { title: "Porch" });
  await finishTask(owner, project.tasks[0]);
  const page = await open(owner, "/projects?filter=completed");
  await button(page, /^Porch/).click();
  await button(page, "Reopen").click();
  await button(page, "Mark completed").click();
  await button(page, "Archive").click();
  await expect(button(page, "Restore")).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("radio", { name: "Completed 0" })).toBeVisible();
  await page.getByRole("radio", { name: "Archived" }).click();
  await expect(button(page, /^Porch.*Completed.*Archived/)).toBeVisible();
});
