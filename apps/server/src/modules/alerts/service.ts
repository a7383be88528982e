import type { Alert, AlertKind, AlertPage, AlertQuery } from "@bqs/domain/alerts";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { fetchPage } from "../../common/database/paging";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";

export interface NewAlert {
  kind: AlertKind;
  refId: string;
  subject: string;
  detail?: string;
}

type AlertContext = Pick<WriteContext, "db" | "now" | "changed"> & { caller: { businessId: string } };

const toAlert = (row: Row<"alerts">): Alert => ({ ...row, read: row.read === 1 });

export async function alertUser(
  context: AlertContext,
  userId: string,
  { detail = "", ...alert }: NewAlert,
): Promise<void> {
  const { db, caller, now } = context;
  await db
    .insertInto("alerts")
    .values({ id: newId(), businessId: caller.businessId, userId, ...alert, detail, at: now, read: 0 })
    .execute();
  context.changed("alerts", userId);
}

/** `except` spares the person who caused it and needs no telling. */
export async function alertOwners(
  context: AlertContext,
  alert: NewAlert,
  { except = "" } = {},
): Promise<void> {
  const owners = await context.db
    .selectFrom("users")
    .select("id")
    .where("businessId", "=", context.caller.businessId)
    .where("role", "=", "owner")
    .where("active", "=", 1)
    .where("id", "!=", except)
    .execute();
  for (const owner of owners) await alertUser(context, owner.id, alert);
}

/** Takes back what an owner was told, when they stop being one. */
export async function forgetOwnerAlerts(context: WriteContext, userId: string): Promise<void> {
  await context.db
    .deleteFrom("alerts")
    .where("userId", "=", userId)
    .where("kind", "not in", ["task_assigned", "leave_decided"])
    .execute();
  context.changed("alerts", userId);
}

export async function listAlerts({ db, caller }: ReadContext, query: AlertQuery): Promise<AlertPage> {
  const mine = db.selectFrom("alerts").where("userId", "=", caller.id);
  const wanted = query.kind ? mine.where("kind", "=", query.kind) : mine;
  const { items, nextCursor } = await fetchPage(wanted.selectAll(), { by: ["id"], direction: "desc" }, query);
  const { unread } = await mine
    .where("read", "=", 0)
    .select(db.fn.countAll<number>().as("unread"))
    .executeTakeFirstOrThrow();
  return { items: items.map(toAlert), nextCursor, unread };
}

export async function markAlert(
  { db, caller, changed }: WriteContext,
  id: string,
  read: boolean,
): Promise<Alert> {
  const row = await db
    .updateTable("alerts")
    .set({ read: toBit(read) })
    .where("id", "=", id)
    .where("userId", "=", caller.id)
    .returningAll()
    .executeTakeFirst();
  changed("alerts", caller.id);
  return toAlert(found(row, "That alert"));
}

export async function markAllAlertsRead({ db, caller, changed }: WriteContext): Promise<void> {
  await db
    .updateTable("alerts")
    .set({ read: 1 })
    .where("userId", "=", caller.id)
    .where("read", "=", 0)
    .execute();
  changed("alerts", caller.id);
}
