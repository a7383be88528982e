import { PassThrough } from "node:stream";
import { expect, it, vi } from "vitest";
import { listenAs } from "./support/live";
import { aWorkshop } from "./support/server";

it("answers a repeated key with the first answer and changes nothing", async () => {
  const { owner } = await aWorkshop();
  const first = await owner.patch("/settings", { name: "First" }, { key: "k" });
  await owner.patch("/settings", { name: "Second" });
  expect(await owner.patch("/settings", { name: "First" }, { key: "k" })).toEqual(first);
  expect((await owner.get("/settings")).name).toBe("Second");
});

it("refuses a key that is used again for another request", async () => {
  const { owner } = await aWorkshop();
  await owner.patch("/settings", { name: "First" }, { key: "k" });
  expect(await owner.send("PATCH", "/settings", { name: "Other" }, { key: "k" })).toBeRefused(
    /already used/,
    422,
  );
});

it("stores a write once when its repeats arrive together", async () => {
  const { owner } = await aWorkshop();
  const add = () => owner.post("/clients", { name: "Ada" }, { key: "k" });
  const ids = (await Promise.all([add(), add(), add()])).map(({ id }) => id);
  expect((await owner.get("/clients")).items.map(({ id }) => id)).toEqual([...new Set(ids)]);
  expect(new Set(ids).size).toBe(1);
});

it("refuses a write whose author loses the right while its body is on the way", async () => {
  const { owner, hire } = await aWorkshop();
  const partner = await hire("Pat");
  const path = `/team/${partner.id}`;
  await owner.patch(path, { role: "owner" });
  const body = new PassThrough();
  const headers = { "content-type": "application/json" };
  const heldBack = partner.send("PATCH", path, body, { headers });
  // The server starts to read a body only once it has admitted the caller.
  await vi.waitUntil(() => body.readableFlowing !== null);
  await owner.patch(path, { active: false });
  body.end('{"active": true}');
  expect(await heldBack).toMatchObject({ status: 403, body: { code: "deactivated" } });
  expect((await owner.get(path)).active).toBe(false);
});

it("hints only those who may see a change", async () => {
  const { app, owner, hire, addWorkshop } = await aWorkshop();
  const people = [owner, await hire("Finn"), (await addWorkshop()).owner];
  const [byOwner, byFitter, byStranger] = await Promise.all(people.map((each) => listenAs(app, each)));
  await hire("Faye");
  await owner.patch("/settings", { name: "Renamed" });
  await vi.waitFor(() => expect(byFitter.resources).toEqual(["settings"]));
  expect(byOwner.resources).toEqual(["alerts", "team", "settings"]);
  expect(byStranger.resources).toEqual([]);
});

it("closes a live socket that sends a wrong token", async () => {
  const { app } = await aWorkshop();
  expect(await listenAs(app, { token: "wrong" })).toMatchObject({ ready: false, closedWith: 4401 });
});

it("describes its routes without a token", async () => {
  const { nobody } = await aWorkshop();
  const { paths } = await nobody.get("/openapi.json");
  expect(paths["/attendance"].post).toMatchObject({
    parameters: [{ in: "header", name: "Idempotency-Key" }],
    requestBody: { required: true },
    responses: { 200: {}, 201: {} },
  });
  expect(paths["/clients/{id}"].delete.responses[204].content).toBeUndefined();
  expect(Object.keys(paths["/photos/{id}"].get.responses[200].content)).toEqual(["*/*"]);
});

it("takes an action whose JSON body is empty", async () => {
  const { owner } = await aWorkshop();
  const headers = { "content-type": "application/json" };
  expect((await owner.send("POST", "/team", "", { headers })).status).toBe(201);
  expect(await owner.send("POST", "/clients", "", { headers })).toBeRefused("Name is required.", 400);
});

it("does not call an optional field required when it is null", async () => {
  const { owner } = await aWorkshop();
  expect(await owner.send("POST", "/clients", { name: "Ada", phone: null })).toBeRefused(
    /^phone cannot be null/,
    400,
  );
});
