import type { LiveMessage } from "@bqs/domain/common";
import { focusManager, type Query } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { lookForRelease } from "../platform/offlineApp";
import { pause } from "./api";
import { useConnection } from "./connection";
import { queryClient } from "./queryClient";
import { backOffMs } from "./queue/lane";
import { useSession } from "./session";

/** Answers that are drawn from many resources. */
const SUMMARIES = ["home", "reports", "workload", "task-updates"];

const PAUSE_PER_HINT_MS = 100;
const LONGEST_PAUSE_MS = 1500;

/** A request under way may answer with what is older than the hint, so its query goes again once it ends. */
function refetch(predicate: (query: Query) => boolean): void {
  const invalidate = (wanted: typeof predicate): void =>
    void queryClient.invalidateQueries({ predicate: wanted }, { cancelRefetch: false });
  for (const running of queryClient.getQueryCache().findAll({ fetchStatus: "fetching", predicate })) {
    const goAgain = (): void => invalidate((query) => query === running);
    running.promise?.then(goAgain, goAgain);
  }
  invalidate(predicate);
}

/** Refetches at once for a lone hint. The more hints a round gathers, the longer the next one waits. */
function hintCollector(): (resources: string[]) => Promise<void> {
  let waiting: string[][] = [];
  let busy = false;
  return async (resources) => {
    waiting.push(resources);
    if (busy) return;
    busy = true;
    while (waiting.length > 0) {
      const round = new Set<unknown>([...waiting.flat(), ...SUMMARIES]);
      // When a person's own rights change, they are told that everything has.
      if (round.has("team") && round.has("settings")) round.add("auth");
      const restMs = Math.min(waiting.length * PAUSE_PER_HINT_MS, LONGEST_PAUSE_MS);
      waiting = [];
      refetch(({ queryKey }) => round.has(queryKey[0]));
      await pause(restMs);
    }
    busy = false;
  };
}

export const useLive = create(() => ({ isLive: false }));

/** How often the app has come back from the background, where iOS can end a socket without a word. */
const useReturns = create(() => ({ returns: 0 }));

let wasAway = false;
AppState.addEventListener("change", (state) => {
  focusManager.setFocused(state === "active");
  if (state === "active" && wasAway) useReturns.setState(({ returns }) => ({ returns: returns + 1 }));
  if (state !== "inactive") wasAway = state === "background";
});

/** Keeps the live socket open while the server answers. */
export function useLiveHints(): void {
  const { server, token } = useSession();
  const { isOffline } = useConnection();
  const { returns } = useReturns();

  useEffect(() => {
    if (!token || isOffline) return;
    const onHint = hintCollector();
    let socket: WebSocket;
    let retry: ReturnType<typeof setTimeout>;
    let failures = 0;
    function connect(): void {
      socket = new WebSocket(`${server.replace(/^http/, "ws")}/live`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        const message = JSON.parse(data as string) as LiveMessage;
        if (message.type === "changed") return void onHint(message.resources);
        failures = 0;
        useLive.setState({ isLive: true });
        void queryClient.invalidateQueries();
        // A new release restarts the server, and so this socket.
        lookForRelease();
      };
      socket.onclose = () => {
        useLive.setState({ isLive: false });
        // Asking who we are is what signs out a deactivated user, and finds a server that has gone.
        void queryClient.invalidateQueries({ queryKey: ["auth"] });
        retry = setTimeout(connect, backOffMs(failures++));
      };
    }
    connect();
    return () => {
      clearTimeout(retry);
      socket.onclose = null;
      socket.close();
      useLive.setState({ isLive: false });
    };
  }, [server, token, isOffline, returns]);
}
