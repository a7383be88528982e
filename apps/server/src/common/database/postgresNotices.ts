import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";
import type { Db, NoticeListener } from "./types";

const CHANNEL = "bqs";
/** PostgreSQL fails the transaction of a notification of 8,000 bytes or more. */
const MAX_BYTES = 7999;
const RECONNECT_AFTER_MS = 500;

interface NoticeChannel {
  send(transaction: Db, payload: string): Promise<void>;
  listen(listener: NoticeListener): Promise<void>;
  close(): Promise<void>;
}

/** Carries notices between server processes. A message is its sender's id, then the payload. */
export function noticeChannel(config: pg.ClientConfig): NoticeChannel {
  const sender = randomUUID();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(listener: NoticeListener): Promise<void> {
    const connection = (client = new pg.Client(config));
    connection.on("error", () => void connection.end());
    connection.once("end", () => {
      if (isClosed) return;
      retry = setTimeout(() => connect(listener).then(listener.onGap, () => {}), RECONNECT_AFTER_MS);
    });
    connection.on("notification", ({ payload: message = "" }) => {
      if (message.startsWith(sender)) return;
      const payload = message.slice(sender.length);
      if (payload) listener.onNotice(payload);
      else listener.onGap();
    });
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
    } catch (error) {
      await connection.end();
      throw error;
    }
  }

  return {
    async send(transaction, payload) {
      // A notice that does not fit is left out, which the others take as a gap.
      const message = Buffer.byteLength(sender + payload) <= MAX_BYTES ? sender + payload : sender;
      await sql`select pg_notify(${CHANNEL}, ${message})`.execute(transaction);
    },
    listen: connect,
    async close() {
      isClosed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
