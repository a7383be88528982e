import { signUpInput } from "@bqs/domain/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, goBack, UnderlinedTabs } from "@/common/components";
import { FormProblem, TextField, useSchemaForm } from "@/common/forms";
import { EmailField, PasswordField } from "../components/credentials";
import { InviteCodeField } from "../components/InviteCodeField";
import { WelcomeFrame } from "../components/WelcomeFrame";
import { signUp } from "../services/accountService";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const [joining, setJoining] = useState(false);
  const { control, submit, setValue, formState } = useSchemaForm(signUpInput, {
    name: "",
    email: "",
    password: "",
    businessName: "",
  });
  const choose = (joins: boolean): void => {
    if (joins === joining) return;
    setJoining(joins);
    setValue("businessName", joins ? undefined : "");
  };
  const ways = [
    { value: false, label: t("accounts.newBusiness") },
    { value: true, label: t("accounts.join") },
  ];
  return (
    <WelcomeFrame title={t("accounts.signUpTitle")} hint={t("accounts.signUpHint")}>
      <UnderlinedTabs options={ways} value={joining} onChange={choose} />
      {joining ? (
        <InviteCodeField control={control} />
      ) : (
        <TextField
          control={control}
          name="businessName"
          label={t("accounts.businessName")}
          autoCapitalize="words"
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t("accounts.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={t("accounts.password")}
        hint={t("accounts.passwordHint")}
        autoComplete="new-password"

        onSubmitEditing={submit(signUp)}
      />
      <FormProblem control={control} />
      <ActionButton label={t("accounts.create")} busy={formState.isSubmitting} onPress={submit(signUp)} />
      <ActionButton kind="plain" label={t("accounts.toSignIn")} onPress={() => goBack("/sign-in")} />
    </WelcomeFrame>
  );
}
