/** Offline means that our own server does not answer, whatever the phone thinks of its network. */
import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { create } from "zustand";
import { useSession } from "./session";

const HEALTH_TIMEOUT_MS = 5000;
const RECHECK_MS = 3000;

export const useConnection = create(() => ({ isOffline: false }));

export const isOffline = (): boolean => useConnection.getState().isOffline;

let answers = 0;

export function noteAnswer(): void {
  answers++;
  if (isOffline()) useConnection.setState({ isOffline: false });
}

async function askForHealth(): Promise<void> {
  const answersBefore = answers;
  const isHealthy = await axios
    .get("/health", { baseURL: useSession.getState().server, timeout: HEALTH_TIMEOUT_MS })
    // A Wi-Fi network's sign-in page answers too, but not in JSON.
    .then(({ data }) => typeof data === "object")
    .catch(() => false);
  if (isHealthy) noteAnswer();
  else if (answers === answersBefore && !isOffline()) useConnection.setState({ isOffline: true });
}

let check: Promise<void> | undefined;

/** Call it on any doubt: calls that overlap share one request. */
export function checkConnection(): Promise<void> {
  return (check ??= askForHealth().finally(() => (check = undefined)));
}

/** Both return the function that stops listening. */
export const onDisconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now) => now.isOffline && listener());
export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now) => now.isOffline || listener());

// NetInfo only says when the network changes. Its own probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Checks whenever the network changes, and every few seconds while offline. */
export function watchConnection(): () => void {
  const stopListening = NetInfo.addEventListener(() => void checkConnection());
  const timer = setInterval(() => isOffline() && void checkConnection(), RECHECK_MS);
  return () => {
    stopListening();
    clearInterval(timer);
  };
}
