import { describe, expect, it } from "vitest";
import { aWorkshop } from "./support/server";
import { aJob, report } from "./support/tasks";

async function setUp() {
  const workshop = await aWorkshop();
  const job = await aJob(workshop);
  const task = await job.assign();
  const alerts = async (kind) => (await workshop.owner.get(`/alerts?kind=${kind}`)).items;
  return { ...workshop, ...job, task, alerts, taskNow: () => workshop.owner.get(`/tasks/${task.id}`) };
}

describe("project progress", () => {
  it("completes with its only task at 100, and is active again at 50", async () => {
    const { owner, fitter, task, project, projectNow, taskNow, alerts } = await setUp();
    await report(fitter, task, { progress: 100 });
    expect(await projectNow()).toMatchObject({ status: "completed", progress: 100 });
    expect(await alerts("project_completed")).toHaveLength(1);
    await owner.post(`/projects/${project.id}/settle`, { moves: [] });
    await report(fitter, task, { progress: 50 });
    expect(await projectNow()).toMatchObject({ status: "active", progress: 50, settled: false });
    expect((await taskNow()).status).toBe("in_progress");
    expect((await owner.get(`/task-updates?projectId=${project.id}`)).items).toMatchObject([
      { userName: "Finn", previousProgress: 100, progress: 50 },
      { previousProgress: 0, progress: 100 },
    ]);
  });

  it("is the mean rounded down, and follows added and archived tasks", async () => {
    const { owner, fitter, task, assign, projectNow } = await setUp();
    await report(fitter, task, { progress: 100 });
    const extra = await assign();
    await report(fitter, extra, { progress: 99 });
    expect(await projectNow()).toMatchObject({ status: "active", progress: 99 });
    await owner.patch(`/tasks/${extra.id}`, { archived: true });
    expect(await projectNow()).toMatchObject({ status: "completed", progress: 100 });
    await owner.patch(`/tasks/${task.id}`, { archived: true });
    expect(await projectNow()).toMatchObject({ status: "active", progress: 0 });
  });

  it("leaves a reopened project open after a note, a repeated 100 or an edit", async () => {
    const { owner, fitter, task, project, projectNow } = await setUp();
    await report(fitter, task, { progress: 100 });
    await owner.patch(`/projects/${project.id}`, { status: "active" });
    await report(fitter, task, { note: "Swept up" });
    await report(fitter, task, { progress: 100 });
    await owner.patch(`/tasks/${task.id}`, { dueDate: "2027-02-01" });
    expect((await projectNow()).status).toBe("active");
  });
});

describe("updates that are kept but not applied", () => {
  it("yields to someone else's later progress, but not to the author's own", async () => {
    const { owner, fitter, task, taskNow } = await setUp();
    await report(fitter, task, { progress: 20 });
    expect((await report(fitter, task, { progress: 30, at: "2027-01-06T06:00:00Z" })).applied).toBe(true);
    await report(owner, task, { progress: 80 });
    expect(await report(fitter, task, { progress: 40, at: "2027-01-06T07:00:00Z" })).toMatchObject({
      applied: false,
      unappliedReason: "superseded",
    });
    expect(await taskNow()).toMatchObject({ progress: 80, updates: { length: 4 } });
  });

  it("stores a time in the future as the time of arrival", async () => {
    const { fitter, task } = await setUp();
    const update = await report(fitter, task, { progress: 10, at: "2030-01-01T00:00:00Z" });
    expect(update.at).toBe(update.receivedAt);
  });

  it.each(["reassigned", "archived", "cancelled"])("changes nothing once the task is %s", async (reason) => {
    const { owner, fitter, task, project, taskNow } = await setUp();
    if (reason === "cancelled") await owner.patch(`/projects/${project.id}`, { status: "cancelled" });
    else
      await owner.patch(
        `/tasks/${task.id}`,
        reason === "archived" ? { archived: true } : { assigneeId: owner.id },
      );
    expect(await report(fitter, task, { progress: 100 })).toMatchObject({
      applied: false,
      unappliedReason: reason,
    });
    expect(await taskNow()).toMatchObject({ progress: 0, updates: [{ progress: 100 }] });
    expect((await fitter.get("/tasks")).items).toEqual([]);
  });
});

describe("blocked tasks", () => {
  it("needs a reason and alerts the owner once", async () => {
    const { fitter, task, taskNow, alerts } = await setUp();
    expect(await fitter.send("POST", "/task-updates", { taskId: task.id, blocked: true })).toBeRefused(
      /why/,
      400,
    );
    await report(fitter, task, { blocked: true, note: "No glass" });
    await report(fitter, task, { progress: 10, note: "Frames are in" });
    expect(await taskNow()).toMatchObject({ blocked: true, blockedNote: "No glass", status: "in_progress" });
    expect(await alerts("task_blocked")).toMatchObject([{ refId: task.id, detail: "No glass" }]);
  });

  it.each([
    ["owner", { blocked: false }],
    ["fitter", { blocked: false }],
    ["fitter", { progress: 100 }],
  ])("is cleared by the %s with %o", async (who, fields) => {
    const job = await setUp();
    await report(job.fitter, job.task, { blocked: true, note: "No glass" });
    await report(job[who], job.task, fields);
    expect(await job.taskNow()).toMatchObject({ blocked: false, blockedNote: "" });
  });
});

describe("measured sizes", () => {
  it("reach every task, keep the latest, and alert the owner when they differ", async () => {
    const { fitter, task, assign, lineIds, alerts } = await setUp();
    const measure = (widthMm, at?) =>
      report(fitter, task, { at, measured: [{ lineId: lineIds[0], widthMm, heightMm: 1500 }] });
    await measure(1200);
    expect(await alerts("size_differs")).toEqual([]);
    await measure(1190);
    await measure(1100, "2027-01-05T08:00:00Z");
    expect(await alerts("size_differs")).toMatchObject([
      { detail: "Kitchen window: 1190 × 1500 mm, quoted 1200 × 1500" },
    ]);
    expect((await fitter.get(`/tasks/${(await assign()).id}`)).lines).toMatchObject([
      { widthMm: 1200, measured: { widthMm: 1190, heightMm: 1500 } },
      { measured: null },
    ]);
  });

  it("refuses an impossible size or another task's line, and keeps nothing of that update", async () => {
    const { fitter, assign, lineIds } = await setUp();
    const task = await assign({ lineIds: [lineIds[0]] });
    const measure = (lineId, widthMm) =>
      report(fitter, task, { progress: 50, measured: [{ lineId, widthMm, heightMm: 900 }] });
    await expect(measure(lineIds[0], 10_001)).rejects.toThrow(/400.*Width can be at most/);
    await expect(measure(lineIds[1], 900)).rejects.toThrow(/404/);
    expect(await fitter.get(`/tasks/${task.id}`)).toMatchObject({ progress: 0, updates: [] });
  });
});
