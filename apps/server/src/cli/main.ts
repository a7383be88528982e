import { Command, InvalidArgumentError, Option } from "commander";
import manifest from "../../../../package.json" with { type: "json" };
import { backUp, restore } from "./backup";
import { describeFailure } from "./failure";
import { printResetCode } from "./resetCode";
import { serve } from "./serve";
import { DEFAULT_FOLDER } from "./storage";

const wholeNumberUpTo =
  (limit: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) <= limit) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from 0 to ${limit}.`);
  };

const dataOption = new Option("--data <dir>", `SQLite's folder (default: ${DEFAULT_FOLDER})`);
const urlOption = new Option("--database-url <url>", "use PostgreSQL instead (also DATABASE_URL)").conflicts(
  "data",
);
const STORED = ["data", "databaseUrl"];

const program = new Command("bqs")
  .description("The server of Business Quotation Staff")
  .version(manifest.version)
  // A mistyped flag is quoted back, and may hold the database's password.
  .configureOutput({
    outputError: (text, write) => write(text.replace(/(postgres(?:ql)?:\/\/)\S*@/g, "$1…@")),
  });
program
  .command("serve")
  .description("serve the API and the web app")
  .option("--port <number>", "port to listen on", wholeNumberUpTo(65_535), 4000)
  .option("--host <host>", "address to listen on", "127.0.0.1")
  .addOption(new Option("--lan", "listen for phones on the local network").conflicts("host"))
  .addOption(dataOption)
  .addOption(urlOption)
  .addOption(new Option("--memory", "keep everything in memory").conflicts(STORED))
  .addOption(
    new Option("--demo", "--memory, with a sample workshop").implies({ memory: true }).conflicts(STORED),
  )
  .option("--rate-limit <number>", "requests a minute per user; 0 for no limit", wholeNumberUpTo(1_000_000))
  .option("--trust-proxy <addresses>", "believe X-Forwarded-For from these: addresses, ranges or loopback")
  .action(serve);

const databaseCommand = (usage: string, description: string): Command =>
  program.command(usage).description(description).addOption(dataOption).addOption(urlOption);

databaseCommand("backup <file>", "write everything to one new file; the server can stay up").action(backUp);
databaseCommand("restore <file>", "fill an empty database from a backup").action(restore);
databaseCommand("reset-code <email>", "print a code that lets this person set a new password").action(
  printResetCode,
);

await program.parseAsync().catch((error: Error) => program.error(describeFailure(error)));
