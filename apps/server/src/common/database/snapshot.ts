import type { Db } from "./types";

/** Runs several queries against the data as it stood at one moment, so that their figures agree. */
export function inSnapshot<Result>(db: Db, read: (snapshot: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(read);
}
