import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { buildTestServer } from "../support/testServer";
import { aStaffedBusiness } from "./records";
import { asForm, fillIn, hasFile, namesIn, operationsOf } from "./requests";
import { TABLE } from "./table";

const SECRETS = ["passwordHash", "tokenHash", "resetCodeHash"];
const OWNERS_ONLY = [
  ...SECRETS,
  "cost",
  "paid",
  "balance",
  "payments",
  "invoiceId",
  "unpaid",
  "sales",
  "inviteCode",
];
const PRICES = ["price", "unitPrice", "discountPct", "lineTotal", "subtotal", "taxTotal", "total", "amount"];
const STOCK_LEVELS = ["reorderLevel", "reserved", "reservations", "toBuy", "low"];
const FORBIDDEN = {
  owner: SECRETS,
  seller: [...OWNERS_ONLY, ...STOCK_LEVELS],
  employee: [...OWNERS_ONLY, ...STOCK_LEVELS, ...PRICES, "free"],
};
const SELLERS_VIEW_OF_AN_ITEM = ["category", "free", "id", "name", "price", "unit"];

let server, ours, theirs, ourIds, theirIds, operations;
let tried = 0;

beforeAll(async () => {
  server = await buildTestServer();
  ours = await aStaffedBusiness(server, "Ourworks");
  theirs = await aStaffedBusiness(server, "Theirworks");
  ourIds = await ours.allIds();
  theirIds = await theirs.allIds();
  operations = operationsOf(await server.nobody.get("/openapi.json"));
}, 120_000);

afterAll(async () => {
  console.log(`${Object.keys(operations).length} routes, 6 kinds of caller, ${tried} requests`);
  await server.app.close();
});

async function attempt(caller, row, valueOf) {
  const { url, body } = await fillIn(row, valueOf);
  const answer = await caller.send(row.method, url, hasFile(body) ? asForm(body) : body);
  tried++;
  return {
    ...answer,
    text: Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body),
  };
}

const shown = ({ text }, words) => words.filter((word) => text.includes(word));
const fieldsShown = (answer, fields) =>
  shown(
    answer,
    fields.map((name) => `"${name}":`),
  );
const signsOf = (business, ids) => [business.mark, ...Object.values(ids)];

it("lists every route of the OpenAPI document, and no other", () => {
  expect([...new Set(TABLE.map(({ route }) => route))].sort()).toEqual(Object.keys(operations).sort());
});

describe.each(TABLE)("$route", (row) => {
  const { line, statuses, unknownId } = row;
  const isOpen = statuses.nobody !== 401;
  const idNames = isOpen ? [] : namesIn(row.url, row.body).filter((name) => !/^(photo|sheet)$/.test(name));

  /** Reads and refusals share one set of records. A write that succeeds gets its own. */
  async function idsFor(status) {
    const { valueOf } = await ours.newRecords();
    return (name) => ((row.method === "GET" || status >= 400) && ourIds[name]) || valueOf(name);
  }

  it.each(Object.entries(statuses))(`${line}: %s gets %i`, async (role, status) => {
    const caller = role === "nobody" ? server.nobody : await ours.signedIn(role);
    const answer = await attempt(caller, row, await idsFor(status));
    expect(answer.status, answer.text).toBe(status);
    if (status === 403) expect(answer.body.code).toBe(role === "deactivated" ? role : "forbidden");
    if (status < 300) expect(operations[row.route].responses).toHaveProperty(String(status));

    expect(fieldsShown(answer, FORBIDDEN[role] ?? FORBIDDEN.employee)).toEqual([]);
    expect(shown(answer, signsOf(theirs, theirIds))).toEqual([]);
    if (role !== "owner") {
      const { colleague, colleaguesTask, colleaguesLeave, task, leave, day } = ourIds;
      const others = [
        colleague,
        colleaguesTask,
        colleaguesLeave,
        ...(role === "employee" ? [] : [task, leave, day]),
      ];
      expect(shown(answer, others)).toEqual([]);
    }
    if (role === "seller" && line.startsWith("GET /stock-items") && status === 200) {
      for (const item of answer.body.items ?? [answer.body]) {
        expect(Object.keys(item).sort()).toEqual(SELLERS_VIEW_OF_AN_ITEM);
      }
    }
  });

  it(`${line}: another business's owner learns nothing`, async () => {
    const answer = await attempt(await theirs.signedIn("owner"), row, await idsFor(404));
    expect(idNames.length > 0 ? unknownId : [statuses.owner], answer.text).toContain(answer.status);
    if (!isOpen) expect(shown(answer, signsOf(ours, ourIds))).toEqual([]);
  });

  it.each(idNames)(`${line}: another business's %s is as unknown as a made-up one`, async (swapped) => {
    const [owner, valueOf] = [await ours.signedIn("owner"), await idsFor(statuses.owner)];
    const withId = (id) => attempt(owner, row, (name) => (name === swapped ? id : valueOf(name)));
    const foreign = await withId(theirIds[swapped]);
    expect(unknownId, foreign.text).toContain(foreign.status);
    expect(foreign.text).toBe((await withId("made-up")).text);
  });
});
