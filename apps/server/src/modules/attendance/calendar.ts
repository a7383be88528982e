import type { DaySpan, WorkCalendar } from "@bqs/domain/attendance";
import { addDays, dayIn, fold, type Day } from "@bqs/domain/common";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { readSettings } from "../settings";

export interface DayFilter {
  from: Day;
  to: Day;
  /** Without it, all employees. */
  userId?: string;
  /** Part of a name. */
  q?: string;
}

/** When each of the wanted people is expected at work, in order of id, and their names. */
export async function readCalendars(
  context: ReadContext,
  { from, to, userId, q }: DayFilter,
): Promise<{ calendars: Map<string, WorkCalendar>; names: Map<string, string> }> {
  const { db, caller, today } = context;
  const team = db.selectFrom("users").where("businessId", "=", caller.businessId);
  const wanted = (userId ? team.where("id", "=", userId) : team.where("role", "=", "employee")).select("id");
  const people = await wanted.select(["name", "role", "createdAt"]).orderBy("id").execute();
  const { daysOff } = await readSettings(context);
  const calendars = new Map(
    people
      .filter(({ name }) => !q || fold(name).includes(fold(q)))
      .map(({ id, role, createdAt }) => [
        id,
        {
          today,
          daysOff,
          // An owner is never absent.
          joinedOn: role === "owner" ? today : dayIn(createdAt, caller.timeZone),
          approvedLeave: [] as DaySpan[],
          offDuty: [] as DaySpan[],
        },
      ]),
  );
  const leaves = await db
    .selectFrom("leaves")
    .select(["userId", "from", "to"])
    .where("userId", "in", wanted)
    .where("status", "=", "approved")
    .where("to", ">=", from)
    .where("from", "<=", to)
    .execute();
  for (const leave of leaves) calendars.get(leave.userId)?.approvedLeave.push(leave);
  const spans = await db.selectFrom("offDutySpans").selectAll().where("userId", "in", wanted).execute();
  for (const span of spans) calendars.get(span.userId)?.offDuty.push(span);
  return { calendars, names: new Map(people.map(({ id, name }) => [id, name])) };
}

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
