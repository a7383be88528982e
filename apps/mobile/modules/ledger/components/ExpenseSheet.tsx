import type { Day } from "@bqs/domain/common";
import { expenseFields, type LedgerEntry } from "@bqs/domain/ledger";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Sheet, showToast } from "@/common/components";
import { DateField, FormProblem, NumberField, TextField, useSchemaForm } from "@/common/forms";
import { api, useFormats } from "@/common/services";

interface Props {
  /** Without it, the sheet adds one. */
  expense?: LedgerEntry;
  onSaved(date: Day): void;
  onClose(): void;
}

export function ExpenseSheet({ expense, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormats();
  const { control, submit, formState } = useSchemaForm(
    expenseFields,
    expense ?? { category: "", date: today(), note: "" },
  );
  const saving = (changes?: { archived: boolean }): (() => void) =>
    submit(async (values) => {
      await (expense
        ? api.patch(`/ledger/${expense.id}`, { ...values, ...changes })
        : api.post("/ledger", { ...values, kind: "expense" }));
      showToast(t("common.saved"));
      onSaved(values.date);
      onClose();
    });
  return (
    <Sheet
      title={t(expense ? "ledger.editExpense" : "ledger.addExpense")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={saving()} />}
    >
      <NumberField control={control} name="amount" label={t("ledger.amount")} />
      <TextField
        control={control}
        name="category"
        label={t("ledger.category")}
        placeholder={t("ledger.categoryHint")}
      />
      <DateField control={control} name="date" label={t("ledger.date")} />
      <TextField control={control} name="note" label={t("ledger.note")} />
      <FormProblem control={control} />
      {expense && (
        <ActionButton
          kind="plain"
          label={t(expense.archived ? "common.restore" : "common.archive")}
          onPress={saving({ archived: !expense.archived })}
        />
      )}
    </Sheet>
  );
}
