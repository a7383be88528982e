import { addDays, dayIn, type Day } from "@bqs/domain/common";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";

/** Notes that someone became, or stopped being, an active employee today. */
export async function setOnDuty(context: WriteContext, userId: string, onDuty: boolean): Promise<void> {
  const { db, caller, today } = context;
  context.changed("attendance", userId);
  if (!onDuty) {
    await db.insertInto("offDutySpans").values({ id: newId(), userId, from: today }).execute();
    return;
  }
  const to = addDays(today, -1);
  const closed = await db
    .updateTable("offDutySpans")
    .set({ to })
    .where("userId", "=", userId)
    .where("to", "is", null)
    .returning("id")
    .executeTakeFirst();
  if (closed) return;
  // The founder has no span to close: they have been an owner since they joined.
  const founder = await db
    .selectFrom("users")
    .select("createdAt")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const from = dayIn(founder.createdAt, caller.timeZone);
  await db.insertInto("offDutySpans").values({ id: newId(), userId, from, to }).execute();
}

/** Lays approved leave over the days that already have a record, or lifts it again. */
export async function setUnderLeave(
  { db, changed }: WriteContext,
  { userId, from, to }: { userId: string; from: Day; to: Day },
  underLeave: boolean,
): Promise<void> {
  await db
    .updateTable("attendance")
    .set({ underLeave: toBit(underLeave) })
    .where("userId", "=", userId)
    .where("date", ">=", from)
    .where("date", "<=", to)
    .execute();
  changed("attendance", userId);
}
