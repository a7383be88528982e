import AsyncStorage from "@react-native-async-storage/async-storage";
import { photoShelf } from "../platform/photoShelf";

/**
 * Removes photos that no queue names, which an app that is ended at the wrong moment leaves behind.
 * It searches the stored text, so entries of other users and of other formats keep theirs.
 */
export async function dropStrayPhotos(): Promise<void> {
  const names = photoShelf.names();
  if (names.length === 0) return;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("bqs.queue."));
  const entries = await AsyncStorage.multiGet(keys);
  for (const name of names)
    if (!entries.some(([, text]) => text?.includes(name))) await photoShelf.drop(name);
}
