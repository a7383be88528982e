import { expect, it, vi } from "vitest";
import { listenAs } from "./support/live";
import { aClient, aConfirmedQuotation, aDraft, aSentQuotation, DOOR } from "./support/quotations";
import { aWorkshop, START } from "./support/server";

const at = ({ id }, action = "") => `/quotations/${id}${action && `/${action}`}`;
const leadOf = async (seller, { clientId }) => (await seller.get(`/clients/${clientId}`)).leadStatus;

it("numbers at the first send, without gaps", async () => {
  const { owner } = await aWorkshop();
  const [a, b, c] = [await aDraft(owner), await aDraft(owner), await aDraft(owner)];
  await owner.delete(at(b));
  expect(await owner.send("POST", at(await aDraft(owner, { lines: [] }), "send"))).toBeRefused(/one line/);
  const numbers = [];
  for (const draft of [c, a, c, await aDraft(owner)])
    numbers.push((await owner.post(at(draft, "send"))).number);
  expect(numbers).toEqual(["Q-0001", "Q-0002", "Q-0001", "Q-0003"]);
});

it("gives sends that arrive together one number each, per business", async () => {
  const { owner, addWorkshop } = await aWorkshop();
  await aSentQuotation((await addWorkshop()).owner);
  const [a, b] = [await aDraft(owner), await aDraft(owner)];
  const sent = await Promise.all([a, b, a, b].map((draft) => owner.post(at(draft, "send"))));
  expect(sent.map(({ number }) => number).sort()).toEqual(["Q-0001", "Q-0001", "Q-0002", "Q-0002"]);
});

it("moves the lead, and tells the owner once when a seller confirms", async () => {
  const { owner, hire, setTime } = await aWorkshop();
  const seller = await hire("Sam", { canSell: true });
  const sent = await aSentQuotation(seller);
  expect(await leadOf(owner, sent)).toBe("quoted");
  const confirmed = await seller.post(at(sent, "confirm"));
  expect(confirmed).toMatchObject({ status: "confirmed", confirmedAt: START, projectId: null });
  expect(confirmed).not.toHaveProperty("invoiceId");
  expect(await leadOf(owner, sent)).toBe("won");
  setTime("2027-01-07T08:00:00Z");
  expect(await seller.post(at(sent, "confirm"))).toEqual(confirmed);
  await aConfirmedQuotation(owner);
  expect((await owner.get("/alerts?kind=quotation_confirmed")).items).toMatchObject([{ refId: sent.id }]);
});

it.each([
  ["confirm", "reject", "won"],
  ["reject", "confirm", "quoted"],
])("locks a sent quotation on %s", async (decision, opposite, lead) => {
  const { owner } = await aWorkshop();
  const draft = await aDraft(owner);
  expect(await owner.send("POST", at(draft, decision))).toBeRefused(/Share this quotation/);
  await owner.post(at(draft, "send"));
  const decided = await owner.post(at(draft, decision));
  expect(await owner.post(at(draft, decision))).toEqual(decided);
  expect(await leadOf(owner, draft)).toBe(lead);
  expect(await owner.send("PATCH", at(draft), { taxPct: 5 })).toBeRefused(/locked/);
  for (const action of ["send", opposite])
    expect(await owner.send("POST", at(draft, action))).toBeRefused(/locked/);
  expect(await owner.send("DELETE", at(draft))).toBeRefused(/only be archived/);
  expect(await owner.patch(at(draft), { archived: true })).toEqual({ ...decided, archived: true });
});

it("reads as changed from a real edit until it is shared again", async () => {
  const { owner } = await aWorkshop();
  const sent = await aSentQuotation(owner);
  expect(await owner.patch(at(sent), { lines: sent.lines, taxPct: sent.taxPct })).toEqual(sent);
  expect(await owner.send("PATCH", at(sent), { lines: [] })).toBeRefused(/one line/);
  const edited = await owner.patch(at(sent), { lines: [{ ...DOOR, qty: 1 }, ...sent.lines] });
  expect(edited).toMatchObject({ status: "sent", changedSinceShared: true, total: 450 });
  expect(edited.lines[1]).toEqual(sent.lines[0]);
  expect(await owner.post(at(sent, "send"))).toMatchObject({ changedSinceShared: false, number: "Q-0001" });
});

it("refuses an edit of an older version", async () => {
  const { owner } = await aWorkshop();
  const { version, ...draft } = await aDraft(owner);
  await owner.patch(at(draft), { version, taxPct: 5 });
  expect(await owner.send("PATCH", at(draft), { version, taxPct: 9 })).toBeRefused(/changed elsewhere/);
  expect((await owner.get(at(draft))).taxPct).toBe(5);
});

it("duplicates as a fresh draft with the same line ids", async () => {
  const { owner } = await aWorkshop();
  const { id, lines, total } = await aConfirmedQuotation(owner, { taxPct: 18, validUntil: "2026-01-01" });
  expect(await owner.send("POST", at({ id }, "duplicate"))).toMatchObject({
    status: 201,
    body: { status: "draft", number: null, duplicateOf: id, lines, total, validUntil: "2027-02-05" },
  });
});

it("filters, searches, counts and pages", async () => {
  const { owner } = await aWorkshop();
  const { id: clientId } = await aClient(owner, { name: "Zoë" });
  const [draft, sent, confirmed] = [
    await aDraft(owner, { clientId }),
    await aSentQuotation(owner),
    await aConfirmedQuotation(owner),
  ];
  const archived = await owner.patch(at(await aDraft(owner)), { archived: true });
  const list = async (query) => (await owner.get(`/quotations?${query}`)).items;
  const first = await owner.get("/quotations?limit=2");
  expect(first.items).toEqual([confirmed, sent]);
  expect(first.counts).toEqual({ all: 3, unplanned: 1, draft: 1, sent: 1, confirmed: 1, rejected: 0 });
  expect(await list(`cursor=${first.nextCursor}`)).toEqual([draft]);
  expect(await list("status=sent")).toEqual([sent]);
  expect(await list("q=Q-0001")).toEqual([sent]);
  expect(await list("q=zoe")).toMatchObject([{ clientName: "Zoë" }]);
  expect(await list(`clientId=${clientId}`)).toEqual([draft]);
  expect(await list("unplanned=true")).toEqual([confirmed]);
  expect(await list("unplanned=false")).toEqual([sent, draft]);
  expect(await list("uninvoiced=false")).toEqual([sent, draft]);
  expect(await list("status=&clientId=&limit=")).toEqual([confirmed, sent, draft]);
  expect(await list("archived=true")).toEqual([archived]);
});

it("keeps quotations from fitters and other businesses, and drafts from other sellers' deleting", async () => {
  const { owner, hire, addWorkshop } = await aWorkshop();
  const draft = await aDraft(owner);
  const seller = await hire("Sam", { canSell: true });
  expect(await seller.send("DELETE", at(draft))).toBeRefused(/author or an owner/, 403);
  await seller.delete(at(await aDraft(seller)));
  expect((await seller.get("/quotations?uninvoiced=true")).items).toMatchObject([{ id: draft.id }]);
  expect((await (await hire("Finn")).send("GET", "/quotations")).status).toBe(403);
  const { owner: other } = await addWorkshop();
  expect((await other.send("POST", at(draft, "send"))).status).toBe(404);
  const theirClient = { clientId: draft.clientId, lines: [] };
  expect((await other.send("POST", "/quotations", theirClient)).status).toBe(404);
  expect((await other.send("PATCH", at(await aDraft(other)), theirClient)).status).toBe(404);
});

it("hints a send to sellers' open screens", async () => {
  const { app, owner, hire } = await aWorkshop();
  const draft = await aDraft(owner);
  const heard = await listenAs(app, await hire("Sam", { canSell: true }));
  await owner.post(at(draft, "send"));
  await vi.waitFor(() => expect(heard.resources).toEqual(expect.arrayContaining(["quotations", "clients"])));
});

it("names its project and its invoice until that is void", async () => {
  const { owner } = await aWorkshop();
  const confirmed = await aConfirmedQuotation(owner);
  const project = await owner.post("/projects", { quotationId: confirmed.id });
  const invoice = await owner.post("/invoices", { quotationId: confirmed.id });
  expect(await owner.get(at(confirmed))).toMatchObject({ projectId: project.id, invoiceId: invoice.id });
  expect(await owner.get("/quotations?unplanned=true")).toMatchObject({
    items: [],
    counts: { unplanned: 0 },
  });
  expect((await owner.get("/quotations?uninvoiced=true")).items).toEqual([]);
  await owner.post(`/invoices/${invoice.id}/void`, { reason: "Wrong address" });
  await aSentQuotation(owner);
  expect((await owner.get("/quotations?uninvoiced=true")).items).toMatchObject([{ id: confirmed.id }]);
  expect((await owner.get(at(confirmed))).invoiceId).toBeNull();
});

it("takes only its own business's items, and stays editable once one is deleted", async () => {
  const { owner, addWorkshop } = await aWorkshop();
  const { id: itemId } = await owner.post("/stock-items", { name: "Oak door", category: "door" });
  const lines = [{ ...DOOR, itemId }];
  const { owner: other } = await addWorkshop();
  expect(await other.send("PATCH", at(await aDraft(other)), { lines })).toBeRefused(/stock item/, 404);
  const draft = await aDraft(owner, { lines });
  await owner.delete(`/stock-items/${itemId}`);
  expect((await owner.patch(at(draft), { lines: draft.lines, taxPct: 10 })).total).toBe(330);
});
