import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Files whose names carry a hash of their content. */
const HASHED = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build under /app. Any path that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect("/app/"));
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
      scope.addHook("onSend", async ({ url }, reply) => {
        const isImmutable = reply.statusCode === 200 && HASHED.test(url);
        reply.header("cache-control", isImmutable ? "public, max-age=31536000, immutable" : "no-cache");
      });
      scope.setNotFoundHandler(({ url }, reply) =>
        HASHED.test(url) ? reply.code(404).send() : reply.sendFile("index.html"),
      );
    },
    { prefix: "/app" },
  );
}
