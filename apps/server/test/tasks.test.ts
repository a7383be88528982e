import { describe, expect, it, vi } from "vitest";
import { listenAs } from "./support/live";
import { aWorkshop } from "./support/server";
import { aJob, OPENINGS, report } from "./support/tasks";

async function setUp() {
  const workshop = await aWorkshop();
  return { ...workshop, ...(await aJob(workshop)) };
}

const titles = async (person, query = "") =>
  (await person.get(`/tasks?${query}`)).items.map((task) => task.title);

describe("assigning", () => {
  it("alerts the assignee and tells their open screens", async () => {
    const { app, fitter, assign } = await setUp();
    const heard = await listenAs(app, fitter);
    const task = await assign();
    expect(task).toMatchObject({ status: "todo", progress: 0, assigneeName: "Finn", lineIds: null });
    expect((await fitter.get("/alerts")).items).toMatchObject([{ kind: "task_assigned", refId: task.id }]);
    await vi.waitFor(() => expect(heard.resources).toContain("tasks"));
    expect(heard.resources).not.toContain("projects");
  });

  it("refuses bad input, unknown lines, strangers and deactivated people", async () => {
    const { owner, fitter, assign, addWorkshop } = await setUp();
    await expect(assign({ title: " " })).rejects.toThrow(/400.*Title is required/);
    await expect(assign({ lineIds: ["nope"] })).rejects.toThrow(/404/);
    await expect(assign({ projectId: "nope" })).rejects.toThrow(/404/);
    await expect(assign({ assigneeId: (await addWorkshop()).owner.id })).rejects.toThrow(/404/);
    await owner.patch(`/team/${fitter.id}`, { active: false });
    await expect(assign()).rejects.toThrow(/409.*Finn is deactivated/);
  });

  it("hands several tasks over, all or none", async () => {
    const { owner, hire, fitter, assign } = await setUp();
    const mia = await hire("Mia");
    const taskIds = [(await assign({ title: "Make" })).id, (await assign()).id];
    const partly = await owner.send("POST", "/tasks/reassign", {
      taskIds: [...taskIds, "nope"],
      assigneeId: mia.id,
    });
    expect([partly.status, await titles(mia)]).toEqual([404, []]);
    await owner.post("/tasks/reassign", { taskIds, assigneeId: mia.id });
    expect([await titles(mia), await titles(fitter)]).toEqual([["Make", "Fit"], []]);
    expect((await mia.get("/alerts")).unread).toBe(2);
  });

  it("waits only on earlier open tasks that share a line", async () => {
    const { fitter, assign, lineIds } = await setUp();
    const window = await assign({ lineIds: [lineIds[0]] });
    const door = await assign({ lineIds: [lineIds[1]] });
    const all = await assign();
    expect([window.waiting, door.waiting, all.waiting]).toEqual([false, false, true]);
    for (const task of [window, door]) await report(fitter, task, { progress: 100 });
    expect((await fitter.get(`/tasks/${all.id}`)).waiting).toBe(false);
    expect((await fitter.get(`/tasks/${door.id}`)).lines).toMatchObject([{ description: "Front door" }]);
  });
});

describe("who sees what", () => {
  it("shows a fitter the site, sizes and materials, and no price", async () => {
    const workshop = await aWorkshop();
    const item = await workshop.owner.post("/stock-items", {
      name: "Casement",
      category: "window",
      cost: 555.55,
      price: 666.66,
    });
    const { fitter, assign } = await aJob(workshop, [{ ...OPENINGS[0], itemId: item.id }]);
    const task = await assign();
    const update = await report(fitter, task, { progress: 10 });
    const detail = await fitter.get(`/tasks/${task.id}`);
    expect(detail).toMatchObject({
      client: { name: "Ada Byrne", phone: "+44 7700 900123" },
      siteAddress: "12 Mill Lane, Bristol",
      instructions: "Gate code 4711",
      lines: [{ qty: 2, widthMm: 1200, heightMm: 1500 }],
      materials: [{ name: "Casement", planned: 2 }],
    });
    const received = JSON.stringify([
      detail,
      update,
      await fitter.get("/tasks"),
      await fitter.get("/alerts"),
    ]);
    expect(received).not.toMatch(/price|discount|total|cost|tax|777\.77|555\.55|666\.66/i);
  });

  it("hides a task from colleagues and other businesses, and planning from fitters", async () => {
    const { hire, fitter, assign, addWorkshop, project } = await setUp();
    const task = await assign();
    for (const other of [await hire("Mia"), (await addWorkshop()).owner]) {
      expect(await titles(other, `assigneeId=${fitter.id}`)).toEqual([]);
      expect((await other.send("GET", `/tasks/${task.id}`)).status).toBe(404);
      expect((await other.send("POST", "/task-updates", { taskId: task.id, progress: 50 })).status).toBe(404);
    }
    for (const line of [
      "POST /tasks",
      `PATCH /tasks/${task.id}`,
      "POST /tasks/reassign",
      "GET /workload",
      `GET /task-updates?projectId=${project.id}`,
    ])
      expect((await fitter.send(...line.split(" "))).status).toBe(403);
  });
});

describe("lists", () => {
  it("filters, searches and pages by due date", async () => {
    const { owner, fitter, assign } = await setUp();
    await report(fitter, await assign({ title: "Hand over", dueDate: "2027-01-20" }), {
      blocked: true,
      note: "No key",
    });
    await assign({ title: "Façade", dueDate: "2027-01-05" });
    await report(fitter, await assign({ title: "Measure", dueDate: "2027-01-04" }), { progress: 100 });
    expect(await titles(owner, "open=true")).toEqual(["Façade", "Hand over"]);
    expect(await titles(owner, "overdue=true")).toEqual(["Façade"]);
    expect(await titles(owner, "blocked=true")).toEqual(["Hand over"]);
    expect(await titles(owner, "status=done")).toEqual(["Measure"]);
    expect(await titles(owner, "dueFrom=2027-01-05&dueTo=2027-01-19")).toEqual(["Façade"]);
    expect(await titles(owner, "q=facade")).toEqual(["Façade"]);
    const { nextCursor } = await owner.get("/tasks?limit=2");
    expect(await titles(owner, `cursor=${nextCursor}`)).toEqual(["Hand over"]);
  });

  it("gives each person's workload and leave on a day", async () => {
    const { owner, fitter, assign } = await setUp();
    await assign({ dueDate: "2027-01-05" });
    await report(fitter, await assign({ title: "Make" }), { blocked: true, note: "No glass" });
    const leave = await fitter.post("/leave", {
      from: "2027-01-08",
      to: "2027-01-08",
      type: "casual",
      reason: "Moving",
    });
    await owner.patch(`/leave/${leave.id}`, { status: "approved" });
    expect((await owner.get("/workload?day=2027-01-08")).items).toMatchObject([
      {
        name: "Finn",
        open: 2,
        overdue: 1,
        blocked: 1,
        onLeave: true,
        dueThatDay: [{ title: "Make" }],
        lastUpdate: { note: "No glass" },
      },
      { name: "Olive", open: 0, onLeave: false, lastUpdate: null },
    ]);
    for (const [leaveUntil, onLeave] of [
      ["2027-01-07", false],
      ["2027-01-12", true],
    ])
      expect((await owner.get(`/workload?leaveUntil=${leaveUntil}`)).items[0].onLeave).toBe(onLeave);
  });
});
