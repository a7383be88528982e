import { expect, it } from "vitest";
import { aClient, aDraft } from "./support/quotations";
import { aWorkshop } from "./support/server";

const names = (page) => page.items.map(({ name }) => name);

it("adds a client as a new lead, and edits only the given fields", async () => {
  const { owner } = await aWorkshop();
  const { status, body } = await owner.send("POST", "/clients", { name: " Ada ", phone: "555 01" });
  expect(status).toBe(201);
  expect(body).toMatchObject({ name: "Ada", leadStatus: "new", address: "", createdBy: owner.id });
  const edited = await owner.patch(`/clients/${body.id}`, { leadStatus: "contacted" });
  expect(edited).toEqual({ ...body, leadStatus: "contacted" });
  expect(await owner.get(`/clients/${body.id}`)).toEqual(edited);
  expect(await owner.send("POST", "/clients", { name: " " })).toBeRefused(/Name is required/, 400);
});

it("lists by name, with search, a lead filter, counts and pages", async () => {
  const { owner } = await aWorkshop();
  await aClient(owner, { name: "Zoë Müller", phone: "079 123 45 67", leadStatus: "won" });
  await aClient(owner, { name: "Émile", address: "4 Mill Lane" });
  await aClient(owner, { name: "bo" });
  const first = await owner.get("/clients?limit=2");
  expect(names(first)).toEqual(["bo", "Émile"]);
  expect(names(await owner.get(`/clients?cursor=${first.nextCursor}`))).toEqual(["Zoë Müller"]);
  const won = await owner.get("/clients?leadStatus=won");
  expect(names(won)).toEqual(["Zoë Müller"]);
  expect(won.counts).toEqual({ all: 3, new: 2, contacted: 0, quoted: 0, won: 1, lost: 0 });
  expect(names(await owner.get("/clients?q=MULLER"))).toEqual(["Zoë Müller"]);
  expect(names(await owner.get("/clients?q=0791234"))).toEqual(["Zoë Müller"]);
  expect(names(await owner.get("/clients?q=lane"))).toEqual(["Émile"]);
  expect(names(await owner.get("/clients?q=%25"))).toEqual([]);
});

it("deletes a client without documents, and only archives one with them", async () => {
  const { owner } = await aWorkshop();
  await owner.delete(`/clients/${(await aClient(owner)).id}`);
  const url = `/clients/${(await aDraft(owner)).clientId}`;
  expect(await owner.send("DELETE", url)).toBeRefused(/can only be archived/);
  await owner.patch(url, { archived: true });
  expect(names(await owner.get("/clients"))).toEqual([]);
  expect(names(await owner.get("/clients?archived=true"))).toEqual(["Ada Byrne"]);
  await owner.patch(url, { archived: false });
  expect(names(await owner.get("/clients"))).toEqual(["Ada Byrne"]);
});

it("shows clients to sellers, and not to other employees or businesses", async () => {
  const { owner, hire, addWorkshop } = await aWorkshop();
  const url = `/clients/${(await aClient(owner)).id}`;
  expect((await (await hire("Sam", { canSell: true })).send("GET", url)).status).toBe(200);
  expect((await (await hire("Finn")).send("GET", url)).status).toBe(403);
  const { owner: other } = await addWorkshop();
  expect(names(await other.get("/clients"))).toEqual([]);
  expect((await other.send("PATCH", url, { name: "Mine" })).status).toBe(404);
  expect((await other.send("DELETE", url)).status).toBe(404);
});
