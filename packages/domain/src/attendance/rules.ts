import { DAY_MS, isoWeekday, MINUTE_MS, timeIn, type Day } from "../common";

const GRACE_MINUTES = 15;
const OFFLINE_AFTER_MS = 5 * MINUTE_MS;
export const OLDEST_CHECK_IN_DAYS = 30;

const minutesOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const delay = (at: string, receivedAt: string): number => Date.parse(receivedAt) - Date.parse(at);

/** Goes by the minute that a clock shows, so 09:15:59 is on time for 09:00. */
export function arrivalStatus(
  at: string,
  { workStart, timeZone }: { workStart: string; timeZone: string },
): "present" | "late" {
  return minutesOf(timeIn(at, timeZone)) > minutesOf(workStart) + GRACE_MINUTES ? "late" : "present";
}

export const wasOffline = (at: string, receivedAt: string): boolean =>
  delay(at, receivedAt) > OFFLINE_AFTER_MS;

export const isTooOld = (at: string, receivedAt: string): boolean =>
  delay(at, receivedAt) > OLDEST_CHECK_IN_DAYS * DAY_MS;

/** Both ends included. Without `to` it still runs. */
export interface DaySpan {
  from: Day;
  to: Day | null;
}

export interface WorkCalendar {
  today: Day;
  joinedOn: Day;
  daysOff: readonly number[];
  approvedLeave: readonly DaySpan[];
  /** While deactivated or an owner. */
  offDuty: readonly DaySpan[];
}

/** What a day counts as when nothing was recorded on it. */
export function statusWithoutRecord(day: Day, calendar: WorkCalendar): "absent" | "on_leave" | null {
  const covers = ({ from, to }: DaySpan): boolean => from <= day && (to === null || day <= to);
  if (calendar.offDuty.some(covers)) return null;
  if (calendar.approvedLeave.some(covers)) return "on_leave";
  const wasExpected =
    calendar.joinedOn <= day && day < calendar.today && !calendar.daysOff.includes(isoWeekday(day));
  return wasExpected ? "absent" : null;
}

/** Made from the person and the day, so that a day with no record has one too. */
export const attendanceId = (userId: string, date: Day): string => `${userId}_${date}`;
