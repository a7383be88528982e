import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

const keyOf = (name: string): string => `bqs.interrupted.${name}`;

/**
 * A phone may end an app that is in the background, and Android often does while the camera is open.
 * This keeps `work` on disk for as long as the app is away. The returned function stops watching.
 */
export function keepWhileAway(name: string, work: object): () => void {
  const key = keyOf(name);
  let isKept = false;
  function follow(state: string): void {
    const isAway = state === "background";
    if (isAway === isKept) return;
    isKept = isAway;
    (isAway ? AsyncStorage.setItem(key, JSON.stringify(work)) : AsyncStorage.removeItem(key)).catch(() => {});
  }
  const subscription = AppState.addEventListener("change", follow);
  follow(AppState.currentState);
  // What is kept stays, since Android also unmounts everything when it ends only the app's window.
  return () => subscription.remove();
}

/** What was kept when the app was ended. It is given only once. */
export async function takeInterrupted<Work>(name: string): Promise<Work | undefined> {
  const text = await AsyncStorage.getItem(keyOf(name));
  if (text === null) return undefined;
  await AsyncStorage.removeItem(keyOf(name));
  return JSON.parse(text) as Work;
}
