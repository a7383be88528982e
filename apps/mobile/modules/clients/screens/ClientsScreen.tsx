import { LEAD_STATUSES, type LeadStatus } from "@bqs/domain/clients";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ListPage, type Choice } from "@/common/components";
import { ClientRow } from "../components/ClientRow";
import { useClients } from "../hooks/useClients";

type Filter = "all" | LeadStatus | "archived";

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const archived = filter === "archived";
  const list = useClients({ q, archived, leadStatus: LEAD_STATUSES.find((stage) => stage === filter) });
  const counts = archived ? undefined : list.first?.counts;
  const filters: Choice<Filter>[] = [
    { value: "all", label: t("common.all"), count: counts?.all },
    ...LEAD_STATUSES.map((value) => ({ value, label: t(`clients.stages.${value}`), count: counts?.[value] })),
    { value: "archived", label: t("common.archived") },
  ];
  const add = { label: t("clients.add"), onPress: () => router.push("/clients/new") };
  return (
    <ListPage
      title={t("clients.title")}
      list={list}
      search={{ placeholder: t("clients.search"), onChange: setQ }}
      filters={<Chips options={filters} value={filter} onChange={setFilter} />}
      renderItem={(client) => (
        <ClientRow client={client} onPress={() => router.push(`/clients/${client.id}`)} />
      )}
      empty={
        q || filter !== "all"
          ? { icon: "search-outline", title: t("common.noMatches"), hint: t("clients.noMatchesHint") }
          : { icon: "people-outline", title: t("clients.empty"), hint: t("clients.emptyHint"), action: add }
      }
      add={add}
    />
  );
}
