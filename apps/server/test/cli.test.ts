import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, it, onTestFinished, vi } from "vitest";
import { lanAddress } from "../src/cli/network";
import { chooseStorage } from "../src/cli/storage";
import { aTemporaryFolder } from "./support/process";

const MAIN = fileURLToPath(new URL("../src/cli/main.ts", import.meta.url));
vi.setConfig({ testTimeout: 180_000 });

function bqs(...args: string[]) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN, ...args]);
  onTestFinished(() => void child.kill("SIGKILL"));
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  return {
    child,
    ended: once(child, "close").then(([code]) => ({ code, output })),
    origin: () => vi.waitUntil(() => /Serving on (\S+)/.exec(output)?.[1], { timeout: 120_000 }),
  };
}

const post = (url, body) =>
  fetch(url, { method: "POST", headers: { "content-type": "application/json" }, body: JSON.stringify(body) });

it("serves from private files, gives a reset code, refuses a busy port and stops on SIGTERM", async () => {
  const data = join(aTemporaryFolder(), "data");
  const server = bqs("serve", "--port", "0", "--data", data);
  const origin = await server.origin();
  const email = "olive@example.com";
  await post(`${origin}/auth/signup`, { email, password: "forgotten soon", businessName: "Joinery" });
  for (const name of ["", ...readdirSync(data)]) expect(statSync(join(data, name)).mode & 0o077).toBe(0);

  const [reset, second] = await Promise.all([
    bqs("reset-code", "Olive@example.com", "--data", data).ended,
    bqs("serve", "--memory", "--port", new URL(origin).port).ended,
  ]);
  const code = /: (\w{8})\n/.exec(reset.output)?.[1];
  expect((await post(`${origin}/auth/reset`, { email, code, newPassword: "remembered now" })).status).toBe(
    200,
  );
  expect(second).toEqual({ code: 1, output: expect.stringMatching(/^The port is in use.*\n$/) });

  server.child.kill("SIGTERM");
  expect((await server.ended).code).toBe(0);
  expect(readdirSync(data)).toEqual(["bqs.sqlite"]);
});

it.each([
  ["serve --port many", "Give a whole number"],
  ["serve --memory --trust-proxy nginx", "Check --trust-proxy"],
  ["serve --data here --database-url postgres://bqs:hush@127.0.0.1/bqs", "cannot be used with"],
  ["serve --database=postgres://bqs:hush@127.0.0.1/bqs", "unknown option"],
  ["backup file --database-url bqs:hush@127.0.0.1", "must look like postgres://"],
])("says plainly what is wrong with `%s`, and never the password", async (line, message) => {
  const { code, output } = await bqs(...line.split(" ")).ended;
  expect({ code, output }).toEqual({ code: 1, output: expect.stringContaining(message) });
  expect(output).not.toMatch(/hush|\n +at /);
});

it("uses DATABASE_URL unless a flag names another place", () => {
  vi.stubEnv("DATABASE_URL", "postgres://bqs:hush@127.0.0.1/bqs?password=hush");
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(chooseStorage({}).name).toBe("PostgreSQL at 127.0.0.1/bqs");
  expect(chooseStorage({ data: "here" }).name).toMatch(/bqs\.sqlite$/);
  expect(chooseStorage({ memory: true }).name).toMatch(/^memory/);
});

it("tells phones the address of a real adapter", () => {
  const at = (address, internal = false) => [{ address, internal, family: "IPv4" }];
  const unreachable = { lo: at("127.0.0.1", true), docker0: at("172.17.0.1") };
  expect(lanAddress({ ...unreachable, wlan0: at("192.168.1.20") })).toBe("192.168.1.20");
  expect(() => lanAddress(unreachable)).toThrow("no local network");
});
