import type { ClientDetail } from "@bqs/domain/clients";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, IconButton, LoadedPage, Notice, Page } from "@/common/components";
import { useWrite } from "@/common/services";
import { ClientDocuments } from "../components/ClientDocuments";
import { ClientFacts } from "../components/ClientFacts";
import { RemoveClientButton } from "../components/RemoveClientButton";
import { changeClient, useClient } from "../hooks/useClients";

export function ClientScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClient(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedPage title={t("clients.client")} query={query}>
      {(client) => <ClientView client={client} />}
    </LoadedPage>
  );
}

function ClientView({ client }: { client: ClientDetail }): ReactElement {
  const { t } = useTranslation();
  const { id } = client;
  const restore = useWrite(() => changeClient(id, { archived: false }), { done: t("clients.restored") });
  return (
    <Page
      title={client.name}
      actions={
        <IconButton
          icon="create-outline"
          color="brand"
          label={t("clients.edit")}
          onPress={() => router.push(`/clients/${id}/edit`)}
        />
      }
      footer={
        client.archived ? (
          <ActionButton
            label={t("clients.restore")}
            busy={restore.isPending}
            onPress={() => restore.mutate()}
          />
        ) : (
          <ActionButton
            icon="add"
            label={t("clients.newQuotation")}
            onPress={() => router.push(`/quotations/new?clientId=${id}`)}
          />
        )
      }
    >
      {client.archived && <Notice text={t("clients.isArchived")} />}
      <ClientFacts client={client} />
      <ClientDocuments clientId={id} />
      {!client.archived && <RemoveClientButton client={client} />}
    </Page>
  );
}
