import fc from "fast-check";
import { expect, it } from "vitest";
import { addDays, eachDay, isoWeekday } from "../common";
import { addWorkingDays, followStart } from "./planning";

const day = fc.nat(800).map((count) => addDays("2027-01-01", count));
const daysOff = fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength: 6 });
const count = fc.integer({ min: 1, max: 40 });

it("lands on a working day, the given number of them later", () => {
  const property = fc.property(day, count, daysOff, (start, days, off) => {
    const due = addWorkingDays(start, days, off);
    const worked = eachDay(addDays(start, 1), due).filter((each) => !off.includes(isoWeekday(each)));
    expect(worked).toHaveLength(days);
    expect(worked.at(-1)).toBe(due);
  });
  fc.assert(property, { seed: 1 });
});

it("moves a due date as if the plan had been made on the new start date", () => {
  const property = fc.property(day, day, count, daysOff, (from, to, days, off) => {
    expect(followStart(addWorkingDays(from, days, off), from, to, off)).toBe(addWorkingDays(to, days, off));
  });
  fc.assert(property, { seed: 1 });
});
