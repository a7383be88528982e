import { passwordReset } from "@bqs/domain/accounts";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack } from "@/common/components";
import { FormProblem, TextField, useSchemaForm } from "@/common/forms";
import { EmailField, PasswordField } from "../components/credentials";
import { WelcomeFrame } from "../components/WelcomeFrame";
import { resetPassword } from "../services/accountService";

export function ResetScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(passwordReset, {
    email: "",
    code: "",
    newPassword: "",
  });
  return (
    <WelcomeFrame title={t("accounts.resetTitle")} hint={t("accounts.resetHint")}>
      <EmailField control={control} name="email" />
      <TextField
        control={control}
        name="code"
        label={t("accounts.resetCode")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={t("accounts.newPassword")}
        hint={t("accounts.passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={submit(resetPassword)}
      />
      <FormProblem control={control} />
      <ActionButton
        label={t("accounts.reset")}
        busy={formState.isSubmitting}
        onPress={submit(resetPassword)}
      />
      <ActionButton kind="plain" label={t("accounts.toSignIn")} onPress={() => goBack("/sign-in")} />
    </WelcomeFrame>
  );
}
