import { HOUR_MS, LIMITS, MINUTE_MS } from "@bqs/domain/common";
import Fastify, { type FastifyInstance } from "fastify";
import { sql } from "kysely";
import { z } from "zod";
import type { Runtime } from "./common/context";
import type { Database } from "./common/database/types";
import { notFound } from "./common/errors";
import { tidyUp } from "./common/housekeeping";
import { handleError } from "./common/http/errorHandler";
import { serveOpenApi } from "./common/http/openApi";
import { registerPlugins } from "./common/http/plugins";
import { Router } from "./common/http/router";
import { allowEmptyJson, validateWithZod } from "./common/http/validation";
import { serveWebApp } from "./common/http/webApp";
import { LiveHub } from "./common/live/hub";
import type { Notice } from "./common/live/notice";
import { serveLiveSocket } from "./common/live/socket";
import { FEATURE_ROUTES } from "./features";

export interface AppOptions {
  /** Already migrated. The app closes it when it closes. */
  database: Database;
  clock?: () => Date;
  /** Requests a minute per user; 0 for no limit. */
  rateLimit?: number;
  /** The reverse proxies whose `X-Forwarded-For` is believed: addresses, ranges or `loopback`, with commas. */
  trustProxy?: string;
  /** The folder of the app's web build. */
  webRoot?: string;
}

export async function buildApp({
  database,
  clock = () => new Date(),
  rateLimit = 6000,
  trustProxy,
  webRoot,
}: AppOptions): Promise<FastifyInstance> {
  const runtime: Runtime = { database, clock, hub: new LiveHub() };
  const app = Fastify({
    // The console ignores a failed write, so a log on a full disk does not end the process.
    logger: { level: "warn", stream: { write: (line) => console.error(line.trimEnd()) } },
    trustProxy,
    // Long enough for a photo on a weak signal.
    requestTimeout: 5 * MINUTE_MS,
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: handleError,
  });
  app.decorateRequest("caller");
  allowEmptyJson(app);
  app.setValidatorCompiler(validateWithZod);
  // The router has already passed each answer through its schema.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(notFound("That address")));
  await registerPlugins(app, rateLimit);
  await serveOpenApi(app);

  const router = new Router(app, runtime);
  for (const addRoutes of FEATURE_ROUTES) addRoutes(router);
  router.open(
    "GET /health",
    { summary: "Whether the server and its database are up", reply: z.object({ status: z.literal("ok") }) },
    async () => {
      await sql`select 1`.execute(database.db);
      return { status: "ok" as const };
    },
  );
  app.get("/live", { websocket: true, schema: { hide: true } }, (socket) => serveLiveSocket(runtime, socket));
  if (webRoot) await serveWebApp(app, webRoot);

  await database.listen({
    onNotice: (payload) => runtime.hub.deliver(JSON.parse(payload) as Notice),
    onGap: () => runtime.hub.refreshEveryone(),
  });
  const tidying = setInterval(
    () => void tidyUp(runtime).catch((error: unknown) => app.log.error(error)),
    HOUR_MS,
  );
  app.addHook("onClose", async () => {
    clearInterval(tidying);
    await database.close();
  });
  return app;
}
