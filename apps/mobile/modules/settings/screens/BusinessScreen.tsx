import { settingsInput } from "@bqs/domain/settings";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack, Page, Row, Section, showToast } from "@/common/components";
import {
  DateField,
  FieldFrame,
  FormProblem,
  NumberField,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from "@/common/forms";
import { api, useBusiness } from "@/common/services";
import { DaysOffPicker } from "../components/DaysOffPicker";
import { TimeZoneField } from "../components/TimeZoneField";

const businessForm = settingsInput.omit({ steps: true });

export function BusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(businessForm, useBusiness());
  const daysOff = useController({ control, name: "daysOff" });
  const timeZone = useController({ control, name: "timeZone" });
  const { dirtyFields } = formState;
  const release = useLeaveGuard(formState.isDirty);
  const save = submit(async (values) => {
    // The form may have started from settings kept on the phone, which must not undo newer ones.
    const edited = Object.entries(values).filter(([name]) => name in dirtyFields);
    await api.patch("/settings", Object.fromEntries(edited));
    showToast(t("common.saved"));
    release();
    goBack("/settings");
  });
  return (
    <Page
      title={t("settings.business")}
      footer={
        <>
          <FormProblem control={control} />
          <ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
        </>
      }
    >
      <Section title={t("settings.onDocuments")}>
        <TextField control={control} name="name" label={t("settings.name")} autoCapitalize="words" />
        <TextField control={control} name="address" label={t("settings.address")} multiline />
        <TextField control={control} name="phone" label={t("settings.phone")} inputMode="tel" />
        <TextField control={control} name="taxNumber" label={t("settings.taxNumber")} autoCorrect={false} />
      </Section>
      <Section title={t("settings.money")}>
        <Row gap="md" top>
          <TextField
            control={control}
            name="currency"
            label={t("settings.currency")}
            hint={t("settings.currencyHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            grow
          />
          <NumberField
            control={control}
            name="defaultTaxPct"
            label={t("settings.defaultTax")}
            whenEmpty={0}
            grow
          />
        </Row>
      </Section>
      <Section title={t("settings.hours")}>
        <DateField
          control={control}
          name="workStart"
          mode="time"
          label={t("settings.workStart")}
          hint={t("settings.workStartHint")}
        />
        <FieldFrame
          label={t("settings.daysOff")}
          hint={t("settings.daysOffHint")}
          error={daysOff.fieldState.error?.message}
        >
          <DaysOffPicker value={daysOff.field.value} onChange={daysOff.field.onChange} />
        </FieldFrame>
        <TimeZoneField
          value={timeZone.field.value}
          onChange={timeZone.field.onChange}
          error={timeZone.fieldState.error?.message}
        />
      </Section>
    </Page>
  );
}
