import fc from "fast-check";
import { expect, it } from "vitest";
import { aWorkshopWithFitter } from "./support/attendance";

it("gives the same days whatever the size of a page, across weeks without any", async () => {
  const { owner, hire, setTime } = await aWorkshopWithFitter();
  await owner.patch("/settings", { daysOff: [2, 3, 4, 5, 6, 7] });
  setTime("2027-01-20T08:00:00Z");
  await (await hire("Zoë")).post("/attendance", { action: "check_in" });
  setTime("2027-02-20T08:00:00Z");
  const range = "/attendance?from=2026-12-01&to=2027-03-31";
  const { items: whole } = await owner.get(`${range}&limit=200`);
  expect(whole).toHaveLength(6 + 4 + 1);
  for (const limit of [1, 2, 3, 7]) {
    const paged = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await owner.get(`${range}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(whole);
  }
  expect((await owner.get(`${range}&q=zoe`)).items).toEqual(
    whole.filter(({ userName }) => userName === "Zoë"),
  );
});

it("counts on Home what today's grid shows, after any check-ins, leave and corrections", async () => {
  const { owner, hire } = await aWorkshopWithFitter({ now: "2027-01-06T09:30:00Z" });
  const day = "2027-01-06";
  const event = fc.constantFrom("check_in", "leave", "cancel", "present", "absent", "on_leave");
  let hired = 1;
  const property = fc.asyncProperty(fc.uniqueArray(event, { maxLength: 4 }), async (events) => {
    const person = await hire(`Fitter ${++hired}`);
    const { id } = await person.post("/leave", { from: day, to: day, type: "sick", reason: "Flu" });
    for (const what of events) {
      if (what === "check_in") await person.post("/attendance", { action: what });
      else if (what === "leave") await owner.send("PATCH", `/leave/${id}`, { status: "approved" });
      else if (what === "cancel") await owner.post(`/leave/${id}/cancel`);
      else await owner.patch(`/attendance/${person.id}_${day}`, { status: what, editReason: "Mistake" });
    }
    const { items } = await owner.get(`/attendance?from=${day}&to=${day}`);
    const count = (...statuses) => items.filter(({ status }) => statuses.includes(status)).length;
    expect((await owner.get("/home")).attendance).toEqual({
      employees: hired,
      present: count("present", "late"),
      late: count("late"),
      onLeave: count("on_leave"),
    });
  });
  await fc.assert(property, { seed: 3, numRuns: 20, endOnFailure: true });
});
