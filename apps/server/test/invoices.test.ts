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

  it("refuses to invoice a quotation for another amount or client than its own", async () => {
    const { owner } = await aWorkshop();
    const { id: quotationId, clientId, lines } = await aSale(owner);
    for (const other of [{ taxPct: 5 }, { lines: [{ ...lines[0], qty: 2 }] }, { clientId: "another" }]) {
      expect(await owner.send("POST", "/invoices", { quotationId, ...other })).toBeRefused(
        /takes its client, lines and tax/,
      );
    }
    expect((await owner.post("/invoices", { quotationId, clientId, lines })).total).toBe(100);
  });

  it("books a post-dated payment, and its reversal, on the payment's own day", async () => {
    const { owner } = await aWorkshop();
    const payment = await owner.post("/payments", {
      ...paying(await anInvoice(owner), 400),
      date: "2027-03-01",
    });
    const incomeOf = async (month) => (await owner.get(`/ledger?month=${month}`)).totals.income;
    expect([await incomeOf("2027-01"), await incomeOf("2027-03")]).toEqual([0, 400]);
    await owner.post(`/payments/${payment.id}/reverse`, { reason: "Cheque returned" });
    expect([await incomeOf("2027-01"), await incomeOf("2027-03")]).toEqual([0, 0]);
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

  it("are found by their invoice's number or client", async () => {
    const { owner } = await aWorkshop();
    const other = await owner.post("/invoices", { quotationId: (await aSale(owner)).id });
    await owner.post("/payments", paying(other, 10));
    await owner.post("/payments", paying(await anInvoice(owner), 400));
    expect((await owner.get("/payments?q=zoe")).items).toMatchObject([{ amount: 400 }]);
    expect((await owner.get("/payments?q=inv-0001")).items).toMatchObject([{ amount: 10 }]);
    expect((await owner.get("/payments?q=nobody")).items).toEqual([]);
  });
});
