import type { AttendanceCounts, AttendanceStatus, OwnAttendance } from "@bqs/domain/attendance";
import { addDays, DAY_MS, dayIn } from "@bqs/domain/common";
import type { ReadContext } from "../../common/context";
import type { Row } from "../../common/database/types";
import { getDay, readDays } from "./queries";

/** The caller's latest check-in in the 24 hours up to `at`. */
export function latestShift({ db, caller }: ReadContext, at: string): Promise<Row<"attendance"> | undefined> {
  return db
    .selectFrom("attendance")
    .selectAll()
    .where("userId", "=", caller.id)
    .where("date", ">=", addDays(dayIn(at, caller.timeZone), -2))
    .where("checkIn", ">=", new Date(Date.parse(at) - DAY_MS).toISOString())
    .where("checkIn", "<=", at)
    .orderBy("date", "desc")
    .executeTakeFirst();
}

export async function ownAttendanceToday(context: ReadContext): Promise<OwnAttendance> {
  const { caller, now } = context;
  const [today = null] = await readDays(context, context.today, context.today, caller.id);
  const shift = await latestShift(context, now);
  return { today, open: shift && !shift.checkOut ? await getDay(context, caller.id, shift.date) : null };
}

export async function attendanceToday(context: ReadContext): Promise<AttendanceCounts> {
  const { db, caller, today } = context;
  const employees = await db
    .selectFrom("users")
    .select("id")
    .where("businessId", "=", caller.businessId)
    .where("role", "=", "employee")
    .where("active", "=", 1)
    .execute();
  const statuses = new Map((await readDays(context, today, today)).map((day) => [day.userId, day.status]));
  const count = (status: AttendanceStatus): number =>
    employees.filter(({ id }) => statuses.get(id) === status).length;
  return {
    employees: employees.length,
    present: count("present") + count("late"),
    late: count("late"),
    onLeave: count("on_leave"),
  };
}
