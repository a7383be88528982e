import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Command } from "commander";
import envPaths from "env-paths";
import { buildApp } from "../app";
import { migrate } from "../common/database/migrations";
import { openSqlite } from "../common/database/sqlite";

interface ServeFlags {
  port: string;
  host: string;
  data: string;
  memory?: boolean;
}

async function serve({ port, host, data, memory }: ServeFlags): Promise<void> {
  if (!memory) mkdirSync(data, { recursive: true, mode: 0o700 });
  const database = openSqlite(memory ? ":memory:" : join(data, "bqs.sqlite"));
  await migrate(database);
  const app = await buildApp({ database, webRoot: fileURLToPath(new URL("web", import.meta.url)) });
  console.log(`Serving on ${await app.listen({ port: Number(port), host })}`);
}

const program = new Command("bqs");
program
  .command("serve")
  .option("--port <number>", "port to listen on", "4000")
  .option("--host <host>", "address to listen on", "127.0.0.1")
  .option("--data <dir>", "SQLite's folder", envPaths("bqs", { suffix: "" }).data)
  .option("--memory", "keep everything in memory")
  .action(serve);
await program.parseAsync();
