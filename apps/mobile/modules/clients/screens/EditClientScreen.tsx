import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded, Page } from "@/common/components";
import { ClientForm } from "../components/ClientForm";
import { useClient } from "../hooks/useClients";

export function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useClient(useLocalSearchParams<{ id: string }>().id);
  return data ? (
    <ClientForm client={data} />
  ) : (
    <Page title={t("clients.edit")}>
      <NotLoaded {...{ error, refetch }} />
    </Page>
  );
}
