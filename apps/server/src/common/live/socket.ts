import { LIVE_SIGNED_OUT, RESOURCE_AUDIENCE, type LiveMessage, type Resource } from "@bqs/domain/common";
import type { WebSocket } from "ws";
import { z } from "zod";
import type { Runtime } from "../context";
import { Refusal } from "../errors";
import { authenticate } from "../sessions";
import type { Subscriber } from "./hub";

const GREETING_LIMIT_MS = 5000;
const PING_EVERY_MS = 30_000;
const TRY_AGAIN_LATER = 1013;

const greeting = z.object({ token: z.string() });

function tokenIn(message: string): string {
  try {
    return greeting.parse(JSON.parse(message)).token;
  } catch {
    return "";
  }
}

export function serveLiveSocket(runtime: Runtime, socket: WebSocket): void {
  const send = (message: LiveMessage): void => socket.send(JSON.stringify(message));
  const closeFor = (error: unknown): void =>
    socket.close(error instanceof Refusal ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER);

  async function admit(token: string): Promise<void> {
    const subscriber: Subscriber = {
      caller: await authenticate(runtime, token),
      onChanged: (resources) => send({ type: "changed", resources }),
      onAccessChanged: () => void readmit().catch(closeFor),
    };
    async function readmit(): Promise<void> {
      subscriber.caller = await authenticate(runtime, token);
      subscriber.onChanged(Object.keys(RESOURCE_AUDIENCE) as Resource[]);
    }
    if (socket.readyState !== socket.OPEN) return;
    socket.once("close", runtime.hub.subscribe(subscriber));
    send({ type: "ready" });
  }

  const greetingTimer = setTimeout(() => socket.close(LIVE_SIGNED_OUT), GREETING_LIMIT_MS);
  socket.once("message", (message) => {
    clearTimeout(greetingTimer);
    admit(tokenIn(String(message))).catch(closeFor);
  });

  // A phone that loses its signal never says goodbye.
  let answered = true;
  socket.on("pong", () => (answered = true));
  const pingTimer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_EVERY_MS);

  socket.once("close", () => {
    clearTimeout(greetingTimer);
    clearInterval(pingTimer);
  });
}
