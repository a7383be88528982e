import type { StockItem, StockItemPage } from "@bqs/domain/stock";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Chips, Col, IconButton, ListPage } from "@/common/components";
import { useServerList } from "@/common/services";
import { StockRow } from "../components/StockRow";

/** Each is also the name of the route's flag. */
const FILTERS = ["low", "short", "toBuy", "archived"] as const;

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = FILTERS.find((known) => known === params.filter);
  const [q, setQ] = useState("");
  const list = useServerList<StockItem, StockItemPage>("/stock-items", {
    q,
    ...(filter && { [filter]: true }),
  });
  const counts = filter === "archived" ? undefined : list.first?.counts;
  const add = { label: t("stock.addItem"), onPress: () => router.push("/stock/new") };
  const openImport = (): void => router.push("/stock/import");
  const importing = { label: t("stockImport.fromEmpty"), onPress: openImport };
  const whenFiltered = filter && { title: t(`stock.noneFiltered.${filter}`) };
  const empty = q
    ? { title: t("common.noMatches") }
    : (whenFiltered ?? {
        title: t("stock.empty"),
        hint: t("stock.emptyHint"),
        action: add,
        otherAction: importing,
      });
  return (
    <ListPage
      title={t("stock.title")}
      actions={
        <>
          <Col style={{ flexShrink: 1 }}>
            <ActionButton
              kind="plain"
              icon="cart-outline"
              label={t("stock.buying.open")}
              onPress={() => router.push("/stock/to-buy")}
            />
          </Col>
          <IconButton
            icon="download-outline"
            color="brand"
            label={t("stockImport.open")}
            onPress={openImport}
          />
        </>
      }
      list={list}
      search={{ placeholder: t("stock.search"), onChange: setQ }}
      filters={
        <Chips<string>
          value={filter ?? "all"}
          onChange={(chosen) => router.setParams({ filter: chosen })}
          options={[
            { value: "all", label: t("common.all"), count: counts?.all },
            { value: "low", label: t("stock.low"), count: counts?.low },
            { value: "short", label: t("stock.short"), count: counts?.short },
            { value: "toBuy", label: t("stock.toBuy"), count: counts?.toBuy },
            { value: "archived", label: t("common.archived") },
          ]}
        />
      }
      groupOf={(item) => t(`stock.groups.${item.category}`)}
      renderItem={(item) => <StockRow item={item} />}
      empty={{ icon: "cube-outline", ...empty }}
      add={add}
    />
  );
}
