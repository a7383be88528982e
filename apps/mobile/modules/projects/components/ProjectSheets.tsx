import { projectFields, shiftInput, type Project } from "@bqs/domain/projects";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Chips, Sheet } from "@/common/components";
import { FormProblem, NumberField, useSchemaForm } from "@/common/forms";
import { projectService } from "../hooks/useProjects";
import { SiteFields } from "./SiteFields";

interface Props {
  project: Project;
  onClose(): void;
}

export function DetailsSheet({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, siteAddress, instructions } = project;
  const { control, submit, formState } = useSchemaForm(projectFields, { title, siteAddress, instructions });
  const save = submit((values) => projectService.change(id, values).then(onClose));
  return (
    <Sheet
      title={t("projects.edit")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <SiteFields control={control} />
      <FormProblem control={control} />
    </Sheet>
  );
}

export function ShiftSheet({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(shiftInput, { days: 7 });
  // A phone's number pad has no minus sign.
  const [sign, setSign] = useState(1);
  const directions = [
    { value: 1, label: t("projects.shift.later") },
    { value: -1, label: t("projects.shift.earlier") },
  ];
  const save = submit(({ days }) => projectService.shift(project.id, sign * days).then(onClose));
  return (
    <Sheet
      title={t("projects.shift.title")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <Chips wrap options={directions} value={sign} onChange={setSign} />
      <NumberField
        control={control}
        name="days"
        inputMode="numeric"
        label={t("projects.shift.days")}
        hint={t("projects.shift.hint")}
      />
      <FormProblem control={control} />
    </Sheet>
  );
}
