/** Mirrors the signed-in user's queries on disk, and brings them back at the next start. */
import { MINUTE_MS } from "@bqs/domain/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Query } from "@tanstack/react-query";
import { AppState } from "react-native";
import { ApiError } from "../api";
import { queryClient } from "../queryClient";
import { useSession } from "../session";
import { askedAt, markAskedAt } from "./askedAt";
import { clearCaches, DiskCache } from "./diskCache";

/** Writing waits until the screen has drawn, and takes all that changed meanwhile. */
const WRITE_DELAY_MS = 500;

let disk: DiskCache | undefined;
let turn = Promise.resolve();
let timer: ReturnType<typeof setTimeout> | undefined;
const changed = new Set<Query>();
const written = new WeakMap<Query, { data: unknown; at: number }>();

/** In order, so that no write lands after a sign-out. The app works without its cache, so failures pass. */
const inTurn = (work: () => Promise<void> | undefined): Promise<void> =>
  (turn = turn.then(work).catch(() => {}));

function writeChanged(): void {
  clearTimeout(timer);
  timer = undefined;
  const target = disk;
  const answers = [...changed].map(({ queryKey, state: { data } }) => ({
    queryKey,
    data,
    askedAt: askedAt(data),
  }));
  changed.clear();
  if (answers.length > 0) void inTurn(() => target?.write(answers));
}

function noteSuccess(query: Query): void {
  const { data, dataUpdatedAt: at } = query.state;
  const last = written.get(query);
  // Most refreshes change nothing but the answer's age, which is shown to the minute.
  if (query.gcTime !== Infinity || (last && last.data === data && Math.abs(at - last.at) < MINUTE_MS)) return;
  written.set(query, { data, at });
  changed.add(query);
  timer ??= setTimeout(writeChanged, WRITE_DELAY_MS);
}

/** It was deleted, or is no longer this user's to see. */
const isGone = ({ state: { error } }: Query): boolean =>
  error instanceof ApiError && (error.status === 403 || error.status === 404);

let isRestoring = false;

queryClient.getQueryCache().subscribe((event) => {
  const query = event.query as Query;
  const action = event.type === "updated" ? event.action.type : undefined;
  if (action === "success" && disk && !isRestoring) noteSuccess(query);
  if (action === "error" && isGone(query)) {
    changed.delete(query);
    written.delete(query);
    void inTurn(() => disk?.remove(query.queryKey));
  }
  if (event.type === "observerRemoved" && isGone(query) && query.getObserversCount() === 0) {
    queryClient.getQueryCache().remove(query);
  }
});

AppState.addEventListener("change", (state) => state !== "active" && writeChanged());

async function restore(from: DiskCache): Promise<void> {
  const answers = await from.open();
  if (from !== disk) return;
  isRestoring = true;
  for (const { queryKey, data, askedAt: updatedAt } of answers) {
    queryClient.setQueryData(queryKey, (known) => known ?? markAskedAt(data, updatedAt), { updatedAt });
  }
  isRestoring = false;
}

/**
 * The rights are part of the name, so that someone who loses them also loses what they could see.
 * No dot before `seller`: the seller's keys would then begin as the plain employee's do.
 */
function ownerOf({ token, user }: ReturnType<typeof useSession.getState>): string | undefined {
  return token && user ? `${user.id}.${user.role}${user.canSell ? "+seller" : ""}` : undefined;
}

useSession.subscribe((session, before) => {
  const owner = ownerOf(session);
  if (owner === ownerOf(before)) return;
  disk = undefined;
  // With no disk, this only forgets what was waiting.
  writeChanged();
  if (!owner) return void dropCache();

  if (session.user?.id === before.user?.id && before.token) {
    queryClient.removeQueries({ type: "inactive" });
    for (const query of queryClient.getQueryCache().getAll()) written.delete(query);
    void queryClient.invalidateQueries();
  } else {
    // Cleared as a session begins: the screens of one that has just ended still draw while they close.
    queryClient.clear();
  }
  const opened = (disk = new DiskCache(AsyncStorage, owner));
  void inTurn(() => restore(opened));
});

/** Resolves once the current user's answers are back in memory. */
export const cacheRestored = (): Promise<void> => turn;

/** Frees the cache's room on disk. What is in memory stays. */
export function dropCache(): Promise<void> {
  return inTurn(() => clearCaches(AsyncStorage));
}
