import swagger, { type SwaggerTransform } from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import manifest from "../../../../../package.json" with { type: "json" };

const IDEMPOTENCY_KEY = {
  type: "object",
  properties: {
    "Idempotency-Key": {
      type: "string",
      description: "A repeat with the same key gets the first answer and changes nothing.",
    },
  },
};

/** The route's zod schemas, and the two things that they cannot say. */
const describeRoute: SwaggerTransform = (source) => {
  const { schema, url } = jsonSchemaTransform(source);
  const responses = schema?.response as Record<number, unknown> | undefined;
  if (responses?.[204]) responses[204] = { type: "null" };
  const takesKey = schema?.security && source.route.method !== "GET";
  return { url, schema: takesKey ? { ...schema, headers: IDEMPOTENCY_KEY } : schema };
};

/** Serves `/openapi.json`. It describes the routes that are added after this call. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: "Business Quotation Staff", version: manifest.version },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
