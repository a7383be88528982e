import { tally } from "@bqs/domain/common";
import { LEAVE_STATUSES, type Leave, type LeavePage, type LeaveQuery } from "@bqs/domain/leave";
import type { ReadContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";
import { findMembers } from "../team";

const toLeave = (row: Row<"leaves"> & { userName: string }): Leave => ({
  ...row,
  archived: row.archived === 1,
});

/** An owner sees the business's requests, and anyone else their own. */
function visibleLeave({ db, caller }: ReadContext) {
  const all = db.selectFrom("leaves").where("leaves.businessId", "=", caller.businessId);
  return caller.role === "owner" ? all : all.where("userId", "=", caller.id);
}

const rowsOf = (leaves: ReturnType<typeof visibleLeave>) =>
  leaves.innerJoin("users", "users.id", "leaves.userId").selectAll("leaves").select("users.name as userName");

export async function getLeave(context: ReadContext, id: string): Promise<Leave> {
  const row = await rowsOf(visibleLeave(context)).where("leaves.id", "=", id).executeTakeFirst();
  return toLeave(found(row, "That leave request"));
}

export async function listLeave(context: ReadContext, query: LeaveQuery): Promise<LeavePage> {
  let listed = visibleLeave(context).where("archived", "=", toBit(query.archived));
  if (query.userId) listed = listed.where("userId", "=", query.userId);
  if (query.q) listed = listed.where("userId", "in", await findMembers(context, query.q));
  const wanted = query.status ? listed.where("status", "=", query.status) : listed;
  const { items, nextCursor } = await fetchPage(
    rowsOf(wanted),
    { by: ["leaves.id"], direction: "desc" },
    query,
  );
  const page = { items: items.map(toLeave), nextCursor };
  if (query.cursor) return page;
  const groups = await listed
    .select(["status", context.db.fn.countAll<number>().as("count")])
    .groupBy("status")
    .execute();
  return { ...page, counts: tally(LEAVE_STATUSES, groups) };
}

export async function pendingLeaveCount(context: ReadContext): Promise<number> {
  const { count } = await visibleLeave(context)
    .where("status", "=", "pending")
    .where("archived", "=", 0)
    .select(context.db.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return count;
}
