import { listQuery } from "@bqs/domain/common";
import { invite, member, memberChanges, memberPage, resetCode } from "@bqs/domain/team";
import type { Router } from "../../common/http/router";
import { changeMember, getMember, giveResetCode, listTeam, renewInvite } from "./service";

export function teamRoutes(router: Router): void {
  router.read(
    "GET /team",
    { who: "owner", summary: "List the team, in order of joining", query: listQuery, reply: memberPage },
    (context, { query }) => listTeam(context, query),
  );
  router.read("GET /team/:id", { who: "owner", summary: "Read a member", reply: member }, (context, { id }) =>
    getMember(context, id),
  );
  router.write(
    "POST /team",
    { who: "owner", summary: "Make a new invite code, ending the last", reply: invite, status: 201 },
    renewInvite,
  );
  router.write(
    "PATCH /team/:id",
    {
      who: "owner",
      summary: "Change a member's role, sales permission or access",
      body: memberChanges,
      reply: member,
    },
    (context, { id, body }) => changeMember(context, id, body),
  );
  router.write(
    "POST /team/:id/reset-code",
    {
      who: "owner",
      summary: "Give an employee a one-time code to set a new password",
      reply: resetCode,
      secretReply: true,
    },
    (context, { id }) => giveResetCode(context, id),
  );
}
