/** What a project needs to know of its quotation. */
import { LIMITS } from "@bqs/domain/common";
import type { Quotation } from "@bqs/domain/quotations";
import type { ItemQuantity } from "@bqs/domain/stock";
import type { ReadContext } from "../../common/context";
import { precompiled } from "../../common/database/precompiled";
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

const clientOf = precompiled((db, { clientId }: { clientId: string }) =>
  db.selectFrom("clients").select(["name", "address"]).where("id", "=", clientId),
);

export async function projectDefaults(
  { db }: ReadContext,
  { clientId, number }: Quotation,
): Promise<{ title: string; siteAddress: string }> {
  const client = await clientOf.one(db, { clientId });
  return { title: `${client.name} · ${number}`.slice(0, LIMITS.name), siteAddress: client.address };
}
