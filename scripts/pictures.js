// Takes the pictures in docs/images from the sample workshop, on a fixed day so that they repeat.
import { chromium } from "@playwright/test";
import sharp from "sharp";
import { createDemo } from "../apps/server/src/cli/demo";
import { DEMO_PASSWORD } from "../apps/server/src/cli/demo/people";
import { buildTestServer } from "../apps/server/test/support/testServer";
import config from "../playwright.config";
import { fromRoot } from "./paths.js";

process.env.TZ = "UTC";
const NOW = Date.parse("2026-03-12T09:05:00Z");
const SETTLE_MS = 1200;

const demo = createDemo(() => NOW);
const { app, nobody } = await buildTestServer({ clock: demo.clock, webRoot: fromRoot("dist/web") });
await demo.fill(app);
const origin = await app.listen({ port: 0, host: "127.0.0.1" });
const { launchOptions, viewport, locale, timezoneId, serviceWorkers } = config.use;
const browser = await chromium.launch(launchOptions);

async function phoneOf(email) {
  const { token, user } = await nobody.post("/auth/login", { email, password: DEMO_PASSWORD });
  const stored = { "bqs.server": origin, "bqs.token": token, "bqs.user": JSON.stringify(user) };
  const page = await browser.newPage({
    viewport,
    locale,
    timezoneId,
    serviceWorkers,
    deviceScaleFactor: 1.5,
  });
  await page.clock.setSystemTime(NOW);
  await page.addInitScript((entries) => Object.assign(localStorage, entries), stored);
  const shown = (text) => page.getByText(text).filter({ visible: true }).first();
  return {
    shown,
    open: (path) => page.goto(`${origin}/app${path}`),
    tap: (text) => shown(text).click(),
    loseSignal: () => page.context().setOffline(true),
    /** Waits for a text that only the loaded screen has, then for its animations. */
    async picture(name, text) {
      await shown(text).waitFor();
      await page.waitForTimeout(SETTLE_MS);
      const file = fromRoot(`docs/images/${name}.png`);
      await sharp(await page.screenshot())
        .png({ palette: true, colours: 128, dither: 0 })
        .toFile(file);
      console.log(file);
    },
  };
}

async function ownerPictures() {
  const { open, tap, picture } = await phoneOf("owner@example.com");
  await open("/");
  await picture("home", "Needs attention");
  await tap("Orchard Cottage");
  await picture("plan", /^Assign \d/);
  await open("/projects");
  await picture("projects", "Harbour Café");
  await tap("Harbour Café");
  await tap("Timeline");
  await picture("timeline", "Glazed and painted");
  await open("/stock");
  await picture("stock", "Casement window");
  await open("/stock/to-buy");
  await picture("to-buy", "Sliding window");
}

async function fitterPictures() {
  const { open, tap, shown, picture, loseSignal } = await phoneOf("fitter@example.com");
  await open("/");
  await picture("fitter-home", "Harbour Café");
  await tap(/^Fit$/);
  await picture("task", "Mark Done");
  await shown("Measured on site").evaluate((label) => label.scrollIntoView({ block: "center" }));
  await picture("openings", "Measured on site");
  await loseSignal();
  await tap("Mark Done");
  await shown("1 waiting to send").waitFor();
  await shown(/^Saved/).waitFor({ state: "hidden" });
  await shown("Queued").evaluate((label) => label.scrollIntoView({ block: "end" }));
  await picture("queued", "Queued");
}

try {
  await ownerPictures();
  await fitterPictures();
} finally {
  await browser.close();
  await app.close();
}
