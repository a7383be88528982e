import { isLocked, type Quotation, type QuotationStatus } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Tag } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

type Standing = QuotationStatus | "withdrawn";

export const standingOf = ({ status, withdrawnAt }: Quotation): Standing =>
  withdrawnAt ? "withdrawn" : status;

export const STANDING_TONES: Record<Standing, Tone> = {
  draft: "neutral",
  sent: "blue",
  confirmed: "success",
  rejected: "danger",
  withdrawn: "warning",
};

export function StatusTags({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormats();
  const standing = standingOf(quotation);
  const isExpired = !isLocked(quotation.status) && quotation.validUntil < today();
  return (
    <Row gap="xs" wrap style={{ maxWidth: "100%" }}>
      {quotation.archived && <Tag label={t("common.archived")} />}
      {isExpired && <Tag tone="warning" label={t("quotations.expired")} />}
      {standing === "confirmed" && !quotation.projectId && (
        <Tag tone="violet" label={t("quotations.toPlan")} />
      )}
      <Tag tone={STANDING_TONES[standing]} label={t(`quotations.statuses.${standing}`)} />
    </Row>
  );
}
