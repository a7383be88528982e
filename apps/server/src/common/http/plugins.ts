import { LIMITS, MINUTE_MS } from "@bqs/domain/common";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import websocket from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../../../../package.json" with { type: "json" };
import { Refusal } from "../errors";

export async function registerPlugins(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // The user can point the app at another server, and a workshop's own network has no HTTPS.
        connectSrc: ["'self'", "http:", "https:", "ws:", "wss:", "blob:", "data:"],
        imgSrc: ["'self'", "blob:", "data:"],
        upgradeInsecureRequests: null,
      },
    },
  });
  // No cookie carries a sign-in, so another origin can do nothing without the token.
  await app.register(cors, { methods: ["GET", "POST", "PUT", "PATCH", "DELETE"], maxAge: 7200 });
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(multipart, {
    attachFieldsToBody: "keyValues",
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 20, fieldSize: LIMITS.jsonBytes },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: "Business Quotation Staff", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  if (requestsPerMinute === 0) return;
  await app.register(rateLimit, {
    hook: "preParsing",
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.caller?.id ?? request.ip,
    errorResponseBuilder: () =>
      new Refusal(429, "too_many_requests", "Too many requests. Try again in a minute."),
  });
}
