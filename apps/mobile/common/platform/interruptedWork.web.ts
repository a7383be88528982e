/** A browser asks before it closes a page with unsaved work. */
export function keepWhileAway(): () => void {
  return () => {};
}

export const takeInterrupted = async (): Promise<undefined> => undefined;
