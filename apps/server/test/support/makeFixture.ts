// Stores the sample workshop in the current format, for every later release to open.
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { buildApp } from "../../src/app";
import { writeBackup } from "../../src/cli/backupFile";
import { createDemo } from "../../src/cli/demo";
import { DEMO_PASSWORD } from "../../src/cli/demo/people";
import { chooseStorage, openMigrated } from "../../src/cli/storage";
import { CURRENT_FORMAT } from "../../src/common/database/migrations";
import { aPicture, form } from "./photos";
import { person, START } from "./testServer";

const LISTS = "clients quotations projects tasks stock-items stock-moves invoices payments ledger leave team";

const fixture = join(import.meta.dirname, `../fixtures/databases/format-${CURRENT_FORMAT}`);
if (existsSync(fixture)) throw new Error(`${fixture} exists, and a released format's fixture never changes.`);

process.env.TZ = "UTC";
const data = mkdtempSync(join(tmpdir(), "bqs-"));
const database = await openMigrated(chooseStorage({ data }));
const demo = createDemo(() => Date.parse(START));
const app = await buildApp({ database, clock: demo.clock });
await demo.fill(app);
const login = { email: "owner@example.com", password: DEMO_PASSWORD };
const { token } = await person(app).post("/auth/login", login);
const owner = person(app, token);

const [task] = (await owner.get("/tasks")).items;
const photo = await aPicture(64, 48).jpeg().toBuffer();
const { photoUrl } = await owner.post("/task-updates", form({ taskId: task.id, photo }));

const write = { path: "/clients", body: { name: "Sample client, sent twice" }, key: "sample-key" };
const written = await owner.post(write.path, write.body, { key: write.key });
const answers = {};
for (const list of LISTS.split(" ")) answers[`/${list}`] = (await owner.get(`/${list}`)).items;

await writeBackup(database, join(data, "backup"));
await app.close();
mkdirSync(fixture);
const store = (name, content) => writeFileSync(join(fixture, `sample-${name}.gz`), gzipSync(content));
store("database.sqlite", readFileSync(join(data, "bqs.sqlite")));
store("backup.sqlite", readFileSync(join(data, "backup")));
store("answers.json", JSON.stringify({ now: START, login, token, write, written, answers, photoUrl }));
rmSync(data, { recursive: true });
console.log(`Wrote ${fixture}`);
