import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import qrcode from "qrcode-terminal";
import { buildApp } from "../app";
import { createDemo } from "./demo";
import { lanAddress } from "./network";
import { createDataFolder, databaseFile, IN_MEMORY, openMigrated } from "./storage";

export interface ServeFlags {
  port: number;
  host: string;
  lan?: boolean;
  data: string;
  memory?: boolean;
  demo?: boolean;
  rateLimit?: number;
}

/** Beside the bundle. A server run from its sources has none, and serves the API alone. */
const WEB_BUILD = fileURLToPath(new URL("web", import.meta.url));

export async function serve({ port, host, lan, data, memory, demo, rateLimit }: ServeFlags): Promise<void> {
  const shownHost = lan ? lanAddress() : host.includes(":") ? `[${host}]` : host;
  if (!memory) createDataFolder(data);
  const database = await openMigrated(memory ? IN_MEMORY : databaseFile(data));
  const sample = demo ? createDemo() : undefined;
  const webRoot = existsSync(WEB_BUILD) ? WEB_BUILD : undefined;
  const app = await buildApp({ database, rateLimit, webRoot, clock: sample?.clock });
  if (sample) console.log(await sample.fill(app));
  await app.listen({ port, host: lan ? "0.0.0.0" : host });
  // Requests under way finish first. A second signal ends the process at once.
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());

  const origin = `http://${shownHost}:${(app.server.address() as AddressInfo).port}`;
  console.log(
    memory ? "Data is in memory, and is gone when the server stops." : `Data is in ${databaseFile(data)}`,
  );
  if (lan) {
    console.log(
      "Scan this on a phone on the same network. Traffic is plain HTTP, so use a network you trust.",
    );
    qrcode.generate(`${origin}/app/`, { small: true });
  }
  console.log(`Serving on ${origin}\nOpen the app at ${origin}/app/`);
}
