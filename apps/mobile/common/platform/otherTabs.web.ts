/** Calls `notice` for each key that another tab stores or removes, until the returned function is called. */
export function onOtherTabWrite(notice: (storageKey: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => void (key && notice(key));
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
