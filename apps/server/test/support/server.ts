import { onTestFinished } from "vitest";
import { buildTestServer, START } from "./testServer";

export { PASSWORD, person, START } from "./testServer";

/** A test server that closes with the test. */
export async function aServer(options = {}) {
  const server = await buildTestServer(options);
  onTestFinished(() => server.app.close());
  return server;
}

/** A server with one business: `const { owner, hire, setTime } = await aWorkshop()`. */
export async function aWorkshop({ now = START, ...fields } = {}) {
  const server = await aServer({ now });
  return { ...server, ...(await server.addWorkshop(fields)) };
}
