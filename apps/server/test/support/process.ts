import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { onTestFinished, vi } from "vitest";
import { chooseStorage } from "../../src/cli/storage";
import { createPostgres, onPostgres } from "./database";
import { PASSWORD, person } from "./testServer";

const MAIN = fileURLToPath(new URL("../../src/cli/main.ts", import.meta.url));

export function aTemporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), "bqs-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Where to find a new database of this run's engine, as `chooseStorage` takes it. */
export async function anUnusedDatabase() {
  if (!onPostgres) return { data: aTemporaryFolder() };
  const { url, drop } = await createPostgres();
  onTestFinished(drop);
  return { databaseUrl: url };
}

export const asFlags = ({ data, databaseUrl }) => (data ? ["--data", data] : ["--database-url", databaseUrl]);

/** An empty database of this run's engine that outlives a process: the server's `flags` for it, and `open`. */
export async function aLastingDatabase() {
  const place = await anUnusedDatabase();
  return { flags: asFlags(place), open: chooseStorage(place).open };
}

/** `bqs serve` from its sources, in a process that ends with the test. `launcher` is a command to run it under. */
export async function aServerProcess(flags: string[], { launcher = [], nodeFlags = [] } = {}) {
  const [program, ...words] = [...launcher, process.execPath, ...nodeFlags, "--import", "tsx", MAIN];
  const child = spawn(program, [...words, "serve", "--port", "0", ...flags]);
  const closed = once(child, "close");
  async function kill() {
    child.kill("SIGKILL");
    await closed;
  }
  onTestFinished(kill);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const origin = await vi.waitUntil(
    () => {
      if (child.exitCode !== null) throw new Error(`The server ended:\n${output}`);
      return /Serving on (\S+)\n/.exec(output)?.[1];
    },
    { timeout: 120_000, interval: 20 },
  );
  return { origin, kill, output: () => output };
}

/** Stands in for `app` in `person`, and sends over the network to wherever `origin()` is by then. */
export const overHttp = (origin: () => string) => ({
  async inject({ method, url, payload, headers }) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(origin() + url, {
      method,
      headers: { ...(isJson && { "content-type": "application/json" }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    const json = () => JSON.parse(String(rawPayload));
    return { statusCode: response.status, headers: Object.fromEntries(response.headers), rawPayload, json };
  },
});

export async function anOwnerAt(origin: () => string) {
  const network = overHttp(origin);
  const signUp = { email: "olive@example.com", password: PASSWORD, businessName: "Sample Joinery" };
  const { token, user } = await person(network).post("/auth/signup", signUp);
  return person(network, token, user);
}
