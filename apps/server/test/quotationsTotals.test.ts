import { expect, it } from "vitest";
import { aClient, aDraft, DOOR } from "./support/quotations";
import { aWorkshop } from "./support/server";

const line = (qty, unitPrice, discountPct = 0) => ({ ...DOOR, qty, unitPrice, discountPct });

it.each([
  [[line(2, 150, 10)], 18, [270], { subtotal: 270, taxTotal: 48.6, total: 318.6 }],
  [[line(2.25, 64.22, 100), line(2.25, 64.22)], 0, [0, 144.5], { total: 144.5 }],
  [[line(1, 55.55), line(1, 11.11)], 23, [55.55, 11.11], { taxTotal: 15.33, total: 81.99 }],
  [[line(1, 20.15, 50), line(1, 10.75, 6)], 0, [10.08, 10.11], { total: 20.19 }],
  [[{ ...DOOR, widthMm: 1200, heightMm: 1500 }], 18, [300], { total: 354 }],
  [[line(1000, 999999999.9999)], 0, [999999999999.9], { total: 999999999999.9 }],
])("works out totals exactly, case %#", async (lines, taxPct, lineTotals, totals) => {
  const { owner } = await aWorkshop();
  const draft = await aDraft(owner, { lines, taxPct, total: 1 });
  expect(draft).toMatchObject({ ...totals, lines });
  expect(draft.lines.map(({ lineTotal }) => lineTotal)).toEqual(lineTotals);
});

it("names the field and the cause of bad input, and stores nothing", async () => {
  const { owner } = await aWorkshop();
  const { id: clientId } = await aClient(owner);
  const save = (lines) => owner.send("POST", "/quotations", { clientId, lines });
  for (const [name, value, message] of [
    ["qty", 0, "Quantity must be more than 0."],
    ["qty", 1.0001, "Quantity can have at most 3 decimals."],
    ["unitPrice", -1, "Unit price cannot be negative."],
    ["discountPct", 101, "Discount can be at most 100."],
    ["widthMm", 0, "Width must be at least 1."],
    ["heightMm", 10_001, "Height can be at most 10,000."],
    ["description", "", "Description is required."],
  ]) {
    const { status, body } = await save([DOOR, { ...DOOR, [name]: value }]);
    expect([status, body.fields]).toEqual([400, { [`lines.1.${name}`]: message }]);
  }
  expect(await save([line(1e6, 1e9)])).toBeRefused(/Total can be at most/, 400);
  expect(await save(Array(501).fill(DOOR))).toBeRefused(/at most 500/, 400);
  expect(await save(Array(2).fill({ ...DOOR, id: "a" }))).toBeRefused(/another line/, 400);
  expect(await save([{ ...DOOR, itemId: "unknown" }])).toBeRefused(/stock item/, 404);
  expect((await owner.get("/quotations")).items).toEqual([]);
  expect((await save(Array(500).fill(DOOR))).body.subtotal).toBe(150_000);
});

it("starts with the business's tax and 30 days in its zone, and follows edits", async () => {
  const { owner } = await aWorkshop({ timeZone: "Europe/Zurich", now: "2027-01-02T23:25:00Z" });
  await owner.patch("/settings", { defaultTaxPct: 8.1 });
  const draft = await aDraft(owner);
  expect(draft).toMatchObject({ taxPct: 8.1, total: 324.3, validUntil: "2027-02-02", number: null });
  expect(await owner.patch(`/quotations/${draft.id}`, { taxPct: 0 })).toMatchObject({
    total: 300,
    lines: draft.lines,
  });
});
