import { expect, it } from "vitest";
import { aWorkshop } from "./support/server";

it("reads, searches and pages a person's alerts", async () => {
  const { owner, hire } = await aWorkshop();
  for (const name of ["Zoë Hart", "Finn", "Zoe Berg"]) await hire(name);
  const first = await owner.get("/alerts?q=ZOE&limit=1");
  expect(first).toMatchObject({ items: [{ subject: "Zoe Berg" }], unread: 3 });
  expect(await owner.get(`/alerts?q=ZOE&limit=1&cursor=${first.nextCursor}`)).toMatchObject({
    items: [{ subject: "Zoë Hart" }],
    nextCursor: null,
  });
  expect(await owner.get(`/alerts/${first.items[0].id}`)).toEqual(first.items[0]);
  expect((await owner.get("/alerts?archived=true")).items).toEqual([]);
});
