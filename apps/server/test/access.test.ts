import { expect, it } from "vitest";
import { aWorkshop } from "./support/server";

/** The least role that may call each route. The first pattern that matches decides. */
const LEAST_ROLE = [
  [/^(POST \/auth\/(signup|login|reset)|GET \/health)$/, "nobody"],
  [/ \/(auth|alerts|home)/, "employee"],
  [/^GET \/(settings|tasks|attendance|leave)/, "employee"],
  [/^POST \/(task-updates|attendance|leave)/, "employee"],
  [/\/(plan|withdraw)$/, "owner"],
  [/ \/(clients|quotations)/, "seller"],
  [/^GET \/stock-items(\/\{id\})?$/, "seller"],
  [/./, "owner"],
];
const RANKS = ["nobody", "employee", "seller", "owner"];

it("turns away everyone below a route's role, on every route", async () => {
  const { nobody, owner, hire } = await aWorkshop();
  const people = {
    nobody,
    employee: await hire("Finn"),
    seller: await hire("Sam", { canSell: true }),
    deactivated: await hire("Dee"),
  };
  await owner.patch(`/team/${people.deactivated.id}`, { active: false });
  const { paths } = await nobody.get("/openapi.json");
  const routes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => [method.toUpperCase(), path]),
  );

  const letIn = [];
  for (const [method, path] of routes) {
    const [, least] = LEAST_ROLE.find(([pattern]) => pattern.test(`${method} ${path}`));
    const below = RANKS.slice(0, RANKS.indexOf(least));
    for (const role of below.length > 0 ? [...below, "deactivated"] : []) {
      const { status } = await people[role].send(
        method,
        path.replace("{id}", "unknown"),
        method === "GET" ? undefined : {},
      );
      if (status !== (role === "nobody" ? 401 : 403)) letIn.push(`${role}: ${method} ${path} gave ${status}`);
    }
  }
  expect(routes.length).toBeGreaterThan(50);
  expect(letIn).toEqual([]);
});
