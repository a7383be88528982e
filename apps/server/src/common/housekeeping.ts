import type { Runtime } from "./context";
import { forgetOldKeys } from "./http/idempotency";
import { forgetIdleSessions } from "./sessions";

/** Removes rows that have outlived their use. No answer depends on when it runs. */
export async function tidyUp({ database: { db }, clock }: Runtime): Promise<void> {
  const now = clock();
  await forgetOldKeys(db, now);
  await forgetIdleSessions(db, now);
  await db.deleteFrom("attempts").where("resetAt", "<", now.toISOString()).execute();
}
