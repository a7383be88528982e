import { randomInt } from "node:crypto";
import { INVITE_CODE_LENGTH } from "@bqs/domain/accounts";
import { DAY_MS } from "@bqs/domain/common";
import { updateRow } from "../../common/database/rows";
import type { Db } from "../../common/database/types";
import { hashSecret } from "../../common/sessions";

/** Without 0, O, 1, I and L, which people mistake for each other. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const RESET_CODE_LENGTH = 8;

const randomCode = (length: number): string =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

const daysAfter = (now: string, days: number): string =>
  new Date(Date.parse(now) + days * DAY_MS).toISOString();

/** Ends the business's previous code. */
export async function issueInviteCode(
  db: Db,
  businessId: string,
  now: string,
): Promise<{ inviteCode: string; expiresAt: string }> {
  const inviteCode = randomCode(INVITE_CODE_LENGTH);
  const taken = await db
    .selectFrom("businesses")
    .select("id")
    .where("inviteCode", "=", inviteCode)
    .executeTakeFirst();
  if (taken) return issueInviteCode(db, businessId, now);
  const expiresAt = daysAfter(now, 7);
  await updateRow(db, "businesses", { id: businessId, inviteCode, inviteExpiresAt: expiresAt });
  return { inviteCode, expiresAt };
}

export async function endInviteCode(db: Db, businessId: string): Promise<void> {
  await updateRow(db, "businesses", { id: businessId, inviteCode: null, inviteExpiresAt: null });
}

export async function issueResetCode(
  db: Db,
  userId: string,
  now: string,
): Promise<{ code: string; expiresAt: string }> {
  const code = randomCode(RESET_CODE_LENGTH);
  const expiresAt = daysAfter(now, 1);
  await updateRow(db, "users", { id: userId, resetCodeHash: hashSecret(code), resetExpiresAt: expiresAt });
  return { code, expiresAt };
}
