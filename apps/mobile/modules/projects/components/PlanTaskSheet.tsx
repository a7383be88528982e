import { LIMITS } from "@bqs/domain/common";
import type { DraftTask, Plan } from "@bqs/domain/projects";
import { openingName, plannedTask } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, Sheet } from "@/common/components";
import { DateField, TextField, useSchemaForm } from "@/common/forms";
import { CoveredLinesField } from "@/modules/tasks";

interface Props {
  task: DraftTask;
  isNew: boolean;
  lines: Plan["lines"];
  /** What takes the task's place: itself changed, one task for each line, or nothing. */
  onReplace(tasks: DraftTask[]): void;
  onClose(): void;
}

export function PlanTaskSheet({ task, isNew, lines, onReplace, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(plannedTask, task);
  const save = handleSubmit((values) => onReplace([{ ...task, ...values }]));
  const split = handleSubmit((values) =>
    onReplace(
      lines
        .filter(({ id }) => !values.lineIds?.length || values.lineIds.includes(id))
        .map((line) => ({
          ...task,
          ...values,
          title: `${values.title}: ${openingName(line, lines)}`.slice(0, LIMITS.name),
          lineIds: [line.id],
        })),
    ),
  );
  return (
    <Sheet
      title={t(isNew ? "projects.addTask" : "projects.plan.editTask")}
      onClose={onClose}
      footer={
        <Row>
          {!isNew && (
            <ActionButton
              kind="soft"
              tone="danger"
              label={t("projects.plan.remove")}
              onPress={() => onReplace([])}
            />
          )}
          <ActionButton grow label={t("projects.plan.done")} onPress={save} />
        </Row>
      }
    >
      <TextField control={control} name="title" label={t("projects.plan.taskTitle")} autoFocus={isNew} />
      <DateField control={control} name="dueDate" label={t("projects.plan.dueDate")} />
      {lines.length > 1 && (
        <ActionButton
          kind="plain"
          icon="git-branch-outline"
          label={t("projects.plan.perLine")}
          onPress={split}
        />
      )}
      <CoveredLinesField control={control} lines={lines} />
    </Sheet>
  );
}
