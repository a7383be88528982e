import { fileURLToPath } from "node:url";
import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { buildTestServer } from "../../apps/server/test/support/testServer";

export { PASSWORD, START } from "../../apps/server/test/support/testServer";
export { expect };

/** With APP_URL, pages come from that Expo dev server in place of the web build. */
const APP_URL = process.env.APP_URL;
const WEB_BUILD = fileURLToPath(new URL("../../dist/web", import.meta.url));

/** Runs in each new document. Only the first stores anything, so that signing out lasts. */
function seedStorage(entries: Record<string, string>) {
  if (!location.protocol.startsWith("http") || localStorage.getItem("e2e.seeded")) return;
  localStorage.setItem("e2e.seeded", "yes");
  for (const [key, value] of Object.entries(entries)) localStorage.setItem(key, value);
}

export const test = base.extend<{ workshop; open: (person, path?: string) => Promise<Page> }>({
  /** The real server with one business: `{ owner, hire, nobody, setTime, origin, urlOf }`. */
  workshop: async ({ browserName: _ }, provide) => {
    const server = await buildTestServer({ webRoot: APP_URL ? undefined : WEB_BUILD });
    const origin = await server.app.listen({ port: 0, host: "127.0.0.1" });
    const urlOf = (path: string) => (APP_URL ?? `${origin}/app`) + path;
    await provide({ ...server, ...(await server.addWorkshop()), origin, urlOf });
    await server.app.close();
  },

  /** Opens a screen on this person's own phone, whose clock starts at the server's. `null` is signed out. */
  open: async ({ browser, workshop }, provide) => {
    const phones: BrowserContext[] = [];
    const uncaught: string[] = [];
    await provide(async (person, path = "/") => {
      const phone = await browser.newContext();
      phones.push(phone);
      phone.on("weberror", (event) => uncaught.push(event.error().stack ?? event.error().message));
      await phone.clock.setSystemTime(workshop.clock());
      await phone.addInitScript(seedStorage, {
        "bqs.server": workshop.origin,
        ...(person && {
          "bqs.token": person.token,
          "bqs.user": JSON.stringify(await person.get("/auth/me")),
        }),
      });
      const page = await phone.newPage();
      await page.goto(workshop.urlOf(path));
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(uncaught, "uncaught errors in the page").toEqual([]);
  },
});
