import { randomUUID } from "node:crypto";
import axios from "axios";
import { ExpoRoot } from "expo-router";
import { cleanupAsync, fireEvent, getMockContext, render, screen } from "expo-router/testing-library";
import { queryClient } from "@/common/services";
import { beginSession, chooseServer, endSession } from "@/common/services/session";
import { setAppState } from "./phone";

export const PASSWORD = "correct horse";
const baseURL = process.env.TEST_SERVER;
// Compiling a screen can block the test for longer than the server keeps an idle connection.
const NO_REUSE = { Connection: "close" };
process.env.EXPO_ROUTER_IMPORT_MODE = "sync";

/** Launched twice with the same one, Android's router goes back to where it was. */
export const routes = () => getMockContext("./app");

async function anAccount(fields) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...fields };
  const { data } = await axios.post("/auth/signup", account, { baseURL, headers: NO_REUSE });
  const http = axios.create({ baseURL, headers: { ...NO_REUSE, Authorization: `Bearer ${data.token}` } });
  http.interceptors.response.use((response) => response.data);
  const post = (path, body = {}) => http.post(path, body);
  return { ...data, id: data.user.id, get: http.get, patch: http.patch, post };
}

/** A new business on the test server, in the shape that the server tests' builders take. */
export async function aWorkshop() {
  const owner = await anAccount({ name: "Olive", businessName: "Birch Joinery" });
  const { inviteCode } = await owner.get("/settings");
  return { owner, hire: (name) => anAccount({ name, inviteCode }) };
}

/** Starts the whole app, signed in as this account or, with `null`, as the phone's storage has it. */
export async function launch(account, initialUrl = "/", context = routes()) {
  await chooseServer(baseURL);
  if (account) await beginSession(account);
  setAppState("active");
  // Not renderRouter: it installs fake timers, under which nothing would wait for the server.
  render(<ExpoRoot context={context} location={initialUrl} />);
}

/** A browser forgives text outside a Text, and a phone does not. */
export function bareTexts(node = screen.toJSON()): string[] {
  if (typeof node === "string") return [node];
  return node.type === "Text"
    ? []
    : (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) => bareTexts(child));
}

export async function press(name) {
  fireEvent.press((await screen.findAllByRole("button", { name, disabled: false })).at(-1));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

// The timers that free unused answers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries,
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  await endSession();
  queryClient.clear();
});
