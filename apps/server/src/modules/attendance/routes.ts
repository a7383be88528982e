import {
  attendanceAction,
  attendanceCorrection,
  attendanceDay,
  attendancePage,
  attendanceQuery,
  ownAttendance,
} from "@bqs/domain/attendance";
import type { Router } from "../../common/http/router";
import { getDay, listAttendance, locateDay } from "./queries";
import { correctDay, recordAction } from "./service";
import { ownAttendanceToday } from "./today";

export function attendanceRoutes(router: Router): void {
  router.read(
    "GET /attendance",
    { who: "member", summary: "List days, newest first", query: attendanceQuery, reply: attendancePage },
    (context, { query }) => listAttendance(context, query),
  );
  router.read(
    "GET /attendance/today",
    { who: "member", summary: "Read your own day and open check-in", reply: ownAttendance },
    ownAttendanceToday,
  );
  router.read(
    "GET /attendance/:id",
    { who: "member", summary: "Read one person's day", reply: attendanceDay },
    async (context, { id }) => {
      const { userId, date } = await locateDay(context, id);
      return getDay(context, userId, date);
    },
  );
  router.write(
    "POST /attendance",
    {
      who: "member",
      summary: "Check in (201) or out (200)",
      body: attendanceAction,
      reply: attendanceDay,
      creates: ({ action }) => action === "check_in",
    },
    (context, { body }) => recordAction(context, body),
  );
  router.write(
    "PATCH /attendance/:id",
    {
      who: "owner",
      summary: "Correct a day, with a reason",
      body: attendanceCorrection,
      reply: attendanceDay,
    },
    (context, { id, body }) => correctDay(context, id, body),
  );
}
