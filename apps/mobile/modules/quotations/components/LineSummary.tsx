import type { Line } from "@bqs/domain/quotations";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Pair, Row, Section, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { typedLineTotal, typedSize, type TypedLine } from "../services/typedLines";
import { OpeningSketch } from "./OpeningSketch";
import { TotalRows, type TaxedTotals } from "./TotalRows";

export function LineAmount({ line }: { line: TypedLine }): ReactElement {
  const { money } = useFormats();
  const total = typedLineTotal(line);
  return (
    <Txt type="strong" figure>
      {total === undefined ? "–" : money(total)}
    </Txt>
  );
}

export function LineSummary({ line }: { line: TypedLine }): ReactElement {
  const { t } = useTranslation();
  const { number, price } = useFormats();
  const { widthMm: width, heightMm: height } = typedSize(line);
  const sizeKey = width && height ? "size" : width ? "wide" : "high";
  const pricing = [
    `${number(line.qty ?? 0)} × ${price(line.unitPrice ?? 0)}`,
    line.discountPct && t("quotations.lines.off", { percent: number(line.discountPct) }),
  ];
  return (
    <Row gap="md" top>
      <OpeningSketch widthMm={width} heightMm={height} />
      <Col gap="hair" grow>
        <Txt type="strong">{line.description}</Txt>
        {width || height ? (
          <Txt type="small" color="softInk">
            {t(`quotations.lines.${sizeKey}`, { width: width ?? 0, height: height ?? 0 })}
          </Txt>
        ) : null}
        <Pair>
          <Txt type="small" color="softInk">
            {pricing.filter(Boolean).join(" · ")}
          </Txt>
          <LineAmount line={line} />
        </Pair>
      </Col>
    </Row>
  );
}

/** The lines and totals of a stored quotation or invoice, to read. */
export function PricedLines({ document }: { document: TaxedTotals & { lines: Line[] } }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t("quotations.lines.title")}>
        {document.lines.map((line) => (
          <LineSummary key={line.id} line={line} />
        ))}
      </Section>
      <Section>
        <TotalRows {...document} />
      </Section>
    </>
  );
}
