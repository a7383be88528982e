import { getDocumentAsync } from "expo-document-picker";

export interface PickedFile {
  name: string;
  size?: number;
  /** What to append to a `FormData`. */
  part: Blob;
}

/** Undefined when the user picks nothing. Offers every file, since Android's providers disagree on a CSV's type. */
export async function pickSpreadsheet(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const { uri, name, size } = asset;
  // React Native's FormData reads the file from this description.
  return { name, size, part: { uri, name: "list", type: "application/octet-stream" } as unknown as Blob };
}
