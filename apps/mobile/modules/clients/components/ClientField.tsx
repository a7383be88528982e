import type { Client } from "@bqs/domain/clients";
import { useState, type ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PickerBox } from "@/common/forms";
import { knownRow } from "@/common/services";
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
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Client>();
  const stored = useClient(value);
  const client = stored.data ?? (picked?.id === value ? picked : knownRow<Client>("/clients", value));
  const pick = (choice: Client): void => {
    setPicked(choice);
    onChange(choice.id);
    setOpen(false);
  };
  return (
    <>
      <PickerBox
        ref={ref}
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
