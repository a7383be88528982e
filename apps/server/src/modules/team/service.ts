import type { User } from "@bqs/domain/accounts";
import { fold, type ListQuery, type Page } from "@bqs/domain/common";
import type { Invite, Member, MemberChanges, ResetCode } from "@bqs/domain/team";
import type { ReadContext, WriteContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { fetchPage } from "../../common/database/paging";
import { updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict, found } from "../../common/errors";
import { endInviteCode, issueInviteCode, issueResetCode, toUser } from "../accounts";
import { forgetOwnerAlerts } from "../alerts";
import { setOnDuty } from "../attendance";
import { openTaskCount } from "../tasks";

const isActiveAs = (role: User["role"], user: User): boolean => user.active && user.role === role;

function membersOf({ db, caller }: ReadContext) {
  return db
    .selectFrom("users")
    .selectAll()
    .select(openTaskCount.as("openTasks"))
    .where("businessId", "=", caller.businessId);
}

const toMember = (row: Row<"users"> & { openTasks: number }): Member => ({
  ...toUser(row),
  openTasks: row.openTasks,
});

/**
 * The ids of those whose name or e-mail holds the search. A team is small, so it needs no search column.
 * An id that nobody has comes last, because PostgreSQL refuses `in ()`.
 */
export async function findMembers({ db, caller }: ReadContext, search: string): Promise<string[]> {
  const team = await db
    .selectFrom("users")
    .select(["id", "name", "email"])
    .where("businessId", "=", caller.businessId)
    .execute();
  return [
    ...team.filter(({ name, email }) => fold(name, email).includes(fold(search))).map(({ id }) => id),
    "",
  ];
}

export async function listTeam(context: ReadContext, query: ListQuery): Promise<Page<Member>> {
  // People are deactivated, never archived.
  if (query.archived) return { items: [], nextCursor: null };
  const all = membersOf(context);
  const wanted = query.q ? all.where("id", "in", await findMembers(context, query.q)) : all;
  const { items, nextCursor } = await fetchPage(wanted, { by: ["id"], direction: "asc" }, query);
  return { items: items.map(toMember), nextCursor };
}

export async function getMember(context: ReadContext, id: string): Promise<Member> {
  return toMember(found(await membersOf(context).where("id", "=", id).executeTakeFirst(), "That person"));
}

export function renewInvite({ db, caller, now, changed }: WriteContext): Promise<Invite> {
  changed("settings");
  return issueInviteCode(db, caller.businessId, now);
}

export async function changeMember(
  context: WriteContext,
  id: string,
  changes: MemberChanges,
): Promise<Member> {
  const { db, caller } = context;
  const before = await getMember(context, id);
  const after = { ...before, ...changes };
  if (isActiveAs("owner", before) && !isActiveAs("owner", after)) await requireAnotherOwner(context, id);
  await updateRow(db, "users", {
    id,
    role: after.role,
    canSell: toBit(after.canSell),
    active: toBit(after.active),
  });

  if (before.role === "owner" && after.role !== "owner") await forgetOwnerAlerts(context, id);
  if (before.active && !after.active) {
    // They may know the code, and could join again under another address.
    await endInviteCode(db, caller.businessId);
    context.changed("settings");
  }
  const onDuty = isActiveAs("employee", after);
  if (onDuty !== isActiveAs("employee", before)) await setOnDuty(context, id, onDuty);
  context.changed("team", id);
  context.accessChanged(id);
  return after;
}

async function requireAnotherOwner(context: ReadContext, id: string): Promise<void> {
  const others = membersOf(context).where("role", "=", "owner").where("active", "=", 1).where("id", "!=", id);
  if (await others.executeTakeFirst()) return;
  throw conflict("last_owner", "A business needs one active owner. Make someone else an owner first.");
}

export async function giveResetCode(context: WriteContext, id: string): Promise<ResetCode> {
  if (!isActiveAs("employee", await getMember(context, id))) {
    throw conflict(
      "no_reset_code",
      "Reset codes are for active employees. An owner gets one from whoever runs the server.",
    );
  }
  return issueResetCode(context.db, id, context.now);
}
