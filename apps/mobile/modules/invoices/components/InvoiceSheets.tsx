import {
  invoiceChanges,
  PAYMENT_METHODS,
  paymentChanges,
  paymentFields,
  reasonInput,
  type Invoice,
  type Payment,
  type PaymentMethod,
} from "@bqs/domain/invoices";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Sheet, showToast, Txt, type Choice } from "@/common/components";
import { ChoiceField, DateField, FormProblem, NumberField, TextField, useSchemaForm } from "@/common/forms";
import { api, useFormats } from "@/common/services";

interface Props {
  invoice: Invoice;
  onClose(): void;
}

function useMethods(): Choice<PaymentMethod>[] {
  const { t } = useTranslation();
  return PAYMENT_METHODS.map((value) => ({ value, label: t(`invoices.methods.${value}`) }));
}

export function PaymentSheet({ invoice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money, today } = useFormats();
  const { control, submit, formState } = useSchemaForm(paymentFields, {
    amount: invoice.balance,
    date: today(),
    method: "cash",
  });
  const save = submit(async (values) => {
    await api.post("/payments", { ...values, invoiceId: invoice.id });
    showToast(t("invoices.paymentRecorded"));
    onClose();
  });
  return (
    <Sheet
      title={t("invoices.recordPayment")}
      onClose={onClose}
      footer={<ActionButton label={t("invoices.savePayment")} busy={formState.isSubmitting} onPress={save} />}
    >
      <Txt color="softInk">
        {t("invoices.stillDue", { amount: money(invoice.balance), number: invoice.number })}
      </Txt>
      <NumberField control={control} name="amount" label={t("invoices.amount")} />
      <DateField control={control} name="date" label={t("invoices.date")} />
      <ChoiceField control={control} name="method" label={t("invoices.method")} options={useMethods()} />
      <FormProblem control={control} />
    </Sheet>
  );
}

export function MethodSheet({ payment, onClose }: { payment: Payment; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { control, submit, formState } = useSchemaForm(paymentChanges, { method: payment.method });
  const save = submit((changes) => api.patch(`/payments/${payment.id}`, changes).then(onClose));
  return (
    <Sheet title={t("invoices.paymentOf", { amount: money(payment.amount) })} onClose={onClose}>
      <ChoiceField
        control={control}
        name="method"
        label={t("invoices.method")}
        hint={t("invoices.onlyMethod")}
        options={useMethods()}
      />
      <FormProblem control={control} />
      <ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}

export function DueDateSheet({ invoice, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(invoiceChanges, { dueDate: invoice.dueDate });
  const save = submit((changes) => api.patch(`/invoices/${invoice.id}`, changes).then(onClose));
  return (
    <Sheet title={t("invoices.changeDueDate")} onClose={onClose}>
      <DateField control={control} name="dueDate" label={t("invoices.dueDate")} />
      <FormProblem control={control} />
      <ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}

interface UndoProps {
  title: string;
  warning: string;
  /** Where the reason is posted. */
  path: string;
  onClose(): void;
}

/** Asks why, then voids an invoice or reverses a payment. */
export function UndoSheet({ title, warning, path, onClose }: UndoProps): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(reasonInput, { reason: "" });
  const undo = submit((values) => api.post(path, values).then(onClose));
  return (
    <Sheet title={title} onClose={onClose}>
      <Txt color="softInk">{warning}</Txt>
      <TextField control={control} name="reason" label={t("invoices.reason")} />
      <FormProblem control={control} />
      <ActionButton tone="danger" label={title} busy={formState.isSubmitting} onPress={undo} />
    </Sheet>
  );
}
