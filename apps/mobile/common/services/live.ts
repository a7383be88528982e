import type { LiveMessage } from "@bqs/domain/common";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { backOffMs } from "./api";
import { queryClient } from "./queries";
import { useSession } from "./session";

const PAUSE_MS = 150;
/** Answers that are drawn from many resources. */
const SUMMARIES = ["home", "reports", "workload", "task-updates", "auth"];

/** Refetches at once for the first hint, and gathers those that follow into one more round. */
function hintCollector(): (resources: string[]) => Promise<void> {
  let waiting = new Set<unknown>();
  let busy = false;
  return async (resources) => {
    for (const resource of [...resources, ...SUMMARIES]) waiting.add(resource);
    if (busy) return;
    busy = true;
    while (waiting.size > 0) {
      const round = waiting;
      waiting = new Set();
      await queryClient.invalidateQueries({ predicate: ({ queryKey }) => round.has(queryKey[0]) });
      await new Promise((resume) => setTimeout(resume, PAUSE_MS));
    }
    busy = false;
  };
}

export const useLive = create(() => ({ isLive: false }));

/** Keeps the live socket open. */
export function useLiveHints(): void {
  const { server, token } = useSession();

  useEffect(() => {
    if (!token) return;
    const refetch = hintCollector();
    let socket: WebSocket;
    let retry: ReturnType<typeof setTimeout>;
    let failures = 0;
    function connect(): void {
      socket = new WebSocket(`${server.replace(/^http/, "ws")}/live`);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        const message = JSON.parse(data as string) as LiveMessage;
        if (message.type === "changed") return void refetch(message.resources);
        failures = 0;
        useLive.setState({ isLive: true });
        void queryClient.invalidateQueries();
      };
      socket.onclose = () => {
        useLive.setState({ isLive: false });
        // Asking who we are is what signs out a deactivated user.
        void queryClient.invalidateQueries({ queryKey: ["auth"] });
        retry = setTimeout(connect, backOffMs(failures++));
      };
    }
    connect();
    const appState = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => {
      appState.remove();
      clearTimeout(retry);
      socket.onclose = null;
      socket.close();
      useLive.setState({ isLive: false });
    };
  }, [server, token]);
}
