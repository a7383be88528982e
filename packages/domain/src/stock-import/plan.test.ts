import fc from "fast-check";
import { expect, it } from "vitest";
import { planImport } from "./plan";

const BLANK = {
  sku: "",
  category: "other",
  unit: "pcs",
  qty: 0,
  reorderLevel: 0,
  cost: 0,
  price: 0,
  archived: false,
};
const listed = (list) => list.map((values, at) => ({ row: at + 2, values }));

it("finds nothing to do the second time, whatever was in stock", () => {
  const values = fc.record(
    {
      name: fc.constantFrom("Hinge", "hinge", "Bolt", "Seal"),
      sku: fc.constantFrom("A", "B", "C"),
      qty: fc.nat(2),
    },
    { requiredKeys: ["name"] },
  );
  const stock = fc.uniqueArray(values, { maxLength: 4, selector: (item) => item.sku ?? item });
  const twice = fc.property(stock, fc.array(values, { maxLength: 4 }), (existing, list) => {
    const items = existing.map((item) => ({ ...BLANK, ...item }));
    const first = planImport(listed(list), items, { setQuantities: true });
    fc.pre(first.problems.length === 0);
    for (const { item, changes } of first.updates) Object.assign(item, changes);
    items.push(...first.additions.map((addition) => ({ ...BLANK, ...addition.values })));
    const second = planImport(listed(list), items, { setQuantities: true });
    expect(second).toMatchObject({ additions: [], updates: [] });
  });
  fc.assert(twice, { seed: 4, numRuns: 2000 });
});

it("notices a SKU that a spreadsheet stripped of its zeros", () => {
  const items = [{ ...BLANK, name: "Oak door", sku: "007" }];
  const { problems, additions } = planImport(listed([{ name: "Oak door", sku: "7" }]), items, {});
  expect(additions).toEqual([]);
  expect(problems[0].message).toContain('"Oak door" has the SKU 007, not 7.');
});

it("updates an archived item in place of creating its twin, and says so", () => {
  const items = [{ ...BLANK, name: "Hinge", archived: true }];
  expect(planImport(listed([{ name: "Hinge", cost: 2 }]), items, {})).toMatchObject({
    updates: [{ changes: { cost: 2 } }],
    notes: [{ message: '"Hinge" is archived, and stays so.' }],
  });
});
