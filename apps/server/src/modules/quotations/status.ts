import { fold } from "@bqs/domain/common";
import {
  PENDING_NUMBER,
  statusAfter,
  type Quotation,
  type QuotationAction,
  type QuotationStatus,
} from "@bqs/domain/quotations";
import type { WriteContext } from "../../common/context";
import { nextDocumentNumber } from "../../common/database/counters";
import { updateRow } from "../../common/database/rows";
import type { Row } from "../../common/database/types";
import { conflict } from "../../common/errors";
import { alertOwners } from "../alerts";
import { setLeadStatus } from "../clients";
import { getQuotation } from "./queries";

/** The status that the action leads to, or a refusal that says what to do instead. */
export function requireStep({ status, number }: Quotation, action: QuotationAction): QuotationStatus {
  const next = statusAfter(status, action);
  if (next) return next;
  throw status === "draft"
    ? conflict("not_sent", "Share this quotation with the client first.")
    : conflict("locked", `${number} is ${status} and locked. Duplicate it as a new draft to change it.`);
}

export async function updateQuotation(
  { db, now, changed }: WriteContext,
  id: string,
  columns: Partial<Row<"quotations">>,
): Promise<void> {
  await updateRow(db, "quotations", { id, updatedAt: now, ...columns });
  changed("quotations");
}

export async function sendQuotation(context: WriteContext, id: string): Promise<Quotation> {
  const quotation = await getQuotation(context, id);
  const status = requireStep(quotation, "send");
  if (status === quotation.status && !quotation.changedSinceShared) return quotation;
  if (quotation.lines.length === 0) {
    throw conflict("no_lines", "Add at least one line before sharing this quotation.", "lines");
  }
  const number = quotation.number ?? (await nextDocumentNumber(context, "Q"));
  await updateQuotation(context, id, {
    status,
    number,
    search: fold(number),
    sharedVersion: quotation.version,
    sentAt: quotation.sentAt ?? context.now,
  });
  await setLeadStatus(context, quotation.clientId, "quoted");
  return getQuotation(context, id);
}

export async function confirmQuotation(context: WriteContext, id: string): Promise<Quotation> {
  const quotation = await getQuotation(context, id);
  const status = requireStep(quotation, "confirm");
  if (status === quotation.status) return quotation;
  await updateQuotation(context, id, { status, confirmedAt: context.now, unplanned: 1 });
  await setLeadStatus(context, quotation.clientId, "won");
  await alertOwners(
    context,
    {
      kind: "quotation_confirmed",
      refId: id,
      subject: quotation.number ?? PENDING_NUMBER,
      detail: quotation.clientName,
    },
    { except: context.caller.id },
  );
  return getQuotation(context, id);
}

export async function rejectQuotation(context: WriteContext, id: string): Promise<Quotation> {
  const quotation = await getQuotation(context, id);
  const status = requireStep(quotation, "reject");
  if (status === quotation.status) return quotation;
  await updateQuotation(context, id, { status });
  return getQuotation(context, id);
}

/** Takes it off "To plan", once a project runs on it. */
export async function markPlanned({ db, changed }: WriteContext, id: string): Promise<void> {
  await updateRow(db, "quotations", { id, unplanned: 0 });
  changed("quotations");
}

/** Withdraws the quotation alone. What becomes of its project is for the caller to settle. */
export async function markWithdrawn(context: WriteContext, id: string): Promise<Quotation> {
  const quotation = await getQuotation(context, id);
  if (quotation.status !== "confirmed") {
    throw conflict("not_confirmed", "Only a confirmed quotation can be withdrawn.");
  }
  if (quotation.withdrawnAt) return quotation;
  await updateQuotation(context, id, { withdrawnAt: context.now, unplanned: 0 });
  return getQuotation(context, id);
}
