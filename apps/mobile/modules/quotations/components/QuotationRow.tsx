import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Row, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { STANDING_TONES, standingOf, StatusTags } from "./StatusTags";

export function QuotationRow({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { id, number, clientName, lines, total } = quotation;
  return (
    <Card edge={STANDING_TONES[standingOf(quotation)]} onPress={() => router.push(`/quotations/${id}`)}>
      <Row between>
        <Txt type="strong" numberOfLines={1}>
          {clientName}
        </Txt>
        <Txt type="strong" figure>
          {money(total)}
        </Txt>
      </Row>
      <Row between>
        <Txt type="small" color="softInk" numberOfLines={1}>
          {number ?? PENDING_NUMBER} · {t("quotations.lines.count", { count: lines.length })}
        </Txt>
        <StatusTags quotation={quotation} />
      </Row>
      {quotation.status === "sent" && quotation.changedSinceShared && (
        <Txt type="caption" color="warning">
          {t("quotations.changedSinceShared")}
        </Txt>
      )}
    </Card>
  );
}
