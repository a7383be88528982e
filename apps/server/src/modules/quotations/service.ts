import { isDeepStrictEqual } from "node:util";
import { addDays } from "@bqs/domain/common";
import {
  VALID_FOR_DAYS,
  type Line,
  type NewQuotation,
  type Quotation,
  type QuotationChanges,
  type QuotationInput,
} from "@bqs/domain/quotations";
import type { WriteContext } from "../../common/context";
import { newId, toBit } from "../../common/database/columns";
import { insertRow } from "../../common/database/rows";
import { conflict, Refusal } from "../../common/errors";
import { getClient } from "../clients";
import { readSettings } from "../settings";
import { checkLineItems, priceLines, storedTotals, toLineRow } from "./lines";
import { getQuotation } from "./queries";
import { requireStep, updateQuotation } from "./status";

async function insertLines({ db }: WriteContext, quotationId: string, lines: Line[]): Promise<void> {
  for (const [position, line] of lines.entries()) {
    await insertRow(db, "quotationLines", { quotationId, ...toLineRow(line, position) });
  }
}

async function replaceLines(context: WriteContext, quotationId: string, lines: Line[]): Promise<void> {
  await context.db.deleteFrom("quotationLines").where("quotationId", "=", quotationId).execute();
  await insertLines(context, quotationId, lines);
}

async function insertDraft(context: WriteContext, input: NewQuotation): Promise<Quotation> {
  const { db, caller, now, today } = context;
  const id = newId();
  await insertRow(db, "quotations", {
    id,
    businessId: caller.businessId,
    clientId: input.clientId,
    status: "draft",
    ...storedTotals(input.lines, input.taxPct ?? (await readSettings(context)).defaultTaxPct),
    validUntil: input.validUntil ?? addDays(today, VALID_FOR_DAYS),
    version: 1,
    duplicateOf: input.duplicateOf ?? null,
    createdBy: caller.id,
    createdAt: now,
    updatedAt: now,
    unplanned: 0,
    archived: 0,
    search: "",
  });
  await insertLines(context, id, priceLines(input.lines));
  context.changed("quotations");
  context.changed("clients");
  return getQuotation(context, id);
}

export async function addQuotation(context: WriteContext, input: NewQuotation): Promise<Quotation> {
  await getClient(context, input.clientId);
  await checkLineItems(context, input.lines);
  return insertDraft(context, input);
}

export async function duplicateQuotation(context: WriteContext, id: string): Promise<Quotation> {
  const { clientId, lines, taxPct } = await getQuotation(context, id);
  return insertDraft(context, { clientId, lines, taxPct, duplicateOf: id });
}

export async function changeQuotation(
  context: WriteContext,
  id: string,
  { archived, version, ...edits }: QuotationChanges,
): Promise<Quotation> {
  const stored = await getQuotation(context, id);
  if (Object.keys(edits).length > 0) {
    requireStep(stored, "edit");
    if (version !== undefined && version < stored.version) {
      throw conflict("stale_version", "This quotation was changed elsewhere after you opened it.");
    }
    await editQuotation(context, stored, edits);
  }
  if (archived !== undefined) await updateQuotation(context, id, { archived: toBit(archived) });
  return getQuotation(context, id);
}

async function editQuotation(
  context: WriteContext,
  stored: Quotation,
  edits: Partial<QuotationInput>,
): Promise<void> {
  const edited = { ...stored, ...edits, lines: priceLines(edits.lines ?? stored.lines) };
  // Saving an untouched form must not make it read "Changed since it was shared".
  if (isDeepStrictEqual(edited, stored)) return;
  const { id, clientId, lines, taxPct, validUntil } = edited;
  if (stored.status === "sent" && lines.length === 0) {
    throw conflict("no_lines", "A sent quotation needs at least one line.", "lines");
  }
  if (clientId !== stored.clientId) {
    await getClient(context, clientId);
    context.changed("clients");
  }
  await checkLineItems(context, lines, stored.lines);
  await updateQuotation(context, id, {
    clientId,
    validUntil,
    ...storedTotals(lines, taxPct),
    version: stored.version + 1,
  });
  if (edits.lines) await replaceLines(context, id, lines);
}

export async function deleteDraft(context: WriteContext, id: string): Promise<void> {
  const { db, caller } = context;
  const { status, number, createdBy } = await getQuotation(context, id);
  if (status !== "draft") throw conflict("not_draft", `${number} has been sent, and can only be archived.`);
  if (caller.role !== "owner" && createdBy !== caller.id) {
    throw new Refusal(403, "forbidden", "Only its author or an owner can delete a draft.");
  }
  await replaceLines(context, id, []);
  await db.deleteFrom("quotations").where("id", "=", id).execute();
  context.changed("quotations");
  context.changed("clients");
}
