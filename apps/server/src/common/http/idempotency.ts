import { createHash } from "node:crypto";
import { DAY_MS } from "@bqs/domain/common";
import type { FastifyRequest } from "fastify";
import { sql } from "kysely";
import type { ReadContext, WriteContext } from "../context";
import { precompiled } from "../database/precompiled";
import { insertRow } from "../database/rows";
import type { Db } from "../database/types";
import { invalid, Refusal } from "../errors";

const KEPT_MS = 180 * DAY_MS;

export interface Answer {
  status: number;
  /** JSON, or empty. */
  body: string;
}

export interface Attempt {
  key: string;
  fingerprint: string;
}

/** Undefined for a request without an `Idempotency-Key`. */
export function attemptOf(
  { headers, method, url }: FastifyRequest,
  validatedBody: unknown,
  secret = false,
): Attempt | undefined {
  const key = headers["idempotency-key"];
  if (key === undefined) return undefined;
  if (typeof key !== "string" || key === "" || key.length > 200) {
    throw invalid("Idempotency-Key", "Idempotency-Key must have 1 to 200 characters.");
  }
  const hash = createHash("sha256").update(`${method} ${url}`);
  // The token is stored nowhere, so mixing it in keeps a password from being guessed from the fingerprint.
  if (secret) hash.update(headers.authorization ?? "");
  for (const [name, value] of Object.entries(validatedBody ?? {})) {
    hash.update(`\n${name}=`).update(Buffer.isBuffer(value) ? value : JSON.stringify(value ?? null));
  }
  return { key, fingerprint: hash.digest("base64url") };
}

const answerUnder = precompiled((db, { userId, key }: { userId: string; key: string }) =>
  db
    .selectFrom("idempotencyKeys")
    .select(["fingerprint", "status", "body"])
    .where("userId", "=", userId)
    .where("key", "=", key),
);

export async function storedAnswer(
  { db, caller }: ReadContext,
  { key, fingerprint }: Attempt,
): Promise<Answer | undefined> {
  const [stored] = await answerUnder(db, { userId: caller.id, key });
  if (!stored || stored.fingerprint === fingerprint) return stored;
  throw new Refusal(422, "key_reused", "This Idempotency-Key was already used for a different request.");
}

/** Runs `work` the first time that a key is seen, and gives its stored answer ever after. */
export async function answerOnce(
  context: WriteContext,
  attempt: Attempt,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const stored = await storedAnswer(context, attempt);
  if (stored) return stored;
  const { db, caller, now } = context;
  const answer = await keepingConflicts(db, work);
  await insertRow(db, "idempotencyKeys", { userId: caller.id, ...attempt, ...answer, createdAt: now });
  return answer;
}

/** A 409 is an answer to store, so only the work is rolled back and the transaction goes on. */
async function keepingConflicts(db: Db, work: () => Promise<Answer>): Promise<Answer> {
  await sql`savepoint attempt`.execute(db);
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof Refusal) || error.status !== 409) throw error;
    await sql`rollback to savepoint attempt`.execute(db);
    return { status: error.status, body: JSON.stringify(error.body) };
  }
}

export async function forgetOldKeys(db: Db, now: Date): Promise<void> {
  await db
    .deleteFrom("idempotencyKeys")
    .where("createdAt", "<", new Date(+now - KEPT_MS).toISOString())
    .execute();
}
