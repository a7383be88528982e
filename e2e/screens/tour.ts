import { expect } from "../support/fixtures";
import { button } from "../support/locators";
import type { Screen } from "./list";

/** Gives a function that shows any screen on this one page, and resolves once it is drawn in full. */
export function tourOf(page, workshop, ids = {}) {
  const underWay = new Set();
  page.on("request", (request) => underWay.add(request));
  for (const end of ["requestfinished", "requestfailed"]) page.on(end, (request) => underWay.delete(request));

  async function settle() {
    let before;
    const isStill = async () => {
      const now = await page.evaluate(() => {
        const isRunning = ({ playState, effect }) =>
          playState === "running" && effect.getTiming().iterations === 1;
        const isBusy =
          document.querySelector("[role=progressbar]:not([aria-hidden])") ||
          document.getAnimations().some(isRunning);
        return !isBusy && document.querySelector("[role=heading]") && document.body.innerHTML.length;
      });
      const isSame = Boolean(now) && now === before && underWay.size === 0;
      before = now;
      return isSame;
    };
    await expect.poll(isStill, { intervals: [150] }).toBe(true);
  }

  /** As the browser's Forward button does it: loading the app anew for each screen takes far longer. */
  async function goTo(address) {
    await page.evaluate((address) => {
      history.pushState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    }, address);
    await settle();
  }

  return async ({ path, steps = [] }: Screen) => {
    const address = workshop.urlOf(path.replace(/{(\w+)}/, (_, name) => ids[name]));
    if (await page.getByRole("dialog").count()) await page.keyboard.press("Escape");
    await settle();
    // A screen that stays open would keep its chosen tab.
    if (page.url() === address) await goTo(workshop.urlOf("/outbox"));
    await goTo(address);
    for (const step of steps) {
      await (typeof step === "function" ? step(page) : button(page, step).first().click());
      await settle();
    }
    expect(page.url(), "the role may open it").toContain(path.split(/[{?]/)[0]);
  };
}
