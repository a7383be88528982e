import { clientInput, type Client } from "@bqs/domain/clients";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Empty, NotLoaded, SearchBox, Sheet, ShowMore } from "@/common/components";
import { FormProblem, useSchemaForm } from "@/common/forms";
import { addClient, useClients } from "../hooks/useClients";
import { ClientRow } from "./ClientRow";
import { ContactFields } from "./ContactFields";

/** Choosing and adding share one sheet, since iOS shows only one at a time. */
export function ClientSheet({
  onPick,
  onClose,
}: {
  onPick(client: Client): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [adding, setAdding] = useState(false);
  const list = useClients({ q });
  const form = useSchemaForm(clientInput, { name: "", phone: "", address: "" });

  if (adding) {
    const save = form.submit(async (values) => onPick(await addClient(values)));
    // Closing steps back to the list, so a stray tap outside loses no typing.
    return (
      <Sheet
        title={t("clients.new")}
        onClose={() => setAdding(false)}
        footer={<ActionButton label={t("clients.save")} busy={form.formState.isSubmitting} onPress={save} />}
      >
        <ContactFields control={form.control} />
        <FormProblem control={form.control} />
      </Sheet>
    );
  }

  const startAdding = (): void => {
    if (q.trim()) form.setValue("name", q.trim());
    setQ("");
    setAdding(true);
  };
  const whenEmpty =
    list.isPending || list.error ? (
      <NotLoaded {...list} />
    ) : (
      <Empty icon="people-outline" title={t(q ? "common.noMatches" : "clients.empty")} />
    );
  return (
    <Sheet
      title={t("clients.choose")}
      onClose={onClose}
      footer={
        <ActionButton kind="soft" icon="person-add-outline" label={t("clients.new")} onPress={startAdding} />
      }
    >
      <SearchBox placeholder={t("clients.search")} onChange={setQ} />
      {list.items.map((client) => (
        <ClientRow key={client.id} client={client} onPress={() => onPick(client)} />
      ))}
      {list.items.length === 0 && whenEmpty}
      <ShowMore list={list} />
    </Sheet>
  );
}
