import { z } from "zod";
import { daysBetween, field, LIMITS, listQuery, pageOf } from "../common";

export const LEAVE_TYPES = ["sick", "casual", "unpaid"] as const;
export const LEAVE_STATUSES = ["pending", "approved", "rejected", "cancelled"] as const;
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const leaveInput = z
  .object({
    from: field.day("First day"),
    to: field.day("Last day"),
    type: field.oneOf("Type", LEAVE_TYPES),
    reason: field.requiredText("Reason", LIMITS.note),
  })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "Last day cannot be before the first day." })
  .refine(({ from, to }) => !(daysBetween(from, to) >= LIMITS.days), {
    path: ["to"],
    error: `Last day is too far off: a request covers at most ${LIMITS.days} days.`,
  });
export type LeaveInput = z.output<typeof leaveInput>;

export const leaveChanges = z
  .object({ status: field.oneOf("Status", ["approved", "rejected"]), archived: field.flag("Archived") })
  .partial();
export type LeaveChanges = z.output<typeof leaveChanges>;

export const leave = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  from: z.string(),
  to: z.string(),
  type: z.enum(LEAVE_TYPES),
  reason: z.string(),
  status: z.enum(LEAVE_STATUSES),
  archived: z.boolean(),
});
export type Leave = z.output<typeof leave>;

export const leavePage = pageOf(leave).extend({
  counts: z.record(z.enum(["all", ...LEAVE_STATUSES]), z.number()).optional(),
});
export type LeavePage = z.output<typeof leavePage>;

export const leaveQuery = listQuery.extend({
  status: field.oneOf("Status", LEAVE_STATUSES).optional(),
  userId: field.id("Person").optional(),
});
export type LeaveQuery = z.output<typeof leaveQuery>;
