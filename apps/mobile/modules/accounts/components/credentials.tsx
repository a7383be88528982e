import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/common/components";

export const EMAIL_INPUT = {
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  returnKeyType: "next",
} as const;

/** The props of a password field that can be shown. */
export function usePasswordInput(): {
  secureTextEntry: boolean;
  autoCapitalize: "none";
  after: ReactElement;
} {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return {
    secureTextEntry: !shown,
    autoCapitalize: "none",
    after: (
      <IconButton
        icon={shown ? "eye-off-outline" : "eye-outline"}
        label={t(shown ? "accounts.hide" : "accounts.show")}
        onPress={() => setShown(!shown)}
      />
    ),
  };
}
