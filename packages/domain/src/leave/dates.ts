import type { Day } from "../common";

/** Such as `7 Jan 2027`, as the app writes a day. */
const spelled = (day: Day): string => new Date(day).toUTCString().slice(5, 16).replace(/^0/, "");

export function leaveDates({ from, to }: { from: Day; to: Day }): string {
  return from === to ? spelled(from) : `${spelled(from)} – ${spelled(to)}`;
}
