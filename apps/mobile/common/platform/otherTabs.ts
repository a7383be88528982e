/** A phone runs one copy of the app. */
export function onOtherTabWrite(_notice: (storageKey: string) => void): () => void {
  return () => {};
}
