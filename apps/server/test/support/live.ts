import { vi } from "vitest";

/** Opens a live socket as this person, and collects what it hears. */
export async function listenAs(app, { token }) {
  await app.ready();
  const socket = await app.injectWS("/live");
  const heard = { ready: false, resources: [], closedWith: undefined };
  socket.on("message", (data) => {
    const message = JSON.parse(String(data));
    if (message.type === "ready") heard.ready = true;
    else heard.resources.push(...message.resources);
  });
  socket.on("close", (code) => (heard.closedWith = code));
  socket.send(JSON.stringify({ token }));
  await vi.waitUntil(() => heard.ready || heard.closedWith, { interval: 5, timeout: 5000 });
  return heard;
}
