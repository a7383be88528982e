import type { Alert, AlertKind, AlertPage, AlertQuery } from "@bqs/domain/alerts";
import { fold, LIMITS, type Page } from "@bqs/domain/common";
import type { ReadContext, WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { fetchPage, writeCursor, type Order } from "../../common/database/paging";
import { precompiled } from "../../common/database/precompiled";
import { insertRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { found } from "../../common/errors";

export interface NewAlert {
  kind: AlertKind;
  refId: string;
  subject: string;
  detail?: string;
}

type AlertContext = Pick<WriteContext, "db" | "now" | "changed"> & { caller: { businessId: string } };

const NEWEST_FIRST: Order = { by: ["id"], direction: "desc" };

const toAlert = (row: Row<"alerts">): Alert => ({ ...row, read: row.read === 1 });

export async function alertUser(
  context: AlertContext,
  userId: string,
  { kind, refId, subject, detail = "" }: NewAlert,
): Promise<void> {
  const { db, caller, now } = context;
  const row = { id: newId(), businessId: caller.businessId, userId, kind, refId, subject, at: now };
  await insertRow(db, "alerts", { read: 0, detail: detail.slice(0, LIMITS.note), ...row });
  context.changed("alerts", userId);
}

const ownersOf = precompiled((db, { businessId }: { businessId: string }) =>
  db
    .selectFrom("users")
    .select("id")
    .where("businessId", "=", businessId)
    .where("role", "=", "owner")
    .where("active", "=", 1),
);

/** `except` spares the person who caused it and needs no telling. */
export async function alertOwners(
  context: AlertContext,
  alerts: NewAlert | readonly NewAlert[],
  { except = "" } = {},
): Promise<void> {
  const owners = await ownersOf(context.db, context.caller);
  for (const { id } of owners.filter((owner) => owner.id !== except)) {
    for (const alert of [alerts].flat()) await alertUser(context, id, alert);
  }
}

/** Takes back what an owner was told, when they stop being one. */
export async function forgetOwnerAlerts(context: WriteContext, userId: string): Promise<void> {
  await context.db
    .deleteFrom("alerts")
    .where("userId", "=", userId)
    .where("kind", "not in", ["task_assigned", "order_changed", "leave_decided"])
    .execute();
  context.changed("alerts", userId);
}

const alertsOf = ({ db, caller }: ReadContext) => db.selectFrom("alerts").where("userId", "=", caller.id);

export async function getAlert(context: ReadContext, id: string): Promise<Alert> {
  return toAlert(
    found(await alertsOf(context).selectAll().where("id", "=", id).executeTakeFirst(), "That alert"),
  );
}

async function pageOfAlerts(context: ReadContext, query: AlertQuery): Promise<Page<Row<"alerts">>> {
  const { kind, q, limit, cursor } = query;
  // Alerts are read, never archived.
  if (query.archived) return { items: [], nextCursor: null };
  const all = alertsOf(context).selectAll();
  const wanted = kind ? all.where("kind", "=", kind) : all;
  if (!q) return fetchPage(wanted, NEWEST_FIRST, query);

  // No screen searches alerts, so they keep no folded text, and one person's are looked through here.
  const words = fold(q).split(/\s+/);
  const { items: older } = await fetchPage(wanted, NEWEST_FIRST, { cursor, limit: 2 ** 30 });
  const matches = older.filter(({ subject, detail }) =>
    words.every((word) => fold(subject, detail).includes(word)),
  );
  const items = matches.slice(0, limit);
  return { items, nextCursor: matches.length > limit ? writeCursor([items.at(-1)?.id]) : null };
}

export async function listAlerts(context: ReadContext, query: AlertQuery): Promise<AlertPage> {
  const { items, nextCursor } = await pageOfAlerts(context, query);
  const { unread } = await alertsOf(context)
    .where("read", "=", 0)
    .select(({ fn }) => fn.countAll<number>().as("unread"))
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
