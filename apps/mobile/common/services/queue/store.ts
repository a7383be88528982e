import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueueState } from "./engine";
import { isAbout, isListed, isUnsent, isWaiting, type Entry } from "./entries";

/** The signed-in user's queue, for screens. */
export const useQueue = create<QueueState & { ready: boolean }>(() => ({
  entries: [],
  unreadable: 0,
  stalled: false,
  ready: false,
}));

const LONG_DRAIN = 10;
const REDRAW_MS = 1000;
let redraw: ReturnType<typeof setTimeout> | undefined;
let latest = useQueue.getState();

const waitingIn = ({ entries }: QueueState): number => entries.filter(isWaiting).length;

function showLatest(): void {
  clearTimeout(redraw);
  redraw = undefined;
  useQueue.setState(latest);
}

/**
 * At once, with two exceptions. A new entry is drawn just after its request has left, which a redraw
 * would hold up. In a long drain, drawing after each entry would take longer than sending it.
 */
export function showQueue(state: typeof latest): void {
  latest = state;
  const shown = useQueue.getState();
  const waiting = waitingIn(state);
  const nothingAdded = state.entries.at(-1)?.id === shown.entries.at(-1)?.id;
  if (shown.ready && !nothingAdded && waiting > waitingIn(shown)) setTimeout(showLatest);
  else if (nothingAdded && waiting > LONG_DRAIN && waiting < waitingIn(shown))
    redraw ??= setTimeout(showLatest, REDRAW_MS);
  else showLatest();
}

export function useEntries(wanted: (entry: Entry) => boolean): Entry[] {
  return useQueue(useShallow(({ entries }) => entries.filter(wanted)));
}

/** What "Waiting to send" lists about one task, one item or the user's attendance. */
export function useListedAbout(subject: string): Entry[] {
  return useEntries((entry) => isListed(entry) && isAbout(entry, subject));
}

export const unsentCount = (): number => useQueue.getState().entries.filter(isUnsent).length;
