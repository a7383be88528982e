import { HOUR_MS, MINUTE_MS } from "@bqs/domain/common";
import { sql } from "kysely";
import type { Runtime } from "./context";
import { Refusal } from "./errors";
import { hashSecret } from "./sessions";

interface Allowance {
  count: number;
  windowMs: number;
}

const GUESSES: Allowance = { count: 10, windowMs: 15 * MINUTE_MS };
export const SIGN_UPS: Allowance = { count: 100, windowMs: HOUR_MS };

/** Counted in the database, so that server processes share the limit. Call it outside a transaction. */
export async function spendAttempt(
  { database, clock }: Runtime,
  subject: string,
  allowance: Allowance,
): Promise<void> {
  const now = clock();
  const nextReset = new Date(now.getTime() + allowance.windowMs).toISOString();
  const expired = sql`attempts."resetAt" <= ${now.toISOString()}`;
  const { count, resetAt } = await database.db
    .insertInto("attempts")
    .values({ subject: hashSecret(subject), count: 1, resetAt: nextReset })
    .onConflict((conflict) =>
      conflict.column("subject").doUpdateSet({
        count: sql`case when ${expired} then 1 else attempts.count + 1 end`,
        resetAt: sql`case when ${expired} then ${nextReset} else attempts."resetAt" end`,
      }),
    )
    .returning(["count", "resetAt"])
    .executeTakeFirstOrThrow();
  if (count <= allowance.count) return;
  const minutes = Math.ceil((Date.parse(resetAt) - now.getTime()) / MINUTE_MS);
  throw new Refusal(429, "too_many_attempts", `Too many attempts. Try again in ${minutes} min.`);
}

/** Pays for a guess before checking it, so that parallel guesses count too, and refunds a right one. */
export async function limitGuesses<Result>(
  runtime: Runtime,
  subject: string,
  check: () => Promise<Result>,
): Promise<Result> {
  await spendAttempt(runtime, subject, GUESSES);
  const result = await check();
  await runtime.database.db
    .updateTable("attempts")
    .set((row) => ({ count: row("count", "-", 1) }))
    .where("subject", "=", hashSecret(subject))
    .execute();
  return result;
}
