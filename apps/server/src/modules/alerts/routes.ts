import { alert, alertChanges, alertPage, alertQuery } from "@bqs/domain/alerts";
import type { Router } from "../../common/http/router";
import { getAlert, listAlerts, markAlert, markAllAlertsRead } from "./service";

export function alertsRoutes(router: Router): void {
  router.read(
    "GET /alerts",
    { who: "member", summary: "List your alerts, newest first", query: alertQuery, reply: alertPage },
    (context, { query }) => listAlerts(context, query),
  );
  router.read(
    "GET /alerts/:id",
    { who: "member", summary: "Read an alert", reply: alert },
    (context, { id }) => getAlert(context, id),
  );
  router.write(
    "PATCH /alerts/:id",
    { who: "member", summary: "Mark an alert read or unread", body: alertChanges, reply: alert },
    (context, { id, body }) => markAlert(context, id, body.read),
  );
  router.write(
    "POST /alerts/read",
    { who: "member", summary: "Mark all your alerts read" },
    markAllAlertsRead,
  );
}
