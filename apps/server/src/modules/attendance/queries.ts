import {
  attendanceId,
  statusWithoutRecord,
  type AttendanceDay,
  type AttendanceQuery,
} from "@bqs/domain/attendance";
import { addDays, daysBetween, eachDay, field, LIMITS, type Day, type Page } from "@bqs/domain/common";
import type { ReadContext } from "../../common/context";
import { readCursor, writeCursor } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found, invalid, notFound } from "../../common/errors";
import { readCalendars, type DayFilter } from "./calendar";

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

/**
 * Every day with a status, newest first. It reads a few days at a time, so that a caller who
 * stops after `expected` of them does not pay for the whole range.
 */
async function* eachStatus(
  context: ReadContext,
  filter: DayFilter,
  expected: number,
): AsyncGenerator<AttendanceDay[]> {
  const { calendars, names } = await readCalendars(context, filter);
  if (calendars.size === 0) return;
  for (let to = filter.to, span = Math.ceil(expected / calendars.size); to >= filter.from; span *= 2) {
    const from = daysBetween(filter.from, to) >= span ? addDays(to, 1 - span) : filter.from;
    const rows = await readRecords(context, { ...filter, from, to });
    const records = new Map(rows.map((row) => [attendanceId(row.userId, row.date), row]));
    for (const date of eachDay(from, to).reverse()) {
      yield [...calendars].flatMap(([userId, calendar]) => {
        const record = records.get(attendanceId(userId, date));
        if (record) return toDay(record, names);
        const status = statusWithoutRecord(date, calendar);
        return status ? toDay({ ...NO_RECORD, userId, date, status }, names) : [];
      });
    }
    to = addDays(from, -1);
  }
}

type DayRecord = Omit<Row<"attendance">, "businessId"> & { editedByName?: string | null };

function readRecords({ db, caller }: ReadContext, { from, to, userId }: DayFilter): Promise<DayRecord[]> {
  const records = db
    .selectFrom("attendance")
    .leftJoin("users", "users.id", "editedBy")
    .selectAll("attendance")
    .select("users.name as editedByName")
    .where("date", ">=", from)
    .where("date", "<=", to);
  return (
    userId
      ? records.where("userId", "=", userId)
      : records.where("attendance.businessId", "=", caller.businessId)
  ).execute();
}

/** One person's day, if it has a status. */
export async function findDay(
  context: ReadContext,
  userId: string,
  date: Day,
): Promise<AttendanceDay | undefined> {
  const { value } = await eachStatus(context, { from: date, to: date, userId }, 1).next();
  return value?.[0];
}

function toDay(row: DayRecord, names: Map<string, string>): AttendanceDay {
  return {
    ...row,
    id: attendanceId(row.userId, row.date),
    userName: names.get(row.userId) ?? "",
    status: row.underLeave ? "on_leave" : row.status,
    recordedOffline: row.recordedOffline === 1,
    editedByName: row.editedByName ?? null,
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
  if (query.archived || (userId && !maySee(context, userId))) return { items: [], nextCursor: null };

  const [lastDate = to, lastUserId = ""] = query.cursor ? readCursor(query.cursor, 2) : [];
  if (!isDay(lastDate)) throw invalid("cursor", "Cursor is not one that this list gave out.");
  const filter = { from, to: lastDate < to ? lastDate : to, userId, q: query.q };
  const rest: AttendanceDay[] = [];
  for await (const days of eachStatus(context, filter, query.limit + 1)) {
    rest.push(...days.filter((day) => day.date < lastDate || day.userId > lastUserId));
    if (rest.length > query.limit) break;
  }
  const items = rest.slice(0, query.limit);
  const last = items.at(-1);
  return { items, nextCursor: rest.length > query.limit ? writeCursor([last?.date, last?.userId]) : null };
}

const isDay = (text: string): boolean => field.day("Date").safeParse(text).success;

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
  if (person && maySee(context, userId) && isDay(date)) return { userId, date };
  throw notFound("That day");
}

export async function getDay(context: ReadContext, userId: string, date: Day): Promise<AttendanceDay> {
  return found(await findDay(context, userId, date), "That day");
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
