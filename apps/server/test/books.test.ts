import fc from "fast-check";
import { expect, it } from "vitest";
import { anInvoice, aSale, paying } from "./support/invoices";
import { aWorkshop, START } from "./support/server";

const sum = (rows, name) => rows.reduce((cents, row) => cents + Math.round(row[name] * 100), 0) / 100;

const step = fc.record({
  action: fc.constantFrom(
    "pay",
    "pay",
    "pay",
    "pay",
    "reverse",
    "reverse",
    "void",
    "sell",
    "withdraw",
    "archive",
    "wait",
  ),
  target: fc.nat(20),
  amount: fc.integer({ min: 1, max: 9000 }).map((cents) => cents / 100),
});

it("keeps the ledger, Reports and Home equal to the lists, whatever happens", async () => {
  const { addWorkshop, setTime, clock } = await aWorkshop();
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 30 }), async (steps) => {
    setTime(START);
    const { owner } = await addWorkshop();
    const invoices = [await anInvoice(owner, 100.1), await anInvoice(owner, 250.33)];
    const payments = [await owner.post("/payments", paying(invoices[0], 0.1))];
    const sales = [await aSale(owner, { taxPct: 8.1 })];
    async function attempt(method, url, body = { reason: "Mistake" }, created = []) {
      const answer = await owner.send(method, url, body);
      expect([200, 201, 409]).toContain(answer.status);
      if (answer.status === 201) created.push(answer.body);
    }
    for (const { action, target, amount } of steps) {
      const oneOf = (records) => records[target % records.length];
      await {
        pay: () => attempt("POST", "/payments", paying(oneOf(invoices), amount), payments),
        reverse: () => attempt("POST", `/payments/${oneOf(payments).id}/reverse`),
        void: () => attempt("POST", `/invoices/${oneOf(invoices).id}/void`),
        archive: () => attempt("PATCH", `/invoices/${oneOf(invoices).id}`, { archived: true }),
        withdraw: () => attempt("POST", `/quotations/${oneOf(sales).id}/withdraw`),
        wait: () => setTime(new Date(clock().getTime() + 14 * 86_400_000).toISOString()),
        async sell() {
          sales.push(
            await aSale(owner, { lines: [{ description: "Sash", qty: 3, unitPrice: amount }], taxPct: 18 }),
          );
          invoices.push(await owner.post("/invoices", { quotationId: sales.at(-1).id }));
        },
      }[action]();
    }

    const list = async (url) => (await owner.get(url)).items;
    const all = [...(await list("/invoices")), ...(await list("/invoices?archived=true"))];
    const paid = sum(all, "paid");
    const standing = (await list("/payments")).filter(({ reversedAt }) => !reversedAt);
    const sold = (await list("/quotations?status=confirmed")).filter(({ withdrawnAt }) => !withdrawnAt);
    const soldIn = (month) =>
      sum(
        sold.filter(({ confirmedAt }) => confirmedAt.startsWith(month)),
        "total",
      );
    const due = await list("/invoices?status=due");
    const ledger = await owner.get("/ledger");
    const report = await owner.get("/reports/sales");
    const home = await owner.get("/home");

    expect(all.filter((invoice) => invoice.paid < 0 || invoice.paid > invoice.total)).toEqual([]);
    expect([sum(standing, "amount"), sum(ledger.items, "amount"), ledger.totals.income]).toEqual([
      paid,
      paid,
      paid,
    ]);
    expect(report).toMatchObject({ paymentsReceived: paid, salesTotal: sum(sold, "total") });
    for (const { month, total } of [...report.salesByMonth, home.sales]) expect(total).toBe(soldIn(month));
    expect(home.unpaid).toEqual({
      total: sum(all, "balance"),
      count: due.length,
      overdue: due.filter(({ overdue }) => overdue).length,
    });
  });
  await fc.assert(property, { seed: 8, numRuns: 12 });
});
