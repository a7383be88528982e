import { z } from "zod";
import { field, LIMITS, listQuery, pageOf } from "../common";

export const ATTENDANCE_STATUSES = ["present", "late", "absent", "on_leave"] as const;
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const attendanceDay = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  date: z.string(),
  checkIn: z.string().nullable(),
  checkOut: z.string().nullable(),
  status: z.enum(ATTENDANCE_STATUSES),
  /** When the check-in reached the server. */
  receivedAt: z.string().nullable(),
  recordedOffline: z.boolean(),
  editedBy: z.string().nullable(),
  editedByName: z.string().nullable(),
  editReason: z.string().nullable(),
});
export type AttendanceDay = z.output<typeof attendanceDay>;

export const attendancePage = pageOf(attendanceDay);

export const attendanceQuery = listQuery.extend({
  from: field.day("From").optional(),
  to: field.day("To").optional(),
  userId: field.id("Person").optional(),
});
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const attendanceAction = z.object({
  action: field.oneOf("Action", ["check_in", "check_out"]),
  at: field.instant("Time").optional(),
});
export type AttendanceAction = z.output<typeof attendanceAction>;

export const attendanceCorrection = z.object({
  archived: field.fixed("A day cannot be archived. Correct it, with a reason."),
  editReason: field.requiredText("Reason", LIMITS.note),
  status: field.oneOf("Status", ATTENDANCE_STATUSES).optional(),
  checkIn: field.instant("Check-in").nullable().optional(),
  checkOut: field.instant("Check-out").nullable().optional(),
});
export type AttendanceCorrection = z.output<typeof attendanceCorrection>;

export const ownAttendance = z.object({
  today: attendanceDay.nullable(),
  /** The check-in that a check-out would close. After a night shift it is yesterday's. */
  open: attendanceDay.nullable(),
});
export type OwnAttendance = z.output<typeof ownAttendance>;

/** Today's active employees. `present` includes those who came late. */
export const attendanceCounts = z.object({
  employees: z.number(),
  present: z.number(),
  late: z.number(),
  onLeave: z.number(),
});
export type AttendanceCounts = z.output<typeof attendanceCounts>;
