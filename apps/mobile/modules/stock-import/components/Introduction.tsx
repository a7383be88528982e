import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, FactRow, Section, Txt } from "@/common/components";
import { shareCsv } from "@/common/platform/shareFile";
import { api, useFormats, useWrite } from "@/common/services";

export function Introduction(): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormats();
  const exporting = useWrite(async () => {
    const text = await api.get<string>("/stock-items/export");
    // Decoding the answer may have dropped the byte-order mark, which Excel needs.
    await shareCsv(text.replace(/^\ufeff?/, "\ufeff"), `stock-${today()}.csv`);
  });
  return (
    <>
      <Section title={t("stockImport.introTitle")}>
        <Txt color="softInk">{t("stockImport.intro")}</Txt>
        <FactRow
          icon="grid-outline"
          label={t("stockImport.facts.columns")}
          value={t("stockImport.facts.columnsText")}
        />
        <FactRow
          icon="git-compare-outline"
          label={t("stockImport.facts.matching")}
          value={t("stockImport.facts.matchingText")}
        />
      </Section>
      <Section title={t("stockImport.exportTitle")}>
        <Txt color="softInk">{t("stockImport.exportText")}</Txt>
        <ActionButton
          kind="soft"
          icon="download-outline"
          label={t("stockImport.export")}
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </Section>
    </>
  );
}
