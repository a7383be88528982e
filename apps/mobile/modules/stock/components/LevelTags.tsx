import type { StockItem } from "@bqs/domain/stock";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/common/components";
import { formatNumber } from "@/common/services";

export function ShortTag({ qty }: { qty: number }): ReactNode {
  const { t } = useTranslation();
  return qty > 0 && <Tag tone="warning" label={t("stock.amountShort", { qty: formatNumber(qty) })} />;
}

export function LevelTags({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ShortTag qty={-item.free} />
      {item.low && <Tag tone="danger" label={t("stock.low")} />}
      {item.archived && <Tag label={t("common.archived")} />}
    </>
  );
}
