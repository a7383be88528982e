import {
  newProject,
  plan,
  projectChanges,
  projectDetail,
  projectPage,
  projectQuery,
  shiftInput,
} from "@bqs/domain/projects";
import { quotation } from "@bqs/domain/quotations";
import { materialsInput, settleInput } from "@bqs/domain/stock";
import { taskOrder } from "@bqs/domain/tasks";
import type { Router } from "../../common/http/router";
import { reorderTasks } from "../tasks";
import { suggestPlan } from "./plan";
import { getProjectDetail, listProjects } from "./queries";
import {
  changeMaterials,
  changeProject,
  createProject,
  settleProject,
  shiftProject,
  withdrawQuotation,
} from "./service";

const oneProject = { who: "owner", reply: projectDetail } as const;

export function projectsRoutes(router: Router): void {
  router.read(
    "GET /quotations/:id/plan",
    { who: "owner", summary: "Suggest a plan for a confirmed quotation", reply: plan },
    (context, { id }) => suggestPlan(context, id),
  );
  router.write(
    "POST /quotations/:id/withdraw",
    { who: "owner", summary: "Withdraw a confirmed quotation and cancel its project", reply: quotation },
    (context, { id }) => withdrawQuotation(context, id),
  );
  router.read(
    "GET /projects",
    { who: "owner", summary: "List projects, newest first", query: projectQuery, reply: projectPage },
    (context, { query }) => listProjects(context, query),
  );
  router.read("GET /projects/:id", { ...oneProject, summary: "Read a project" }, (context, { id }) =>
    getProjectDetail(context, id),
  );
  router.write(
    "POST /projects",
    { ...oneProject, summary: "Create a project with its tasks", body: newProject, status: 201 },
    async (context, { body }) => getProjectDetail(context, await createProject(context, body)),
  );
  router.write(
    "PATCH /projects/:id",
    { ...oneProject, summary: "Change a project's details, status or quotation", body: projectChanges },
    async (context, { id, body }) => {
      await changeProject(context, id, body);
      return getProjectDetail(context, id);
    },
  );
  router.write(
    "POST /projects/:id/shift",
    { ...oneProject, summary: "Move the due date of every open task", body: shiftInput },
    async (context, { id, body }) => {
      await shiftProject(context, id, body.days);
      return getProjectDetail(context, id);
    },
  );
  router.write(
    "PUT /projects/:id/materials",
    { ...oneProject, summary: "Set a project's planned materials", body: materialsInput },
    async (context, { id, body }) => {
      await changeMaterials(context, id, body.materials);
      return getProjectDetail(context, id);
    },
  );
  router.write(
    "POST /projects/:id/settle",
    { ...oneProject, summary: "Record what a completed project used", body: settleInput },
    async (context, { id, body }) => {
      await settleProject(context, id, body.moves);
      return getProjectDetail(context, id);
    },
  );
  router.write(
    "PUT /projects/:id/task-order",
    { ...oneProject, summary: "Put a project's tasks in order", body: taskOrder },
    async (context, { id, body }) => {
      await reorderTasks(context, id, body.taskIds);
      return getProjectDetail(context, id);
    },
  );
}
