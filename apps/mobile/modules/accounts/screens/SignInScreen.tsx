import { signInInput } from "@bqs/domain/accounts";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components";
import { FormProblem, useSchemaForm } from "@/common/forms";
import { EmailField, PasswordField } from "../components/credentials";
import { WelcomeFrame } from "../components/WelcomeFrame";
import { signIn } from "../services/accountService";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(signInInput, { email: "", password: "" });
  return (
    <WelcomeFrame title={t("accounts.welcome")} hint={t("accounts.welcomeHint")}>
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={t("accounts.password")}
        autoComplete="current-password"

        onSubmitEditing={submit(signIn)}
      />
      <FormProblem control={control} />
      <ActionButton label={t("accounts.signIn")} busy={formState.isSubmitting} onPress={submit(signIn)} />
      <ActionButton kind="soft" label={t("accounts.toSignUp")} onPress={() => router.push("/sign-up")} />
      <ActionButton kind="plain" label={t("accounts.forgot")} onPress={() => router.push("/reset")} />
    </WelcomeFrame>
  );
}
