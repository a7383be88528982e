import { differsFromQuote, type Opening } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Icon, Pair, Row, Touchable, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { radius, space, themedStyles } from "@/common/theme";
import { OpeningSketch } from "@/modules/quotations";

interface Props {
  lines: readonly Opening[];
  onMeasure?(line: Opening): void;
}

/** Each opening with its measured size first, and the quoted one beside it. */
export function OpeningList({ lines, onMeasure }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();
  return (
    <Col gap="lg">
      {lines.map((line) => {
        const { widthMm, heightMm } = line.measured ?? line;
        const isQuoted = line.widthMm !== null || line.heightMm !== null;
        const quoted = t("tasks.size", { widthMm: line.widthMm ?? "?", heightMm: line.heightMm ?? "?" });
        return (
          <Pair key={line.id} least={200}>
            <Row gap="md">
              <OpeningSketch widthMm={widthMm} heightMm={heightMm} size={48} />
              <Col gap="hair" grow>
                <Txt type="label">{`${formats.number(line.qty)} × ${line.description}`}</Txt>
                {(line.measured || isQuoted) && (
                  <Txt type="strong">{line.measured ? t("tasks.size", line.measured) : quoted}</Txt>
                )}
                {line.measured && (
                  <Txt type="small" color={line.measured.outdated ? "danger" : "success"}>
                    {t(line.measured.outdated ? "tasks.measureAgain" : "tasks.measuredOnSite")}
                  </Txt>
                )}
                {differsFromQuote(line) && (
                  <Txt type="small" color="warning">
                    {t("tasks.quotedAs", { size: quoted })}
                  </Txt>
                )}
              </Col>
            </Row>
            {onMeasure && (
              <Touchable
                label={t(line.measured ? "tasks.changeSizeOf" : "tasks.measure", { name: line.description })}
                style={styles.measure}
                onPress={() => onMeasure(line)}
              >
                <Icon name={line.measured ? "create-outline" : "resize"} color="brand" size={20} />
                <Txt type="caption" color="brand">
                  {t(line.measured ? "tasks.changeSize" : "tasks.measureShort")}
                </Txt>
              </Touchable>
            )}
          </Pair>
        );
      })}
    </Col>
  );
}

const useStyles = themedStyles((colors) => ({
  measure: {
    alignItems: "center",
    minWidth: 68,
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.brandSoft,
  },
}));
