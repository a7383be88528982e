import { leave, leaveChanges, leaveInput, leavePage, leaveQuery } from "@bqs/domain/leave";
import type { Router } from "../../common/http/router";
import { getLeave, listLeave } from "./queries";
import { cancelLeave, changeLeave, requestLeave } from "./service";

export function leaveRoutes(router: Router): void {
  router.read(
    "GET /leave",
    { who: "member", summary: "List leave requests, newest first", query: leaveQuery, reply: leavePage },
    (context, { query }) => listLeave(context, query),
  );
  router.read(
    "GET /leave/:id",
    { who: "member", summary: "Read a leave request", reply: leave },
    (context, { id }) => getLeave(context, id),
  );
  router.write(
    "POST /leave",
    { who: "member", summary: "Request leave", body: leaveInput, reply: leave, status: 201 },
    (context, { body }) => requestLeave(context, body),
  );
  router.write(
    "PATCH /leave/:id",
    { who: "owner", summary: "Approve, reject or archive a request", body: leaveChanges, reply: leave },
    (context, { id, body }) => changeLeave(context, id, body),
  );
  router.write(
    "POST /leave/:id/cancel",
    { who: "member", summary: "Cancel a request", reply: leave },
    (context, { id }) => cancelLeave(context, id),
  );
}
