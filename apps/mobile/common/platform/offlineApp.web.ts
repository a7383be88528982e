/** Browsers allow a service worker only on HTTPS and on localhost. */
const isAllowed = !__DEV__ && "serviceWorker" in navigator;

/** Its downloads must not compete with the first screen. */
const REGISTER_AFTER_MS = 4000;
const LOOK_EVERY_MS = 2000;
const OPEN_TAB = "bqs.openTab";

function isInUse(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement>("input, textarea");
  const hasUnsaved = !window.dispatchEvent(new Event("beforeunload", { cancelable: true }));
  return (
    hasUnsaved ||
    navigator.userActivation?.isActive ||
    document.querySelector("[aria-modal]") !== null ||
    [...fields].some((field) => field.value !== "")
  );
}

/** Taking over removes the old release's files, which any other tab would still need. */
async function switchRelease({ waiting }: ServiceWorkerRegistration): Promise<void> {
  if (!waiting) return;
  const { held = [] } = await navigator.locks.query();
  if (held.filter(({ name }) => name === OPEN_TAB).length > 1 || isInUse()) return;
  navigator.serviceWorker.oncontrollerchange = () => location.reload();
  waiting.postMessage({ type: "SKIP_WAITING" });
}

/** Keeps the app's files in the browser, and moves to a new release when nothing can be lost by it. */
export function keepAppOffline(): void {
  if (!isAllowed) return;
  const { serviceWorker, locks } = navigator;
  void locks.request(OPEN_TAB, { mode: "shared" }, () => new Promise(() => {}));
  const base = process.env.EXPO_BASE_URL ?? "";
  // With no network this fails, and the next start tries again.
  setTimeout(() => serviceWorker.register(`${base}/sw.js`).catch(() => {}), REGISTER_AFTER_MS);
  void serviceWorker.ready.then((registration) =>
    setInterval(() => switchRelease(registration), LOOK_EVERY_MS),
  );
}

export function lookForRelease(): void {
  if (isAllowed) navigator.serviceWorker.ready.then((registration) => registration.update()).catch(() => {});
}
