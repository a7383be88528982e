/** Runs the signed-in user's queue on this phone. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { useEffect } from "react";
import { AppState } from "react-native";
import { showToast } from "../../components/Toasts";
import { onOtherTabWrite } from "../../platform/otherTabs";
import { photoShelf } from "../../platform/photoShelf";
import { ApiError, pause } from "../api";
import { dropCache } from "../cache/keepOnDisk";
import { queryClient } from "../queryClient";
import { useSession } from "../session";
import { Queue } from "./engine";
import { isAnswered, isWaiting, type Action, type Entry } from "./entries";
import { showQueue, useQueue } from "./store";
import { isHealthy, sendAs } from "./transport";

const VERDICT_WAIT_MS = 8_000;

/** No queued action changes these. */
const UNTOUCHED: unknown[] = ["auth", "settings"];

let queue: Queue | undefined;
/** Entries whose form is still open, and shows a refusal itself. */
const awaited = new Set<string>();

function announce(entry: Entry, before: Entry): void {
  const unapplied = entry.kind === "taskUpdate" && !isAnswered(before) && entry.answer?.unappliedReason;
  if (entry.refusal && !awaited.has(entry.id)) showToast(entry.refusal.error, "danger");
  else if (unapplied) showToast(t(`tasks.unapplied.${unapplied}`), "danger");
  // Once for a whole drain.
  if (!useQueue.getState().entries.some((other) => isWaiting(other) && !isAnswered(other)))
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => !UNTOUCHED.includes(queryKey[0]) });
}

function startQueue(userId: string, token: string): () => void {
  const started = new Queue({
    userId,
    disk: AsyncStorage,
    clock: {
      now: () => Date.now(),
      after(ms, call) {
        const timer = setTimeout(call, ms);
        return () => clearTimeout(timer);
      },
    },
    newId: randomUUID,
    send: (request) => sendAs(token, request),
    isHealthy,
    dropPhoto: photoShelf.drop,
    onChange: (state) => showQueue({ ...state, ready: true }),
    onDecided: announce,
  });
  queue = started;
  started.start().catch(() => {
    useQueue.setState({ ready: true });
    showToast(t("outbox.cannotRead"), "danger");
  });
  const stopListening = onOtherTabWrite((key) => void started.noticeWrite(key));
  const appState = AppState.addEventListener("change", (state) => state === "active" && started.wake());
  return () => {
    started.stop();
    stopListening();
    appState.remove();
    queue = undefined;
    showQueue(useQueue.getInitialState());
  };
}

/** Sends for as long as the user is signed in. Gives whether the stored entries are known yet. */
export function useQueueLoop(): boolean {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);
  useEffect(() => (token && userId ? startQueue(userId, token) : undefined), [token, userId]);
  return useQueue((state) => state.ready);
}

export const wakeQueue = (): void => queue?.wake();

/** Gives up the cache for room if need be, and puts a failure of the phone's storage into words. */
async function storing<Result>(change: (queue: Queue) => Promise<Result>): Promise<Result> {
  const running = queue;
  if (!running) throw new Error(t("outbox.signedOut"));
  return change(running)
    .catch(() => dropCache().then(() => change(running)))
    .catch((cause: unknown) => {
      throw new Error(t("outbox.cannotStore"), { cause });
    });
}

/** Resolves once the action and its photo are on disk, and screens show it. */
export async function enqueue(action: Action, photoUri?: string): Promise<Entry> {
  const entry = await storing(async (running) => {
    if (!photoUri) return running.add(action);
    const name = `${randomUUID()}.jpg`;
    await photoShelf.keep(name, photoUri);
    return running.add(action, name).catch(async (error: unknown) => {
      await photoShelf.drop(name);
      throw error;
    });
  });
  // Timers run in order, so this one follows the redraw.
  await pause(0);
  return entry;
}

export const retryEntry = (id: string): Promise<void> => storing((running) => running.retry(id));
export const discardEntry = (id: string): Promise<void> => storing((running) => running.discard(id));

/**
 * For a form that expects a refusal. If the server gives one promptly, the entry is taken back and
 * the refusal is thrown, to be shown beside the typing. Otherwise the entry waits like any other.
 */
export async function enqueueAndHear(action: Action): Promise<void> {
  const { id } = await enqueue(action);
  const latest = (): Entry | undefined => useQueue.getState().entries.find((entry) => entry.id === id);
  awaited.add(id);
  await new Promise<void>((heard) => {
    const stopWatching = useQueue.subscribe(check);
    const timer = setTimeout(finish, VERDICT_WAIT_MS);
    function finish(): void {
      stopWatching();
      clearTimeout(timer);
      heard();
    }
    function check(): void {
      const entry = latest();
      if (!entry || !isWaiting(entry) || useQueue.getState().stalled) finish();
    }
    check();
  });
  const refusal = latest()?.refusal;
  try {
    if (!refusal) return;
    await discardEntry(id);
    throw new ApiError(refusal.status, refusal);
  } finally {
    awaited.delete(id);
  }
}
