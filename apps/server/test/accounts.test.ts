import { describe, expect, it, vi } from "vitest";
import { issueResetCode } from "../src/modules/accounts";
import { listenAs } from "./support/live";
import { aServer, aWorkshop, PASSWORD, person, START } from "./support/server";

describe("signing up", () => {
  it("makes the founder an owner and the invited an employee of the same business", async () => {
    const { owner, hire } = await aWorkshop();
    const fitter = await hire("Finn");
    expect(owner).toMatchObject({ role: "owner", active: true });
    expect(fitter).toMatchObject({ role: "employee", canSell: false, businessId: owner.businessId });
    expect((await owner.get("/alerts")).items).toMatchObject([{ kind: "member_joined", subject: "Finn" }]);
    expect(await fitter.get("/settings")).not.toHaveProperty("inviteCode");
  });

  it("ignores the case of e-mail addresses and invite codes", async () => {
    const { nobody, owner } = await aWorkshop();
    const inviteCode = (await owner.get("/settings")).inviteCode.toLowerCase();
    await nobody.post("/auth/signup", { email: " Finn@Example.com ", password: PASSWORD, inviteCode });
    const again = await nobody.send("POST", "/auth/signup", {
      email: "finn@example.COM",
      password: PASSWORD,
      businessName: "X",
    });
    expect(again).toBeRefused(/already has an account/);
  });

  it("refuses an invite code after 7 days", async () => {
    const { nobody, owner, setTime } = await aWorkshop();
    const { inviteCode } = await owner.get("/settings");
    setTime("2027-01-13T08:00:01Z");
    const answer = await nobody.send("POST", "/auth/signup", {
      email: "a@example.com",
      password: PASSWORD,
      inviteCode,
    });
    expect(answer).toBeRefused(/wrong or has ended/, 404);
  });

  it("names each field that is wrong", async () => {
    const { nobody } = await aServer();
    const { status, body } = await nobody.send("POST", "/auth/signup", {
      email: "nope",
      password: "short",
      businessName: "X",
    });
    expect(status).toBe(400);
    expect(body.fields).toEqual({
      email: "E-mail must look like name@example.com.",
      password: "Password needs at least 8 characters.",
    });
  });
});

describe("signing in", () => {
  it("stops guessing after 10 wrong passwords, for 15 minutes", async () => {
    const { nobody, owner, setTime } = await aWorkshop();
    const tryPassword = async (password) =>
      (await nobody.send("POST", "/auth/login", { email: owner.email, password })).status;
    const guesses = await Promise.all(Array.from({ length: 12 }, () => tryPassword("wrong")));
    expect(guesses.filter((status) => status === 401)).toHaveLength(10);
    expect(await tryPassword(PASSWORD)).toBe(429);
    setTime("2027-01-06T08:15:00Z");
    expect(await tryPassword(PASSWORD)).toBe(200);
  });

  it("lasts until 90 days without use", async () => {
    const { owner, setTime } = await aWorkshop();
    for (const [instant, status] of [
      ["2027-04-01", 200],
      ["2027-06-25", 200],
      ["2027-09-25", 401],
    ]) {
      setTime(instant);
      expect((await owner.send("GET", "/auth/me")).status).toBe(status);
    }
  });

  it("closes the live socket on signing out", async () => {
    const { app, owner } = await aWorkshop();
    const heard = await listenAs(app, owner);
    await owner.post("/auth/logout");
    await vi.waitFor(() => expect(heard.closedWith).toBe(4401));
    expect((await owner.send("GET", "/auth/me")).status).toBe(401);
  });
});

describe("passwords", () => {
  it("ends the other sign-ins on a change, and answers a repeat alike", async () => {
    const { app, nobody, owner } = await aWorkshop();
    const other = person(
      app,
      (await nobody.post("/auth/login", { email: owner.email, password: PASSWORD })).token,
    );
    const change = () =>
      owner.send(
        "POST",
        "/auth/password",
        { currentPassword: PASSWORD, newPassword: "a new password" },
        { key: "k" },
      );
    expect([(await change()).status, (await change()).status]).toEqual([200, 200]);
    expect((await other.send("GET", "/auth/me")).status).toBe(401);
    expect((await owner.send("GET", "/auth/me")).status).toBe(200);
  });

  it("takes a reset code once", async () => {
    const { db, nobody, owner } = await aWorkshop();
    const { code } = await issueResetCode(db, owner.id, START);
    const reset = () =>
      nobody.send("POST", "/auth/reset", { email: owner.email, code, newPassword: "a new password" });
    expect([(await reset()).status, (await reset()).status]).toEqual([200, 401]);
    expect((await owner.send("GET", "/auth/me")).status).toBe(401);
  });
});
