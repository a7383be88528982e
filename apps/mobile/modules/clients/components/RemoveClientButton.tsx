import type { ClientDetail } from "@bqs/domain/clients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, goBack } from "@/common/components";
import { useWrite } from "@/common/services";
import { changeClient, deleteClient } from "../hooks/useClients";
import { useUnsentDrafts } from "../hooks/useUnsentDrafts";

/** Deletes a client without documents, and archives any other. */
export function RemoveClientButton({ client }: { client: ClientDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = client;
  const deletable = useUnsentDrafts(id).length === 0 && client.deletable;
  const remove = useWrite(() => (deletable ? deleteClient(id) : changeClient(id, { archived: true })), {
    done: t(deletable ? "clients.deleted" : "clients.archived"),
    onSuccess: () => goBack("/clients"),
  });
  const question = {
    title: t("clients.deleteTitle", { name }),
    message: t("clients.deleteMessage"),
    yes: t("common.delete"),
    danger: true,
  };
  return (
    <ActionButton
      kind="plain"
      tone={deletable ? "danger" : "neutral"}
      icon={deletable ? "trash-outline" : "archive-outline"}
      label={t(deletable ? "clients.delete" : "clients.archive")}
      busy={remove.isPending}
      onPress={async () => {
        if (!deletable || (await ask(question))) remove.mutate();
      }}
    />
  );
}
