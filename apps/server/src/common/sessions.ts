import { createHash, randomBytes } from "node:crypto";
import { DAY_MS } from "@bqs/domain/common";
import type { Caller, Runtime } from "./context";
import { precompiled } from "./database/precompiled";
import type { Db } from "./database/types";
import { Refusal } from "./errors";

const IDLE_LIMIT_MS = 90 * DAY_MS;

export const hashSecret = (secret: string): string => createHash("sha256").update(secret).digest("base64url");

export const deactivated = (): Refusal =>
  new Refusal(403, "deactivated", "This account has been deactivated. Ask the owner of the business.");

export async function startSession(db: Db, userId: string, now: string): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await db
    .insertInto("sessions")
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function forgetIdleSessions(db: Db, now: Date): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("lastUsedAt", "<", new Date(+now - IDLE_LIMIT_MS).toISOString())
    .execute();
}

const sessionOf = precompiled((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .innerJoin("businesses", "businesses.id", "users.businessId")
    .select([
      "users.id",
      "businessId",
      "users.name",
      "email",
      "role",
      "canSell",
      "active",
      "timeZone",
      "lastUsedAt",
    ])
    .where("tokenHash", "=", tokenHash),
);

/** Reads the user's rights from the database each time, so that a change takes effect at once. */
export async function callerOf(db: Db, tokenHash: string, now: Date): Promise<Caller & { idleMs: number }> {
  const [row] = await sessionOf(db, { tokenHash });
  const idleMs = row ? now.getTime() - Date.parse(row.lastUsedAt) : Infinity;
  if (!row || idleMs > IDLE_LIMIT_MS) throw new Refusal(401, "signed_out", "Sign in to continue.");
  if (!row.active) throw deactivated();
  return { ...row, canSell: row.canSell === 1, active: true, tokenHash, idleMs };
}

/** Also notes that the sign-in is in use. */
export async function authenticate({ database: { db }, clock }: Runtime, token: string): Promise<Caller> {
  const now = clock();
  const caller = await callerOf(db, hashSecret(token), now);
  // Noting every use would turn each read into a write.
  if (caller.idleMs > DAY_MS) {
    await db
      .updateTable("sessions")
      .set({ lastUsedAt: now.toISOString() })
      .where("tokenHash", "=", caller.tokenHash)
      .execute()
      // Reading must go on with a full disk. The next request notes the use instead.
      .catch(() => {});
  }
  return caller;
}
