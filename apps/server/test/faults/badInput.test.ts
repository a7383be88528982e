import fc from "fast-check";
import { afterAll, expect, it } from "vitest";
import { aStaffedBusiness } from "../access/records";
import { operationsOf } from "../access/requests";
import { TABLE } from "../access/table";
import { aServer } from "../support/server";
import { oddRequests, sendOdd } from "./oddRequests";

const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
const FIRST_SEED = Number(process.env.FUZZ_SEED ?? 1);
const SEEDS = Array.from({ length: ROUNDS }, (_, round) => FIRST_SEED + round);
/** These hash a password or start a thread. */
const SLOW = /^POST \/(auth|stock-items\/import)/;

// Reads come last, to meet whatever the writes managed to store. Settings change what later writes
// may do, and logging out ends the sign-in, so each row starts with a new one.
const lateness = ({ method, url }) => (method === "GET" ? 2 : /^\/(settings|team)/.test(url) ? 1 : 0);
const ROWS = [...TABLE].sort((first, second) => lateness(first) - lateness(second));

const statuses = {};
afterAll(() => {
  const total = Object.values(statuses).reduce((sum, count) => sum + count, 0);
  console.log(`${total} odd requests, by status: ${JSON.stringify(statuses)}`);
});

it.each(SEEDS)("answers no bad input with a 5xx (seed %i)", { timeout: 300_000 }, async (seed) => {
  const server = await aServer({ trustProxy: "loopback" });
  const business = await aStaffedBusiness(server, "Oddworks");
  const standing = await business.allIds();
  const operations = operationsOf(await server.nobody.get("/openapi.json"));
  const faults = [];
  let [sent, accepted] = [0, 0];

  for (const [index, row] of ROWS.entries()) {
    const numRuns = SLOW.test(row.line) ? 8 : row.body ? 40 : 20;
    const requests = fc.sample(oddRequests(row, operations[row.route]), {
      seed: seed * 1000 + index,
      numRuns,
    });
    let records;
    for (const [turn, request] of requests.entries()) {
      // A record that has been confirmed or voided takes no more, so they are renewed.
      if (turn % 10 === 0) records = await business.newRecords();
      const role = row.statuses.employee < 300 && turn % 2 === 1 ? "employee" : "owner";
      const isOwn = (name) => lateness(row) === 0 && JSON.stringify(row).includes(`$${name}`);
      const valueOf = (name) => (!isOwn(name) && standing[name]) || records.valueOf(name);
      const { status, body } = await sendOdd(
        await business.signedIn(role),
        request,
        valueOf,
        `key ${sent++}`,
      );
      statuses[status] = (statuses[status] ?? 0) + 1;
      if (status < 300) accepted++;
      if (status >= 500 || (status >= 400 && !(body.error && body.code))) {
        faults.push(`${status} ${role} ${JSON.stringify(request).slice(0, 600)}`);
      }
    }
  }
  expect(faults).toEqual([]);
  // Otherwise validation turned them all away, and the services went untested.
  expect(accepted).toBeGreaterThan(sent / 5);
});
