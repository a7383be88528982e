import { buildApp } from "../../src/app";
import { testDatabase } from "./database";

/** A Wednesday. */
export const START = "2027-01-06T08:00:00.000Z";
export const PASSWORD = "correct horse";

/** Someone who calls the API in process. `send` gives any answer; the verbs give the body of a 2xx or throw. */
export function person(app, token?: string, user?) {
  async function send(method, url, body?, { key, headers }: { key?: string; headers?: object } = {}) {
    const response = await app.inject({
      method,
      url,
      payload: body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { "idempotency-key": key }),
        ...headers,
      },
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      body: isJson ? response.json() : response.rawPayload,
      headers: response.headers,
    };
  }
  const succeeding = (method) => async (url, body?, options?) => {
    const answer = await send(method, url, body, options);
    if (answer.status >= 300)
      throw new Error(`${method} ${url} answered ${answer.status}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return {
    ...user,
    token,
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    patch: succeeding("PATCH"),
    delete: succeeding("DELETE"),
  };
}

/** The real server on a real database, with a clock that the test sets. The caller closes `app`. */
export async function buildTestServer({ now = START, ...options } = {}) {
  let time = new Date(now);
  const database = await testDatabase();
  const app = await buildApp({ database, clock: () => time, rateLimit: 0, ...options });
  const nobody = person(app);
  let accounts = 0;

  async function signUp(fields) {
    const email = `user${++accounts}@example.com`;
    const { token, user } = await nobody.post("/auth/signup", { email, password: PASSWORD, ...fields });
    return person(app, token, user);
  }

  /** A business on this server. `fields` go to sign-up: `timeZone`, `currency`. */
  async function addWorkshop(fields = {}) {
    const owner = await signUp({ name: "Olive", businessName: "Sample Joinery", ...fields });
    async function hire(name: string, { canSell = false } = {}) {
      const inviteCode = (await owner.get("/settings")).inviteCode ?? (await owner.post("/team")).inviteCode;
      const employee = await signUp({ name, inviteCode });
      if (canSell) await owner.patch(`/team/${employee.id}`, { canSell });
      return employee;
    }
    return { owner, hire };
  }

  const setTime = (instant: string) => void (time = new Date(instant));
  return { app, database, db: database.db, nobody, addWorkshop, setTime, clock: () => time };
}
