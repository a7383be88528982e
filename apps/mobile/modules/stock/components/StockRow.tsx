import type { StockItem } from "@bqs/domain/stock";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Txt } from "@/common/components";
import { formatNumber } from "@/common/services";
import { LevelTags } from "./LevelTags";
import { StockGauge, toneOf } from "./StockGauge";

/** Opens the item. */
export function StockRow({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  const levels = { reserved: formatNumber(item.reserved), free: formatNumber(item.free) };
  return (
    <Card dense edge={toneOf(item)} onPress={() => router.push(`/stock/${item.id}`)}>
      <Pair>
        <Txt type="strong" numberOfLines={2}>
          {item.name}
        </Txt>
        <Txt type="strong" figure color={item.low ? "danger" : "ink"}>
          {t("stock.amount", { qty: formatNumber(item.qty), unit: item.unit })}
        </Txt>
      </Pair>
      <StockGauge item={item} />
      <Pair>
        <Txt type="small" color="softInk">
          {t("stock.reservedAndFree", levels)}
        </Txt>
        <LevelTags item={item} />
      </Pair>
    </Card>
  );
}
