const { spawn } = require("node:child_process");
const { createInterface } = require("node:readline");

/** Runs the real server in memory for all the screen tests. */
module.exports = async () => {
  const main = require.resolve("../../../server/src/cli/main.ts");
  const server = spawn(process.execPath, ["--import", "tsx", main, "serve", "--memory", "--port", "0"], {
    stdio: ["ignore", "pipe", "inherit"],
  });
  globalThis.testServer = server;
  process.env.TEST_SERVER = await new Promise((resolve, reject) => {
    server.once("exit", () => reject(new Error("The server stopped before it listened.")));
    createInterface({ input: server.stdout }).on("line", (line) => {
      const origin = /^Serving on (\S+)/.exec(line)?.[1];
      if (origin) resolve(origin);
    });
  });
};
