import { INVOICE_FILTERS, type Invoice, type InvoicePage } from "@bqs/domain/invoices";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, ListPage } from "@/common/components";
import { useServerList } from "@/common/services";
import { InvoiceRow } from "../components/InvoiceRow";

export function InvoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status?: string }>();
  const status = INVOICE_FILTERS.find((known) => known === params.status);
  const archived = params.status === "archived";
  const [q, setQ] = useState("");
  const list = useServerList<Invoice, InvoicePage>("/invoices", { q, status, archived });
  const counts = archived ? undefined : list.first?.counts;
  const add = { label: t("invoices.new"), onPress: () => router.push("/invoices/new") };
  return (
    <ListPage
      title={t("invoices.title")}
      list={list}
      search={{ placeholder: t("invoices.search"), onChange: setQ }}
      filters={
        <Chips<string>
          value={archived ? "archived" : (status ?? "all")}
          onChange={(chosen) => router.setParams({ status: chosen })}
          options={[
            { value: "all", label: t("common.all"), count: counts?.all },
            ...INVOICE_FILTERS.map((value) => ({
              value,
              label: t(`invoices.statuses.${value}`),
              count: counts?.[value],
            })),
            { value: "archived", label: t("common.archived") },
          ]}
        />
      }
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={
        q || status || archived
          ? { title: t("common.noMatches") }
          : {
              icon: "receipt-outline",
              title: t("invoices.empty"),
              hint: t("invoices.emptyHint"),
              action: add,
            }
      }
      add={add}
    />
  );
}
