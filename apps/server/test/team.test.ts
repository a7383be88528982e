import { describe, expect, it, vi } from "vitest";
import { listenAs } from "./support/live";
import { aProject, finishTask } from "./support/projects";
import { aWorkshop, PASSWORD } from "./support/server";

describe("the team", () => {
  it("is listed, searched and paged for its owner only", async () => {
    const { owner, hire, addWorkshop } = await aWorkshop();
    const zoe = await hire("Zoë");
    const first = await owner.get("/team?limit=1");
    expect(first.items).toMatchObject([{ name: "Olive", role: "owner", openTasks: 0 }]);
    expect(first.items[0]).not.toHaveProperty("passwordHash");
    expect(await owner.get(`/team?cursor=${first.nextCursor}`)).toMatchObject({
      items: [{ id: zoe.id }],
      nextCursor: null,
    });
    expect((await owner.get("/team?q=ZOE")).items).toMatchObject([{ id: zoe.id }]);
    expect((await zoe.send("GET", "/team")).status).toBe(403);
    expect((await zoe.send("PATCH", `/team/${zoe.id}`, { role: "owner" })).status).toBe(403);
    const other = await addWorkshop();
    expect((await other.owner.send("PATCH", `/team/${zoe.id}`, { active: false })).status).toBe(404);
  });

  it("changes rights at once, and tells the person's open screens", async () => {
    const { app, owner, hire } = await aWorkshop();
    const finn = await hire("Finn");
    await owner.patch(`/team/${finn.id}`, { canSell: true });
    expect(await finn.get("/auth/me")).toMatchObject({ canSell: true, role: "employee" });
    const heard = await listenAs(app, finn);
    await owner.patch(`/team/${finn.id}`, { active: false });
    await vi.waitFor(() => expect(heard.closedWith).toBe(4401));
  });

  it("shuts out a deactivated person and ends the invite code, until reactivated", async () => {
    const { owner, hire, nobody } = await aWorkshop();
    const finn = await hire("Finn");
    await owner.patch(`/team/${finn.id}`, { active: false });
    expect(await finn.send("GET", "/auth/me")).toMatchObject({ status: 403, body: { code: "deactivated" } });
    expect((await owner.get("/settings")).inviteCode).toBeNull();
    await owner.patch(`/team/${finn.id}`, { active: true });
    expect((await nobody.post("/auth/login", { email: finn.email, password: PASSWORD })).user.active).toBe(
      true,
    );
  });

  it("keeps one active owner, and takes a former owner's alerts back", async () => {
    const { owner, hire } = await aWorkshop();
    const finn = await hire("Finn");
    for (const change of [{ role: "employee" }, { active: false }]) {
      expect(await owner.send("PATCH", `/team/${owner.id}`, change)).toBeRefused(/one active owner/);
    }
    await owner.patch(`/team/${finn.id}`, { role: "owner" });
    expect((await owner.get("/alerts")).items).toHaveLength(1);
    await finn.patch(`/team/${owner.id}`, { role: "employee" });
    expect((await owner.get("/alerts")).items).toEqual([]);
  });

  it("ends the old invite code when a new one is made", async () => {
    const { owner, nobody } = await aWorkshop();
    const old = (await owner.get("/settings")).inviteCode;
    const { inviteCode, expiresAt } = await owner.post("/team");
    expect(expiresAt).toBe("2027-01-13T08:00:00.000Z");
    const join = (code) =>
      nobody.send("POST", "/auth/signup", { email: "new@example.com", password: PASSWORD, inviteCode: code });
    expect((await join(old)).status).toBe(404);
    expect((await join(inviteCode)).status).toBe(201);
  });

  it("gives a one-time reset code for an employee, never for an owner", async () => {
    const { owner, hire, nobody } = await aWorkshop();
    const finn = await hire("Finn");
    const { code } = await owner.post(`/team/${finn.id}/reset-code`);
    const reset = () =>
      nobody.send("POST", "/auth/reset", { email: finn.email, code, newPassword: "a new password" });
    expect((await reset()).status).toBe(200);
    expect((await reset()).status).toBe(401);
    expect(await owner.send("POST", `/team/${owner.id}/reset-code`)).toBeRefused(/active employees/);
  });
});

it("counts as open only unfinished tasks of live projects", async () => {
  const { owner } = await aWorkshop();
  const live = await aProject(owner, { tasks: [{}, {}, {}] });
  await finishTask(owner, live.tasks[0]);
  await owner.patch(`/tasks/${live.tasks[1].id}`, { archived: true });
  await owner.patch(`/projects/${(await aProject(owner)).id}`, { status: "cancelled" });
  expect((await owner.get(`/team/${owner.id}`)).openTasks).toBe(1);
});
