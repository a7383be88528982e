import type { AttendanceCounts, AttendanceStatus, OwnAttendance } from "@bqs/domain/attendance";
import { addDays, DAY_MS, dayIn } from "@bqs/domain/common";
import type { ReadContext } from "../../common/context";
import type { Row } from "../../common/database/types";
import { findDay, getDay } from "./queries";

/** The caller's latest check-in in the 24 hours up to `at`. */
export function latestShift({ db, caller }: ReadContext, at: string): Promise<Row<"attendance"> | undefined> {
  return db
    .selectFrom("attendance")
    .selectAll()
    .where("userId", "=", caller.id)
    .where("date", ">=", addDays(dayIn(at, caller.timeZone), -2))
    .where("checkIn", ">=", new Date(Date.parse(at) - DAY_MS).toISOString())
    .where("checkIn", "<=", at)
    .orderBy("checkIn", "desc")
    .executeTakeFirst();
}

export async function ownAttendanceToday(context: ReadContext): Promise<OwnAttendance> {
  const { caller, now } = context;
  const today = (await findDay(context, caller.id, context.today)) ?? null;
  const shift = await latestShift(context, now);
  return { today, open: shift && !shift.checkOut ? await getDay(context, caller.id, shift.date) : null };
}

/** Counted in the database, so that Home costs the same for a large team. */
export function attendanceToday({ db, caller, today }: ReadContext): Promise<AttendanceCounts> {
  const approvedLeave = db
    .selectFrom("leaves")
    .select("leaves.userId")
    .where("leaves.businessId", "=", caller.businessId)
    .where("leaves.status", "=", "approved")
    .where("from", "<=", today)
    .where("to", ">=", today);
  return db
    .selectFrom("users")
    .leftJoin("attendance", (join) => join.onRef("userId", "=", "users.id").on("date", "=", today))
    .where("users.businessId", "=", caller.businessId)
    .where("role", "=", "employee")
    .where("active", "=", 1)
    .select(({ fn, eb }) => {
      const recorded = (...statuses: AttendanceStatus[]) =>
        eb("status", "in", statuses).and("underLeave", "=", 0);
      const onLeave = eb.or([
        recorded("on_leave"),
        eb("underLeave", "=", 1),
        eb("status", "is", null).and("users.id", "in", approvedLeave),
      ]);
      return [
        fn.countAll<number>().as("employees"),
        fn.countAll<number>().filterWhere(recorded("present", "late")).as("present"),
        fn.countAll<number>().filterWhere(recorded("late")).as("late"),
        fn.countAll<number>().filterWhere(onLeave).as("onLeave"),
      ];
    })
    .executeTakeFirstOrThrow();
}
