import { createHash, randomBytes } from "node:crypto";
import { DAY_MS } from "@bqs/domain/common";
import type { Caller, Runtime } from "./context";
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

/** Reads the user's rights from the database each time, so that a change takes effect at once. */
export async function authenticate({ database: { db }, clock }: Runtime, token: string): Promise<Caller> {
  const tokenHash = hashSecret(token);
  const row = await db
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
    .where("tokenHash", "=", tokenHash)
    .executeTakeFirst();
  const now = clock();
  const idleMs = row ? now.getTime() - Date.parse(row.lastUsedAt) : Infinity;
  if (!row || idleMs > IDLE_LIMIT_MS) throw new Refusal(401, "signed_out", "Sign in to continue.");
  if (!row.active) throw deactivated();
  // Noting every use would turn each read into a write.
  if (idleMs > DAY_MS) {
    await db
      .updateTable("sessions")
      .set({ lastUsedAt: now.toISOString() })
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return { ...row, canSell: row.canSell === 1, active: true, tokenHash };
}
