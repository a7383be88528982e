import { addDays } from "@bqs/domain/common";
import {
  isLocked,
  quotationInput,
  VALID_FOR_DAYS,
  type Quotation,
  type QuotationInput,
} from "@bqs/domain/quotations";
import { router } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/common/components";
import { useLeaveGuard, useSchemaForm, type SchemaForm } from "@/common/forms";
import { refreshAll, useBusiness, useFormats } from "@/common/services";
import { quotationService, shareQuotation } from "../services/quotationService";

type Work = "save" | "share";

interface QuotationForm {
  form: SchemaForm<QuotationInput, QuotationInput>;
  /** The newest version known: just after a save, the server's last answer to a read is older. */
  latest: Quotation | undefined;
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

/** `stored` is what the server last said, and is absent for a new quotation. */
export function useQuotationForm(stored: Quotation | undefined, clientId = ""): QuotationForm {
  const { t } = useTranslation();
  const business = useBusiness();
  const { today } = useFormats();
  const form = useSchemaForm(
    quotationInput,
    stored
      ? valuesOf(stored)
      : { clientId, lines: [], taxPct: business.defaultTaxPct, validUntil: addDays(today(), VALID_FOR_DAYS) },
  );
  const { reset, formState } = form;
  const { isDirty } = formState;
  const release = useLeaveGuard(isDirty);
  // The version that the form was filled from, which an edit must name.
  const [base, setBase] = useState(stored);
  const [busyWith, setBusyWith] = useState<Work>();
  const isBehind = stored !== undefined && base !== undefined && stored.version > base.version && !busyWith;

  const fillFrom = useCallback(
    (quotation: Quotation): void => {
      setBase(quotation);
      reset(valuesOf(quotation));
    },
    [reset],
  );
  useEffect(() => {
    if (isBehind && !isDirty) fillFrom(stored);
  }, [isBehind, isDirty, stored, fillFrom]);

  async function store(values: QuotationInput): Promise<Quotation> {
    if (base && !isDirty) return base;
    const isEditable = base && !isLocked((stored ?? base).status);
    const saved = await (isEditable ? quotationService.edit(base, values) : quotationService.add(values));
    fillFrom(saved);
    return saved;
  }

  async function sendAndShare(quotation: Quotation): Promise<void> {
    // Sending comes first, because it gives the number that the PDF carries.
    const sent = await quotationService.take(quotation, "send");
    void refreshAll();
    await shareQuotation(sent, business);
  }

  async function perform(work: Work, values: QuotationInput): Promise<void> {
    if (work === "share" && values.lines.length === 0) {
      return form.setError("lines", { message: t("quotations.lines.needed") });
    }
    setBusyWith(work);
    try {
      const saved = await store(values);
      if (work === "save") showToast(t("common.saved"));
      // The quotation is stored by now, so a failure here is no fault of the form.
      else await sendAndShare(saved).catch((error: Error) => showToast(error.message, "danger"));
      if (saved.id === stored?.id) return;
      release();
      router.replace(`/quotations/${saved.id}`);
    } finally {
      setBusyWith(undefined);
    }
  }

  return {
    form,
    latest: stored?.id === base?.id && stored && base && base.version > stored.version ? base : stored,
    busyWith,
    isOvertaken: isBehind && isDirty,
    save: form.submit((values) => perform("save", values)),
    share: form.submit((values) => perform("share", values)),
    takeTheirs: () => stored && fillFrom(stored),
    keepMine: () => setBase(stored),
  };
}
