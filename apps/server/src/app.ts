import { HOUR_MS, LIMITS } from "@bqs/domain/common";
import Fastify, { type FastifyInstance } from "fastify";
import { z } from "zod";
import type { Runtime } from "./common/context";
import type { Database } from "./common/database/types";
import { notFound } from "./common/errors";
import { tidyUp } from "./common/housekeeping";
import { handleError } from "./common/http/errorHandler";
import { registerPlugins } from "./common/http/plugins";
import { Router } from "./common/http/router";
import { validateWithZod } from "./common/http/validation";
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
  /** The folder of the app's web build. */
  webRoot?: string;
}

export async function buildApp({
  database,
  clock = () => new Date(),
  rateLimit = 6000,
  webRoot,
}: AppOptions): Promise<FastifyInstance> {
  const runtime: Runtime = { database, clock, hub: new LiveHub() };
  const app = Fastify({
    logger: { level: "warn" },
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: handleError,
  });
  app.decorateRequest("caller");
  app.setValidatorCompiler(validateWithZod);
  // The router has already passed each answer through its schema.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(notFound("That address")));
  await registerPlugins(app, rateLimit);

  const router = new Router(app, runtime);
  for (const addRoutes of FEATURE_ROUTES) addRoutes(router);
  router.open(
    "GET /health",
    { summary: "Whether the server is up", reply: z.object({ status: z.literal("ok") }) },
    async () => ({ status: "ok" as const }),
  );
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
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
