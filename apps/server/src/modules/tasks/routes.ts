import {
  newTask,
  newTaskUpdate,
  reassignment,
  task,
  taskChanges,
  taskDetail,
  taskList,
  taskQuery,
  taskUpdate,
  taskUpdateList,
  timelineQuery,
  workload,
  workloadQuery,
} from "@bqs/domain/tasks";
import type { Router } from "../../common/http/router";
import { addTask, changeTask, reassignTasks } from "./assigning";
import { taskInDetail } from "./detail";
import { projectTimeline } from "./history";
import { workloadOn } from "./overview";
import { listTasks } from "./queries";
import { reportOnTask } from "./reporting";

export function tasksRoutes(router: Router): void {
  router.read(
    "GET /tasks",
    {
      who: "member",
      summary: "List tasks by due date; employees get their own",
      query: taskQuery,
      reply: taskList,
    },
    (context, { query }) => listTasks(context, query),
  );
  router.read(
    "GET /tasks/:id",
    { who: "member", summary: "Get a task with its site, openings and history", reply: taskDetail },
    (context, { id }) => taskInDetail(context, id),
  );
  router.write(
    "POST /tasks",
    { who: "owner", summary: "Add a task to a project", body: newTask, reply: task, status: 201 },
    (context, { body }) => addTask(context, body),
  );
  router.write(
    "PATCH /tasks/:id",
    { who: "owner", summary: "Edit, reassign, archive or restore a task", body: taskChanges, reply: task },
    (context, { id, body }) => changeTask(context, id, body),
  );
  router.write(
    "POST /tasks/reassign",
    { who: "owner", summary: "Give several tasks to one person", body: reassignment, reply: taskList },
    async (context, { body }) => ({ items: await reassignTasks(context, body), nextCursor: null }),
  );
  router.write(
    "POST /task-updates",
    {
      who: "member",
      summary: "Report progress, a note, a block or measured sizes",
      body: newTaskUpdate,
      reply: taskUpdate,
      status: 201,
    },
    (context, { body }) => reportOnTask(context, body),
  );
  router.read(
    "GET /task-updates",
    {
      who: "owner",
      summary: "List a project's updates, newest first",
      query: timelineQuery,
      reply: taskUpdateList,
    },
    (context, { query }) => projectTimeline(context, query),
  );
  router.read(
    "GET /workload",
    { who: "owner", summary: "See each active person's open work", query: workloadQuery, reply: workload },
    (context, { query }) => workloadOn(context, query.day ?? context.today),
  );
}
