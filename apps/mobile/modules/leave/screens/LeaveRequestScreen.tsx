import { addDays } from "@bqs/domain/common";
import { LEAVE_TYPES, leaveInput } from "@bqs/domain/leave";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack, Page, Section, showToast } from "@/common/components";
import { ChoiceField, DateField, FormProblem, TextField, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { api, useFormats } from "@/common/services";

export function LeaveRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const tomorrow = addDays(useFormats().today(), 1);
  const { control, submit, formState, getValues, setValue } = useSchemaForm(leaveInput, {
    from: tomorrow,
    to: tomorrow,
    type: "casual",
    reason: "",
  });
  const release = useLeaveGuard(formState.isDirty);
  const pushLastDay = (from: string): void => {
    if (from > getValues("to")) setValue("to", from, { shouldValidate: true });
  };
  const send = submit(async (request) => {
    await api.post("/leave", request);
    showToast(t("leave.sent"));
    release();
    goBack("/leave");
  });
  return (
    <Page
      title={t("leave.request")}
      footer={<ActionButton label={t("leave.send")} busy={formState.isSubmitting} onPress={send} />}
    >
      <Section>
        <ChoiceField
          control={control}
          name="type"
          label={t("leave.type")}
          options={LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }))}
        />
        <DateField control={control} name="from" label={t("leave.from")} onPicked={pushLastDay} />
        <DateField control={control} name="to" label={t("leave.to")} />
        <TextField control={control} name="reason" label={t("leave.reason")} multiline />
      </Section>
      <FormProblem control={control} />
    </Page>
  );
}
