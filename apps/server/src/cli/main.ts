import { Command, InvalidArgumentError, Option } from "commander";
import envPaths from "env-paths";
import manifest from "../../../../package.json" with { type: "json" };
import { describeFailure } from "./failure";
import { printResetCode } from "./resetCode";
import { serve } from "./serve";

const wholeNumberUpTo =
  (limit: number) =>
  (text: string): number => {
    if (/^\d+$/.test(text) && Number(text) <= limit) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from 0 to ${limit}.`);
  };

const dataOption = new Option("--data <dir>", "the database's folder").default(
  envPaths("bqs", { suffix: "" }).data,
);

const program = new Command("bqs")
  .description("The server of Business Quotation Staff")
  .version(manifest.version);
program
  .command("serve")
  .description("serve the API and the web app")
  .option("--port <number>", "port to listen on", wholeNumberUpTo(65_535), 4000)
  .option("--host <host>", "address to listen on", "127.0.0.1")
  .addOption(new Option("--lan", "listen for phones on the local network").conflicts("host"))
  .addOption(dataOption)
  .addOption(new Option("--memory", "keep everything in memory").conflicts("data"))
  .addOption(
    new Option("--demo", "--memory, with a sample workshop").implies({ memory: true }).conflicts("data"),
  )
  .option("--rate-limit <number>", "requests a minute per user; 0 for no limit", wholeNumberUpTo(1_000_000))
  .action(serve);
program
  .command("reset-code")
  .description("print a code that lets this person set a new password")
  .argument("<email>")
  .addOption(dataOption)
  .action(printResetCode);

await program.parseAsync().catch((error: Error) => program.error(describeFailure(error)));
