import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import NodeWebSocket from "ws";

export const sockets: NodeWebSocket[] = [];

globalThis.WebSocket = class extends NodeWebSocket {
  constructor(address) {
    super(address);
    sockets.push(this);
  }
  // Node's waits 30 seconds for the server's goodbye, and a phone's throws nothing while it connects.
  close() {
    this.on("error", () => {}).terminate();
  }
};

/** A phone takes text or `{ uri, name, type }` as a part, and reads the file itself. */
globalThis.FormData = class extends FormData {
  append(field, part) {
    if (typeof part === "string") return super.append(field, part);
    const { uri, name, type } = part;
    if (!name || !type) throw new Error("A file part needs a name and a type.");
    super.append(field, new Blob([readFileSync(fileURLToPath(uri))], { type }), name);
  }
};
