import { once } from "node:events";
import { expect, it, onTestFinished, vi } from "vitest";
import WebSocket from "ws";
import { migrate } from "../src/common/database/migrations";
import { openPostgres } from "../src/common/database/postgres";
import { inSnapshot } from "../src/common/database/snapshot";
import { startCluster } from "./support/cluster";
import { aPicture, form } from "./support/photos";
import { aServerProcess, anOwnerAt, anUnusedDatabase, overHttp } from "./support/process";
import { aWorkshop, PASSWORD, person } from "./support/server";
import { aJob } from "./support/tasks";

vi.setConfig({ testTimeout: 240_000 });
const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });

/** Two processes started at once on an empty database, and one owner who talks to each. */
async function twoServers(url: string) {
  const servers = await Promise.all([1, 2].map(() => aServerProcess(["--database-url", url])));
  const { token, id } = await anOwnerAt(() => servers[0].origin);
  const [first, second] = servers.map(({ origin }) =>
    person(
      overHttp(() => origin),
      token,
      { id },
    ),
  );
  return { servers, first, second };
}

async function listenAt({ origin }, { token }) {
  const socket = new WebSocket(`${origin.replace("http", "ws")}/live`);
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await once(socket, "message");
  const heard = { resources: [], isClosed: false };
  socket.on("message", (data) => heard.resources.push(...JSON.parse(String(data)).resources));
  socket.on("close", () => (heard.isClosed = true));
  return heard;
}

async function aPool(url: string) {
  const database = openPostgres(url);
  onTestFinished(database.close);
  return database;
}

it("shares sign-ins, hints, photos, keys, stock and guesses between two processes", async () => {
  const { servers, first, second } = await twoServers((await anUnusedDatabase()).databaseUrl);
  const either = (turn: number) => (turn % 2 ? first : second);
  const many = (count, send) => Promise.all(Array.from({ length: count }, (_, turn) => send(either(turn))));

  const heard = await listenAt(servers[1], second);
  const task = await (await aJob({ owner: first, hire: async () => first })).assign();
  await eventually(() => expect(heard.resources).toContain("tasks"));

  const photo = await aPicture(64, 48).jpeg().toBuffer();
  const { photoUrl } = await first.post("/task-updates", form({ taskId: task.id, photo }));
  expect(await second.get(photoUrl)).toEqual(await first.get(photoUrl));

  const item = await first.post("/stock-items", { name: "Hinge", category: "door", qty: 6 });
  const out = { itemId: item.id, type: "out", qty: 1 };
  const repeats = await many(10, (owner) => owner.post("/stock-moves", out, { key: "once" }));
  expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
  const rivals = await many(20, (owner) => owner.send("POST", "/stock-moves", out));
  expect(rivals.filter(({ status }) => status === 201)).toHaveLength(5);
  expect((await second.get(`/stock-items/${item.id}`)).qty).toBe(0);

  const login = (owner, password) =>
    owner.send("POST", "/auth/login", { email: "olive@example.com", password });
  const guesses = await many(10, (owner) => login(owner, "a wrong guess"));
  expect(guesses.map(({ status }) => status)).toEqual(Array(10).fill(401));
  for (const owner of [first, second]) expect((await login(owner, PASSWORD)).status).toBe(429);

  await first.post("/auth/logout");
  expect((await second.send("GET", "/tasks")).status).toBe(401);
  await eventually(() => expect(heard.isClosed).toBe(true));
});

it("carries on after the database crashes and restarts, and never prints its password", async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const { servers, first, second } = await twoServers(cluster.url);
  const heard = await listenAt(servers[1], second);
  const addClient = (name) => first.send("POST", "/clients", { name }, { key: name });
  const names = Array.from({ length: 20 }, (_, at) => `Client ${at}`);

  const underWay = names.map(addClient);
  await Promise.race(underWay);
  await cluster.stop();
  for (const { status } of await Promise.all(underWay)) expect([201, 503]).toContain(status);
  expect((await second.send("GET", "/health")).status).toBe(503);
  heard.resources.length = 0;

  await cluster.start();
  // Hints may have been lost meanwhile, so everything is said to have changed.
  await eventually(() => expect(heard.resources).toContain("tasks"));
  for (const name of names) expect((await addClient(name)).status).toBe(201);
  expect((await second.get("/clients")).items).toHaveLength(names.length);

  heard.resources.length = 0;
  await addClient("After the restart");
  await eventually(() => expect(heard.resources).toContain("clients"));
  for (const { output } of servers) expect(output()).not.toContain(new URL(cluster.url).password);
});

it("lets several processes migrate at the same moment", async () => {
  const { databaseUrl } = await anUnusedDatabase();
  const databases = await Promise.all([1, 2, 3, 4].map(() => aPool(databaseUrl)));
  await Promise.all(databases.map(migrate));
  expect(await databases[0].db.selectFrom("businesses").selectAll().execute()).toEqual([]);
});

it("tells the others of a commit only, and of a gap when the notice is too long to carry", async () => {
  const { databaseUrl } = await anUnusedDatabase();
  const [sender, other] = [await aPool(databaseUrl), await aPool(databaseUrl)];
  const [own, heard] = [[], []];
  for (const [database, log] of [
    [sender, own],
    [other, heard],
  ]) {
    await database.listen({ onNotice: (payload) => log.push(payload), onGap: () => log.push("gap") });
  }
  const rolledBack = await sender.db.startTransaction().execute();
  await sender.notifyOthers(rolledBack, "undone");
  await rolledBack.rollback().execute();
  for (const payload of ["é".repeat(3981), "é".repeat(3982)]) await sender.notifyOthers(sender.db, payload);
  await other.notifyOthers(other.db, "reply");
  await eventually(() =>
    expect({ own, heard }).toEqual({ own: ["reply"], heard: ["é".repeat(3981), "gap"] }),
  );
});

it("reads the same figures throughout a snapshot, whatever is committed meanwhile", async () => {
  const { db, owner } = await aWorkshop();
  const clientsIn = (handle) => handle.selectFrom("clients").select("id").execute();
  await inSnapshot(db, async (snapshot) => {
    await clientsIn(snapshot);
    await owner.post("/clients", { name: "Meanwhile" });
    expect(await clientsIn(snapshot)).toEqual([]);
  });
  expect(await clientsIn(db)).toHaveLength(1);
});
