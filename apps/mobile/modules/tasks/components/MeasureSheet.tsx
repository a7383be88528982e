import { sizeOnSite, type Opening } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, Sheet, Txt } from "@/common/components";
import { FormProblem, NumberField, useSchemaForm } from "@/common/forms";
import { useReport } from "../hooks/useReport";

interface Props {
  taskId: string;
  line: Opening;
  onClose(): void;
}

export function MeasureSheet({ taskId, line, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const report = useReport(taskId);
  const known = line.measured ?? line;
  const { control, submit, formState } = useSchemaForm(sizeOnSite, {
    widthMm: known.widthMm ?? undefined,
    heightMm: known.heightMm ?? undefined,
  });
  const save = submit((size) => report({ measured: [{ ...size, lineId: line.id }] }).then(onClose));
  return (
    <Sheet
      title={t("tasks.measureTitle")}
      onClose={onClose}
      footer={<ActionButton label={t("tasks.saveSize")} busy={formState.isSubmitting} onPress={save} />}
    >
      <Txt color="softInk" numberOfLines={3}>
        {line.description}
      </Txt>
      <Row top gap="md">
        <NumberField grow control={control} name="widthMm" inputMode="numeric" label={t("tasks.width")} />
        <NumberField grow control={control} name="heightMm" inputMode="numeric" label={t("tasks.height")} />
      </Row>
      <FormProblem control={control} />
    </Sheet>
  );
}
