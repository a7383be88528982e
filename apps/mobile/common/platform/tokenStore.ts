import * as SecureStore from "expo-secure-store";

const KEY = "bqs.token";
/** iOS may start the app while the phone is locked. The token stays out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  /** Android can lose the key that opens the store, which leaves the user to sign in again. */
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  write: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
