import type { Client } from "@bqs/domain/clients";
import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PickerBox } from "@/common/forms";
import { useClient } from "../hooks/useClients";
import { ClientSheet } from "./ClientSheet";

/** Holds a client's id. The client is chosen from a sheet, or added on the spot. */
export function ClientField<Values extends FieldValues, Output>({
  control,
  name,
}: {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Client>();
  const stored = useClient(field.value);
  const client = stored.data ?? (picked?.id === field.value ? picked : undefined);
  const pick = (choice: Client): void => {
    setPicked(choice);
    field.onChange(choice.id);
    setOpen(false);
  };
  return (
    <>
      <PickerBox
        label={t("clients.client")}
        placeholder={t(stored.isLoading ? "common.loading" : "clients.choose")}
        value={client?.name}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {open && <ClientSheet onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
