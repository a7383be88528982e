import type { ProjectDetail } from "@bqs/domain/projects";
import { plannedTask, type Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, Row, Sheet } from "@/common/components";
import { DateField, FormProblem, PickerBox, TextField, useSchemaForm } from "@/common/forms";
import { useFormats, useServerData, useWrite } from "@/common/services";
import { taskService } from "../hooks/useTasks";
import { CoveredLinesField } from "./CoveredLinesField";
import { PersonPicker } from "./PersonPicker";

interface Props {
  projectId: string;
  /** Without it, the sheet adds a task. */
  task?: Task;
  onClose(): void;
}

export function TaskSheet({ projectId, task, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useFormats();
  const lines = useServerData<ProjectDetail>(`/projects/${projectId}`).data?.lines;
  const { control, submit, formState } = useSchemaForm(plannedTask, {
    title: task?.title ?? "",
    assigneeId: task?.assigneeId ?? "",
    dueDate: task?.dueDate ?? today(),
    lineIds: task?.lineIds ?? null,
  });
  const assignee = useController({ control, name: "assigneeId" });
  const dueDate = useWatch({ control, name: "dueDate" });
  const [assigneeName, setAssigneeName] = useState(task?.assigneeName);
  const [picking, setPicking] = useState(false);

  const save = submit((values) =>
    (task ? taskService.change(task.id, values) : taskService.add({ ...values, projectId })).then(onClose),
  );
  const archive = useWrite(({ id, archived }: Task) => taskService.change(id, { archived: !archived }), {
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t(task ? "tasks.edit" : "tasks.add")}
      onClose={onClose}
      footer={
        <Row>
          {task && (
            <ActionButton
              kind="soft"
              tone="neutral"
              label={t(task.archived ? "common.restore" : "common.archive")}
              busy={archive.isPending}
              onPress={() => archive.mutate(task)}
            />
          )}
          <ActionButton grow label={t("common.save")} busy={formState.isSubmitting} onPress={save} />
        </Row>
      }
    >
      <TextField control={control} name="title" label={t("tasks.fields.title")} />
      <DateField control={control} name="dueDate" label={t("tasks.fields.dueDate")} />
      <PickerBox
        label={t("tasks.fields.assignee")}
        value={assigneeName}
        placeholder={t("tasks.choosePerson")}
        error={assignee.fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <CoveredLinesField control={control} lines={lines} />
      <FormProblem control={control} />
      {picking && (
        <PersonPicker
          day={dueDate}
          value={assignee.field.value}
          onPick={({ id, name }) => {
            assignee.field.onChange(id);
            setAssigneeName(name);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
