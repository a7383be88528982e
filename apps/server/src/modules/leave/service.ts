import {
  leaveDates,
  type Leave,
  type LeaveChanges,
  type LeaveInput,
  type LeaveStatus,
} from "@bqs/domain/leave";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { updateRow } from "../../common/database/rows";
import { conflict } from "../../common/errors";
import { alertOwners, alertUser } from "../alerts";
import { setUnderLeave } from "../attendance";
import { getLeave } from "./queries";

export async function requestLeave(context: WriteContext, input: LeaveInput): Promise<Leave> {
  const { db, caller } = context;
  const overlap = await db
    .selectFrom("leaves")
    .select(["from", "to", "status"])
    .where("userId", "=", caller.id)
    .where("status", "in", ["pending", "approved"])
    .where("to", ">=", input.from)
    .where("from", "<=", input.to)
    .executeTakeFirst();
  if (overlap) {
    throw conflict(
      "overlap",
      `These days overlap your ${overlap.status} leave of ${leaveDates(overlap)}.`,
      "from",
    );
  }
  const id = newId();
  await db
    .insertInto("leaves")
    .values({
      id,
      businessId: caller.businessId,
      userId: caller.id,
      ...input,
      status: "pending",
      archived: 0,
    })
    .execute();
  await alertOwners(
    context,
    { kind: "leave_requested", refId: id, subject: caller.name, detail: leaveDates(input) },
    { except: caller.id },
  );
  context.changed("leave", caller.id);
  return getLeave(context, id);
}

export async function changeLeave(
  context: WriteContext,
  id: string,
  { status, archived }: LeaveChanges,
): Promise<Leave> {
  const leave = await getLeave(context, id);
  if (status) {
    if (leave.status !== "pending") throw conflict("decided", `This request is already ${leave.status}.`);
    await moveTo(context, leave, status);
  }
  if (archived !== undefined) {
    await updateRow(context.db, "leaves", { id, archived: toBit(archived) });
    context.changed("leave", leave.userId);
  }
  return getLeave(context, id);
}

export async function cancelLeave(context: WriteContext, id: string): Promise<Leave> {
  const leave = await getLeave(context, id);
  if (leave.status === "cancelled") return leave;
  if (leave.status !== "pending" && context.caller.role !== "owner") {
    throw conflict("decided", `This request is already ${leave.status}. Only the owner can cancel it now.`);
  }
  await moveTo(context, leave, "cancelled");
  return getLeave(context, id);
}

async function moveTo(context: WriteContext, leave: Leave, status: LeaveStatus): Promise<void> {
  const { id, userId } = leave;
  await updateRow(context.db, "leaves", { id, status });
  if (status === "approved" || leave.status === "approved") {
    await setUnderLeave(context, leave, status === "approved");
    // The person picker and the by-person view show who is on leave.
    context.changed("tasks");
  }
  if (userId !== context.caller.id) {
    await alertUser(context, userId, {
      kind: "leave_decided",
      refId: id,
      subject: leaveDates(leave),
      detail: status,
    });
  }
  context.changed("leave", userId);
}
