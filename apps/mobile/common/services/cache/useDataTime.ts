import { notifyManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { queryClient } from "../queryClient";

const subscribe = (notify: () => void): (() => void) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(notify));

function oldestOnScreen(): number | undefined {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .flatMap(({ state }) => state.dataUpdatedAt || []);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** When the oldest data on screen came from the server. */
export function useDataTime(): number | undefined {
  return useSyncExternalStore(subscribe, oldestOnScreen);
}
