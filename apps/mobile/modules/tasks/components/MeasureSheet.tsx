import { openingName, sizeOnSite, type Opening, type TaskDetail } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, Sheet, Txt } from "@/common/components";
import { FormProblem, NumberField, useSchemaForm } from "@/common/forms";
import { formatNumber } from "@/common/services";
import { useReport } from "../hooks/useReport";

interface Props {
  task: TaskDetail;
  line: Opening;
  onNext(line: Opening): void;
  onClose(): void;
}

export function MeasureSheet({ task, line, onNext, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const report = useReport(task);
  const known = line.measured ?? line;
  const { control, submit, formState } = useSchemaForm(sizeOnSite, {
    widthMm: known.widthMm ?? undefined,
    heightMm: known.heightMm ?? undefined,
  });
  const saveThen = (goOn: () => void): (() => Promise<void>) =>
    submit((size) => report({ measured: [{ ...size, lineId: line.id }] }).then(goOn));
  const next = task.lines
    .slice(task.lines.findIndex(({ id }) => id === line.id) + 1)
    // Among lines with sizes, one without is labour or material.
    .filter(({ widthMm }) => widthMm !== null || line.widthMm === null)
    .find(({ measured }) => !measured || measured.outdated);
  return (
    <Sheet
      title={t("tasks.measureTitle")}
      onClose={onClose}
      footer={
        <Row>
          <ActionButton
            grow
            kind={next ? "soft" : "solid"}
            label={t("tasks.saveSize")}
            disabled={formState.isSubmitting}
            onPress={saveThen(onClose)}
          />
          {next && (
            <ActionButton
              grow
              label={t("tasks.saveAndNext")}
              disabled={formState.isSubmitting}
              onPress={saveThen(() => onNext(next))}
            />
          )}
        </Row>
      }
    >
      <Txt color="softInk" numberOfLines={3}>
        {openingName(line, task.lines)}
      </Txt>
      <Row top gap="md">
        <NumberField grow control={control} name="widthMm" inputMode="numeric" label={t("tasks.width")} />
        <NumberField grow control={control} name="heightMm" inputMode="numeric" label={t("tasks.height")} />
      </Row>
      {line.qty > 1 && Number.isInteger(line.qty) && (
        <Txt type="small" color="softInk">
          {t("tasks.oneSizeForAll", { qty: formatNumber(line.qty) })}
        </Txt>
      )}
      <FormProblem control={control} />
    </Sheet>
  );
}
