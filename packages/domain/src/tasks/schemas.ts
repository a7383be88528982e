/** What the server says about tasks. Fitters receive these, so none of them names a price. */
import { z } from "zod";
import { pageOf, ROLES } from "../common";

export const TASK_STATUSES = ["todo", "in_progress", "done"] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const task = z.object({
  id: z.string(),
  projectId: z.string(),
  projectTitle: z.string(),
  clientName: z.string(),
  assigneeId: z.string(),
  assigneeName: z.string(),
  title: z.string(),
  dueDate: z.string(),
  status: z.enum(TASK_STATUSES),
  progress: z.number(),
  position: z.number(),
  /** Null covers every line of the quotation. */
  lineIds: z.array(z.string()).nullable(),
  blocked: z.boolean(),
  blockedNote: z.string(),
  /** An earlier task on the same lines is still open. */
  waiting: z.boolean(),
  overdue: z.boolean(),
  /** Its project is cancelled. */
  cancelled: z.boolean(),
  archived: z.boolean(),
  createdAt: z.string(),
});
export type Task = z.output<typeof task>;

export const taskList = pageOf(task);

const size = z.object({ widthMm: z.number(), heightMm: z.number() });

const measuredSize = size.extend({ lineId: z.string() });
export type MeasuredSize = z.output<typeof measuredSize>;

/** A quotation's line as those who make and fit it see it. */
export const opening = z.object({
  id: z.string(),
  description: z.string(),
  qty: z.number(),
  widthMm: z.number().nullable(),
  heightMm: z.number().nullable(),
  /** `outdated` is there when the order has been given another size since. */
  measured: size.extend({ outdated: z.literal(true).optional() }).nullable(),
});
export type Opening = z.output<typeof opening>;

const UNAPPLIED_REASONS = ["cancelled", "archived", "reassigned", "superseded"] as const;
export type UnappliedReason = (typeof UNAPPLIED_REASONS)[number];

export const taskUpdate = z.object({
  id: z.string(),
  taskId: z.string(),
  taskTitle: z.string(),
  projectId: z.string(),
  userId: z.string(),
  userName: z.string(),
  progress: z.number().nullable(),
  previousProgress: z.number(),
  note: z.string(),
  blocked: z.boolean().nullable(),
  measured: z.array(measuredSize),
  photoUrl: z.string().nullable(),
  applied: z.boolean(),
  unappliedReason: z.enum(UNAPPLIED_REASONS).nullable(),
  at: z.string(),
  receivedAt: z.string(),
});
export type TaskUpdate = z.output<typeof taskUpdate>;

export const taskUpdateList = pageOf(taskUpdate);

export const taskDetail = task.extend({
  /** Newest first. */
  updates: z.array(taskUpdate),
  client: z.object({ name: z.string(), phone: z.string() }),
  siteAddress: z.string(),
  instructions: z.string(),
  lines: z.array(opening),
  materials: z.array(
    z.object({ itemId: z.string(), name: z.string(), unit: z.string(), planned: z.number() }),
  ),
});
export type TaskDetail = z.output<typeof taskDetail>;

const personWorkload = z.object({
  id: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  open: z.number(),
  overdue: z.number(),
  blocked: z.number(),
  /** Open tasks, the soonest due first. */
  tasks: z.array(task),
  /** Open tasks that are due on the day asked for. */
  dueThatDay: z.array(task),
  onLeave: z.boolean(),
  lastUpdate: taskUpdate.nullable(),
});
export type PersonWorkload = z.output<typeof personWorkload>;

export const workload = pageOf(personWorkload).extend({ day: z.string() });
export type Workload = z.output<typeof workload>;

export const taskSummary = z.object({
  open: z.number(),
  overdue: z.number(),
  blocked: z.number(),
  overdueTasks: z.array(task),
  blockedTasks: z.array(task),
});
export type TaskSummary = z.output<typeof taskSummary>;
