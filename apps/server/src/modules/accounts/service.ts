import type { PasswordChange, PasswordReset, SignedIn, SignInInput } from "@bqs/domain/accounts";
import { limitGuesses } from "../../common/attempts";
import type { Announcer, Caller, Runtime, WriteContext } from "../../common/context";
import { updateRow } from "../../common/database/rows";
import type { Db } from "../../common/database/types";
import { conflict, Refusal } from "../../common/errors";
import { deactivated, hashSecret, startSession } from "../../common/sessions";
import { changeBusiness } from "../../common/transaction";
import { findUserByEmail, hashPassword, passwordMatches, toUser } from "./users";

const guessesAt = (email: string, address: string): string => `password ${email} ${address}`;

export async function signIn(
  runtime: Runtime,
  { email, password }: SignInInput,
  address: string,
): Promise<SignedIn> {
  const wrong = new Refusal(401, "wrong_password", "The e-mail or the password is wrong.");
  const checked = await limitGuesses(runtime, guessesAt(email, address), async () => {
    const known = await findUserByEmail(runtime.database.db, email);
    if ((await passwordMatches(known, password)) && known) return known;
    throw wrong;
  });
  return changeBusiness(runtime, checked.businessId, async (db) => {
    // A change of password during the check has ended the other sign-ins, and this one must not slip past it.
    const user = await findUserByEmail(db, email);
    if (user?.passwordHash !== checked.passwordHash) throw wrong;
    if (!user.active) throw deactivated();
    return { token: await startSession(db, user.id, runtime.clock().toISOString()), user: toUser(user) };
  });
}

export async function signOut({ db, caller, accessChanged }: WriteContext): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", caller.tokenHash).execute();
  accessChanged(caller.id);
}

/** Checks the current password and gives the hash of the new one. */
export async function approvePasswordChange(
  runtime: Runtime,
  { email }: Caller,
  change: PasswordChange,
  address: string,
): Promise<string> {
  await limitGuesses(runtime, guessesAt(email, address), async () => {
    const user = await findUserByEmail(runtime.database.db, email);
    // Not a 401, which would sign the app out.
    if (!(await passwordMatches(user, change.currentPassword))) {
      throw conflict("wrong_password", "Current password is wrong.", "currentPassword");
    }
  });
  return hashPassword(change.newPassword);
}

/** Also ends the user's sign-ins, except the one in `keptTokenHash`. */
export async function replacePassword(
  { db, accessChanged }: { db: Db } & Announcer,
  userId: string,
  passwordHash: string,
  keptTokenHash = "",
): Promise<void> {
  await updateRow(db, "users", { id: userId, passwordHash, resetCodeHash: null, resetExpiresAt: null });
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("tokenHash", "!=", keptTokenHash)
    .execute();
  accessChanged(userId);
}

export function resetPassword(
  runtime: Runtime,
  { email, code, newPassword }: PasswordReset,
  address: string,
): Promise<SignedIn> {
  const now = runtime.clock().toISOString();
  const message = "Reset code is wrong or has ended. Ask for a new one.";
  const wrongCode = new Refusal(401, "wrong_code", message, { code: message });

  // Counted apart from passwords: whoever needs a reset has often just used up those guesses.
  return limitGuesses(runtime, `reset ${email} ${address}`, async () => {
    const passwordHash = await hashPassword(newPassword);
    const businessId = (await findUserByEmail(runtime.database.db, email))?.businessId;
    if (!businessId) throw wrongCode;
    return changeBusiness(runtime, businessId, async (db, announcer) => {
      // Read under the lock, so that a code works once.
      const user = await findUserByEmail(db, email);
      if (user?.resetCodeHash !== hashSecret(code) || (user.resetExpiresAt ?? "") <= now) throw wrongCode;
      if (!user.active) throw deactivated();
      await replacePassword({ db, ...announcer }, user.id, passwordHash);
      return { token: await startSession(db, user.id, now), user: toUser(user) };
    });
  });
}
