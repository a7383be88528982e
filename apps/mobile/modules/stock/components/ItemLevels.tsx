import type { StockItemDetail } from "@bqs/domain/stock";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Icon, keepNumberWhole, Notice, Pair, Row, Section, Touchable, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import type { ColorName } from "@/common/theme";
import { LevelTags, ShortTag } from "./LevelTags";
import { StockGauge } from "./StockGauge";

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactElement {
  return (
    <Col gap="hair" style={{ flexGrow: 1, maxWidth: "100%" }}>
      <Txt type="capitals" color="softInk">
        {label}
      </Txt>
      <Txt type="title" figure color={color}>
        {value}
      </Txt>
    </Col>
  );
}

export function ItemLevels({ item }: { item: StockItemDetail }): ReactElement {
  const { t } = useTranslation();
  const { number, price } = useFormats();
  const amount = (qty: number): { qty: string; unit: string } => ({ qty: number(qty), unit: item.unit });
  return (
    <>
      <Section>
        <Row wrap gap="lg">
          <Figure
            label={t("stock.onHand")}
            value={t("stock.amount", amount(item.qty))}
            color={item.low ? "danger" : "ink"}
          />
          <Figure label={t("stock.reserved")} value={number(item.reserved)} />
          <Figure
            label={t("stock.free")}
            value={number(item.free)}
            color={item.free < 0 ? "warning" : "ink"}
          />
        </Row>
        <StockGauge item={item} />
        <Pair>
          <Txt type="small" color="softInk">
            {t("stock.reorderAt", amount(item.reorderLevel))}
          </Txt>
          <LevelTags item={item} />
        </Pair>
        {item.toBuy > 0 && !item.archived && <Notice text={t("stock.buyAdvice", amount(item.toBuy))} />}
        <Txt type="small" color="softInk">
          {t("stock.fields.cost")} {price(item.cost)} · {t("stock.fields.price")} {price(item.price)}
        </Txt>
      </Section>
      {item.reservations.length > 0 && (
        <Section title={t("stock.heldBy")}>
          {item.reservations.map(({ projectId, title, remaining, short }) => (
            <Touchable
              key={projectId}
              onPress={() => router.push(`/projects/${projectId}`)}
              style={{ justifyContent: "center" }}
            >
              <Pair least={180}>
                <Txt numberOfLines={2}>{keepNumberWhole(title)}</Txt>
                <Row>
                  <ShortTag qty={short} />
                  <Txt type="strong" figure>
                    {number(remaining)}
                  </Txt>
                  <Icon name="chevron-forward" size={18} />
                </Row>
              </Pair>
            </Touchable>
          ))}
        </Section>
      )}
    </>
  );
}
