import {
  attendanceId,
  statusWithoutRecord,
  type AttendanceDay,
  type AttendanceQuery,
  type WorkCalendar,
} from "@bqs/domain/attendance";
import { addDays, dayIn, daysBetween, eachDay, field, LIMITS, type Day, type Page } from "@bqs/domain/common";
import type { ReadContext } from "../../common/context";
import { readCursor, writeCursor } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found, invalid, notFound } from "../../common/errors";
import { readSettings } from "../settings";

const DEFAULT_RANGE_DAYS = 31;

export const NO_RECORD = {
  checkIn: null,
  checkOut: null,
  receivedAt: null,
  editedBy: null,
  editReason: null,
  underLeave: 0,
  recordedOffline: 0,
} as const;

/** Every day with a status, newest first: of one person, or else of all employees. */
export async function readDays(
  context: ReadContext,
  from: Day,
  to: Day,
  userId?: string,
): Promise<AttendanceDay[]> {
  const { db, caller, today } = context;
  const team = await db
    .selectFrom("users")
    .select(["id", "name", "role", "createdAt"])
    .where("businessId", "=", caller.businessId)
    .orderBy("id")
    .execute();
  const people = team.filter(({ id, role }) => (userId ? id === userId : role === "employee"));
  if (people.length === 0) return [];
  const ids = people.map(({ id }) => id);
  const { daysOff } = await readSettings(context);
  const rows = await db
    .selectFrom("attendance")
    .selectAll()
    .where("userId", "in", ids)
    .where("date", ">=", from)
    .where("date", "<=", to)
    .execute();
  const leaves = await db
    .selectFrom("leaves")
    .select(["userId", "from", "to"])
    .where("userId", "in", ids)
    .where("status", "=", "approved")
    .where("to", ">=", from)
    .execute();
  const spans = await db.selectFrom("offDutySpans").selectAll().where("userId", "in", ids).execute();

  const records = new Map(rows.map((row) => [attendanceId(row.userId, row.date), row]));
  const names = new Map(team.map(({ id, name }) => [id, name]));
  const calendars = people.map(({ id, role, createdAt }): [string, WorkCalendar] => [
    id,
    {
      today,
      daysOff,
      // An owner is never absent.
      joinedOn: role === "owner" ? today : dayIn(createdAt, caller.timeZone),
      approvedLeave: leaves.filter((leave) => leave.userId === id),
      offDuty: spans.filter((span) => span.userId === id),
    },
  ]);
  const days = eachDay(from, to).reverse();
  return days.flatMap((date) =>
    calendars.flatMap(([id, calendar]) => {
      const record = records.get(attendanceId(id, date));
      if (record) return toDay(record, names);
      const status = statusWithoutRecord(date, calendar);
      return status ? toDay({ ...NO_RECORD, userId: id, date, status }, names) : [];
    }),
  );
}

function toDay(row: Omit<Row<"attendance">, "businessId">, names: Map<string, string>): AttendanceDay {
  return {
    ...row,
    id: attendanceId(row.userId, row.date),
    userName: names.get(row.userId) ?? "",
    status: row.underLeave ? "on_leave" : row.status,
    recordedOffline: row.recordedOffline === 1,
    editedByName: names.get(row.editedBy ?? "") ?? null,
  };
}

export async function listAttendance(
  context: ReadContext,
  query: AttendanceQuery,
): Promise<Page<AttendanceDay>> {
  const { caller, today } = context;
  const to = query.to ?? (query.from && query.from > today ? query.from : today);
  const from = query.from ?? addDays(to, 1 - DEFAULT_RANGE_DAYS);
  if (from > to) throw invalid("to", "To cannot be before From.");
  if (daysBetween(from, to) >= LIMITS.days) {
    throw invalid("to", `From and To can cover at most ${LIMITS.days} days.`);
  }
  const userId = query.userId ?? (caller.role === "owner" ? undefined : caller.id);
  const days = userId && !maySee(context, userId) ? [] : await readDays(context, from, to, userId);
  const [lastDate = to, lastUserId = ""] = query.cursor ? readCursor(query.cursor, 2) : [];
  const rest = days.filter(
    (day) => day.date < lastDate || (day.date === lastDate && day.userId > lastUserId),
  );
  const items = rest.slice(0, query.limit);
  const last = items.at(-1);
  return { items, nextCursor: rest.length > query.limit ? writeCursor([last?.date, last?.userId]) : null };
}

const maySee = ({ caller }: ReadContext, userId: string): boolean =>
  caller.role === "owner" || caller.id === userId;

/** The person and the day that an id names, if the caller may see them. */
export async function locateDay(context: ReadContext, id: string): Promise<{ userId: string; date: Day }> {
  const [userId = "", date = ""] = id.split("_");
  const person = await context.db
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .where("businessId", "=", context.caller.businessId)
    .executeTakeFirst();
  if (person && maySee(context, userId) && field.day("Date").safeParse(date).success) return { userId, date };
  throw notFound("That day");
}

export async function getDay(context: ReadContext, userId: string, date: Day): Promise<AttendanceDay> {
  return found((await readDays(context, date, date, userId))[0], "That day");
}

export function findRecord(
  { db }: ReadContext,
  userId: string,
  date: Day,
): Promise<Row<"attendance"> | undefined> {
  return db
    .selectFrom("attendance")
    .selectAll()
    .where("userId", "=", userId)
    .where("date", "=", date)
    .executeTakeFirst();
}
