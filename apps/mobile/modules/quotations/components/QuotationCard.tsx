import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

interface Props {
  edge: Tone;
  clientName: string;
  number: string;
  lineCount: number;
  total: number;
  tags: ReactNode;
  remark?: string | false;
  onPress(): void;
}

export function QuotationCard({
  clientName,
  number,
  lineCount,
  total,
  tags,
  remark,
  ...card
}: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  return (
    <Card {...card}>
      <Pair>
        <Txt type="strong" numberOfLines={2}>
          {clientName}
        </Txt>
        <Txt type="strong" figure>
          {money(total)}
        </Txt>
      </Pair>
      <Pair>
        <Txt type="small" color="softInk">
          {number} · {t("quotations.lines.count", { count: lineCount })}
        </Txt>
        {tags}
      </Pair>
      {remark ? (
        <Txt type="caption" color={card.edge === "danger" ? "danger" : "warning"}>
          {remark}
        </Txt>
      ) : null}
    </Card>
  );
}
