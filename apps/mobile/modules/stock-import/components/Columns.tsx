import { IMPORT_FIELDS, type ImportField } from "@bqs/domain/stock-import";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Icon, Row, Section, Sheet, Tick, Touchable, Txt } from "@/common/components";
import { size } from "@/common/theme";
import type { PreviewProps } from "./Questions";

export function Columns({ preview: { layout }, options, onChange }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<ImportField>();
  const { columns, mapping, headingRow, firstRow } = layout;
  const unused = columns
    .map(({ heading }) => heading)
    .filter((heading) => !Object.values(mapping).includes(heading));

  function choose(field: ImportField, heading: string | null): void {
    const others = Object.entries(options.mapping ?? {}).filter(([, taken]) => !heading || taken !== heading);
    // With the heading row fixed, choosing a column never moves it.
    onChange({ headingRow, mapping: { ...Object.fromEntries(others), [field]: heading } });
    setChoosing(undefined);
  }

  return (
    <Section title={t("stockImport.columns")}>
      <Col gap="hair">
        {IMPORT_FIELDS.map((field) => {
          const heading = mapping[field];
          const isMissing = !heading && field === "name";
          const label = t(`stock.fields.${field}`);
          const value = heading ?? t(isMissing ? "stockImport.chooseColumn" : "stockImport.noColumn");
          return (
            <Touchable key={field} label={`${label}: ${value}`} onPress={() => setChoosing(field)}>
              <Row style={{ minHeight: size.target }}>
                <Txt figure>{label}</Txt>
                <Txt
                  type={heading || isMissing ? "strong" : "small"}
                  color={heading ? "brand" : isMissing ? "danger" : "softInk"}
                  numberOfLines={1}
                  style={{ flex: 1, textAlign: "right" }}
                >
                  {value}
                </Txt>
                <Icon name="chevron-down" size={18} />
              </Row>
            </Touchable>
          );
        })}
      </Col>
      {unused.length > 0 && (
        <Txt type="small" color="softInk" numberOfLines={4}>
          {t("stockImport.unused", { headings: unused.join(", ") })}
        </Txt>
      )}
      <Tick
        label={t("stockImport.hasHeadings", { row: firstRow })}
        checked={headingRow > 0}
        onPress={() => onChange({ headingRow: headingRow > 0 ? 0 : firstRow, mapping: undefined })}
      />
      {choosing && (
        <Sheet
          title={t("stockImport.columnFor", { field: t(`stock.fields.${choosing}`) })}
          onClose={() => setChoosing(undefined)}
        >
          {columns.map(({ heading, example }) => (
            <Tick
              key={heading}
              role="radio"
              label={heading}
              hint={example}
              checked={mapping[choosing] === heading}
              onPress={() => choose(choosing, heading)}
            />
          ))}
          {choosing !== "name" && (
            <Tick
              role="radio"
              label={t("stockImport.noColumn")}
              checked={!mapping[choosing]}
              onPress={() => choose(choosing, null)}
            />
          )}
        </Sheet>
      )}
    </Section>
  );
}
