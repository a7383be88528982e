import type { SignedIn, User } from "@bqs/domain/accounts";
import { belongsTo, type Audience } from "@bqs/domain/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { DEFAULT_SERVER } from "../platform/device";
import { onOtherTabWrite } from "../platform/otherTabs";
import { tokenStore } from "../platform/tokenStore";
import { dropStrayPhotos } from "./strayPhotos";

const USER_KEY = "bqs.user";
const SERVER_KEY = "bqs.server";

interface Session {
  server: string;
  token: string | null;
  /** Outlives the token, so that screens can still draw while they close. */
  user: User | null;
}

export const useSession = create<Session>(() => ({
  server: DEFAULT_SERVER,
  token: null,
  user: null,
}));

export async function restoreSession(): Promise<void> {
  const [token, user, server] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(USER_KEY),
    AsyncStorage.getItem(SERVER_KEY),
    // Before any queue runs, so that no photo is on its way into one.
    dropStrayPhotos().catch(console.warn),
  ]);
  useSession.setState({
    server: server ?? DEFAULT_SERVER,
    ...(user && { token, user: JSON.parse(user) as User }),
  });
}

export async function rememberUser(user: User): Promise<void> {
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function beginSession({ token, user }: SignedIn): Promise<void> {
  await Promise.all([tokenStore.write(token), rememberUser(user)]);
  useSession.setState({ token });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: null });
  await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(USER_KEY)]);
}

// Signing out in one browser tab signs out the others, also with no server to refuse their token.
onOtherTabWrite(async (key) => {
  if (key === USER_KEY && (await tokenStore.read()) !== useSession.getState().token)
    useSession.setState({ token: null });
});

export async function chooseServer(server: string): Promise<void> {
  useSession.setState({ server });
  await AsyncStorage.setItem(SERVER_KEY, server);
}

/** For signed-in screens only. */
export function useUser(): User {
  return useSession((session) => session.user as User);
}

export function useMay(audience: Audience): boolean {
  return belongsTo(audience, useUser());
}
