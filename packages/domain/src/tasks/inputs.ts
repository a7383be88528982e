import { z } from "zod";
import { field, LIMITS, listQuery } from "../common";
import { TASK_STATUSES } from "./schemas";

/** A task of a project that is known from elsewhere, such as the plan that it is part of. */
export const plannedTask = z.object({
  title: field.requiredText("Title"),
  assigneeId: field.id("Assignee"),
  dueDate: field.day("Due date"),
  position: field.wholeNumber("Position", 0, LIMITS.quantity).optional(),
  lineIds: field.list("Lines", field.id("Line"), LIMITS.lines).nullish(),
});
export type PlannedTask = z.output<typeof plannedTask>;

export const newTask = plannedTask.extend({ projectId: field.id("Project") });
export type NewTask = z.output<typeof newTask>;

export const taskChanges = plannedTask.extend({ archived: field.flag("Archived") }).partial();
export type TaskChanges = z.output<typeof taskChanges>;

export const reassignment = z.object({
  taskIds: field.list("Tasks", field.id("Task"), LIMITS.tasks),
  assigneeId: field.id("Assignee"),
});
export type Reassignment = z.output<typeof reassignment>;

export const taskOrder = reassignment.pick({ taskIds: true });

export const taskQuery = listQuery.extend({
  projectId: field.id("Project").optional(),
  assigneeId: field.id("Assignee").optional(),
  status: field.oneOf("Status", TASK_STATUSES).optional(),
  open: field.queryFlag("Open").optional(),
  overdue: field.queryFlag("Overdue").optional(),
  blocked: field.queryFlag("Blocked").optional(),
  dueFrom: field.day("Due from").optional(),
  dueTo: field.day("Due to").optional(),
});
export type TaskQuery = z.output<typeof taskQuery>;

export const sizeOnSite = z.object({ widthMm: field.sizeMm("Width"), heightMm: field.sizeMm("Height") });

const BLOCKED_WHY = "Say in the note why the task is blocked.";

export const blockedReason = z.object({ note: field.note("Note").min(1, BLOCKED_WHY) });

export const newTaskUpdate = z
  .object({
    taskId: field.id("Task"),
    progress: field.wholeNumber("Progress", 0, 100).optional(),
    note: field.note("Note").default(""),
    blocked: field.flag("Blocked").optional(),
    at: field.instant("Time").optional(),
    measured: field
      .list("Measured sizes", sizeOnSite.extend({ lineId: field.id("Line") }), LIMITS.lines)
      .optional(),
  })
  .refine(({ blocked, note }) => !blocked || note !== "", { path: ["note"], message: BLOCKED_WHY });
export type NewTaskUpdate = z.output<typeof newTaskUpdate>;

export const timelineQuery = listQuery.extend({ projectId: field.id("Project") });
export type TimelineQuery = z.output<typeof timelineQuery>;

export const workloadQuery = listQuery
  .pick({ limit: true, cursor: true })
  .extend({ day: field.day("Day").optional(), leaveUntil: field.day("Leave until").optional() });
export type WorkloadQuery = z.output<typeof workloadQuery>;
