import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadedPage } from "@/common/components";
import { ClientForm } from "../components/ClientForm";
import { useClient } from "../hooks/useClients";

export function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClient(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedPage fresh title={t("clients.edit")} query={query}>
      {(client) => <ClientForm client={client} />}
    </LoadedPage>
  );
}
