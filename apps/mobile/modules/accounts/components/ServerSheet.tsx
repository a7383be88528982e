import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ActionButton, Sheet } from "@/common/components";
import { FormProblem, TextField, useSchemaForm } from "@/common/forms";
import { chooseServer, useSession } from "@/common/services/session";

/** Takes an address as people paste it. Only a local one is assumed to be plain HTTP. */
function toServerAddress(typed: string): string {
  const address = typed
    .trim()
    .replace(/(\/app(\/.*)?|\/+)$/, "")
    .replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  if (address.includes("://")) return address;
  return `${/^(localhost|[\d.]+)(:|$)/.test(address) ? "http" : "https"}://${address}`;
}

export function ServerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const schema = z.object({
    address: z
      .string()
      .transform(toServerAddress)
      .pipe(z.url({ protocol: /^https?$/, error: t("accounts.serverInvalid") })),
  });
  const { control, submit } = useSchemaForm(schema, { address: useSession().server });
  const save = submit(({ address }) => chooseServer(address).then(onClose));
  return (
    <Sheet
      title={t("accounts.serverAddress")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} onPress={save} />}
    >
      <TextField
        control={control}
        name="address"
        label={t("accounts.serverAddress")}
        hint={t("accounts.serverHint")}
        inputMode="url"
        onSubmitEditing={save}
      />
      <FormProblem control={control} />
    </Sheet>
  );
}
