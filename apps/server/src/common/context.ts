import type { User } from "@bqs/domain/accounts";
import { dayIn, type Day, type Resource } from "@bqs/domain/common";
import type { Database, Db } from "./database/types";
import type { LiveHub } from "./live/hub";

/** What one server process runs on. */
export interface Runtime {
  database: Database;
  hub: LiveHub;
  clock(): Date;
}

export interface Caller extends User {
  timeZone: string;
  tokenHash: string;
}

export interface ReadContext {
  db: Db;
  caller: Caller;
  /** The request's instant, in UTC. */
  now: string;
  /** The day at `now` in the business's time zone. */
  today: Day;
}

/** Collects what to tell open screens once the transaction has committed. */
export interface Announcer {
  /** Tells the resource's usual audience, and also the given people. */
  changed(resource: Resource, ...userIds: string[]): void;
  /** Makes this user's live sockets prove their sign-in and rights again. */
  accessChanged(userId: string): void;
}

/** Here `db` is the transaction, and it holds the business's lock. */
export interface WriteContext extends ReadContext, Announcer {}

export function readContext(db: Db, caller: Caller, now: Date): ReadContext {
  return { db, caller, now: now.toISOString(), today: dayIn(now, caller.timeZone) };
}
