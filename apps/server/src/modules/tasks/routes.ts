import {
  newTask,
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
import { processPhoto } from "./photoProcessing";
import { attachPhoto, photoFile } from "./photos";
import { listTasks } from "./queries";
import { reportOnTask } from "./reporting";
import { photoUpload, updateWithPhoto } from "./uploads";
import { listWorkload } from "./workload";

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
      summary: "Report progress, a note, a block, measured sizes or a photo",
      body: updateWithPhoto,
      jsonFields: ["progress", "blocked", "measured"],
      multipart: true,
      reply: taskUpdate,
      status: 201,
      prepare: async (_context, { body }) => body.photo && processPhoto(body.photo),
    },
    (context, { body, prepared }) => reportOnTask(context, body, prepared),
  );
  router.write(
    "PUT /task-updates/:id/photo",
    {
      who: "member",
      summary: "Add the photo of one's own update",
      body: photoUpload,
      multipart: true,
      reply: taskUpdate,
      prepare: (_context, { body }) => processPhoto(body.photo),
    },
    (context, { id, prepared }) => attachPhoto(context, id, prepared),
  );
  router.download(
    "GET /photos/:id",
    { who: "member", summary: "Get a task's photo as a JPEG" },
    (context, { id }) => photoFile(context, id, "image"),
  );
  router.download(
    "GET /photos/:id/thumbnail",
    { who: "member", summary: "Get a small square of a task's photo" },
    (context, { id }) => photoFile(context, id, "thumbnail"),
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
    (context, { query }) => listWorkload(context, query),
  );
}
