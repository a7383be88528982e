import { addDays, type Day } from "@bqs/domain/common";
import {
  invoiceInput,
  PAYMENT_TERM_DAYS,
  typedInvoiceInput,
  type Invoice,
  type InvoiceInput,
} from "@bqs/domain/invoices";
import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Empty, goBack, Loaded, Page, showToast } from "@/common/components";
import { DateField, FormProblem, NumberField, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { api, useBusiness, useFormats, useServerData } from "@/common/services";
import { ClientField } from "@/modules/clients";
import { LinesEditor, LiveTotals, PricedLines } from "@/modules/quotations";

const useUsualDueDate = (): Day => addDays(useFormats().today(), PAYMENT_TERM_DAYS);

/** Creates the invoice and opens it in place of the form. */
function useCreate(beforeLeaving?: () => void): (input: InvoiceInput) => Promise<void> {
  const { t } = useTranslation();
  return async (input) => {
    const { id, number } = await api.post<Invoice>("/invoices", input);
    showToast(t("invoices.created", { number }));
    beforeLeaving?.();
    router.replace(`/invoices/${id}`);
  };
}

export function QuotedInvoiceForm({ quotationId }: { quotationId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useServerData<Quotation>(`/quotations/${quotationId}`);
  const { control, submit, formState } = useSchemaForm(invoiceInput, { dueDate: useUsualDueDate() });
  const create = useCreate();
  const save = submit((values) => create({ ...values, quotationId }));
  const { data } = query;
  if (data?.invoiceId && !formState.isSubmitting) {
    const open = {
      label: t("invoices.openInvoice"),
      onPress: () => router.replace(`/invoices/${data.invoiceId}`),
    };
    return (
      <Page title={t("invoices.new")}>
        <Empty icon="receipt-outline" title={t("invoices.alreadyInvoiced")} action={open} />
      </Page>
    );
  }
  const footer = (
    <>
      <FormProblem control={control} />
      <ActionButton label={t("invoices.create")} busy={formState.isSubmitting} onPress={save} />
    </>
  );
  return (
    <Page
      title={t("invoices.new")}
      subtitle={data && [data.clientName, data.number].join(" · ")}
      footer={data && footer}
    >
      <DateField control={control} name="dueDate" label={t("invoices.dueDate")} />
      <Loaded query={query}>{(quotation) => <PricedLines document={quotation} />}</Loaded>
    </Page>
  );
}

/** Makes an invoice from typed lines, or edits the lines of one. */
export function TypedInvoiceForm({ invoice }: { invoice?: Invoice }): ReactElement {
  const { t } = useTranslation();
  const blank = { clientId: "", lines: [], taxPct: useBusiness().defaultTaxPct, dueDate: useUsualDueDate() };
  const { clientId, lines, taxPct, dueDate } = invoice ?? blank;
  const { control, submit, formState } = useSchemaForm(typedInvoiceInput, {
    clientId,
    lines,
    taxPct,
    dueDate,
  });
  const release = useLeaveGuard(formState.isDirty);
  const create = useCreate(release);
  const save = submit(async (values) => {
    if (!invoice) return create(values);
    await api.patch(`/invoices/${invoice.id}`, values);
    showToast(t("common.saved"));
    release();
    goBack(`/invoices/${invoice.id}`);
  });
  const footer = (
    <>
      <FormProblem control={control} />
      <LiveTotals control={control} />
      <ActionButton
        label={t(invoice ? "common.save" : "invoices.create")}
        busy={formState.isSubmitting}
        onPress={save}
      />
    </>
  );
  return (
    <Page title={invoice?.number ?? t("invoices.new")} subtitle={invoice?.clientName} footer={footer}>
      {!invoice && <ClientField control={control} name="clientId" />}
      <LinesEditor control={control} />
      <NumberField control={control} name="taxPct" label={t("invoices.taxPct")} whenEmpty={0} />
      <DateField control={control} name="dueDate" label={t("invoices.dueDate")} />
    </Page>
  );
}
