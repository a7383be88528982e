import { startSession } from "../../src/common/sessions";
import { issueResetCode } from "../../src/modules/accounts";
import { aPicture } from "../support/photos";
import { aChangedOrder, finishTask } from "../support/projects";
import { aConfirmedQuotation, aDraft, aSentQuotation } from "../support/quotations";
import { anItem } from "../support/stock";
import { person, START } from "../support/testServer";
import { asForm } from "./requests";

const PHOTO = await aPicture(8, 8).jpeg().toBuffer();
let serial = 0;

const leaveDays = () => {
  const day = new Date(Date.parse("2028-01-01") + ++serial * 86_400_000).toISOString().slice(0, 10);
  return { from: day, to: day, type: "casual", reason: "Rest" };
};

/** How to make each `$name` of the route table. A maker gets the people, and `get` for other records. */
const MAKERS = {
  employee: ({ employee }) => employee,
  colleague: ({ colleague }) => colleague,
  client: ({ owner, mark }) => owner.post("/clients", { name: `${mark} client` }),
  item: ({ owner, mark }) => anItem(owner, { name: `${mark} ${++serial}`, qty: 50, cost: 70, price: 90 }),
  spareItem: (people) => MAKERS.item(people),
  order: async (_, get) => ({
    clientId: (await get("client")).id,
    lines: [{ itemId: (await get("item")).id, description: "Door", qty: 2, unitPrice: 90 }],
  }),
  draft: async ({ owner }, get) => aDraft(owner, await get("order")),
  sellersDraft: async ({ seller }, get) => aDraft(seller, await get("order")),
  sent: async ({ owner }, get) => aSentQuotation(owner, await get("order")),
  confirmed: async ({ owner }, get) => aConfirmedQuotation(owner, await get("order")),
  confirmedLine: async (_, get) => (await get("confirmed")).lines[0],
  project: async ({ owner, employee, colleague, mark }, get) =>
    owner.post("/projects", {
      quotationId: (await aConfirmedQuotation(owner, await get("order"))).id,
      title: `${mark} project`,
      tasks: [employee, colleague].map(({ id }) => ({ title: "Fit", assigneeId: id, dueDate: "2027-01-06" })),
    }),
  completed: async (people, get) => {
    const project = await MAKERS.project(people, get);
    for (const task of project.tasks) await finishTask(people.owner, task);
    return project;
  },
  changedOrder: async ({ owner }, get) => aChangedOrder(owner, (await get("project")).quotationId),
  line: async (_, get) => (await get("project")).lines[0],
  task: async (_, get) => (await get("project")).tasks[0],
  colleaguesTask: async (_, get) => (await get("project")).tasks[1],
  update: async ({ employee }, get) =>
    employee.post("/task-updates", { taskId: (await get("task")).id, progress: 10 }),
  picture: async ({ employee }, get) => {
    const update = await employee.post(
      "/task-updates",
      asForm({ taskId: (await get("task")).id, photo: PHOTO }),
    );
    return { id: update.photoUrl.split("/").pop() };
  },
  alert: async ({ employee }, get) => (await get("task")) && (await employee.get("/alerts")).items[0],
  move: async ({ owner }, get) =>
    owner.post("/stock-moves", { itemId: (await get("item")).id, type: "in", qty: 1 }),
  invoice: async ({ owner }, get) => owner.post("/invoices", await get("order")),
  payment: async ({ owner }, get) =>
    owner.post("/payments", { invoiceId: (await get("invoice")).id, amount: 10, method: "cash" }),
  expense: ({ owner, mark }) =>
    owner.post("/ledger", { kind: "expense", amount: 5, category: mark, date: "2027-01-05" }),
  day: ({ day }) => day,
  leave: ({ employee }) => employee.post("/leave", leaveDays()),
  colleaguesLeave: ({ colleague }) => colleague.post("/leave", leaveDays()),
};

/** What a request needs besides ids. */
const VALUES = {
  newEmail: () => `new${++serial}@example.com`,
  email: ({ spare }) => spare.email,
  resetCode: async ({ db, spare }) => (await issueResetCode(db, spare.id, START)).code,
  photo: () => PHOTO,
  sheet: () => Buffer.from(`Name,Quantity\nHinge ${++serial},4\n`),
};

export const RECORD_NAMES = Object.keys(MAKERS).filter((name) => name !== "order");

/** A business whose names all hold `mark`, with one person of each kind. */
export async function aStaffedBusiness({ app, db, addWorkshop }, mark: string) {
  const { owner, hire } = await addWorkshop({ businessName: mark, name: `${mark} owner` });
  const staff = {
    owner,
    seller: await hire(`${mark} seller`, { canSell: true }),
    employee: await hire(`${mark} fitter`),
    colleague: await hire(`${mark} colleague`),
    spare: await hire(`${mark} spare`),
    deactivated: await hire(`${mark} partner`),
  };
  // A former owner, so that no role check can be what refuses them.
  await owner.patch(`/team/${staff.deactivated.id}`, { role: "owner", active: false });
  const at = "2027-01-05T08:00:00Z";
  const day = await staff.employee.post("/attendance", { action: "check_in", at });
  await staff.colleague.post("/attendance", { action: "check_in", at });

  /** Some routes end sign-ins, so each use gets its own. */
  const signedIn = async (role) => person(app, await startSession(db, staff[role].id, START), staff[role]);

  /** New records, each made when first asked for. `get(name)` gives one, `valueOf(name)` its id. */
  async function newRecords() {
    const people = { ...staff, db, day, mark };
    for (const role of ["owner", "seller", "employee", "colleague"]) people[role] = await signedIn(role);
    const made = {};
    const get = (name) => (made[name] ??= (MAKERS[name] ?? VALUES[name])(people, get));
    return { get, valueOf: async (name) => (name in VALUES ? get(name) : (await get(name)).id) };
  }

  /** One of everything, by name. */
  async function allIds(): Promise<Record<string, string>> {
    const records = await newRecords();
    const ids = {};
    for (const name of RECORD_NAMES) ids[name] = await records.valueOf(name);
    return ids;
  }
  return { mark, signedIn, newRecords, allIds };
}
