import fc from "fast-check";
import { expect, it } from "vitest";
import { groupOf, meanProgress, progressBeforeDone, openingName } from "./rules";

it("gives a project 100 only when every task is done", () => {
  const progress = fc.oneof(fc.constant(100), fc.integer({ min: 0, max: 100 }));
  fc.assert(
    fc.property(fc.array(progress, { minLength: 1 }), (all) => {
      expect(meanProgress(all) === 100).toBe(all.every((one) => one === 100));
      expect(meanProgress(all)).toBe(
        Number(all.reduce((sum, one) => sum + BigInt(one), 0n) / BigInt(all.length)),
      );
    }),
    { seed: 1 },
  );
});

it.each([
  ["todo", "2027-01-05", "overdue"],
  ["in_progress", "2027-01-06", "today"],
  ["todo", "2027-01-07", "upcoming"],
  ["done", "2027-01-05", "done"],
] as const)("groups a %s task due %s as %s", (status, dueDate, group) => {
  expect(groupOf({ status, dueDate }, "2027-01-06")).toBe(group);
});

it("undoes Mark Done to where the task stood, past notes, repeats and unapplied updates", () => {
  const updates = [
    { applied: true, progress: null, previousProgress: 100 },
    { applied: true, progress: 100, previousProgress: 100 },
    { applied: false, progress: 100, previousProgress: 20 },
    { applied: true, progress: 100, previousProgress: 60 },
  ];
  expect(progressBeforeDone(updates)).toBe(60);
});

it("tells openings of one description apart", () => {
  const lines = [
    ["Door", 900],
    ["Window", 600],
    ["Window", 1200],
    ["Window", 1200],
  ].map(([description, widthMm], id) => ({ id: `${id}`, description, qty: 1, widthMm, heightMm: 1050 }));
  expect(lines.map((line) => openingName(line, lines))).toEqual([
    "Door",
    "Window (600 × 1050)",
    "Window (2)",
    "Window (3)",
  ]);
});
