/** What a project needs to know of its quotation. */
import { LIMITS } from "@bqs/domain/common";
import type { Quotation } from "@bqs/domain/quotations";
import type { ItemQuantity } from "@bqs/domain/stock";
import type { ReadContext } from "../../common/context";
import { conflict } from "../../common/errors";
import { getQuotation } from "../quotations";

export async function confirmedOrder(context: ReadContext, id: string): Promise<Quotation> {
  const order = await getQuotation(context, id);
  if (order.status !== "confirmed")
    throw conflict("not_confirmed", "Confirm the quotation before planning it.");
  if (order.withdrawnAt)
    throw conflict("withdrawn", "This quotation was withdrawn, so it cannot be planned.");
  return order;
}

export async function unplannedOrder(context: ReadContext, id: string): Promise<Quotation> {
  const order = await confirmedOrder(context, id);
  if (order.projectId) throw conflict("already_planned", "This quotation already has a project.");
  return order;
}

export function stockLines({ lines }: Quotation): ItemQuantity[] {
  return lines.flatMap(({ itemId, qty }) => (itemId ? [{ itemId, qty }] : []));
}

export async function projectDefaults(
  { db }: ReadContext,
  { clientId, number }: Quotation,
): Promise<{ title: string; siteAddress: string }> {
  const client = await db
    .selectFrom("clients")
    .select(["name", "address"])
    .where("id", "=", clientId)
    .executeTakeFirstOrThrow();
  return { title: `${client.name} · ${number}`.slice(0, LIMITS.name), siteAddress: client.address };
}

/** The projects that run on another version of this order, newest first. Versions share one original. */
export async function replaceableProjects(
  { db }: ReadContext,
  order: Quotation,
): Promise<{ id: string; title: string }[]> {
  const versions = await db
    .selectFrom("quotations")
    .select(["id", "duplicateOf"])
    .where("clientId", "=", order.clientId)
    .execute();
  const sources = new Map(versions.map(({ id, duplicateOf }) => [id, duplicateOf]));
  const originalOf = (id: string): string => {
    const source = sources.get(id);
    return source ? originalOf(source) : id;
  };
  const projects = await db
    .selectFrom("projects")
    .select(["id", "title", "quotationId"])
    .where("clientId", "=", order.clientId)
    .where("quotationId", "!=", order.id)
    .where("status", "!=", "cancelled")
    .where("archived", "=", 0)
    .orderBy("id", "desc")
    .execute();
  return projects.filter(({ quotationId }) => originalOf(quotationId) === originalOf(order.id));
}
