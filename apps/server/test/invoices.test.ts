import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { anInvoice, aSale, paying } from "./support/invoices";
import { aWorkshop } from "./support/server";

const amountsIn = async (owner) => (await owner.get("/ledger")).items.map(({ amount }) => amount);

describe("invoices", () => {
  it("copies a confirmed quotation, and only once until that invoice is void", async () => {
    const { owner } = await aWorkshop();
    const lines = [{ description: "Door", qty: 2, unitPrice: 150, discountPct: 10, widthMm: 900 }];
    const quotation = await aSale(owner, { lines, taxPct: 18 });
    const body = { quotationId: quotation.id };
    const invoice = await owner.post("/invoices", body);
    expect(invoice).toMatchObject({
      number: "INV-0001",
      lines: quotation.lines,
      subtotal: 270,
      taxTotal: 48.6,
      total: 318.6,
      status: "unpaid",
      issueDate: "2027-01-06",
      dueDate: "2027-01-20",
    });
    expect(await owner.send("POST", "/invoices", body)).toBeRefused(/already has invoice INV-0001/);
    expect(await owner.send("PATCH", `/invoices/${invoice.id}`, { lines })).toBeRefused(/quotation/);
    await owner.post(`/invoices/${invoice.id}/void`, { reason: "Wrong date" });
    expect((await owner.post("/invoices", body)).number).toBe("INV-0002");
  });

  it("refuses a quotation that is not confirmed, and incomplete input, without using a number", async () => {
    const { owner } = await aWorkshop();
    const { id, clientId } = await aSale(owner);
    const draft = await owner.post(`/quotations/${id}/duplicate`);
    expect(await owner.send("POST", "/invoices", { quotationId: draft.id })).toBeRefused(/confirmed/);
    expect(await owner.send("POST", "/invoices", {})).toBeRefused("Client is required.", 400);
    expect(await owner.send("POST", "/invoices", { clientId })).toBeRefused(/Lines/, 400);
    expect(await anInvoice(owner, 0)).toMatchObject({ number: "INV-0001", status: "paid" });
  });

  it("edits lines until there is a payment, and the due date always", async () => {
    const { owner } = await aWorkshop();
    const invoice = await anInvoice(owner);
    const url = `/invoices/${invoice.id}`;
    const lines = [{ description: "Window", qty: 2, unitPrice: 100 }];
    expect(await owner.patch(url, { lines })).toMatchObject({ total: 200, lines });
    expect((await owner.patch(url, { taxPct: 10 })).total).toBe(220);
    await owner.post("/payments", paying(invoice, 20));
    expect(await owner.send("PATCH", url, { lines })).toBeRefused(/payments/);
    expect(await owner.patch(url, { dueDate: "2027-01-05" })).toMatchObject({ overdue: true, balance: 200 });
  });

  it("archives only without a balance, and comes back when a payment is reversed", async () => {
    const { owner } = await aWorkshop();
    const invoice = await anInvoice(owner);
    const url = `/invoices/${invoice.id}`;
    expect(await owner.send("PATCH", url, { archived: true })).toBeRefused(/balance/);
    const payment = await owner.post("/payments", paying(invoice, 1000));
    await owner.patch(url, { archived: true });
    expect((await owner.get("/invoices")).items).toEqual([]);
    await owner.post(`/payments/${payment.id}/reverse`, { reason: "Bounced" });
    expect((await owner.get("/invoices")).items).toMatchObject([{ status: "unpaid" }]);
  });

  it("filters, counts and searches", async () => {
    const { owner } = await aWorkshop();
    await anInvoice(owner);
    await owner.post("/payments", paying(await anInvoice(owner), 1));
    expect(await owner.get("/invoices?status=partly_paid")).toMatchObject({
      items: [{ number: "INV-0002" }],
      counts: { all: 2, due: 2, unpaid: 1, partly_paid: 1, paid: 0 },
    });
    expect((await owner.get("/invoices?q=zoe%200001")).items).toMatchObject([{ number: "INV-0001" }]);
  });

  it("keeps money from employees, sellers and other businesses", async () => {
    const { owner, hire, addWorkshop } = await aWorkshop();
    const invoice = await anInvoice(owner);
    const seller = await hire("Sam", { canSell: true });
    for (const url of ["/invoices", `/invoices/${invoice.id}`, "/payments", "/ledger", "/reports/sales"]) {
      expect((await seller.send("GET", url)).status).toBe(403);
    }
    const { owner: other } = await addWorkshop();
    expect((await other.send("POST", "/payments", paying(invoice, 1))).status).toBe(404);
    expect(
      (await other.send("POST", "/invoices", { clientId: invoice.clientId, lines: invoice.lines })).status,
    ).toBe(404);
  });
});

describe("payments", () => {
  it("takes 400 of 1000, refuses 700 more and is paid with 600", async () => {
    const { owner } = await aWorkshop();
    const invoice = await anInvoice(owner);
    await owner.post("/payments", paying(invoice, 400));
    expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: "partly_paid", paid: 400 });
    expect(await owner.send("POST", "/payments", paying(invoice, 700))).toBeRefused(/600\.00 still due/);
    expect(await owner.send("POST", "/payments", paying(invoice, 0))).toBeRefused(/more than 0/, 400);
    expect(await amountsIn(owner)).toEqual([400]);
    await owner.post("/payments", paying(invoice, 600));
    expect((await owner.get(`/invoices/${invoice.id}`)).status).toBe("paid");
  });

  it("records a double tap once", async () => {
    const { owner } = await aWorkshop();
    const body = paying(await anInvoice(owner), 400);
    const [first, second] = await Promise.all(
      [1, 2].map(() => owner.post("/payments", body, { key: "tap" })),
    );
    expect(second).toEqual(first);
    expect((await owner.get("/payments")).items).toHaveLength(1);
    expect(await amountsIn(owner)).toEqual([400]);
  });

  it("reverses each payment once, dated today, whether alone or by voiding", async () => {
    const { owner, setTime } = await aWorkshop();
    const invoice = await anInvoice(owner);
    const mistyped = await owner.post("/payments", paying(invoice, 40));
    await owner.post("/payments", paying(invoice, 400));
    setTime("2027-02-02T10:00:00Z");
    const reverse = () => owner.send("POST", `/payments/${mistyped.id}/reverse`, { reason: "Typo" });
    expect((await reverse()).status).toBe(200);
    expect(await reverse()).toBeRefused(/already been reversed/);

    const voidIt = (reason) => owner.send("POST", `/invoices/${invoice.id}/void`, { reason });
    expect(await voidIt(" ")).toBeRefused("Reason is required.", 400);
    expect((await voidIt("Cancelled")).body).toMatchObject({
      number: "INV-0001",
      status: "void",
      paid: 0,
      balance: 0,
    });
    expect(await voidIt("Again")).toBeRefused(/already void/);
    expect(await owner.send("POST", "/payments", paying(invoice, 1))).toBeRefused(/void/);
    expect((await owner.get("/ledger?month=2027-02")).items).toMatchObject(
      [-400, -40].map((amount) => ({ kind: "income", amount, date: "2027-02-02" })),
    );
  });

  it("changes a payment's method and nothing else", async () => {
    const { owner } = await aWorkshop();
    const url = `/payments/${(await owner.post("/payments", paying(await anInvoice(owner), 400))).id}`;
    await owner.patch(url, { method: "bank" });
    expect(await owner.send("PATCH", url, { amount: 4 })).toBeRefused(/method/);
    expect(await owner.send("PATCH", url, { archived: true })).toBeRefused(/method/);
    expect(await owner.get(url)).toMatchObject({ method: "bank", amount: 400 });
  });

  it("keeps ledger, reports and Home equal to the invoices, whatever happens", async () => {
    const { addWorkshop } = await aWorkshop();
    const cents = (amounts) => amounts.reduce((sum, amount) => sum + Math.round(amount * 100), 0);
    const step = fc.record({
      action: fc.constantFrom("pay", "pay", "pay", "pay", "reverse", "reverse", "void"),
      target: fc.nat(20),
      amount: fc.integer({ min: 1, max: 9000 }).map((value) => value / 100),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
      const { owner } = await addWorkshop();
      const invoices = [
        await anInvoice(owner, 100.1),
        await anInvoice(owner, 250.33),
        await anInvoice(owner, 70.07),
      ];
      const payments = [await owner.post("/payments", paying(invoices[0], 0.1))];
      for (const { action, target, amount } of steps) {
        const invoice = invoices[target % invoices.length];
        const url = {
          pay: "/payments",
          reverse: `/payments/${payments[target % payments.length].id}/reverse`,
          void: `/invoices/${invoice.id}/void`,
        }[action];
        const { status, body } = await owner.send(
          "POST",
          url,
          action === "pay" ? paying(invoice, amount) : { reason: "Mistake" },
        );
        expect([200, 201, 409]).toContain(status);
        if (status === 201) payments.push(body);
      }
      const { items } = await owner.get("/invoices");
      const paid = cents(items.map((invoice) => invoice.paid)) / 100;
      const standing = (await owner.get("/payments")).items.filter(({ reversedAt }) => !reversedAt);
      expect(items.filter((invoice) => invoice.paid < 0 || invoice.paid > invoice.total)).toEqual([]);
      expect(cents(standing.map(({ amount }) => amount)) / 100).toBe(paid);
      expect((await owner.get("/ledger")).totals.income).toBe(paid);
      expect((await owner.get("/reports/sales")).paymentsReceived).toBe(paid);
      const { unpaid } = await owner.get("/home");
      expect(unpaid.total).toBe(cents(items.map(({ balance }) => balance)) / 100);
    });
    await fc.assert(property, { seed: 8, numRuns: 12 });
  });
});
