import { box, button } from "../support/locators";
import { loseSignal } from "../support/signal";

export interface Screen {
  name: string;
  /** `{name}` stands for an id of the filled workshop. */
  path: string;
  /** What is done there before looking: a button to press, or any step. */
  steps?: (string | RegExp | ((page) => Promise<unknown>))[];
  /** Six rows must fit on a usual phone. */
  isList?: boolean;
}

const screen = (name, path, ...steps): Screen => ({ name, path, steps });
const list = (name, path): Screen => ({ name, path, isList: true });
const tab = (name) => (page) => page.getByRole("tab", { name }).click();
const type = (label, text) => (page) => box(page, label).fill(text);

async function chooseSpreadsheet(page) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  const buffer = Buffer.from("Name;Qty;Shelf\nScrew;1.250;A\nOak front door;4;B\nHinge;few;C");
  await (await chooser).setFiles({ name: "stock list.csv", mimeType: "text/csv", buffer });
  await page.getByRole("heading", { name: "Problems" }).waitFor();
}

/** Every screen and main sheet, under the roles that see it differently. */
export const SCREENS: Record<string, Screen[]> = {
  "owner at work": [
    screen("home", "/"),
    screen("menu", "/", "Menu"),
    list("projects", "/projects"),
    screen("plan", "/projects/new?quotationId={unplanned}"),
    screen("plan-task", "/projects/new?quotationId={unplanned}", /^Edit Make,/),
    screen("plan-person", "/projects/new?quotationId={unplanned}", /^Make goes to/),
    screen("project", "/projects/{project}"),
    screen("project-details", "/projects/{project}", tab("Details")),
    screen("project-materials", "/projects/{project}", tab("Materials")),
    screen("project-timeline", "/projects/{project}", tab("Timeline")),
    screen("project-add-task", "/projects/{project}", "Add task"),
    screen("project-order", "/projects/{project}", "Reorder"),
    screen("project-cancel", "/projects/{project}", "Cancel project"),
    screen("project-completed", "/projects/{finished}"),
    screen("workload", "/workload"),
    screen("hand-over", "/workload", "Reassign"),
    screen("task", "/tasks/{task}"),
    list("stock", "/stock"),
    screen("item", "/stock/{item}"),
    screen("item-out", "/stock/{item}", "Out"),
    screen("item-edit", "/stock/{item}/edit"),
    screen("item-new", "/stock/new"),
    list("to-buy", "/stock/to-buy"),
    screen("delivery", "/stock/to-buy", "Receive a delivery"),
    screen("settle", "/stock/settle?projectId={finished}"),
    screen("import", "/stock/import"),
    list("alerts", "/alerts"),
    screen("import-preview", "/stock/import", chooseSpreadsheet),
  ],
  "owner in the office": [
    list("quotations", "/quotations"),
    screen("quotation-new", "/quotations/new"),
    screen("quotation-client", "/quotations/new", /^Client/),
    screen("quotation-item", "/quotations/new", "Stock item"),
    screen("quotation-sent", "/quotations/{sent}"),
    screen("quotation-line", "/quotations/{sent}", /^Triple-glazed/),
    screen("quotation-confirmed", "/quotations/{order}"),
    list("clients", "/clients"),
    screen("client", "/clients/{client}"),
    screen("client-edit", "/clients/{client}/edit"),
    screen("client-new", "/clients/new"),
    list("invoices", "/invoices"),
    screen("invoice", "/invoices/{invoice}"),
    screen("payment", "/invoices/{invoice}", "Record payment"),
    screen("invoice-edit", "/invoices/{invoice}/edit"),
    screen("invoice-new", "/invoices/new"),
    list("ledger", "/ledger"),
    screen("expense", "/ledger", "Add expense"),
    screen("reports", "/reports"),
    screen("attendance", "/attendance"),
    screen("correction", "/attendance", /^Finn/),
    list("leave", "/leave"),
    list("team", "/team"),
    screen("member", "/team/{member}"),
    screen("settings", "/settings"),
    screen("business", "/settings/business"),
    screen("steps", "/settings/steps"),
  ],
  fitter: [
    screen("home", "/"),
    list("tasks", "/tasks"),
    screen("task", "/tasks/{task}"),
    screen("measure", "/tasks/{task}", /^Measure /),
    screen("photo", "/tasks/{task}", "Open photo"),
    screen("blocked", "/tasks/{nextTask}", "I'm blocked"),
    list("attendance", "/attendance"),
    list("leave", "/leave"),
    screen("leave-new", "/leave/new"),
    screen("settings", "/settings"),
    screen("password", "/settings", "Change password"),
    screen("offline", "/tasks/{nextTask}", loseSignal, type("Note", "Frames are glued"), "Mark Done"),
    screen("outbox", "/outbox"),
  ],
  seller: [screen("home", "/"), screen("menu", "/", "Menu"), screen("draft", "/quotations/{draft}")],
  visitor: [
    screen("sign-in", "/sign-in"),
    screen("sign-in-refused", "/sign-in", "Sign in"),
    screen("server", "/sign-in", /^Server/),
    screen("sign-up", "/sign-up"),
    screen("join", "/sign-up", tab("I have an invite code")),
    screen("reset", "/reset"),
  ],
};

/** Who walks through a group of screens. */
export const roleOf = (group: string) => group.split(" ")[0];
