import { z } from "zod";
import { field, LIMITS, listQuery, pageOf } from "../common";
import { material } from "../stock";
import { opening, plannedTask, task } from "../tasks";
import { PROJECT_STATUSES } from "./status";

export const projectFields = z.object({
  title: field.requiredText("Title"),
  siteAddress: field.note("Site address"),
  instructions: field.note("Instructions"),
});
export type ProjectFields = z.output<typeof projectFields>;

const draftTask = plannedTask.extend({ assigneeName: z.string() });
export type DraftTask = z.output<typeof draftTask>;

/** A plan while the owner edits it. */
export const planDraft = projectFields.extend({ tasks: field.list("Tasks", draftTask, LIMITS.tasks) });

export const newProject = projectFields.partial().extend({
  quotationId: field.id("Quotation"),
  tasks: field.list("Tasks", plannedTask, LIMITS.tasks).optional(),
});
export type NewProject = z.output<typeof newProject>;

export const projectChanges = projectFields
  .extend({
    status: field.oneOf("Status", PROJECT_STATUSES),
    /** A confirmed duplicate that takes the place of the project's quotation. */
    quotationId: field.id("Quotation"),
    archived: field.flag("Archived"),
  })
  .partial();
export type ProjectChanges = z.output<typeof projectChanges>;

export const shiftInput = z.object({ days: field.wholeNumber("Days", -LIMITS.days, LIMITS.days) });

export const project = z.object({
  id: z.string(),
  businessId: z.string(),
  quotationId: z.string(),
  quotationNumber: z.string().nullable(),
  quotationWithdrawn: z.boolean(),
  clientId: z.string(),
  clientName: z.string(),
  title: z.string(),
  siteAddress: z.string(),
  instructions: z.string(),
  status: z.enum(PROJECT_STATUSES),
  progress: z.number(),
  taskCount: z.number(),
  openTasks: z.number(),
  overdueTasks: z.number(),
  blockedTasks: z.number(),
  nextDueDate: z.string().nullable(),
  /** Names of those with an open task, or of all who worked on it once none is open. */
  people: z.array(z.string()),
  lastActivityAt: z.string().nullable(),
  settled: z.boolean(),
  archived: z.boolean(),
  createdAt: z.string(),
});
export type Project = z.output<typeof project>;

export const projectDetail = project.extend({
  tasks: z.array(task),
  materials: z.array(material),
  lines: z.array(opening),
});
export type ProjectDetail = z.output<typeof projectDetail>;

export const projectQuery = listQuery.extend({
  status: field.oneOf("Status", PROJECT_STATUSES).optional(),
  clientId: field.id("Client").optional(),
  overdue: field.queryFlag("Overdue").optional(),
  blocked: field.queryFlag("Blocked").optional(),
});
export type ProjectQuery = z.output<typeof projectQuery>;

const projectCounts = z.record(z.enum(["toPlan", "overdue", "blocked", ...PROJECT_STATUSES]), z.number());
export type ProjectCounts = z.output<typeof projectCounts>;

export const projectPage = pageOf(project).extend({ counts: projectCounts.optional() });
export type ProjectPage = z.output<typeof projectPage>;

const projectName = project.pick({ id: true, title: true });

export const plan = z.object({
  title: z.string(),
  siteAddress: z.string(),
  clientName: z.string(),
  quotationNumber: z.string().nullable(),
  startDate: z.string(),
  tasks: z.array(
    z.object({ title: z.string(), dueDate: z.string(), assigneeId: z.string(), assigneeName: z.string() }),
  ),
  materials: z.array(material),
  lines: z.array(opening.omit({ measured: true })),
  /** Set once the quotation has been planned. */
  projectId: z.string().nullable(),
  /** The project of an earlier version of this order, which it could take over. */
  replaces: project
    .pick({ id: true, title: true, status: true })
    .extend({ invoiceId: z.string().nullable(), changes: z.array(z.string()) })
    .nullable(),
  /** Another confirmed version of this order, which it cannot replace. Both count as sales. */
  rival: z.object({ id: z.string(), number: z.string() }).nullable(),
});
export type Plan = z.output<typeof plan>;

const firstFew = <Item extends z.ZodType>(item: Item) =>
  z.object({ count: z.number(), items: z.array(item) });

/** What Home lists under "Needs attention". */
export const projectOverview = z.object({
  toPlan: firstFew(
    z.object({ id: z.string(), number: z.string().nullable(), clientName: z.string(), total: z.number() }),
  ),
  toSettle: firstFew(projectName),
  short: firstFew(projectName),
  /** False until the business plans its first job. */
  any: z.boolean(),
});
export type ProjectOverview = z.output<typeof projectOverview>;
