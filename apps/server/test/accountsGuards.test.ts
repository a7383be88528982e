import { sql } from "kysely";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { hashSecret } from "../src/common/sessions";
import { captureLog, contentsOf } from "./support/inspection";
import { listenAs } from "./support/live";
import { aServer, aWorkshop, PASSWORD } from "./support/server";

const PROXY = "10.0.0.2";

/** Posts as if from `peer`, which says that it forwards for `client`. Gives the status. */
const poster = (app, url, payload) => async (peer, client?) => {
  const headers = client ? { "x-forwarded-for": client } : {};
  return (await app.inject({ method: "POST", url, payload, remoteAddress: peer, headers })).statusCode;
};

async function repeat(count, send) {
  const statuses = new Set();
  for (let turn = 0; turn < count; turn++) statuses.add(await send(turn));
  return [...statuses];
}

const email = "user1@example.com";
const GUESSES = [
  ["passwords", "/auth/login", { email, password: "wrong" }, 401],
  ["reset codes", "/auth/reset", { email, code: "WRONG", newPassword: PASSWORD }, 401],
  [
    "invite codes",
    "/auth/signup",
    { email: "new@example.com", password: PASSWORD, inviteCode: "000000" },
    404,
  ],
];

describe("limits", () => {
  it.each(GUESSES)("allow each client behind the proxy 10 wrong %s", async (_what, url, body, wrong) => {
    const { app, addWorkshop, setTime } = await aServer({ trustProxy: "10.0.0.0/24" });
    await addWorkshop();
    const guess = poster(app, url, body);
    // The proxy appends the address that it saw to whatever the client wrote.
    expect(await repeat(10, (turn) => guess(PROXY, `198.51.100.${turn}, 203.0.113.7`))).toEqual([wrong]);
    expect(await guess(PROXY, "203.0.113.7")).toBe(429);
    expect(await guess("203.0.113.7", "203.0.113.9")).toBe(429);
    expect(await guess(PROXY, "203.0.113.8")).toBe(wrong);
    setTime("2027-01-06T08:15:00Z");
    expect(await guess(PROXY, "203.0.113.7")).toBe(wrong);
  });

  it("ignore X-Forwarded-For when no proxy is declared", async () => {
    const guess = poster((await aServer()).app, ...GUESSES[2].slice(1));
    expect(await repeat(11, (turn) => guess("127.0.0.1", `203.0.113.${turn}`))).toEqual([404, 429]);
  });

  it("count an IPv6 network as one address", async () => {
    const guess = poster((await aServer()).app, ...GUESSES[2].slice(1));
    expect(await repeat(11, (turn) => guess(`2001:db8:0:1::${turn}`))).toEqual([404, 429]);
    expect(await guess("2001:db8:0:2::1")).toBe(404);
  });

  it("count wrong current passwords with wrong sign-ins, and no right ones", async () => {
    const { nobody, owner } = await aWorkshop();
    const signIn = async () =>
      (await nobody.send("POST", "/auth/login", { email, password: PASSWORD })).status;
    const change = async () =>
      (await owner.send("POST", "/auth/password", { currentPassword: "wrong", newPassword: PASSWORD }))
        .status;
    expect(await repeat(9, change)).toEqual([409]);
    expect(await repeat(3, signIn)).toEqual([200]);
    expect([await change(), await signIn()]).toEqual([409, 429]);
  });

  it("allow an address 100 sign-ups an hour", async () => {
    const { app, setTime } = await aServer({ trustProxy: PROXY });
    const signUp = poster(app, "/auth/signup", { email, password: PASSWORD, businessName: "Joinery" });
    expect(await repeat(100, () => signUp(PROXY, "203.0.113.7"))).toEqual([201, 409]);
    expect([await signUp(PROXY, "203.0.113.7"), await signUp(PROXY, "203.0.113.8")]).toEqual([429, 409]);
    setTime("2027-01-06T09:00:00Z");
    expect(await signUp(PROXY, "203.0.113.7")).toBe(409);
  });

  it("count requests by user, 6,000 a minute unless set", async () => {
    const usual = await (await aServer({ rateLimit: undefined })).addWorkshop();
    expect((await usual.owner.send("GET", "/auth/me")).headers["x-ratelimit-limit"]).toBe("6000");

    vi.useFakeTimers({ toFake: ["Date"] });
    onTestFinished(() => vi.useRealTimers());
    const { owner, hire } = await (await aServer({ rateLimit: 5 })).addWorkshop();
    const finn = await hire("Finn");
    const read = () => finn.send("GET", "/auth/me");
    expect(await repeat(5, async () => (await read()).status)).toEqual([200]);
    expect(await read()).toMatchObject({
      status: 429,
      body: { code: "too_many_requests" },
      headers: { "retry-after": "60" },
    });
    expect((await owner.send("GET", "/auth/me")).status).toBe(200);
    vi.setSystemTime(Date.now() + 60_001);
    expect((await read()).status).toBe(200);
  });
});

describe("secrets", () => {
  it("are stored only as hashes", async () => {
    const { db, owner, hire } = await aWorkshop();
    const finn = await hire("Finn");
    const askForCode = () => owner.post(`/team/${finn.id}/reset-code`, {}, { key: "a" });
    const { code } = await askForCode();
    expect((await askForCode()).code).toBe(code);
    await owner.post("/auth/password", { currentPassword: PASSWORD, newPassword: PASSWORD }, { key: "b" });
    const stored = (await contentsOf(db)).join();
    expect([PASSWORD, owner.token, finn.token, code].filter((secret) => stored.includes(secret))).toEqual([]);
    expect(stored).toContain(hashSecret(owner.token));
    expect(Buffer.from(owner.token, "base64url")).toHaveLength(32);
    const hashes = stored.match(/\$argon2id\$v=19\$m=19456,t=2,p=1\$[^"]+/g);
    expect(new Set(hashes).size).toBe(2);
  });

  it("stay out of the log, also when a request fails", async () => {
    const { app, db, nobody, owner } = await aWorkshop();
    const log = captureLog();
    const everyUse = async () => [
      await nobody.send("POST", "/auth/login", `{"password": ${PASSWORD}}`, {
        headers: { "content-type": "application/json" },
      }),
      await nobody.send("POST", "/auth/login", { email, password: PASSWORD }),
      await nobody.send("POST", "/auth/signup", { email, password: PASSWORD, businessName: "Joinery" }),
      await owner.send("POST", "/auth/password", { currentPassword: PASSWORD, newPassword: PASSWORD }),
      await owner.send("GET", `/home?token=${owner.token}`),
      await listenAs(app, owner),
    ];
    await everyUse();
    await sql`alter table users rename to broken`.execute(db);
    expect((await everyUse()).map(({ status }) => status)).toEqual([400, 500, 500, 500, 500, undefined]);
    const written = log();
    expect(written).toContain("POST /auth/login");
    expect([PASSWORD, owner.token, "$argon2"].filter((secret) => written.includes(secret))).toEqual([]);
  });
});
