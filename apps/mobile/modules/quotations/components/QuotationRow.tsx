import { PENDING_NUMBER, type Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsCopy } from "./DraftParts";
import { QuotationCard } from "./QuotationCard";
import { STANDING_TONES, standingOf, StatusTags } from "./StatusTags";

export function QuotationRow({
  quotation,
  onPress = () => router.push(`/quotations/${quotation.id}`),
}: {
  quotation: Quotation;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, number, clientName, lines, total, status, changedSinceShared } = quotation;
  const isCopy = useIsCopy(id) && status === "draft";
  return (
    <QuotationCard
      edge={STANDING_TONES[standingOf(quotation)]}
      clientName={clientName}
      number={number ?? PENDING_NUMBER}
      lineCount={lines.length}
      total={total}
      tags={<StatusTags quotation={quotation} />}
      remark={
        isCopy
          ? t("quotations.drafts.copy")
          : status === "sent" && changedSinceShared && t("quotations.changedSinceShared")
      }
      onPress={onPress}
    />
  );
}
