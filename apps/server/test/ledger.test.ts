import { expect, it } from "vitest";
import { anInvoice, paying } from "./support/invoices";
import { aWorkshop } from "./support/server";

const expense = (amount, date) => ({ kind: "expense", amount, category: "Timber", date });

it("totals a month over all its pages, archived entries included", async () => {
  const { owner } = await aWorkshop();
  await owner.post("/payments", paying(await anInvoice(owner), 400));
  const first = await owner.post("/ledger", expense(0.1, "2027-01-01"));
  await owner.post("/ledger", expense(0.2, "2027-01-31"));
  await owner.post("/ledger", expense(50, "2027-02-01"));
  await owner.patch(`/ledger/${first.id}`, { archived: true });
  expect(await owner.get("/ledger?month=2027-01&limit=1")).toMatchObject({
    items: [{ date: "2027-01-31" }],
    totals: { income: 400, expense: 0.3, net: 399.7 },
  });
  expect((await owner.get("/ledger?archived=true")).items).toMatchObject([{ id: first.id }]);
});

it("edits an expense, but neither edits, archives nor invents income", async () => {
  const { owner } = await aWorkshop();
  await owner.post("/payments", paying(await anInvoice(owner), 400));
  const [income] = (await owner.get("/ledger")).items;
  for (const changes of [{ amount: 1 }, { archived: true }]) {
    expect(await owner.send("PATCH", `/ledger/${income.id}`, changes)).toBeRefused(/records a payment/);
  }
  const spent = { ...expense(5, "2027-01-02"), note: "Oak" };
  expect(await owner.send("POST", "/ledger", { ...spent, kind: "income" })).toBeRefused(/Kind/, 400);
  const { id } = await owner.post("/ledger", spent);
  expect(await owner.patch(`/ledger/${id}`, { amount: 7.5 })).toMatchObject({ ...spent, amount: 7.5 });
});
