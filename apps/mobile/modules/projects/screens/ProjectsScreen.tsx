import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Chips, ListPage } from "@/common/components";
import { ProjectRow, ToPlanRow } from "../components/ProjectRows";
import { PROJECT_FILTERS, useProjectList } from "../hooks/useProjectList";

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = PROJECT_FILTERS.find((known) => known === params.filter) ?? "active";
  const [q, setQ] = useState("");
  const { list, counts } = useProjectList(filter, q);
  const options = PROJECT_FILTERS.map((value) => ({
    value,
    label: t(`projects.filters.${value}`),
    count: counts?.[value],
  }));
  const isMixed = filter === "active" && list.items.some((item) => "total" in item);
  return (
    <ListPage
      title={t("projects.title")}
      actions={
        <ActionButton
          kind="plain"
          icon="people-outline"
          label={t("projects.workload.title")}
          onPress={() => router.push("/workload")}
        />
      }
      list={list}
      search={{ placeholder: t("projects.search"), onChange: setQ }}
      filters={
        <Chips options={options} value={filter} onChange={(chosen) => router.setParams({ filter: chosen })} />
      }
      groupOf={
        isMixed
          ? (item) => t("total" in item ? "projects.filters.toPlan" : "projects.filters.active")
          : undefined
      }
      renderItem={(item) =>
        "total" in item ? <ToPlanRow quotation={item} /> : <ProjectRow project={item} />
      }
      empty={
        q || filter !== "active"
          ? { icon: "search-outline", title: t("common.noMatches"), hint: t("projects.noMatchesHint") }
          : {
              icon: "construct-outline",
              title: t("projects.empty"),
              hint: t("projects.emptyHint"),
              action: { label: t("projects.toQuotations"), onPress: () => router.navigate("/quotations") },
            }
      }
    />
  );
}
