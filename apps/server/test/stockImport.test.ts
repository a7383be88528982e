import { zipSync } from "fflate";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { aWorkshop } from "./support/server";
import { anItem, levelsOf, lowStockAlerts } from "./support/stock";
import { aWorkbook, importList, sendList } from "./support/stockImport";

const itemsOf = async (owner) => (await owner.get("/stock-items?limit=200")).items;
const movesOf = async (owner, item) => (await owner.get(`/stock-moves?itemId=${item.id}`)).items;

describe("importing", () => {
  it("previews, stores, and doubles nothing the second time", async () => {
    const { owner } = await aWorkshop();
    const file = "name;sku;qty;cost\nOak door;007;2;5323,54\nHinge;;0;1";
    expect(await importList(owner, file, { dryRun: true })).toMatchObject({ created: 2, stored: false });
    expect(await itemsOf(owner)).toEqual([]);

    expect(await importList(owner, file)).toMatchObject({ created: 2, problems: [], stored: true });
    const again = await importList(owner, file, { setQuantities: true });
    expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    const [hinge, door] = await itemsOf(owner);
    expect(door).toMatchObject({ sku: "007", qty: 2, cost: 5323.54, category: "other", unit: "pcs" });
    expect(await movesOf(owner, door)).toMatchObject([{ type: "in", qtyAfter: 2, opening: true }]);
    expect(hinge.low).toBe(true);
    expect(await lowStockAlerts(owner)).toEqual([]);
  });

  it("stores nothing when one row has a problem", async () => {
    const { owner } = await aWorkshop();
    const item = await anItem(owner, { cost: 1 });
    const file = aWorkbook({
      Stock: [
        ["Name", "Cost"],
        ["Oak door", 2],
        ["Hinge", 3],
        ["Bolt", "ask"],
      ],
    });
    expect(await importList(owner, file)).toMatchObject({
      stored: false,
      created: 0,
      updated: 0,
      problems: [{ row: 4, message: 'Cost "ask" is not a number.' }],
    });
    expect(await itemsOf(owner)).toMatchObject([{ id: item.id, cost: 1 }]);
  });

  it("sets quantities only when asked, as a count, with one alert per crossing", async () => {
    const { owner } = await aWorkshop();
    const door = await anItem(owner, { sku: "D1", qty: 12, reorderLevel: 10, price: 300 });
    const hinge = await anItem(owner, { name: "Hinge", qty: 5 });
    const file = "SKU,Name,Qty,Min,Price\nd1,Oak door 900,9,,\nH1,HINGE,5,5,";
    expect(await importList(owner, file)).toMatchObject({ updated: 2, otherQuantities: 1 });
    expect(await levelsOf(owner, door)).toMatchObject({
      name: "Oak door 900",
      sku: "D1",
      qty: 12,
      price: 300,
    });
    expect(await levelsOf(owner, hinge)).toMatchObject({ name: "Hinge", sku: "H1", low: true });

    expect(await importList(owner, file, { setQuantities: true })).toMatchObject({
      updated: 1,
      unchanged: 1,
    });
    expect((await levelsOf(owner, door)).qty).toBe(9);
    expect(await movesOf(owner, door)).toMatchObject([
      { type: "adjust", difference: -3 },
      { difference: 12 },
    ]);
    expect((await lowStockAlerts(owner)).map(({ refId }) => refId)).toEqual([door.id, hinge.id]);
  });

  it("asks about a bare list, names its repeats, and merges them on request", async () => {
    const { owner } = await aWorkshop();
    const file = "Seal 8 mm\nSeal 10 mm\nseal 8 mm";
    expect((await importList(owner, file)).problems).toMatchObject([
      { row: 1, settledBy: "mapping" },
      { row: 3, message: '"seal 8 mm" repeats row 1.' },
    ]);
    const answer = await importList(owner, file, { mapping: { name: "Column A" }, mergeRepeats: true });
    expect(answer).toMatchObject({
      created: 2,
      notes: [{ row: 3, message: 'Merged with row 1: "seal 8 mm".' }],
    });
  });

  it("creates each item once when the same file arrives twice at once, in its own business only", async () => {
    const { owner, addWorkshop } = await aWorkshop();
    const neighbour = (await addWorkshop()).owner;
    const theirs = await anItem(neighbour, { name: "Part 1", sku: "P1", qty: 7 });
    const rows = Array.from({ length: 450 }, (_, at) => `Part ${at},P${at},1`);
    const file = ["Name,SKU,Qty", ...rows].join("\n");
    const answers = await Promise.all([1, 2].map(() => importList(owner, file, { setQuantities: true })));
    expect(answers.map(({ created }) => created).sort()).toEqual([0, 450]);
    expect((await owner.get("/stock-items")).counts.all).toBe(450);
    expect((await levelsOf(neighbour, theirs)).qty).toBe(7);
  });

  it("refuses what is past a limit, or is no file", async () => {
    const { owner } = await aWorkshop();
    const bomb = zipSync({ "xl/workbook.xml": new Uint8Array(101 * 2 ** 20) }, { level: 1 });
    expect(await sendList(owner, bomb)).toBeRefused(/more than 100 MB/, 413);
    expect(await sendList(owner, "x".repeat(10 * 2 ** 20 + 1))).toBeRefused(/10 MB/, 413);
    expect(await sendList(owner, `Name\n${"Hinge\n".repeat(20_001)}`)).toBeRefused(/20,000 rows/, 400);
    expect(await sendList(owner, "\n")).toBeRefused("The file is empty.", 400);
    expect(await sendList(owner, "Name", { mapping: { colour: "A" } })).toBeRefused(/^Mapping must/, 400);
    expect(await owner.send("POST", "/stock-items/import", { file: "Name" })).toBeRefused(/^File is/, 400);
  });
});

describe("an export", () => {
  const awkward = fc.constantFrom(
    ..."=+-@'\",;\t\n\r 0é木",
    "=1+1",
    "Total",
    "Name",
    "#N/A",
    "1.2E+11",
    '="7"',
  );
  const text = (maxLength) =>
    fc.string({ unit: awkward, minLength: 1, maxLength }).filter((value) => value.trim());
  const scaled = (places) => fc.nat(2_000_000).map((steps) => steps / 10 ** places);
  const item = fc.record({
    name: text(3),
    sku: fc.oneof(fc.constant(""), text(3)),
    category: fc.constantFrom("door", "window", "material", "other"),
    unit: text(2),
    qty: scaled(3),
    reorderLevel: scaled(3),
    cost: scaled(3),
    price: scaled(4),
  });

  it("keeps formulas as text and imports back unchanged", async () => {
    const { addWorkshop } = await aWorkshop();
    const lists = fc.uniqueArray(item, {
      minLength: 25,
      maxLength: 40,
      selector: ({ name, sku }) => (sku.trim() || `no sku ${name}`).toLowerCase().replace(/\s+/g, ""),
    });
    const roundTrip = fc.asyncProperty(lists, async (items) => {
      const [{ owner }, { owner: newcomer }] = [await addWorkshop(), await addWorkshop()];
      for (const fields of items) await anItem(owner, fields);
      const file = await owner.get("/stock-items/export");
      const cells = Papa.parse(file.toString()).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);

      const back = await importList(owner, file, { setQuantities: true });
      expect(back).toMatchObject({ problems: [], notes: [], unchanged: items.length });
      await importList(newcomer, file);
      expect((await newcomer.get("/stock-items/export")).toString()).toBe(file.toString());
    });
    await fc.assert(roundTrip, { seed: 4, numRuns: 3, endOnFailure: true });
  });

  it("imports back with namesakes, and asks for SKUs once one of them is edited", async () => {
    const { owner } = await aWorkshop();
    for (const qty of [1.125, 2]) await anItem(owner, { qty });
    await owner.patch(`/stock-items/${(await anItem(owner, { name: "Old door" })).id}`, { archived: true });
    const file = (await owner.get("/stock-items/export")).toString();
    expect(await importList(owner, file)).toMatchObject({ unchanged: 2, created: 0, problems: [] });
    const { problems } = await importList(owner, file.replace("1.125", "3"));
    expect(problems[0].message).toBe('2 items in stock are called "Oak door". Give each a SKU.');
  });
});
