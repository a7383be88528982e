import { randomUUID } from "node:crypto";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { cleanup, getMockContext, render } from "expo-router/testing-library";
import { queryClient } from "@/common/services/queries";
import { beginSession, chooseServer, endSession } from "@/common/services/session";

export const PASSWORD = "correct horse";
const baseURL = process.env.TEST_SERVER;
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

/** Signs up on the test server with `{ businessName }` or `{ inviteCode }`. `http` calls it as that person. */
export async function anAccount(fields) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields };
  const { data } = await axios.post("/auth/signup", account, { baseURL });
  return { ...data, http: axios.create({ baseURL, headers: { Authorization: `Bearer ${data.token}` } }) };
}

/** Starts the whole app, signed in as this account or, with `null`, signed out. */
export async function launch(account, initialUrl = "/") {
  await chooseServer(baseURL);
  if (account) await beginSession(account);
  // Not renderRouter: it installs fake timers, under which nothing would wait for the server.
  render(<ExpoRoot context={getMockContext("./app")} location={initialUrl} />);
}

// The timers that free unused answers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  cleanup();
  await endSession();
});
