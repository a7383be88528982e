// Starts the server for the local network, then Expo with the server's address built into the app.
import "./build.js";
import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { APP, EXPO, SERVER } from "./paths.js";

const children = [];
const stopAll = () => children.forEach((child) => child.kill());

function run(args, options) {
  const child = spawn(process.execPath, args, options);
  children.push(child);
  return child.on("exit", (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

process.on("SIGTERM", stopAll);
const server = run([SERVER, "serve", "--lan", ...process.argv.slice(2)], {
  stdio: ["ignore", "pipe", "inherit"],
});

for await (const line of createInterface({ input: server.stdout })) {
  console.log(line);
  const origin = /^Serving on (\S+)/.exec(line)?.[1];
  if (!origin) continue;
  run([EXPO, "start", "--go", "--offline"], {
    cwd: APP,
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: origin, EXPO_NO_TELEMETRY: "1" },
  });
}
