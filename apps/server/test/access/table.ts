/**
 * A valid request for every route, with the status that each role must get. The statuses are the
 * product's rules written out; nothing here is read from the routes.
 * `$name` stands for a record made in records.ts. Tasks, leave, days and alerts are the employee's.
 */
import { PASSWORD } from "../support/testServer";

const signedIn = (employee, seller, owner) => ({ nobody: 401, deactivated: 403, employee, seller, owner });
const anyone = (ok = 200) => ({ ...signedIn(ok, ok, ok), nobody: ok, deactivated: ok });
const members = (ok = 200) => signedIn(ok, ok, ok);
const sellers = (ok = 200) => signedIn(403, ok, ok);
const owners = (ok = 200) => signedIn(403, 403, ok);
/** The employee's own, which to the seller is someone else's. */
const theirs = (ok = 200) => signedIn(ok, 404, ok);

const lines = [{ itemId: "$item", description: "Door", qty: 1, unitPrice: 90, widthMm: 900 }];
const step = { title: "Fit", assigneeId: "$employee", dueDate: "2027-01-20" };
const moves = [{ itemId: "$item", qty: 1 }];
const reason = { reason: "A mistake" };
const measured = [{ lineId: "$line", widthMm: 900, heightMm: 2100 }];

const ROWS = [
  ["GET /health", anyone()],
  ["POST /auth/signup", anyone(201), { email: "$newEmail", password: PASSWORD, businessName: "New" }],
  ["POST /auth/login", anyone(), { email: "$email", password: PASSWORD }],
  ["POST /auth/reset", anyone(), { email: "$email", code: "$resetCode", newPassword: PASSWORD }],
  ["GET /auth/me", members()],
  ["POST /auth/logout", members(204)],
  ["POST /auth/password", members(), { currentPassword: PASSWORD, newPassword: PASSWORD }],
  ["GET /home", members()],
  ["GET /alerts", members()],
  ["GET /alerts/$alert", signedIn(200, 404, 404)],
  ["PATCH /alerts/$alert", signedIn(200, 404, 404), { read: true }],
  ["POST /alerts/read", members(204)],
  ["GET /settings", members()],
  ["POST /settings", owners(), { phone: "1" }],
  ["PATCH /settings", owners(), { steps: [{ title: "Fit", dueInDays: 2 }] }],
  ["GET /team", owners()],
  ["POST /team", owners(201)],
  ["GET /team/$colleague", owners()],
  ["PATCH /team/$colleague", owners(), { canSell: false }],
  ["POST /team/$colleague/reset-code", owners()],

  ["GET /clients", sellers()],
  ["POST /clients", sellers(201), { name: "Ada" }],
  ["GET /clients/$client", sellers()],
  ["PATCH /clients/$client", sellers(), { phone: "1" }],
  ["DELETE /clients/$client", sellers(204)],
  ["GET /quotations", sellers()],
  ["GET /quotations?clientId=$client", sellers()],
  ["POST /quotations", sellers(201), { clientId: "$client", lines }],
  ["GET /quotations/$confirmed", sellers()],
  ["PATCH /quotations/$draft", sellers(), { clientId: "$client", lines }],
  ["DELETE /quotations/$sellersDraft", sellers(204)],
  ["DELETE /quotations/$draft", owners(204)],
  ["POST /quotations/$draft/send", sellers()],
  ["POST /quotations/$sent/confirm", sellers()],
  ["POST /quotations/$sent/reject", sellers()],
  ["POST /quotations/$sent/duplicate", sellers(201)],
  ["POST /quotations/$confirmed/withdraw", owners()],
  ["GET /quotations/$confirmed/plan", owners()],

  ["GET /projects", owners()],
  ["GET /projects?clientId=$client", owners()],
  [
    "POST /projects",
    owners(201),
    { quotationId: "$confirmed", tasks: [{ ...step, lineIds: ["$confirmedLine"] }] },
  ],
  ["GET /projects/$project", owners()],
  ["PATCH /projects/$project", owners(), { title: "Porch" }],
  ["PATCH /projects/$project", owners(), { quotationId: "$changedOrder" }],
  ["POST /projects/$project/shift", owners(), { days: 1 }],
  // Any list but the project's own tasks is a stale one, which is a conflict.
  ["PUT /projects/$project/task-order", owners(), { taskIds: ["$colleaguesTask", "$task"] }, [404, 409]],
  ["PUT /projects/$project/materials", owners(), { materials: [{ itemId: "$item", planned: 3 }] }],
  ["POST /projects/$completed/settle", owners(), { moves }],
  ["GET /tasks", members()],
  ["GET /tasks?projectId=$project", members()],
  ["GET /tasks?assigneeId=$colleague", members()],
  ["POST /tasks", owners(201), { ...step, projectId: "$project", lineIds: ["$line"] }],
  ["GET /tasks/$task", theirs()],
  ["PATCH /tasks/$task", owners(), { assigneeId: "$colleague", lineIds: ["$line"] }],
  ["POST /tasks/reassign", owners(), { taskIds: ["$task"], assigneeId: "$colleague" }],
  ["POST /task-updates", theirs(201), { taskId: "$task", progress: 50, measured }],
  ["POST /task-updates", theirs(201), { taskId: "$task", progress: 50, measured, photo: "$photo" }],
  ["PUT /task-updates/$update/photo", signedIn(200, 404, 404), { photo: "$photo" }],
  ["GET /photos/$picture", theirs()],
  ["GET /photos/$picture/thumbnail", theirs()],
  ["GET /task-updates?projectId=$project", owners()],
  ["GET /workload", owners()],

  ["GET /stock-items", sellers()],
  ["POST /stock-items", owners(201), { name: "Hinge", category: "material" }],
  ["GET /stock-items/$item", sellers()],
  ["PATCH /stock-items/$item", owners(), { reorderLevel: 2 }],
  ["DELETE /stock-items/$spareItem", owners(204)],
  ["POST /stock-items/import", owners(), { file: "$sheet" }],
  ["GET /stock-items/export", owners()],
  ["GET /stock-moves", owners()],
  ["GET /stock-moves?itemId=$item", owners()],
  ["GET /stock-moves?projectId=$completed", owners()],
  ["POST /stock-moves", owners(201), { itemId: "$item", type: "out", qty: 1, projectId: "$project" }],
  ["POST /stock-moves", owners(201), { itemId: "$item", type: "adjust", qty: 49, projectId: "$project" }],
  ["POST /stock-moves/delivery", owners(204), { moves }],
  ["GET /stock-moves/$move", owners()],
  ["PATCH /stock-moves/$move", owners(), reason],

  ["GET /invoices", owners()],
  ["GET /invoices?clientId=$client", owners()],
  ["POST /invoices", owners(201), { quotationId: "$confirmed" }],
  ["POST /invoices", owners(201), { clientId: "$client", lines }],
  ["GET /invoices/$invoice", owners()],
  ["PATCH /invoices/$invoice", owners(), { lines }],
  ["POST /invoices/$invoice/void", owners(), reason],
  ["GET /payments", owners()],
  ["GET /payments?invoiceId=$invoice", owners()],
  ["POST /payments", owners(201), { invoiceId: "$invoice", amount: 1, method: "cash" }],
  ["GET /payments/$payment", owners()],
  ["PATCH /payments/$payment", owners(), { method: "bank" }],
  ["POST /payments/$payment/reverse", owners(), reason],
  ["GET /ledger", owners()],
  ["POST /ledger", owners(201), { kind: "expense", amount: 1, category: "Fuel", date: "2027-01-05" }],
  ["GET /ledger/$expense", owners()],
  ["PATCH /ledger/$expense", owners(), { amount: 2 }],
  ["GET /reports/sales", owners()],

  ["GET /attendance", members()],
  ["GET /attendance?userId=$colleague", members()],
  ["POST /attendance", members(201), { action: "check_in" }],
  ["GET /attendance/today", members()],
  ["GET /attendance/$day", theirs()],
  ["PATCH /attendance/$day", owners(), { status: "late", editReason: "Traffic" }],
  ["GET /leave", members()],
  ["GET /leave?userId=$colleague", members()],
  ["POST /leave", members(201), { from: "2027-03-01", to: "2027-03-02", type: "sick", reason: "Flu" }],
  ["GET /leave/$leave", theirs()],
  ["PATCH /leave/$leave", owners(), { status: "approved" }],
  ["POST /leave/$leave/cancel", theirs()],
];

export const TABLE = ROWS.map(([line, statuses, body, forUnknownIds]) => {
  const [method, url] = line.split(" ");
  const path = url.split("?")[0].replace(/\$\w+/, "{id}");
  // A filter that matches nothing may give an empty list.
  const unknownId = forUnknownIds ?? (url.includes("?") ? [200, 404] : [404]);
  return { line, method, url, body, statuses, unknownId, route: `${method} ${path}` };
});
