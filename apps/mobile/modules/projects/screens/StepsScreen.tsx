import { settingsInput } from "@bqs/domain/settings";
import type { ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, Col, goBack, IconButton, Page, Row, showToast, Txt } from "@/common/components";
import { FormProblem, NumberField, TextField, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { useBusiness } from "@/common/services";
import { projectService } from "../hooks/useProjects";

const stepsForm = settingsInput.pick({ steps: true });

export function StepsScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, formState } = useSchemaForm(stepsForm, { steps: useBusiness().steps });
  const { fields, append, remove } = useFieldArray({ control, name: "steps" });
  const release = useLeaveGuard(formState.isDirty);
  const save = submit(async ({ steps }) => {
    await projectService.saveSteps([...steps].sort((a, b) => a.dueInDays - b.dueInDays));
    showToast(t("projects.plan.stepsSaved"));
    release();
    goBack("/settings");
  });
  return (
    <Page
      title={t("projects.steps.title")}
      footer={<ActionButton label={t("common.save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <Txt color="softInk">{t("projects.steps.hint")}</Txt>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row wrap style={{ alignItems: "flex-end" }}>
            <Col grow style={{ minWidth: 112 }}>
              <TextField
                control={control}
                name={`steps.${index}.title`}
                label={t("projects.steps.step", { number: index + 1 })}
              />
            </Col>
            <Col style={{ width: 72 }}>
              <NumberField
                control={control}
                name={`steps.${index}.dueInDays`}
                inputMode="numeric"
                label={t("projects.steps.dueIn")}
              />
            </Col>
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t("projects.steps.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
        </Card>
      ))}
      <ActionButton
        kind="soft"
        icon="add"
        label={t("projects.steps.add")}
        onPress={() => append({ title: "", dueInDays: (fields.at(-1)?.dueInDays ?? 0) + 1 })}
      />
      <FormProblem control={control} />
    </Page>
  );
}
