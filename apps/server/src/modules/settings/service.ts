import { Percent } from "@bqs/domain/common";
import type { Business, SettingsChanges, Step } from "@bqs/domain/settings";
import type { ReadContext, WriteContext } from "../../common/context";
import { ifGiven } from "../../common/database/columns";
import { conflict } from "../../common/errors";

export async function readSettings({ db, caller, now }: ReadContext): Promise<Business> {
  const { inviteCode, inviteExpiresAt, ...row } = await db
    .selectFrom("businesses")
    .selectAll()
    .where("id", "=", caller.businessId)
    .executeTakeFirstOrThrow();
  const inviteIsValid = inviteExpiresAt !== null && inviteExpiresAt > now;
  const invite = inviteIsValid
    ? { inviteCode, inviteExpiresAt }
    : { inviteCode: null, inviteExpiresAt: null };
  return {
    ...row,
    defaultTaxPct: Percent.fromSteps(row.defaultTaxPct),
    daysOff: JSON.parse(row.daysOff) as number[],
    steps: JSON.parse(row.steps) as Step[],
    ...(caller.role === "owner" && invite),
  };
}

export async function changeSettings(context: WriteContext, changes: SettingsChanges): Promise<Business> {
  const { db, caller } = context;
  const { currency } = await readSettings(context);
  if (changes.currency && changes.currency !== currency && (await hasIssuedDocuments(context))) {
    throw conflict(
      "currency_fixed",
      `Currency stays ${currency}: a quotation or invoice has been issued in it.`,
      "currency",
    );
  }
  await db
    .updateTable("businesses")
    .set({
      currency,
      ...changes,
      defaultTaxPct: ifGiven(changes.defaultTaxPct, Percent.toSteps),
      daysOff: ifGiven(changes.daysOff, (days) => JSON.stringify([...new Set(days)].sort())),
      steps: ifGiven(changes.steps, JSON.stringify),
    })
    .where("id", "=", caller.businessId)
    .execute();
  context.changed("settings");
  return readSettings(context);
}

async function hasIssuedDocuments({ db, caller }: ReadContext): Promise<boolean> {
  const counter = await db
    .selectFrom("counters")
    .select("name")
    .where("businessId", "=", caller.businessId)
    .executeTakeFirst();
  return counter !== undefined;
}
