import { describe, expect, it } from "vitest";
import { aProject, finishTask } from "./support/projects";
import { aClient, aConfirmedQuotation, aSentQuotation, DOOR } from "./support/quotations";
import { aWorkshop } from "./support/server";
import { anItem } from "./support/stock";

const planOf = async (owner, fields = {}) =>
  owner.get(`/quotations/${(await aConfirmedQuotation(owner, fields)).id}/plan`);
const assignees = ({ tasks }) => tasks.map((task) => task.assigneeId);

describe("the suggested plan", () => {
  it("fills in the steps over working days, for the owner when nobody else works here", async () => {
    const { owner } = await aWorkshop();
    await owner.patch("/settings", { daysOff: [6, 7] });
    const client = await aClient(owner, { address: "4 Mill Lane" });
    const item = await anItem(owner, { qty: 3 });
    const line = { ...DOOR, itemId: item.id };
    expect(await planOf(owner, { clientId: client.id, lines: [line, line] })).toMatchObject({
      title: "Ada Byrne · Q-0001",
      siteAddress: "4 Mill Lane",
      materials: [{ itemId: item.id, planned: 4, short: 1 }],
      tasks: [
        { title: "Measure on site", dueDate: "2027-01-08", assigneeId: owner.id },
        { title: "Make", dueDate: "2027-01-15", assigneeId: owner.id },
        { title: "Fit", dueDate: "2027-01-20", assigneeId: owner.id },
        { title: "Hand over", dueDate: "2027-01-21", assigneeId: owner.id },
      ],
    });
  });

  it("prefers whoever has done the step, then the least busy", async () => {
    const { owner, hire } = await aWorkshop();
    const [ben, cat] = [await hire("Ben"), await hire("Cat")];
    const earlier = await aProject(owner, {
      tasks: [{ title: "make", assigneeId: ben.id }, { assigneeId: ben.id }],
    });
    await finishTask(ben, earlier.tasks[0]);
    expect(assignees(await planOf(owner))).toEqual([cat.id, ben.id, cat.id, ben.id]);
  });

  it("leaves out people who are on approved leave or deactivated", async () => {
    const { owner, hire } = await aWorkshop();
    const [ben, cat] = [await hire("Ben"), await hire("Cat")];
    const leave = await ben.post("/leave", {
      from: "2027-01-08",
      to: "2027-01-13",
      type: "casual",
      reason: "Away",
    });
    await owner.patch(`/leave/${leave.id}`, { status: "approved" });
    await owner.patch(`/team/${cat.id}`, { active: false });
    expect(assignees(await planOf(owner))).toEqual([owner.id, owner.id, ben.id, ben.id]);
  });
});

describe("creating a project", () => {
  it("assigns the plan as it was suggested, and only once", async () => {
    const { owner, hire } = await aWorkshop();
    const ben = await hire("Ben");
    const { id: quotationId } = await aConfirmedQuotation(owner);
    const { tasks } = await owner.get(`/quotations/${quotationId}/plan`);
    const create = () => owner.send("POST", "/projects", { quotationId, tasks });
    const answers = await Promise.all([create(), create()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await owner.get("/projects")).items).toMatchObject([
      { status: "active", progress: 0, taskCount: 4, people: ["Ben"], nextDueDate: "2027-01-08" },
    ]);
    expect((await ben.get("/tasks")).items).toHaveLength(4);
  });

  it("stores nothing when one task is refused", async () => {
    const { owner } = await aWorkshop();
    const { id: quotationId } = await aConfirmedQuotation(owner);
    const tasks = [owner.id, "nobody"].map((assigneeId) => ({
      title: "Fit",
      dueDate: "2027-01-20",
      assigneeId,
    }));
    expect(await owner.send("POST", "/projects", { quotationId, tasks })).toBeRefused(/person/, 404);
    expect(await owner.get("/projects")).toMatchObject({ items: [], counts: { toPlan: 1 } });
  });

  it("needs a confirmed quotation that stands", async () => {
    const { owner } = await aWorkshop();
    const { id: quotationId } = await aSentQuotation(owner);
    expect(await owner.send("POST", "/projects", { quotationId })).toBeRefused(/Confirm the quotation/);
    expect(await owner.send("POST", `/quotations/${quotationId}/withdraw`)).toBeRefused(/Only a confirmed/);
    await owner.post(`/quotations/${quotationId}/confirm`);
    await owner.post(`/quotations/${quotationId}/withdraw`);
    expect(await owner.send("POST", "/projects", { quotationId })).toBeRefused(/withdrawn/);
    expect((await owner.get("/projects")).counts.toPlan).toBe(0);
  });

  it("is for this business's owner only", async () => {
    const { owner, hire, addWorkshop } = await aWorkshop();
    const { id, quotationId } = await aProject(owner);
    const seller = await hire("Sam", { canSell: true });
    const { owner: stranger } = await addWorkshop();
    const requests = [
      ["GET", `/projects/${id}`],
      ["GET", `/quotations/${quotationId}/plan`],
      ["POST", "/projects", { quotationId }],
      ["PATCH", `/projects/${id}`, { title: "Mine" }],
      ["POST", `/projects/${id}/shift`, { days: 1 }],
      ["PUT", `/projects/${id}/materials`, { materials: [] }],
      ["POST", `/projects/${id}/settle`, { moves: [] }],
      ["POST", `/quotations/${quotationId}/withdraw`],
    ];
    for (const request of requests) {
      expect((await seller.send(...request)).status).toBe(403);
      expect((await stranger.send(...request)).status).toBe(404);
    }
    expect((await stranger.get("/projects")).items).toEqual([]);
  });
});
