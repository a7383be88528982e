import type { ClientInput } from "@bqs/domain/clients";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/common/forms";

export function ContactFields({
  control,
}: {
  control: Control<ClientInput, unknown, ClientInput>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t("clients.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField control={control} name="phone" label={t("clients.phone")} inputMode="tel" />
      <TextField control={control} name="address" label={t("clients.address")} multiline />
    </>
  );
}
