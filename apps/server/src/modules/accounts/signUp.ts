import type { SignedIn, SignUpInput } from "@bqs/domain/accounts";
import { DEFAULT_STEPS } from "@bqs/domain/settings";
import { limitGuesses, SIGN_UPS, spendAttempt } from "../../common/attempts";
import type { Runtime } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import type { Db } from "../../common/database/types";
import { conflict, Refusal } from "../../common/errors";
import { startSession } from "../../common/sessions";
import { changeBusiness } from "../../common/transaction";
import { alertOwners } from "../alerts";
import { issueInviteCode } from "./codes";
import { hashPassword, toUser } from "./users";

export async function signUp(runtime: Runtime, input: SignUpInput, address: string): Promise<SignedIn> {
  const { inviteCode, businessName, email } = input;
  const now = runtime.clock().toISOString();
  await spendAttempt(runtime, `sign-up ${address}`, SIGN_UPS);
  const businessId = inviteCode
    ? await limitGuesses(runtime, `invite ${address}`, () =>
        invitingBusiness(runtime.database.db, inviteCode, now),
      )
    : newId();
  const passwordHash = await hashPassword(input.password);

  return changeBusiness(runtime, businessId, async (db, { changed }) => {
    if (businessName) await createBusiness(db, businessId, { ...input, businessName }, now);
    const user = await db
      .insertInto("users")
      .values({
        id: newId(),
        businessId,
        name: input.name || email.slice(0, email.indexOf("@")),
        email,
        passwordHash,
        role: inviteCode ? "employee" : "owner",
        canSell: toBit(!inviteCode),
        active: 1,
        createdAt: now,
      })
      .onConflict((taken) => taken.column("email").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw conflict("email_taken", "E-mail already has an account. Sign in instead.", "email");
    if (inviteCode) {
      await alertOwners(
        { db, now, changed, caller: user },
        { kind: "member_joined", refId: user.id, subject: user.name, detail: email },
      );
      changed("team");
    }
    return { token: await startSession(db, user.id, now), user: toUser(user) };
  });
}

async function invitingBusiness(db: Db, inviteCode: string, now: string): Promise<string> {
  const business = await db
    .selectFrom("businesses")
    .select("id")
    .where("inviteCode", "=", inviteCode)
    .where("inviteExpiresAt", ">", now)
    .executeTakeFirst();
  if (business) return business.id;
  const message = "Invite code is wrong or has ended. Ask the owner for a new one.";
  throw new Refusal(404, "not_found", message, { inviteCode: message });
}

async function createBusiness(
  db: Db,
  id: string,
  input: SignUpInput & { businessName: string },
  now: string,
): Promise<void> {
  await db
    .insertInto("businesses")
    .values({
      id,
      name: input.businessName,
      currency: input.currency ?? "USD",
      timeZone: input.timeZone ?? "UTC",
      defaultTaxPct: 0,
      workStart: "09:00",
      daysOff: "[]",
      steps: JSON.stringify(DEFAULT_STEPS),
      address: "",
      phone: "",
      taxNumber: "",
      createdAt: now,
    })
    .execute();
  await issueInviteCode(db, id, now);
}
