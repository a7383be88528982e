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
  expect((await nobody.get("/openapi.json")).paths["/settings"].patch.requestBody).toBeDefined();
});
