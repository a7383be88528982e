/** A workshop in mid-season, with some very long names and very large amounts among the usual ones. */
import { addDays } from "@bqs/domain/common";
import { aPicture, form } from "../../apps/server/test/support/photos";
import { START } from "../support/fixtures";

const day = (fromToday: number) => addDays(START.slice(0, 10), fromToday);

const STAFF = ["Maximiliana Featherstonehaugh-Okonkwo", "Ben Ito", "Cat Ruiz", "Dev Rao", "Eli Novak"];
const CLIENTS = [
  "St Bartholomew's Residents and Leaseholders Association",
  ...["Harbour Café", "Hillside School", "Ada Byrne", "Maple Dental", "Orchard Cottage", "Quay Hotel"],
  ...["Mill House", "Riverside Flats", "Corner Books", "Tom Weber", "Park Clinic"],
];
const ITEMS = [
  ["Triple-glazed aluminium bifold door, anthracite grey, left hand", "door", "pcs", 2, 3, 48250.75],
  ["Oak front door", "door", "pcs", 30, 4, 940],
  ["Interior door", "door", "pcs", 5, 6, 145],
  ["Casement window", "window", "pcs", 120, 10, 385],
  ["Sash window", "window", "pcs", 1, 2, 510],
  ["Weather seal", "material", "metres", 125000.125, 200000, 2.9],
  ["Glazing bead", "material", "m", 0, 50, 1.25],
  ["Lever handle set", "other", "pcs", 8, 10, 32],
] as const;

async function inTurn(values, make) {
  const made = [];
  for (const [index, value] of values.entries()) made.push(await make(value, index));
  return made;
}

/** The first client's order is the vast one. */
async function quote(author, client, items, index) {
  const line = ({ id, name, price }, qty, more = {}) => ({
    itemId: id,
    description: name,
    unitPrice: price,
    qty,
    ...more,
  });
  const lines = [
    index === 0
      ? line(items[0], 240, { widthMm: 4800, heightMm: 2400, discountPct: 12.5 })
      : line(items[1], 1, { widthMm: 900, heightMm: 2100 }),
    line(items[3], index + 2, { widthMm: 1200, heightMm: 1400 }),
    line(items[5], 18.5),
  ];
  return author.post("/quotations", { clientId: client.id, lines, taxPct: 18 });
}

async function decide(owner, quotation, ...steps) {
  for (const step of steps) await owner.post(`/quotations/${quotation.id}/${step}`);
  return quotation;
}

async function plan({ owner, fitter, seller, staff }, quotation, index) {
  const tasks = [
    ["Measure on site", seller, index - 1],
    [index === 0 ? "Take out the old frames on every floor and make good" : "Make", fitter, index - 2],
    ["Fit", staff[index % staff.length], index + 9],
  ].map(([title, { id }, due]) => ({ title, assigneeId: id, dueDate: day(due) }));
  const instructions = "Gate code 4711. Park behind the boiler house, and sign in with the caretaker.";
  return owner.post("/projects", { quotationId: quotation.id, tasks, instructions });
}

async function reportProgress({ owner, fitter, seller }, [project, second], finished) {
  const taskId = project.tasks[1].id;
  const [{ id: lineId }] = project.lines;
  const photo = await aPicture(640, 480).jpeg().toBuffer();
  await fitter.post("/task-updates", form({ taskId, progress: 40, note: "Ground floor is out.", photo }));
  await fitter.post("/task-updates", { taskId, measured: [{ lineId, widthMm: 4785, heightMm: 2400 }] });
  const note = "The scaffold on the north side has not been signed off, so nobody may go up.";
  await fitter.post("/task-updates", { taskId, blocked: true, note });
  await seller.post("/task-updates", { taskId: second.tasks[0].id, progress: 100 });
  await inTurn(finished.tasks, ({ id }) => owner.post("/task-updates", { taskId: id, progress: 100 }));
}

async function keepBooks(owner, orders) {
  const invoices = await inTurn(orders, ({ id }) => owner.post("/invoices", { quotationId: id }));
  await inTurn([1234567.89, invoices[1].total, 400], (amount, index) =>
    owner.post("/payments", { invoiceId: invoices[index].id, amount, method: "bank" }),
  );
  const expenses = { "Scaffolding, hoists and road closure permits": 987654.32, Fuel: 86.4, Rent: 1800 };
  await inTurn(Object.entries(expenses), ([category, amount]) =>
    owner.post("/ledger", { kind: "expense", category, amount, date: day(0) }),
  );
  return invoices;
}

async function keepTime({ owner, fitter, seller, staff }) {
  await inTurn([seller, ...staff.slice(1)], (one) => one.post("/attendance", { action: "check_in" }));
  await inTurn([staff[0], ...Array(6).fill(fitter)], async (one, index) => {
    const [from, to] = [day(14 + 7 * index), day(15 + 7 * index)];
    const { id } = await one.post("/leave", { from, to, type: "casual", reason: "Family visit" });
    if (index > 0) await owner.patch(`/leave/${id}`, { status: "approved" });
  });
}

/** Gives the people, and the ids that the list of screens needs. */
export async function fillWorkshop({ owner, hire, setTime }) {
  const name = "Featherstonehaugh & Daughters Doors and Windows";
  await owner.patch("/settings", { name, address: "12 Sample Yard", phone: "555-0100" });
  // Hired a while ago, so that they have days of attendance behind them.
  setTime(`${day(-12)}T08:00:00Z`);
  const fitter = await hire("Finn Larsen");
  setTime(START);
  const seller = await hire("Sana Malik", { canSell: true });
  const people = { owner, fitter, seller, staff: await inTurn(STAFF, (one) => hire(one)) };

  const items = await inTurn(ITEMS, ([name, category, unit, qty, reorderLevel, price], index) =>
    owner.post("/stock-items", { name, category, unit, qty, reorderLevel, price, sku: `SKU-10${index}` }),
  );
  const clients = await inTurn(CLIENTS, (name, index) =>
    seller.post("/clients", { name, phone: `555-01${10 + index}`, address: `${index + 1} Long Acre Road` }),
  );
  const quotations = await inTurn(clients, (client, index) => quote(seller, client, items, index));
  const orders = await inTurn(quotations.slice(0, 9), (one) => decide(owner, one, "send", "confirm"));
  await decide(owner, quotations[9], "send", "reject");
  const sent = await decide(owner, await quote(seller, clients[0], items, 0), "send");
  const projects = await inTurn(orders.slice(0, 8), (order, index) => plan(people, order, index));
  await reportProgress(people, projects, projects[7]);
  const invoices = await keepBooks(owner, orders.slice(0, 7));
  await keepTime(people);
  const issue = { itemId: items[0].id, type: "out", qty: 1, projectId: projects[0].id };
  await owner.post("/stock-moves", issue);

  const ids = {
    client: clients[0].id,
    item: items[0].id,
    draft: quotations[11].id,
    sent: sent.id,
    order: orders[0].id,
    unplanned: orders[8].id,
    project: projects[0].id,
    finished: projects[7].id,
    task: projects[0].tasks[1].id,
    nextTask: projects[2].tasks[1].id,
    invoice: invoices[0].id,
    member: people.staff[0].id,
  };
  return { owner, fitter, seller, ids };
}

/** The same people on their first day. */
export async function staffWorkshop({ owner, hire }, role) {
  return role === "owner" ? owner : hire("Finn Larsen", { canSell: role === "seller" });
}
