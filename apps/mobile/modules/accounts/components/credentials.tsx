import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components";
import { TextField, type TextFieldProps } from "@/common/forms";

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, "label">,
): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t("accounts.email")} inputMode="email" autoComplete="email" {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? "eye-off-outline" : "eye-outline"}
      label={t(shown ? "accounts.hide" : "accounts.show")}
      onPress={() => setShown(!shown)}
    />
  );
  return <TextField secureTextEntry={!shown} after={toggle} {...props} />;
}
