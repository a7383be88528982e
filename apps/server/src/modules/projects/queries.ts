import type { Day } from "@bqs/domain/common";
import {
  PROJECT_STATUSES,
  type Project,
  type ProjectDetail,
  type ProjectPage,
  type ProjectQuery,
} from "@bqs/domain/projects";
import type { InferResult } from "kysely";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage, matchesSearch } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import type { Db } from "../../common/database/types";
import { found } from "../../common/errors";
import { materialsOf } from "../stock";
import { openingsOf, openWork, tasksOfProject } from "../tasks";

function projectsOf(db: Db, businessId: string) {
  return db
    .selectFrom("projects")
    .innerJoin("clients", "clients.id", "projects.clientId")
    .innerJoin("quotations", "quotations.id", "projects.quotationId")
    .where("projects.businessId", "=", businessId)
    .selectAll("projects")
    .select(["clients.name as clientName", "quotations.number as quotationNumber", "quotations.withdrawnAt"]);
}
type ProjectRow = InferResult<ReturnType<typeof projectsOf>>[number];

/** Confirmed quotations that have no project. */
export function waitingQuotations(db: Db, businessId: string) {
  return db
    .selectFrom("quotations")
    .where("quotations.businessId", "=", businessId)
    .where("quotations.archived", "=", 0)
    .where("quotations.unplanned", "=", 1);
}

const tasksOf = (db: Db) =>
  db
    .selectFrom("tasks")
    .innerJoin("users", "users.id", "tasks.assigneeId")
    .select(["projectId", "assigneeId", "status", "dueDate", "blocked", "users.name"])
    .where("archived", "=", 0)
    .orderBy("dueDate");

function withTaskFigures(
  rows: ProjectRow[],
  tasks: InferResult<ReturnType<typeof tasksOf>>,
  today: Day,
): Project[] {
  return rows.map((row) => {
    const own = tasks.filter(({ projectId }) => projectId === row.id);
    const open = own.filter(({ status }) => status !== "done");
    const running = row.status === "active" ? open : [];
    const names = new Map((open.length > 0 ? open : own).map(({ assigneeId, name }) => [assigneeId, name]));
    return {
      quotationWithdrawn: row.withdrawnAt !== null,
      taskCount: own.length,
      openTasks: open.length,
      overdueTasks: running.filter(({ dueDate }) => dueDate < today).length,
      blockedTasks: running.filter(({ blocked }) => blocked === 1).length,
      nextDueDate: running[0]?.dueDate ?? null,
      people: [...names.values()],
      // Not first: V8 is many times slower at adding new fields to a copy.
      ...row,
      settled: row.settled === 1,
      archived: row.archived === 1,
    };
  });
}

const projectById = precompiled((db, { businessId, id }: { businessId: string; id: string }) =>
  projectsOf(db, businessId).where("projects.id", "=", id),
);
const tasksByProject = precompiled((db, { id }: { id: string }) => tasksOf(db).where("projectId", "=", id));

export async function getProject({ db, caller, today }: ReadContext, id: string): Promise<Project> {
  const rows = await projectById(db, { businessId: caller.businessId, id });
  const [project] = withTaskFigures(rows, await tasksByProject(db, { id }), today);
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

const countProjects = precompiled((db, day: { businessId: string; today: Day }) => {
  const count = db.fn.countAll<number>().as("count");
  const listed = db.selectFrom("projects").where("businessId", "=", day.businessId).where("archived", "=", 0);
  const work = openWork(db, day);
  return db.selectNoFrom([
    ...PROJECT_STATUSES.map((status) =>
      listed.where("status", "=", status).select(count).$asScalar().as(status),
    ),
    ...(["overdue", "blocked"] as const).map((trouble) =>
      work[trouble].select(db.fn.count<number>("projectId").distinct().as("count")).$asScalar().as(trouble),
    ),
    waitingQuotations(db, day.businessId).select(count).$asScalar().as("toPlan"),
  ]);
});

export async function listProjects(
  { db, caller, today }: ReadContext,
  query: ProjectQuery,
): Promise<ProjectPage> {
  const { status, clientId, q } = query;
  const day = { businessId: caller.businessId, today };
  let wanted = projectsOf(db, caller.businessId).where("projects.archived", "=", toBit(query.archived));
  if (status) wanted = wanted.where("projects.status", "=", status);
  if (clientId) wanted = wanted.where("projects.clientId", "=", clientId);
  for (const trouble of ["overdue", "blocked"] as const) {
    if (query[trouble] === undefined) continue;
    wanted = wanted.where(
      "projects.id",
      query[trouble] ? "in" : "not in",
      openWork(db, day)[trouble].select("projectId"),
    );
  }
  if (q) wanted = wanted.where(matchesSearch(q, "projects.search", "clients.search"));
  const { items, nextCursor } = await fetchPage(wanted, { by: ["projects.id"], direction: "desc" }, query);
  const ids = items.map(({ id }) => id);
  const tasks = ids.length === 0 ? [] : await tasksOf(db).where("projectId", "in", ids).execute();
  return {
    items: withTaskFigures(items, tasks, today),
    nextCursor,
    counts: query.cursor ? undefined : await countProjects.one(db, day),
  };
}
