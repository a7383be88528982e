import type { User } from "@bqs/domain/accounts";
import { fold, type ListQuery, type Page } from "@bqs/domain/common";
import type { Invite, Member, MemberChanges, ResetCode } from "@bqs/domain/team";
import type { ReadContext, WriteContext } from "../../common/context";
import { toBit } from "../../common/database/columns";
import { readCursor, writeCursor } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { conflict, found } from "../../common/errors";
import { endInviteCode, issueInviteCode, issueResetCode, toUser } from "../accounts";
import { forgetOwnerAlerts } from "../alerts";
import { setOnDuty } from "../attendance";

const isActiveAs = (role: User["role"], user: User): boolean => user.active && user.role === role;

async function readMembers({ db, caller }: ReadContext, id?: string): Promise<Member[]> {
  const rows: (Row<"users"> & { openTasks: number | null })[] = await db
    .selectFrom("users")
    .selectAll()
    .select((outer) =>
      outer
        .selectFrom("tasks")
        .innerJoin("projects", "projects.id", "tasks.projectId")
        .whereRef("tasks.assigneeId", "=", "users.id")
        .where("tasks.status", "in", ["todo", "in_progress"])
        .where("tasks.archived", "=", 0)
        .where("projects.status", "!=", "cancelled")
        .select(db.fn.countAll<number>().as("count"))
        .as("openTasks"),
    )
    .where("businessId", "=", caller.businessId)
    .$if(id !== undefined, (all) => all.where("id", "=", id ?? ""))
    .orderBy("id")
    .execute();
  return rows.map((row) => ({ ...toUser(row), openTasks: row.openTasks ?? 0 }));
}

/** A team is small, so it is searched and paged here and needs no search column. */
export async function listTeam(context: ReadContext, { q, cursor, limit }: ListQuery): Promise<Page<Member>> {
  const [after = ""] = cursor ? readCursor(cursor, 1) : [];
  const wanted = (await readMembers(context)).filter(
    ({ id, name, email }) => id > after && fold(name, email).includes(fold(q)),
  );
  const items = wanted.slice(0, limit);
  return { items, nextCursor: wanted.length > limit ? writeCursor([items.at(-1)?.id]) : null };
}

export async function getMember(context: ReadContext, id: string): Promise<Member> {
  return found((await readMembers(context, id))[0], "That person");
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
  await db
    .updateTable("users")
    .set({ role: after.role, canSell: toBit(after.canSell), active: toBit(after.active) })
    .where("id", "=", id)
    .execute();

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
  const team = await readMembers(context);
  if (team.some((other) => other.id !== id && isActiveAs("owner", other))) return;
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
