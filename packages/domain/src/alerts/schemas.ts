import { z } from "zod";
import { field, listQuery, pageOf } from "../common";

/** Each kind, with what its `refId` points to. */
export const ALERT_SUBJECTS = {
  low_stock: "stock-item",
  quotation_confirmed: "quotation",
  task_assigned: "task",
  task_blocked: "task",
  order_changed: "task",
  size_differs: "project",
  project_completed: "project",
  member_joined: "user",
  leave_requested: "leave",
  leave_decided: "leave",
} as const;
export type AlertKind = keyof typeof ALERT_SUBJECTS;
const ALERT_KINDS = Object.keys(ALERT_SUBJECTS) as AlertKind[];

export const alert = z.object({
  id: z.string(),
  kind: z.enum(ALERT_KINDS),
  refId: z.string(),
  /** The name of what it is about, as it was then. */
  subject: z.string(),
  detail: z.string(),
  at: z.string(),
  read: z.boolean(),
});
export type Alert = z.output<typeof alert>;

export const alertPage = pageOf(alert).extend({ unread: z.number() });
export type AlertPage = z.output<typeof alertPage>;

export const alertQuery = listQuery.extend({ kind: field.oneOf("Kind", ALERT_KINDS).optional() });
export type AlertQuery = z.output<typeof alertQuery>;

export const alertChanges = z.object({ read: field.flag("Read") });
