import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, IconDisc, Notice, Page, Pair, Row, Txt } from "@/common/components";
import { formatNumber } from "@/common/services";
import { Introduction } from "../components/Introduction";
import { Preview } from "../components/Preview";
import { Progress } from "../components/Progress";
import { useImport, type Import } from "../hooks/useImport";

function MainAction({ file, options, preview, progress, error, pick, change, save }: Import): ReactElement {
  const { t } = useTranslation();
  if (progress) return <Progress {...progress} />;
  if (!file)
    return <ActionButton icon="document-attach-outline" label={t("stockImport.choose")} onPress={pick} />;
  if (error || !preview) {
    return <ActionButton label={t("common.retry")} onPress={options.dryRun ? () => change({}) : save} />;
  }
  const count = preview.created + preview.updated;
  const label =
    count > 0
      ? t("stockImport.confirm", { count, amount: formatNumber(count) })
      : t("stockImport.nothingToDo");
  const isBlocked = preview.problemCount > 0;
  return (
    <ActionButton
      label={isBlocked ? t("stockImport.blocked") : label}
      disabled={isBlocked || count === 0}
      onPress={save}
    />
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useImport();
  const { file, preview, progress, error } = list;
  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <MainAction {...list} />
    </>
  );
  return (
    <Page title={t("stockImport.title")} footer={footer}>
      {file ? (
        <Card>
          <Pair least={160}>
            <Row gap="md">
              <IconDisc icon="document-text-outline" />
              <Txt type="strong" numberOfLines={2} style={{ flex: 1 }}>
                {file.name}
              </Txt>
            </Row>
            <ActionButton
              kind="plain"
              label={t("stockImport.chooseOther")}
              disabled={progress?.isSaving}
              onPress={list.pick}
            />
          </Pair>
        </Card>
      ) : (
        <Introduction />
      )}
      {preview && !progress?.isSaving && (
        <Preview preview={preview} options={list.options} onChange={list.change} />
      )}
    </Page>
  );
}
