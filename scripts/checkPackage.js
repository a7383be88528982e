// Checks that an installed `bqs` serves the app and does the core job.
// With no argument it packs this checkout, and unpacks the tarball beside links to its native modules.
// With the path of an installed `bqs`, it checks that one.
import assert from "node:assert/strict";
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chmodSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { fromRoot } from "./paths.js";

const folder = mkdtempSync(join(tmpdir(), "bqs-package-"));
process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
const run = (program, args, cwd = folder) => execFileSync(program, args, { cwd, encoding: "utf8" }).trim();

function unpack() {
  const [{ filename, files }] = JSON.parse(
    run("npm", ["pack", "--json", "--pack-destination", folder], fromRoot()),
  );
  for (const { path } of files) assert.match(path, /^(dist\/|package\.json$|\w+\.md$)/);
  run("tar", ["xzf", filename]);
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, "package/package.json"), "utf8"));
  for (const name of Object.keys(dependencies)) {
    assert.doesNotMatch(name, /expo|react|metro/);
    const link = join(folder, "node_modules", name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(fromRoot("node_modules", name), link);
  }
  // As npm does for a package's commands.
  const command = join(folder, "package", bin.bqs);
  chmodSync(command, 0o755);
  return command;
}

async function serve(bqs, data) {
  const child = spawn(bqs, ["serve", "--port", "0", "--data", data], {
    cwd: folder,
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.on("exit", () => child.kill());
  for await (const line of createInterface({ input: child.stdout })) {
    const origin = /^Serving on (\S+)/.exec(line)?.[1];
    if (origin) return { origin, stop: () => child.kill("SIGTERM") && once(child, "exit") };
  }
  throw new Error("The server ended before it listened.");
}

const caller = (origin, token) => async (method, path, body) => {
  const isJson = body && !(body instanceof FormData);
  const response = await fetch(origin + path, {
    method,
    headers: { authorization: `Bearer ${token}`, ...(isJson && { "content-type": "application/json" }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) assert.fail(`${method} ${path}: ${response.status} ${await response.text()}`);
  return response.headers.get("content-type").includes("json") ? response.json() : response.text();
};

/** The page, its scripts and styles, and the fonts and pictures that those name. */
async function checkWebApp(call) {
  const page = await call("GET", "/app/tasks");
  const filesIn = (text) =>
    [...text.matchAll(/"(\/app\/[^"]+[.-][0-9a-f]{32}\.\w+)"/g)].map(([, path]) => path);
  const files = new Set(filesIn(page));
  assert.notEqual(files.size, 0);
  for (const file of files) for (const named of filesIn(await call("GET", file))) files.add(named);
}

function upload(name, content, fields) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append(name, new Blob([content]), name);
  return form;
}

async function doCoreJob(call, assigneeId) {
  await call("POST", "/stock-items/import", upload("file", "Name,Category,Quantity\nOak door,door,5\n", {}));
  const [item] = (await call("GET", "/stock-items")).items;
  const client = await call("POST", "/clients", { name: "Sample client" });
  const lines = [{ description: "Front door", qty: 1, unitPrice: 900 }];
  const quotation = await call("POST", "/quotations", { clientId: client.id, lines });
  for (const action of ["send", "confirm"]) await call("POST", `/quotations/${quotation.id}/${action}`);
  const tasks = [{ title: "Fit", assigneeId, dueDate: new Date().toISOString().slice(0, 10) }];
  await call("POST", "/projects", { quotationId: quotation.id, title: "Front door", tasks });
  const [task] = (await call("GET", "/tasks")).items;
  const photo = readFileSync(fromRoot("docs/images/home.png"));
  await call("POST", "/task-updates", upload("photo", photo, { taskId: task.id, progress: 60 }));
  await call("POST", "/stock-moves", { itemId: item.id, type: "out", qty: 2 });
}

const bqs = process.argv[2] ? resolve(process.argv[2]) : unpack();
assert.match(run(bqs, ["--version"]), /^\d+\.\d+\.\d+/);
assert.match(run(bqs, ["--help"]), /serve[^]*backup[^]*restore[^]*reset-code/);

const first = await serve(bqs, "first");
const signUp = { email: "owner@example.com", password: "sample-workshop", businessName: "Sample Workshop" };
const { token, user } = await caller(first.origin)("POST", "/auth/signup", signUp);
await checkWebApp(caller(first.origin));
await doCoreJob(caller(first.origin, token), user.id);
run(bqs, ["backup", "backup", "--data", "first"]);
assert.deepEqual(await first.stop(), [0, null]);

run(bqs, ["restore", "backup", "--data", "second"]);
const second = await serve(bqs, "second");
const call = caller(second.origin, token);
assert.equal((await call("GET", "/projects")).items[0].progress, 60);
assert.equal((await call("GET", "/stock-items")).items[0].qty, 3);
await second.stop();
console.log(`The package serves the app and does the core job on Node ${process.versions.node}.`);
