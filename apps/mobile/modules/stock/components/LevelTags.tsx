import type { StockItem } from "@bqs/domain/stock";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Tag } from "@/common/components";
import { formatNumber } from "@/common/services";
import { QueueMark } from "@/modules/outbox";

export function ShortTag({ qty }: { qty: number }): ReactNode {
  const { t } = useTranslation();
  return qty > 0 && <Tag tone="warning" label={t("stock.amountShort", { qty: formatNumber(qty) })} />;
}

export function LevelTags({ item }: { item: StockItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap style={{ maxWidth: "100%" }}>
      <QueueMark subject={item.id} />
      <ShortTag qty={-item.free} />
      {item.low && <Tag tone="danger" label={t("stock.low")} />}
      {item.archived && <Tag label={t("common.archived")} />}
    </Row>
  );
}
