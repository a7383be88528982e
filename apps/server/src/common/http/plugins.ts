import { MINUTE_MS } from "@bqs/domain/common";
import cors from "@fastify/cors";
import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import { Refusal } from "../errors";

// Built once. Fastify's plugin for it builds the whole policy anew for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The user can point the app at another server, and a workshop's own network has no HTTPS.
      connectSrc: ["'self'", "http:", "https:", "ws:", "wss:", "blob:", "data:"],
      imgSrc: ["'self'", "blob:", "data:"],
      upgradeInsecureRequests: null,
    },
  },
});

export async function registerPlugins(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  app.addHook("onRequest", (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  // No cookie carries a sign-in, so another origin can do nothing without the token.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 7200 });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  if (requestsPerMinute === 0) return;
  await app.register(rateLimit, {
    hook: "preParsing",
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.id ?? normalizeIP(request.ip),
    errorResponseBuilder: () =>
      new Refusal(429, "too_many_requests", "Too many requests. Try again in a minute."),
  });
}
