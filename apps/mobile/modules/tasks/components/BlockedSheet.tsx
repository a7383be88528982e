import { blockedReason, type Task } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Sheet } from "@/common/components";
import { FormProblem, TextField, useSchemaForm } from "@/common/forms";
import { useReport } from "../hooks/useReport";

export function BlockedSheet({ task, onClose }: { task: Task; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const report = useReport(task);
  const { control, submit, formState } = useSchemaForm(blockedReason, { note: "" });
  const save = submit(({ note }) => report({ blocked: true, note }).then(onClose));
  return (
    <Sheet
      title={t("tasks.imBlocked")}
      onClose={onClose}
      footer={
        <ActionButton
          tone="danger"
          label={t("tasks.tellOwner")}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <TextField
        multiline
        autoFocus
        control={control}
        name="note"
        label={t("tasks.blockedWhy")}
        hint={t("tasks.blockedHint")}
      />
      <FormProblem control={control} />
    </Sheet>
  );
}
