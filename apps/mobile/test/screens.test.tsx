import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { store } from "expo-router/build/global-state/router-store";
import { screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { goTo } from "@/common/components/shell/goTo";
import { aClient, aConfirmedQuotation, aDraft, DOOR } from "../../server/test/support/quotations";
import { anItem } from "../../server/test/support/stock";
import { aJob, report } from "../../server/test/support/tasks";
import { aWorkshop, bareTexts, launch, PASSWORD, press, routes, type } from "./support/app";

/** Each address, with a text that shows only once its screen has drawn. */
const SIGNED_OUT = { "/sign-up": /Business name|Create/, "/reset": /code/i, "/sign-in": "Welcome back" };
const EMPLOYEE = {
  "/": /Hang the door/,
  "/tasks": /Hang the door/,
  "/tasks/[id]": /Frame is in/,
  "/attendance": "Check in",
  "/leave": /Wedding/,
  "/leave/new": "Reason",
  "/settings": /Change password/,
  "/alerts": /Hang the door/,
  "/outbox": /sent/i,
};
const SELLER = {
  "/clients": "Ada Byrne",
  "/clients/new": "Phone",
  "/clients/[id]": /12 Mill Lane/,
  "/clients/[id]/edit": "Phone",
  "/quotations": "Ada Byrne",
  "/quotations/new": "Stock item",
  "/quotations/[id]": /Oak door/,
};
const OWNER = {
  ...SELLER,
  "/": /Brass hinge/,
  "/projects": /Mill Lane/,
  "/projects/new?quotationId=[unplanned]": /^Assign/,
  "/projects/[id]": /Hang the door/,
  "/tasks/[id]": /Frame is in/,
  "/workload": "Finn",
  "/stock": "Brass hinge",
  "/stock/new": "Reorder level",
  "/stock/[id]": /Balance/,
  "/stock/[id]/edit": "Reorder level",
  "/stock/to-buy": "Brass hinge",
  "/stock/settle?projectId=[finished]": "Brass hinge",
  "/stock/import": "Choose a file",
  "/invoices": /INV-0001/,
  "/invoices/new": /Q-0002/,
  "/invoices/[id]": /Oak door/,
  "/invoices/[id]/edit": /Oak door/,
  "/ledger": /Glue/,
  "/reports": "Brass hinge",
  "/attendance": "Finn",
  "/leave": /Wedding/,
  "/team": "Finn",
  "/team/[id]": /Deactivate/,
  "/settings/business": /Currency/,
  "/settings/steps": /Add step|Add a step/,
  "/alerts": /Brass hinge/,
};

async function aBusyWorkshop() {
  const workshop = await aWorkshop();
  const { owner } = workshop;
  const item = await anItem(owner, { name: "Brass hinge", qty: 5, reorderLevel: 4 });
  await owner.post("/stock-moves", { itemId: item.id, type: "out", qty: 2, reason: "Used" });
  const lines = [{ ...DOOR, description: "Kitchen window", widthMm: 900, heightMm: 600, itemId: item.id }];
  const { fitter, project, assign } = await aJob(workshop, lines);
  const { clientId } = project;
  const today = new Date().toISOString().slice(0, 10);
  const task = await assign({ title: "Hang the door", dueDate: today });
  await report(fitter, task, { progress: 40, note: "Frame is in" });
  await fitter.post("/leave", { from: "2999-03-04", to: "2999-03-05", type: "casual", reason: "Wedding" });
  await owner.post("/ledger", { kind: "expense", amount: 12, category: "Glue", date: today });
  const seller = await workshop.hire("Sam");
  seller.user = await owner.patch(`/team/${seller.id}`, { canSell: true });
  const finished = await aJob(workshop, lines);
  await report(finished.fitter, await finished.assign(), { progress: 100 });
  const things = {
    finished: finished.project,
    clients: { id: clientId },
    quotations: await aDraft(seller, { clientId }),
    unplanned: await aConfirmedQuotation(owner, { clientId }),
    invoices: await owner.post("/invoices", { clientId, lines: [DOOR] }),
    projects: project,
    tasks: task,
    stock: item,
    team: fitter,
  };
  const filled = (address) =>
    address.replace(/\[(\w+)\]/, (_, name) => things[name === "id" ? address.split("/")[1] : name].id);
  return { owner, seller, employee: fitter, filled };
}

async function visit(screens, filled = (address) => address) {
  for (const [address, text] of Object.entries(screens)) {
    goTo(filled(address));
    await waitFor(() => expect(store.getRouteInfo().pathname).toBe(filled(address).split("?")[0]));
    await screen.findAllByText(text);
    expect(bareTexts()).toEqual([]);
    if (router.canDismiss()) router.back();
    await waitFor(() => expect(router.canDismiss()).toBe(false));
  }
}

it("lists every screen of the app", () => {
  const files = routes()
    .keys()
    .filter((file) => !/\/[_+]/.test(file));
  const addresses = files.map((file) => file.replace(/^\.|\/\([^)]*\)|(\/index)?\.tsx$/g, "") || "/");
  const listed = Object.keys({ ...SIGNED_OUT, ...EMPLOYEE, ...OWNER }).map((path) => path.split("?")[0]);
  expect(listed.sort()).toEqual(addresses.sort());
});

it("draws the screens for signing in, refuses a wrong password, and keeps the token securely", async () => {
  const { owner } = await aWorkshop();
  await launch(null);
  await screen.findByText("Welcome back");
  await visit(SIGNED_OUT);

  await type("E-mail", owner.user.email);
  await type("Password", "not the password");
  await press("Sign in");
  expect(await screen.findByText("The e-mail or the password is wrong.")).toBeOnTheScreen();
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(owner.user.email);
  expect(await SecureStore.getItemAsync("bqs.token")).toBeNull();

  await type("Password", PASSWORD);
  await press("Sign in");
  expect(await screen.findByText("Birch Joinery")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("bqs.token")).toEqual(expect.any(String));
});

describe("in a busy workshop", () => {
  let workshop;
  beforeAll(async () => void (workshop = await aBusyWorkshop()));

  it.each([
    ["owner", OWNER],
    ["seller", SELLER],
    ["employee", EMPLOYEE],
  ])("draws every screen of the %s", async (role, screens) => {
    await launch(workshop[role]);
    await screen.findByText("Birch Joinery");
    await visit(screens, workshop.filled);
  });
});

it("gives an employee their own tabs, and signs them out once they are deactivated", async () => {
  const { owner, hire } = await aWorkshop();
  const fitter = await hire("Finn");
  await launch(fitter);
  expect(await screen.findByRole("tab", { name: /My tasks/ })).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: /Stock/ })).toBeNull();

  await owner.patch(`/team/${fitter.id}`, { active: false });
  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("bqs.token")).toBeNull();
});

it("forgets the clients on the phone when a seller loses the permission", async () => {
  const { owner, hire } = await aWorkshop();
  const seller = await hire("Sam");
  const user = await owner.patch(`/team/${seller.id}`, { canSell: true });
  await aClient(owner);
  const stored = async () => (await AsyncStorage.getAllKeys()).join();
  await launch({ ...seller, user }, "/clients");
  await waitFor(async () => expect(await stored()).toContain("/clients"));

  await owner.patch(`/team/${seller.id}`, { canSell: false });
  await screen.findByRole("tab", { name: /Leave/ });
  await waitFor(async () => expect(await stored()).toContain("/home"));
  expect(await stored()).not.toContain("/clients");
  expect(screen.queryByText("Ada Byrne", { includeHiddenElements: true })).toBeNull();
});
