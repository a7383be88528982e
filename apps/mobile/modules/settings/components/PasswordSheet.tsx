import { passwordChange } from "@bqs/domain/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Sheet, showToast } from "@/common/components";
import { FormProblem, useSchemaForm } from "@/common/forms";
import { api } from "@/common/services";
import { PasswordField } from "@/modules/accounts";

export function PasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(passwordChange, {
    currentPassword: "",
    newPassword: "",
  });
  const save = submit(async (change) => {
    await api.post("/auth/password", change);
    onClose();
    showToast(t("settings.passwordChanged"));
  });
  return (
    <Sheet
      title={t("settings.changePassword")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={t("settings.currentPassword")}
        autoComplete="current-password"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t("settings.newPassword")}
        hint={t("settings.newPasswordHint")}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <FormProblem control={control} />
    </Sheet>
  );
}
