import type { ProjectFields } from "@bqs/domain/projects";
import type { ReactElement } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "@/common/forms";

export function SiteFields<Values extends ProjectFields, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation();
  const bound = (name: keyof ProjectFields) => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`projects.fields.${name}`),
  });
  return (
    <>
      <TextField {...bound("title")} />
      <TextField {...bound("siteAddress")} multiline />
      <TextField {...bound("instructions")} hint={t("projects.fields.instructionsHint")} multiline />
    </>
  );
}
