import { describe, expect, it } from "vitest";
import { aWorkshopWithFitter } from "./support/attendance";

const days = (from, to = from) => ({ from, to, type: "casual", reason: "Family visit" });

describe("leave", () => {
  it("check 10: two approved days show on_leave, and both sides are told", async () => {
    const { owner, finn, grid } = await aWorkshopWithFitter();
    const { id } = await finn.post("/leave", days("2027-01-07", "2027-01-08"));
    expect(await grid("2027-01-06", "2027-01-09")).toEqual({});
    expect((await owner.get("/alerts?kind=leave_requested")).items).toMatchObject([{ refId: id }]);
    await owner.patch(`/leave/${id}`, { status: "approved" });
    expect(await grid("2027-01-06", "2027-01-09")).toEqual({
      "2027-01-07": "on_leave",
      "2027-01-08": "on_leave",
    });
    expect((await finn.get("/alerts")).items).toMatchObject([
      { kind: "leave_decided", subject: "7 Jan 2027 – 8 Jan 2027", detail: "approved" },
    ]);
  });

  it("refuses an overlap with pending or approved leave only, and is decided once", async () => {
    const { owner, finn } = await aWorkshopWithFitter();
    const { id } = await finn.post("/leave", days("2027-01-07", "2027-01-08"));
    expect(await finn.send("POST", "/leave", days("2027-01-08", "2027-01-10"))).toBeRefused(/overlap/);
    await owner.patch(`/leave/${id}`, { status: "rejected" });
    expect(await owner.send("PATCH", `/leave/${id}`, { status: "approved" })).toBeRefused(/already rejected/);
    await finn.post("/leave", days("2027-01-08", "2027-01-10"));
    expect(await owner.get("/leave?status=pending")).toMatchObject({
      items: [{ userName: "Finn", from: "2027-01-08" }],
      counts: { pending: 1, rejected: 1, approved: 0 },
    });
  });

  it("refuses dates out of order or over 366 days", async () => {
    const { finn } = await aWorkshopWithFitter();
    expect(await finn.send("POST", "/leave", days("2027-01-08", "2027-01-07"))).toBeRefused(
      /before the first/,
      400,
    );
    expect(await finn.send("POST", "/leave", days("2027-01-01", "2028-01-02"))).toBeRefused(/366/, 400);
  });

  it("keeps recorded times, gives way to a later check-in, and is lifted by cancelling", async () => {
    const { owner, finn, checkIn, grid, setTime } = await aWorkshopWithFitter();
    const day = (await checkIn()).body;
    const { id } = await finn.post("/leave", days("2027-01-06", "2027-01-08"));
    await owner.patch(`/leave/${id}`, { status: "approved" });
    expect(await owner.get(`/attendance/${day.id}`)).toMatchObject({
      status: "on_leave",
      checkIn: day.checkIn,
    });
    setTime("2027-01-07T10:00:00Z");
    expect((await checkIn()).body.status).toBe("late");
    expect(await finn.send("POST", `/leave/${id}/cancel`)).toBeRefused(/Only the owner/);
    await owner.post(`/leave/${id}/cancel`);
    expect(await grid("2027-01-06", "2027-01-08")).toEqual({ "2027-01-06": "present", "2027-01-07": "late" });
  });

  it("belongs to its author, who can cancel it but not approve it", async () => {
    const { owner, finn, hire } = await aWorkshopWithFitter();
    const gus = await hire("Gus");
    const { id } = await finn.post("/leave", days("2027-01-07"));
    expect((await gus.get("/leave")).items).toEqual([]);
    expect((await gus.send("POST", `/leave/${id}/cancel`)).status).toBe(404);
    expect((await finn.send("PATCH", `/leave/${id}`, { status: "approved" })).status).toBe(403);
    expect((await finn.post(`/leave/${id}/cancel`)).status).toBe("cancelled");
    await owner.patch(`/leave/${id}`, { archived: true });
    expect((await owner.get("/leave")).items).toEqual([]);
    expect((await owner.get("/leave?archived=true")).items).toMatchObject([{ id }]);
  });
});

it("finds leave by the person's name", async () => {
  const { owner, hire } = await aWorkshopWithFitter();
  const request = { from: "2027-01-07", to: "2027-01-07", type: "sick", reason: "Flu" };
  for (const name of ["Zoë", "Ben"]) await (await hire(name)).post("/leave", request);
  expect(await owner.get("/leave?q=ZOE")).toMatchObject({
    items: [{ userName: "Zoë" }],
    counts: { pending: 1 },
  });
  expect((await owner.get("/leave?q=nobody")).items).toEqual([]);
});
