import { fold } from "@bqs/domain/common";
import {
  orderChanges,
  statusObstacle,
  type NewProject,
  type Project,
  type ProjectChanges,
  type ProjectStatus,
} from "@bqs/domain/projects";
import type { Quotation } from "@bqs/domain/quotations";
import type { ItemQuantity, PlannedMaterial } from "@bqs/domain/stock";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { insertRow, updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict } from "../../common/errors";
import { getQuotation, markPlanned, markWithdrawn } from "../quotations";
import {
  followChangedOrder,
  materialsOf,
  planMaterials,
  refreshReserved,
  setMaterials,
  settleMaterials,
} from "../stock";
import { addTasks, announceTasks, markOpenTasks, shiftOpenTasks } from "../tasks";
import { projectDefaults, stockLines, unplannedOrder } from "./orders";
import { getProject } from "./queries";
import { alertToChanges, otherVersions } from "./versions";

/** Task pages show a project's details, and reservations follow its status. */
async function store(context: WriteContext, id: string, columns: Partial<Row<"projects">>): Promise<void> {
  const { db } = context;
  await updateRow(db, "projects", { id, ...columns });
  if (columns.status) {
    await refreshReserved(context, id);
    await markOpenTasks(db, { projectId: id });
  }
  await announceTasks(context, id);
  context.changed("projects");
  context.changed("stock-items");
  context.changed("team");
}

export async function createProject(context: WriteContext, input: NewProject): Promise<string> {
  const { db, caller, now } = context;
  const order = await unplannedOrder(context, input.quotationId);
  const defaults = await projectDefaults(context, order);
  const { title = defaults.title, siteAddress = defaults.siteAddress, instructions = "", tasks = [] } = input;
  const id = newId();
  await insertRow(db, "projects", {
    id,
    businessId: caller.businessId,
    quotationId: order.id,
    clientId: order.clientId,
    title,
    siteAddress,
    instructions,
    status: "active",
    progress: 0,
    settled: 0,
    archived: 0,
    createdAt: now,
    search: fold(title, siteAddress, order.number),
  });
  await planMaterials(context, id, stockLines(order));
  await addTasks(context, id, tasks);
  await markPlanned(context, order.id);
  context.changed("projects");
  return id;
}

async function changeStatus(context: WriteContext, project: Project, status: ProjectStatus): Promise<void> {
  if (status === project.status) return;
  const obstacle = statusObstacle(project, status);
  if (obstacle) throw conflict("status_refused", obstacle, "status");
  await store(context, project.id, { status, ...(status === "active" && { settled: 0, archived: 0 }) });
}

async function replaceOrder(context: WriteContext, project: Project, quotationId: string): Promise<void> {
  if (quotationId === project.quotationId) return;
  const order = await unplannedOrder(context, quotationId);
  if (project.status === "cancelled" || project.archived) {
    throw conflict("project_closed", "Reopen the project before changing its order.");
  }
  if (!(await otherVersions(context, order)).some(({ id }) => id === project.quotationId)) {
    throw conflict("not_a_duplicate", "Only a duplicate of this project's quotation can replace it.");
  }
  const original = await getQuotation(context, project.quotationId);
  const hasDefaultTitle = project.title === (await projectDefaults(context, original)).title;
  const { title } = hasDefaultTitle ? await projectDefaults(context, order) : project;
  // Unsettled, so that whatever the new order adds is reserved.
  await store(context, project.id, { quotationId, title, settled: 0 });
  await followChangedOrder(context, project.id, stockLines(original), stockLines(order));
  await markPlanned(context, quotationId);
  await markWithdrawn(context, original.id);
  await alertToChanges(context, project.id, orderChanges(original.lines, order.lines));
}

async function refuseArchiving(context: WriteContext, project: Project): Promise<void> {
  if (project.status === "active") {
    throw conflict("project_active", "Complete or cancel the project before archiving it.");
  }
  const reserves = project.status === "completed" && !project.settled;
  if (reserves && (await materialsOf(context, project.id)).some(({ remaining }) => remaining > 0)) {
    throw conflict("stock_reserved", "This project still reserves stock. Settle its materials first.");
  }
}

export async function changeProject(
  context: WriteContext,
  id: string,
  changes: ProjectChanges,
): Promise<void> {
  if (changes.status) await changeStatus(context, await getProject(context, id), changes.status);
  if (changes.quotationId) await replaceOrder(context, await getProject(context, id), changes.quotationId);
  const project = await getProject(context, id);
  if (changes.archived) await refuseArchiving(context, project);
  const { title = project.title, siteAddress = project.siteAddress, archived = project.archived } = changes;
  await store(context, id, {
    title,
    siteAddress,
    instructions: changes.instructions,
    archived: toBit(archived),
    search: fold(title, siteAddress, project.quotationNumber),
  });
}

export async function withdrawQuotation(context: WriteContext, id: string): Promise<Quotation> {
  const withdrawn = await markWithdrawn(context, id);
  if (withdrawn.projectId) await store(context, withdrawn.projectId, { status: "cancelled" });
  context.changed("projects");
  return withdrawn;
}

export async function shiftProject(context: WriteContext, id: string, days: number): Promise<void> {
  const { status } = await getProject(context, id);
  if (status !== "active") throw conflict("project_closed", "Only an active project has dates to shift.");
  await shiftOpenTasks(context, id, days);
}

export async function changeMaterials(
  context: WriteContext,
  id: string,
  materials: PlannedMaterial[],
): Promise<void> {
  const { status, settled, archived } = await getProject(context, id);
  if (status === "cancelled" || settled || archived) {
    throw conflict("project_closed", "Reopen the project before changing its materials.");
  }
  await setMaterials(context, id, materials);
  await store(context, id, { lastActivityAt: context.now });
}

export async function settleProject(context: WriteContext, id: string, moves: ItemQuantity[]): Promise<void> {
  const { status, settled } = await getProject(context, id);
  if (status !== "completed") throw conflict("not_completed", "Only a completed project can be settled.");
  if (settled) throw conflict("already_settled", "This project's materials are already settled.");
  await settleMaterials(context, id, moves);
  await store(context, id, { settled: 1 });
}
