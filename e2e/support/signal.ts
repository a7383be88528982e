import { expect, type Page } from "@playwright/test";

export const offlineBanner = (page: Page) => page.getByText(/^Offline\. Showing data from/);

/** Cuts the phone off from the API, while the app's own files still load, as they do on a phone. */
export async function loseSignal(page: Page, { hanging = false } = {}) {
  const phone = page.context();
  const isApi = ({ protocol, pathname }: URL) => protocol.startsWith("http") && !pathname.startsWith("/app");
  let isLost = true;
  await phone.route(isApi, (route) => (hanging ? undefined : route.abort()));
  await phone.routeWebSocket(/\/live$/, (socket) => (isLost ? socket.close() : socket.connectToServer()));
  return async function regainSignal() {
    isLost = false;
    await phone.unroute(isApi);
  };
}

export const cachedKeys = (page: Page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("bqs.cache.")));

/** Waits until the answers to these paths are on the phone's disk. */
export async function untilCached(page: Page, ...paths: string[]) {
  const missing = async () => {
    const keys = await cachedKeys(page);
    return paths.filter((path) => !keys.some((key) => key.includes(`"${path}"`)));
  };
  await expect.poll(missing).toEqual([]);
}

/** Closes the app without warning, and opens it again at `url`. */
export async function killAndReopen(page: Page, url: string) {
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto(url);
  return reopened;
}
