import type { Project, ProjectCounts, ProjectDetail, ProjectPage, ProjectQuery } from "@bqs/domain/projects";
import { sql, type InferResult, type RawBuilder, type SqlBool } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { found } from "../../common/errors";
import { materialsOf } from "../stock";
import { openingsOf, tasksOfProject } from "../tasks";

function projectsOf({ db, caller }: ReadContext) {
  return db
    .selectFrom("projects")
    .innerJoin("clients", "clients.id", "projects.clientId")
    .innerJoin("quotations", "quotations.id", "projects.quotationId")
    .where("projects.businessId", "=", caller.businessId)
    .selectAll("projects")
    .select(["clients.name as clientName", "quotations.number as quotationNumber", "quotations.withdrawnAt"]);
}
type ProjectRow = InferResult<ReturnType<typeof projectsOf>>[number];

/** Confirmed quotations that have no project. */
export function waitingQuotations({ db, caller }: ReadContext) {
  return db
    .selectFrom("quotations")
    .leftJoin("projects", "projects.quotationId", "quotations.id")
    .where("quotations.businessId", "=", caller.businessId)
    .where("quotations.status", "=", "confirmed")
    .where("quotations.withdrawnAt", "is", null)
    .where("quotations.archived", "=", 0)
    .where("projects.id", "is", null);
}

const hasOpenTask = (condition: RawBuilder<unknown>): RawBuilder<SqlBool> =>
  sql`(projects.status = 'active' and exists (
    select 1 from tasks
    where tasks."projectId" = projects.id and tasks.archived = 0 and tasks.status != 'done' and ${condition}))`;
const isOverdue = (today: string): RawBuilder<SqlBool> => hasOpenTask(sql`tasks."dueDate" < ${today}`);
const isBlocked = hasOpenTask(sql`tasks.blocked = 1`);
const is = (condition: RawBuilder<SqlBool>, wanted: boolean): RawBuilder<SqlBool> =>
  wanted ? condition : sql`not ${condition}`;

async function withTaskFigures({ db, today }: ReadContext, rows: ProjectRow[]): Promise<Project[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const tasks = await db
    .selectFrom("tasks")
    .innerJoin("users", "users.id", "tasks.assigneeId")
    .select(["projectId", "assigneeId", "status", "dueDate", "blocked", "users.name"])
    .where("projectId", "in", ids)
    .where("archived", "=", 0)
    .orderBy("dueDate")
    .execute();
  return rows.map((row) => {
    const own = tasks.filter(({ projectId }) => projectId === row.id);
    const open = own.filter(({ status }) => status !== "done");
    const running = row.status === "active" ? open : [];
    const names = new Map((open.length > 0 ? open : own).map(({ assigneeId, name }) => [assigneeId, name]));
    return {
      ...row,
      quotationWithdrawn: row.withdrawnAt !== null,
      settled: row.settled === 1,
      archived: row.archived === 1,
      taskCount: own.length,
      openTasks: open.length,
      overdueTasks: running.filter(({ dueDate }) => dueDate < today).length,
      blockedTasks: running.filter(({ blocked }) => blocked === 1).length,
      nextDueDate: running[0]?.dueDate ?? null,
      people: [...names.values()],
    };
  });
}

export async function getProject(context: ReadContext, id: string): Promise<Project> {
  const rows = await projectsOf(context).where("projects.id", "=", id).execute();
  const [project] = await withTaskFigures(context, rows);
  return found(project, "That project");
}

export async function getProjectDetail(context: ReadContext, id: string): Promise<ProjectDetail> {
  return {
    ...(await getProject(context, id)),
    tasks: await tasksOfProject(context, id),
    materials: await materialsOf(context, id),
    lines: await openingsOf(context, id),
  };
}

async function countProjects(context: ReadContext): Promise<ProjectCounts> {
  const { db, caller, today } = context;
  const count = db.fn.countAll<number>();
  return db
    .selectFrom("projects")
    .where("businessId", "=", caller.businessId)
    .where("archived", "=", 0)
    .select([
      count.filterWhere("status", "=", "active").as("active"),
      count.filterWhere("status", "=", "completed").as("completed"),
      count.filterWhere("status", "=", "cancelled").as("cancelled"),
      count.filterWhere(isOverdue(today)).as("overdue"),
      count.filterWhere(isBlocked).as("blocked"),
      waitingQuotations(context).select(count.as("count")).$asScalar().as("toPlan"),
    ])
    .executeTakeFirstOrThrow();
}

export async function listProjects(context: ReadContext, query: ProjectQuery): Promise<ProjectPage> {
  const { status, clientId, overdue, blocked, q } = query;
  let wanted = projectsOf(context).where("projects.archived", "=", toBit(query.archived));
  if (status) wanted = wanted.where("projects.status", "=", status);
  if (clientId) wanted = wanted.where("projects.clientId", "=", clientId);
  if (overdue !== undefined) wanted = wanted.where(is(isOverdue(context.today), overdue));
  if (blocked !== undefined) wanted = wanted.where(is(isBlocked, blocked));
  if (q) wanted = wanted.where(matchesSearch(q, "projects.search", "clients.search"));
  const { items, nextCursor } = await fetchPage(wanted, { by: ["projects.id"], direction: "desc" }, query);
  return {
    items: await withTaskFigures(context, items),
    nextCursor,
    counts: query.cursor ? undefined : await countProjects(context),
  };
}
