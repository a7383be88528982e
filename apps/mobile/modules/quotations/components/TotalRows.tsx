import type { Totals } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Pair, Txt } from "@/common/components";
import { useFormats } from "@/common/services";

export type TaxedTotals = Totals & { taxPct: number };

export function TotalRows({ subtotal, taxPct, taxTotal, total }: TaxedTotals): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const row = (label: string, amount: number, type: "small" | "subheading"): ReactElement => (
    <Pair least={80}>
      <Txt type={type} color={type === "small" ? "softInk" : "ink"}>
        {label}
      </Txt>
      <Txt type={type} figure>
        {money(amount)}
      </Txt>
    </Pair>
  );
  return (
    <Col gap="hair">
      {row(t("quotations.subtotal"), subtotal, "small")}
      {row(t("quotations.tax", { percent: number(taxPct) }), taxTotal, "small")}
      {row(t("quotations.total"), total, "subheading")}
    </Col>
  );
}
