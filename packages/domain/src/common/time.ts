/** A calendar day, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const clocks = new Map<string, Intl.DateTimeFormat>();

/** Asks Intl for plain digits only: Hermes cannot give a zone's offset without large polyfills. */
function clockIn(timeZone: string): Intl.DateTimeFormat {
  const two = "2-digit";
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: two,
      day: two,
      hour: two,
      minute: two,
      hour12: false,
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** `YYYY-MM-DDTHH:mm` as a clock in the zone shows it. */
function wallClock(instant: Date | string | number, timeZone: string): string {
  const [month, day, year, hour, minute] = clockIn(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour === "24" ? "00" : hour}:${minute}`;
}

export function dayIn(instant: Date | string, timeZone: string): Day {
  return wallClock(instant, timeZone).slice(0, 10);
}

/** `HH:mm` as a clock in the zone shows it. */
export function timeIn(instant: Date | string, timeZone: string): string {
  return wallClock(instant, timeZone).slice(11, 16);
}

/** The instant at which clocks in the zone show `time` on `day`. */
export function instantAt(day: Day, time: string, timeZone: string): string {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const withOffsetAt = (guess: number): number => wall + guess - Date.parse(`${wallClock(guess, timeZone)}Z`);
  // The second pass corrects a first guess that fell across a daylight-saving change.
  return new Date(withOffsetAt(withOffsetAt(wall))).toISOString();
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both ends included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Monday is 1 and Sunday is 7. */
export function isoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function monthOf(day: Day): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return date.toISOString().slice(0, 7);
}

/** When a queued action happened: the phone's time, unless that lies in the future. */
export function actionTime(at: string | undefined, receivedAt: string): string {
  return at !== undefined && at < receivedAt ? at : receivedAt;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}
