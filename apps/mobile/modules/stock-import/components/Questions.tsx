import { readWithMark, type DecimalMark } from "@bqs/domain/common";
import { isCodePage, type ImportOptions, type ImportResult } from "@bqs/domain/stock-import";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Section, Tick } from "@/common/components";
import { FieldFrame } from "@/common/forms";
import { formatNumber } from "@/common/services";

export interface PreviewProps {
  preview: ImportResult;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

const MARKS: DecimalMark[] = [".", ","];
const ENCODINGS = [
  "windows-1252",
  "windows-1250",
  "windows-1251",
  "windows-1253",
  "windows-1254",
  "windows-1257",
  "macintosh",
  "utf-8",
] as const;

/** Only what this file leaves open. */
export function Questions({ preview, options, onChange }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { otherQuantities, problems, layout } = preview;
  const { sheets, unclearNumber, encoding } = layout;
  const isAsked = (option: string): boolean => problems.some(({ settledBy }) => settledBy === option);
  const questions = [
    sheets.length > 1 && (
      <FieldFrame key="sheet" label={t("stockImport.sheet")}>
        <Chips
          wrap
          value={options.sheet ?? (isAsked("sheet") ? undefined : layout.sheet)}
          options={sheets.map((name) => ({ value: name, label: name }))}
          onChange={(sheet) =>
            onChange({ sheet: sheet ?? undefined, mapping: undefined, headingRow: undefined })
          }
        />
      </FieldFrame>
    ),
    unclearNumber !== null && (
      <FieldFrame key="mark" label={t("stockImport.decimalQuestion", { text: unclearNumber })}>
        {MARKS.map((mark) => (
          <Tick
            key={mark}
            role="radio"
            label={t(mark === "." ? "stockImport.withPoint" : "stockImport.withComma", {
              value: readWithMark(unclearNumber, mark),
            })}
            checked={options.decimalMark === mark}
            onPress={() => onChange({ decimalMark: mark })}
          />
        ))}
      </FieldFrame>
    ),
    (options.mergeRepeats || isAsked("mergeRepeats")) && (
      <Tick
        key="repeats"
        label={t("stockImport.mergeRepeats")}
        hint={t("stockImport.mergeRepeatsHint")}
        checked={Boolean(options.mergeRepeats)}
        onPress={() => onChange({ mergeRepeats: !options.mergeRepeats })}
      />
    ),
    otherQuantities > 0 && (
      <Tick
        key="quantities"
        label={t("stockImport.setQuantities")}
        hint={t("stockImport.setQuantitiesHint", {
          count: otherQuantities,
          amount: formatNumber(otherQuantities),
        })}
        checked={Boolean(options.setQuantities)}
        onPress={() => onChange({ setQuantities: !options.setQuantities })}
      />
    ),
    (options.encoding !== undefined || isCodePage(encoding) || isAsked("encoding")) && (
      <FieldFrame key="encoding" label={t("stockImport.encoding")} hint={t("stockImport.encodingHint")}>
        <Chips<string | undefined>
          wrap
          value={options.encoding}
          options={[
            { value: undefined, label: t("stockImport.encodings.guessed") },
            ...ENCODINGS.map((value) => ({ value, label: t(`stockImport.encodings.${value}`) })),
          ]}
          onChange={(chosen) => onChange({ encoding: chosen, mapping: undefined })}
        />
      </FieldFrame>
    ),
  ].filter(Boolean);
  return questions.length > 0 && <Section title={t("stockImport.options")}>{questions}</Section>;
}
