import { del, get, set } from "idb-keyval";
import type { photoShelf as onPhone } from "./photoShelf";

const keyOf = (name: string): string => `bqs.photo.${name}`;

/** Bytes, because Safari can lose a Blob that is kept in IndexedDB. */
async function read(name: string): Promise<Blob | undefined> {
  const bytes = await get<ArrayBuffer>(keyOf(name));
  return bytes && new File([bytes], name, { type: "image/jpeg" });
}

export const photoShelf: typeof onPhone = {
  // None is offered for tidying, because another tab may be just about to queue it.
  names: () => [],
  keep: async (name, uri) => set(keyOf(name), await (await fetch(uri)).arrayBuffer()),
  drop: (name) => del(keyOf(name)),
  part: read,
  lend(name, show) {
    const lent = read(name).then((photo) => photo && URL.createObjectURL(photo));
    void lent.then((uri) => uri && show(uri));
    return () => void lent.then((uri) => uri && URL.revokeObjectURL(uri));
  },
};
