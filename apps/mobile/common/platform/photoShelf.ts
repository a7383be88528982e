import { Directory, File, Paths } from "expo-file-system";

/** Caches are purged, and iOS moves the app's folder at an update, so only the name is remembered. */
const folder = (): Directory => new Directory(Paths.document, "queued-photos");
const fileOf = (name: string): File => new File(folder(), name);

/** Holds queued photos until they are uploaded. */
export const photoShelf = {
  names: (): string[] =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  async keep(name: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    new File(uri).copy(fileOf(name));
  },
  async drop(name: string): Promise<void> {
    if (fileOf(name).exists) fileOf(name).delete();
  },
  /** For a FormData, or undefined if the photo is gone. React Native reads such a part from its `uri`. */
  async part(name: string): Promise<Blob | undefined> {
    const { exists, uri } = fileOf(name);
    return exists ? ({ uri, name, type: "image/jpeg" } as unknown as Blob) : undefined;
  },
  /** Gives `show` an address that lasts until the returned function is called. */
  lend(name: string, show: (uri: string) => void): () => void {
    show(fileOf(name).uri);
    return () => {};
  },
};
