import { expect, it } from "vitest";
import { aStaffedBusiness } from "../access/records";
import { asForm, fillIn, hasFile } from "../access/requests";
import { TABLE } from "../access/table";
import { captureLog, contentsOf } from "../support/inspection";
import { aServer } from "../support/server";

it("leaves nothing of a write that fails after any one of its queries", { timeout: 300_000 }, async () => {
  const server = await aServer();
  const business = await aStaffedBusiness(server, "Halfworks");
  let queriesLeft = Infinity;
  server.database.db = server.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (--queriesLeft === 0) throw new Error("The test fails this query.");
      return result;
    },
  });
  captureLog();

  let failures = 0;
  for (const row of TABLE.filter(({ method, statuses }) => method !== "GET" && statuses.nobody === 401)) {
    const { url, body } = await fillIn(row, (await business.newRecords()).valueOf);
    const role = row.statuses.owner < 300 ? "owner" : "employee";
    const caller = await business.signedIn(role);
    const before = await contentsOf(server.db);
    for (let failing = 1; ; failing++) {
      queriesLeft = failing;
      const key = String(TABLE.indexOf(row));
      const answer = await caller.send(row.method, url, hasFile(body) ? asForm(body) : body, { key });
      if (queriesLeft > 0) {
        expect(answer.status, row.line).toBe(row.statuses[role]);
        break;
      }
      failures++;
      expect(answer).toBeRefused("The server failed, and nothing was changed. Try again.", 500);
      expect(await contentsOf(server.db), row.line).toEqual(before);
    }
    queriesLeft = Infinity;
  }
  console.log(`${failures} writes failed midway`);
});
