import {
  QUOTATION_STATUSES,
  type Quotation,
  type QuotationPage,
  type QuotationStatus,
} from "@bqs/domain/quotations";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ListPage, type Choice } from "@/common/components";
import { useServerList } from "@/common/services";
import { DraftRow } from "../components/DraftParts";
import { QuotationRow } from "../components/QuotationRow";
import { useWithDrafts } from "../hooks/useWithDrafts";

type Filter = "all" | QuotationStatus | "archived";

export function QuotationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const [filter, setFilter] = useState<Filter>("all");
  const archived = filter === "archived";
  const status = archived || filter === "all" ? undefined : filter;
  const list = useServerList<Quotation, QuotationPage>("/quotations", { q, status, archived });
  const items = useWithDrafts(list.items, q, filter === "all" || filter === "draft");
  // Under "Archived" the server counts archived quotations, which the other chips do not show.
  const counts = archived ? undefined : list.first?.counts;
  const options: Choice<Filter>[] = [
    { value: "all", label: t("common.all"), count: counts?.all },
    ...QUOTATION_STATUSES.map((value) => ({
      value,
      label: t(`quotations.statuses.${value}`),
      count: counts?.[value],
    })),
    { value: "archived", label: t("common.archived") },
  ];
  const add = { label: t("quotations.new"), onPress: () => router.push("/quotations/new") };
  return (
    <ListPage
      title={t("quotations.title")}
      list={{ ...list, items }}
      search={{ placeholder: t("quotations.search"), onChange: setQ }}
      filters={<Chips options={options} value={filter} onChange={setFilter} />}
      renderItem={({ draft, quotation }) =>
        draft ? <DraftRow draft={draft} number={quotation?.number} /> : <QuotationRow quotation={quotation} />
      }
      empty={
        q || filter !== "all"
          ? { icon: "search-outline", title: t("common.noMatches") }
          : {
              icon: "document-text-outline",
              title: t("quotations.empty"),
              hint: t("quotations.emptyHint"),
              action: add,
            }
      }
      add={add}
    />
  );
}
