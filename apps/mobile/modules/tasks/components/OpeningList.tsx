import { differsFromQuote, type Opening } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, IconButton, Row, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { OpeningSketch } from "@/modules/quotations";

interface Props {
  lines: readonly Opening[];
  onMeasure?(line: Opening): void;
}

/** Each opening with its measured size first, and the quoted one beside it. */
export function OpeningList({ lines, onMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Col gap="lg">
      {lines.map((line) => {
        const { widthMm, heightMm } = line.measured ?? line;
        const isQuoted = line.widthMm !== null || line.heightMm !== null;
        const quoted = t("tasks.size", { widthMm: line.widthMm ?? "?", heightMm: line.heightMm ?? "?" });
        return (
          <Row key={line.id} gap="md">
            <OpeningSketch widthMm={widthMm} heightMm={heightMm} size={56} />
            <Col gap="hair" grow>
              <Txt type="label">{`${formats.number(line.qty)} × ${line.description}`}</Txt>
              {(line.measured || isQuoted) && (
                <Txt type="strong">{line.measured ? t("tasks.size", line.measured) : quoted}</Txt>
              )}
              {line.measured && (
                <Txt type="small" color="success">
                  {t("tasks.measuredOnSite")}
                </Txt>
              )}
              {differsFromQuote(line) && (
                <Txt type="small" color="warning">
                  {t("tasks.quotedAs", { size: quoted })}
                </Txt>
              )}
            </Col>
            {onMeasure && (
              <IconButton
                icon="create-outline"
                color="brand"
                label={t("tasks.measure", { name: line.description })}
                onPress={() => onMeasure(line)}
              />
            )}
          </Row>
        );
      })}
    </Col>
  );
}
