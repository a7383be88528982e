import { describe, expect, it } from "vitest";
import { aWorkshopWithFitter } from "./support/attendance";

describe("checking in", () => {
  it("check 9: 09:20 is late for 09:00, and a second check-in is refused", async () => {
    const { owner, checkIn, grid } = await aWorkshopWithFitter({ now: "2027-01-06T09:20:00Z" });
    await owner.patch("/settings", { workStart: "09:00" });
    expect(await checkIn()).toMatchObject({ status: 201, body: { status: "late", recordedOffline: false } });
    expect(await checkIn()).toBeRefused("You already checked in that day, at 09:20.");
    await owner.patch("/settings", { workStart: "10:00" });
    expect(await grid("2027-01-06")).toEqual({ "2027-01-06": "late" });
  });

  it.each([
    ["UTC", "2027-01-06T09:15:59Z", "2027-01-06", "present"],
    ["UTC", "2027-01-06T09:16:00Z", "2027-01-06", "late"],
    ["Europe/Zurich", "2027-01-02T23:25:00Z", "2027-01-03", "present"],
    ["Asia/Kolkata", "2027-01-06T03:50:00Z", "2027-01-06", "late"],
    ["Europe/Zurich", "2027-03-27T07:20:00Z", "2027-03-27", "present"],
    ["Europe/Zurich", "2027-03-28T07:20:00Z", "2027-03-28", "late"],
  ])("in %s at %s is filed under %s as %s", async (timeZone, now, date, status) => {
    const { checkIn } = await aWorkshopWithFitter({ timeZone, now });
    expect((await checkIn()).body).toMatchObject({ date, status });
  });

  it("keeps the phone's time when it arrives the next day", async () => {
    const { checkIn, grid, setTime } = await aWorkshopWithFitter();
    setTime("2027-01-07T12:00:00Z");
    expect(await grid("2027-01-06")).toEqual({ "2027-01-06": "absent" });
    expect((await checkIn("2027-01-06T09:55:00+01:00")).body).toMatchObject({
      checkIn: "2027-01-06T08:55:00.000Z",
      recordedOffline: true,
    });
    expect(await grid("2027-01-06")).toEqual({ "2027-01-06": "present" });
  });

  it("takes a future time as now, one before joining, and none over 30 days old", async () => {
    const { checkIn } = await aWorkshopWithFitter();
    expect((await checkIn("2027-02-01T08:00:00Z")).body.checkIn).toBe("2027-01-06T08:00:00.000Z");
    expect((await checkIn("2026-12-20T08:00:00Z")).status).toBe(201);
    expect(await checkIn("2026-12-01T08:00:00Z")).toBeRefused(/over 30 days/, 400);
  });
});

describe("checking out", () => {
  it("closes the latest check-in after the time zone was set back a day", async () => {
    const workshop = await aWorkshopWithFitter({ now: "2027-01-07T00:30:00Z" });
    const { owner, finn, checkIn, checkOut, setTime } = workshop;
    await checkIn("2027-01-07T00:10:00Z");
    await checkOut();
    await owner.patch("/settings", { timeZone: "America/Los_Angeles" });
    setTime("2027-01-07T02:00:00Z");
    await checkIn("2027-01-07T01:00:00Z");
    expect((await finn.get("/attendance/today")).open).toMatchObject({ date: "2027-01-06" });
    expect(await checkOut()).toMatchObject({ status: 200, body: { date: "2027-01-06" } });
  });

  it("comes after the check-in, once, across midnight too", async () => {
    const { finn, checkIn, checkOut, setTime } = await aWorkshopWithFitter({ now: "2027-01-06T22:00:00Z" });
    expect(await checkOut()).toBeRefused(/after check-in/);
    await checkIn();
    setTime("2027-01-07T05:00:00Z");
    expect(await finn.get("/attendance/today")).toMatchObject({ today: null, open: { date: "2027-01-06" } });
    expect(await checkOut("2027-01-06T21:00:00Z")).toBeRefused(/after check-in/);
    expect(await checkOut()).toMatchObject({
      status: 200,
      body: { date: "2027-01-06", checkOut: "2027-01-07T05:00:00.000Z" },
    });
    expect(await checkOut()).toBeRefused(/already checked out/);
  });

  it("when forgotten, lapses and does not block the next day", async () => {
    const { checkIn, checkOut, setTime } = await aWorkshopWithFitter();
    await checkIn();
    setTime("2027-01-07T08:30:00Z");
    expect((await checkOut()).status).toBe(409);
    expect((await checkIn()).status).toBe(201);
  });
});

describe("absence", () => {
  it("starts at midnight in the business's zone, and never before joining", async () => {
    const { grid, setTime } = await aWorkshopWithFitter({
      timeZone: "Europe/Zurich",
      now: "2027-01-31T08:00:00Z",
    });
    setTime("2027-01-31T22:59:00Z");
    expect(await grid("2027-01-29", "2027-02-02")).toEqual({});
    setTime("2027-01-31T23:00:00Z");
    expect(await grid("2027-01-29", "2027-02-02")).toEqual({ "2027-01-31": "absent" });
  });

  it("skips days off", async () => {
    const { owner, grid, setTime } = await aWorkshopWithFitter();
    await owner.patch("/settings", { daysOff: [7] });
    setTime("2027-01-12T08:00:00Z");
    expect(await grid("2027-01-10", "2027-01-12")).toEqual({ "2027-01-11": "absent" });
  });

  it("skips the days spent deactivated", async () => {
    const { owner, finn, grid, setTime } = await aWorkshopWithFitter();
    setTime("2027-01-07T08:00:00Z");
    await owner.patch(`/team/${finn.id}`, { active: false });
    setTime("2027-01-10T08:00:00Z");
    await owner.patch(`/team/${finn.id}`, { active: true });
    setTime("2027-01-11T08:00:00Z");
    expect(await grid("2027-01-01", "2027-01-11")).toEqual({
      "2027-01-06": "absent",
      "2027-01-10": "absent",
    });
  });
});

describe("a correction", () => {
  it("needs a reason, names its author, and wins over a later check-in", async () => {
    const { owner, finn, checkIn, setTime } = await aWorkshopWithFitter();
    setTime("2027-01-07T08:00:00Z");
    const path = `/attendance/${(await owner.get("/attendance")).items[0].id}`;
    expect((await owner.send("PATCH", path, { status: "present" })).body.fields).toEqual({
      editReason: "Reason is required.",
    });
    const correction = { status: "present", editReason: "On site" };
    expect((await finn.send("PATCH", path, correction)).status).toBe(403);
    await owner.patch(path, correction);
    await checkIn("2027-01-06T11:00:00Z");
    expect(await finn.get(path)).toMatchObject({ ...correction, editedBy: owner.id, editedByName: "Olive" });
  });

  it("keeps times in order and on their day", async () => {
    const { owner, checkIn } = await aWorkshopWithFitter();
    const { id } = (await checkIn()).body;
    const correct = (times) => owner.send("PATCH", `/attendance/${id}`, { editReason: "Typo", ...times });
    expect(await correct({ checkOut: "2027-01-06T07:00:00Z" })).toBeRefused(/after check-in/);
    expect(await correct({ checkIn: "2027-01-05T07:00:00Z" })).toBeRefused(/on 2027-01-06/, 400);
    expect((await correct({ checkIn: "2027-01-06T10:00:00Z" })).body.status).toBe("late");
  });
});

describe("the list", () => {
  it("shows an employee only their own days, and another business none", async () => {
    const { finn, hire, checkIn, addWorkshop } = await aWorkshopWithFitter();
    const { id } = (await checkIn()).body;
    for (const other of [await hire("Gus"), (await addWorkshop()).owner]) {
      expect((await other.get("/attendance")).items).toEqual([]);
      expect((await other.get(`/attendance?userId=${finn.id}`)).items).toEqual([]);
      expect((await other.send("GET", `/attendance/${id}`)).status).toBe(404);
    }
  });

  it("pages without gaps, over at most 366 days", async () => {
    const { owner, hire, setTime } = await aWorkshopWithFitter();
    await hire("Gus");
    setTime("2027-01-08T08:00:00Z");
    const first = await owner.get("/attendance?limit=3");
    const second = await owner.get(`/attendance?limit=3&cursor=${first.nextCursor}`);
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(4);
    expect(second).toMatchObject({ items: [{ date: "2027-01-06" }], nextCursor: null });
    expect(await owner.send("GET", "/attendance?from=2026-01-01&to=2027-01-02")).toBeRefused(/366/, 400);
  });
});

it("gives the owner's Home today's counts and the pending leave", async () => {
  const { owner, hire, checkIn } = await aWorkshopWithFitter({ now: "2027-01-06T10:00:00Z" });
  const request = { from: "2027-01-06", to: "2027-01-06", type: "sick", reason: "Flu" };
  await checkIn();
  await (await hire("Gus")).post("/leave", request);
  const { id } = await (await hire("Hal")).post("/leave", request);
  await owner.patch(`/leave/${id}`, { status: "approved" });
  expect(await owner.get("/home")).toMatchObject({
    attendance: { employees: 3, present: 1, late: 1, onLeave: 1 },
    pendingLeave: 1,
  });
});
