import { LIMITS } from "@bqs/domain/common";
import type { StockItem, StockItemPage } from "@bqs/domain/stock";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, Col, IconButton, ListPage, Pair, Row, Txt } from "@/common/components";
import { shareText } from "@/common/platform/shareText";
import { api, formatNumber, useServerList, useWrite } from "@/common/services";
import { DeliverySheet } from "../components/DeliverySheet";
import { LevelTags } from "../components/LevelTags";

const TO_BUY = { toBuy: true, limit: LIMITS.pageSize };

/** The screen may hold only the first pages, and a shared list must be whole. */
async function fetchWholeList(cursor?: string): Promise<StockItem[]> {
  const { items, nextCursor } = await api.get<StockItemPage>("/stock-items", { ...TO_BUY, cursor });
  return nextCursor ? [...items, ...(await fetchWholeList(nextCursor))] : items;
}

export function ToBuyScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<StockItem>("/stock-items", TO_BUY);
  const [receiving, setReceiving] = useState(false);
  const share = useWrite(async () => {
    const lines = (await fetchWholeList()).map(({ name, sku, toBuy, unit }) =>
      t("stock.buying.line", { name: sku ? `${name} (${sku})` : name, qty: formatNumber(toBuy), unit }),
    );
    await shareText([t("stock.toBuy"), ...lines].join("\n"));
  });
  const hasItems = list.items.length > 0;
  return (
    <>
      <ListPage
        title={t("stock.buying.open")}
        subtitle={t("stock.buying.intro")}
        actions={
          hasItems && (
            <IconButton icon="share-outline" label={t("stock.buying.share")} onPress={() => share.mutate()} />
          )
        }
        list={list}
        groupOf={(item) => t(`stock.groups.${item.category}`)}
        renderItem={(item) => <BuyRow item={item} />}
        empty={{
          icon: "cart-outline",
          title: t("stock.noneFiltered.toBuy"),
          hint: t("stock.buying.emptyHint"),
        }}
        footer={
          hasItems && <ActionButton label={t("stock.buying.receive")} onPress={() => setReceiving(true)} />
        }
      />
      {receiving && <DeliverySheet items={list.items} onClose={() => setReceiving(false)} />}
    </>
  );
}

function BuyRow({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const { id, name, unit } = item;
  return (
    <Card onPress={() => router.push(`/stock/${id}`)}>
      <Pair least={140}>
        <Col gap="hair">
          <Txt type="strong">{name}</Txt>
          <Row gap="xs" wrap>
            <Txt type="small" color="softInk">
              {t("stock.buying.why", {
                free: formatNumber(item.free),
                level: formatNumber(item.reorderLevel),
              })}
            </Txt>
            <LevelTags item={item} />
          </Row>
        </Col>
        <Txt type="subheading" color="brand" figure>
          {t("stock.amount", { qty: formatNumber(item.toBuy), unit })}
        </Txt>
      </Pair>
    </Card>
  );
}
