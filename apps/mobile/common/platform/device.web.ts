export const DEFAULT_SERVER: string = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

export function feelTap(): void {}

/** Has the browser ask before the page is closed or reloaded, until the returned function is called. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener("beforeunload", ask);
  return () => window.removeEventListener("beforeunload", ask);
}

/** The browser's Back button has changed the address by the time that the app can refuse it. */
export const undoBrowserBack = (): void => history.forward();

/** A mouse counts its own clicks. Not every browser counts a finger's. */
export const mayBeSecondTap = ({ nativeEvent }: { nativeEvent: object }): boolean =>
  (nativeEvent as UIEvent).detail > 1 || matchMedia("(pointer: coarse)").matches;
