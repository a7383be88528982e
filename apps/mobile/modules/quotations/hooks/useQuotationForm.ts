import type { Client } from "@bqs/domain/clients";
import { addDays } from "@bqs/domain/common";
import { quotationInput, VALID_FOR_DAYS, type Quotation, type QuotationInput } from "@bqs/domain/quotations";
import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/common/components";
import { useLeaveGuard, useSchemaForm, type SchemaForm } from "@/common/forms";
import { knownRow, refreshAll, useBusiness, useFormats } from "@/common/services";
import {
  draftAt,
  isUnsent,
  saveDraft,
  uploadDrafts,
  useDrafts,
  type Draft,
  type Origin,
} from "@/common/services/drafts";
import { quotationService, shareQuotation } from "../services/quotationService";
import { useQuotation } from "./useQuotation";

type Work = "save" | "share";

/** What the editor opens on. A new quotation has at most a client. */
export interface Opened {
  stored?: Quotation;
  draft?: Draft;
  clientId?: string;
}

interface QuotationForm {
  form: SchemaForm<QuotationInput, QuotationInput>;
  /** What the server last said. */
  stored: Quotation | undefined;
  /** What this phone last saved. */
  draft: Draft | undefined;
  busyWith: Work | undefined;
  /** Someone else has stored a newer version than the one being typed over. */
  isOvertaken: boolean;
  save(): void;
  share(): void;
  takeTheirs(): void;
  keepMine(): void;
}

function valuesOf({ clientId, lines, taxPct, validUntil }: Quotation): QuotationInput {
  return { clientId, taxPct, validUntil, lines: lines.map(({ lineTotal: _total, ...line }) => line) };
}

/** The form changes its values in place. */
const copyOf = (values: QuotationInput): QuotationInput => ({
  ...values,
  lines: values.lines.map((line) => ({ ...line })),
});

const originIn = ({ id, version }: Quotation): Origin => ({ base: { id, version } });
const originAt = ({ id, head, base }: Draft): Origin => ({ draft: { id, head }, base });

/** Every save goes to the phone's disk first and to the server from there, online too. */
export function useQuotationForm(opened: Opened): QuotationForm {
  const { t } = useTranslation();
  const business = useBusiness();
  const { today } = useFormats();
  const unsent = opened.draft?.unsent.at(-1);
  const form = useSchemaForm(
    quotationInput,
    unsent?.input ??
      (opened.stored
        ? valuesOf(opened.stored)
        : {
            clientId: opened.clientId ?? "",
            lines: [],
            taxPct: business.defaultTaxPct,
            validUntil: addDays(today(), VALID_FOR_DAYS),
          }),
  );
  const { reset, formState } = form;
  const { isDirty } = formState;
  const release = useLeaveGuard(isDirty);
  const [origin, setOrigin] = useState<Origin>(() =>
    opened.draft && unsent ? originAt(opened.draft) : opened.stored ? originIn(opened.stored) : {},
  );
  const [busyWith, setBusyWith] = useState<Work>();

  const draft = useDrafts(({ drafts }) => draftAt(origin, drafts));
  const base = draft?.base ?? origin.base;
  const stored = useQuotation(base?.id).data;
  const isBehind =
    !!stored && !!base && stored.version > base.version && !busyWith && !(draft && isUnsent(draft));

  const fillFrom = useCallback(
    (quotation: Quotation): void => {
      setOrigin(originIn(quotation));
      reset(valuesOf(quotation));
    },
    [reset],
  );
  useEffect(() => {
    if (isBehind && !isDirty) fillFrom(stored);
  }, [isBehind, isDirty, stored, fillFrom]);

  /** `typed` becomes the saved state and the fields are left alone, so typing can go on meanwhile. */
  async function store(input: QuotationInput, typed: QuotationInput): Promise<Draft> {
    const clientName =
      knownRow<Client>("/clients", input.clientId)?.name ??
      (stored?.clientId === input.clientId ? stored.clientName : t("quotations.one"));
    const saved = await saveDraft(origin, { input, clientName });
    setOrigin(originAt(saved));
    form.resetDefaultValues(typed);
    await uploadDrafts();
    return draftAt(originAt(saved)) ?? saved;
  }

  async function sendAndShare(id: string): Promise<void> {
    // Sending comes first, because it gives the number that the PDF carries.
    const sent = await quotationService.take({ id }, "send");
    void refreshAll();
    await shareQuotation(sent, business);
  }

  async function perform(work: Work, input: QuotationInput): Promise<void> {
    if (work === "share" && input.lines.length === 0) {
      return form.setError("lines", { message: t("quotations.lines.needed") });
    }
    const typed = copyOf(form.getValues());
    setBusyWith(work);
    try {
      const isAtServer = base && !isDirty && !(draft && isUnsent(draft));
      const saved = isAtServer ? undefined : await store(input, typed);
      const id = saved ? (isUnsent(saved) ? undefined : saved.base?.id) : base?.id;
      if (saved?.refusal) showToast(saved.refusal, "danger");
      else if (!id) showToast(t(work === "save" ? "common.savedHere" : "quotations.drafts.shareNeedsServer"));
      // A copy has announced itself, and is to be looked at before it goes to the client.
      else if (saved?.isCopy) return;
      else if (work === "save") showToast(t("common.saved"));
      // The quotation is stored by now, so a failure here is no fault of the form.
      else await sendAndShare(id).catch((error: Error) => showToast(error.message, "danger"));

      const isNewAddress = !opened.stored && !opened.draft;
      if (saved && isNewAddress && JSON.stringify(typed) === JSON.stringify(form.getValues())) {
        release();
        router.replace(`/quotations/${id ?? saved.id}`);
      }
    } finally {
      setBusyWith(undefined);
    }
  }

  return {
    form,
    stored,
    draft,
    busyWith,
    isOvertaken: isBehind && isDirty,
    save: form.submit((values) => perform("save", values)),
    share: form.submit((values) => perform("share", values)),
    takeTheirs: () => stored && fillFrom(stored),
    keepMine: () => stored && setOrigin(originIn(stored)),
  };
}
