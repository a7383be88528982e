import { execFileSync, spawn, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

/** Debian keeps the server's programs off the PATH. */
const DEBIAN = "/usr/lib/postgresql";

function findPrograms() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];
  const folders = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...versions.map((name) => join(DEBIAN, name, "bin")),
  ];
  const found = folders.find((folder) => existsSync(join(folder, "initdb")));
  if (!found)
    throw new Error("PostgreSQL's initdb was not found. Install PostgreSQL, or put it on the PATH.");
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** A throwaway PostgreSQL on loopback. Unless `durable`, it never waits for the disk. The caller removes it. */
export async function startCluster({ durable = false } = {}) {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), "bqs-postgres-"));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
  const password = randomUUID();
  writeFileSync(join(folder, "password"), password);
  const setUp = "-D data -U bqs --pwfile password -A scram-sha-256 -E UTF8 --no-sync";
  execFileSync(join(programs, "initdb"), setUp.split(" "), options);

  const port = await freePort();
  const settings = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    "max_connections=200",
  ];
  if (!durable) settings.push("fsync=off", "full_page_writes=off");
  let server: ChildProcess;

  function start() {
    const args = ["-D", "data", ...settings.flatMap((setting) => ["-c", setting])];
    server = spawn(join(programs, "postgres"), args, { ...options, stdio: ["ignore", "ignore", "pipe"] });
    let log = "";
    return new Promise((resolve, reject) => {
      server.once("close", () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
      server.stderr?.on("data", (text: Buffer) => {
        log = log.slice(-2000) + text;
        if (log.includes("ready to accept connections")) resolve(undefined);
      });
    });
  }
  /** Stops at once, as in a crash. */
  async function stop() {
    if (server.kill("SIGQUIT")) await once(server, "close");
  }
  async function remove() {
    await stop();
    rmSync(folder, { recursive: true });
  }

  // A run that is cut short leaves no server behind.
  process.once("exit", () => server.kill("SIGQUIT"));
  await start();
  return { url: `postgres://bqs:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
}
