import { field, type Day } from "@bqs/domain/common";
import { followStart, planDraft, workingDaysUntil, type DraftTask, type Plan } from "@bqs/domain/projects";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, Notice, Page, Section, showToast, Txt } from "@/common/components";
import { DateInput, FieldFrame, FormProblem, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { useBusiness, useWrite } from "@/common/services";
import { projectService } from "../hooks/useProjects";
import { PlanTasks } from "./PlanTasks";
import { Shortages } from "./Shortages";
import { SiteFields } from "./SiteFields";

export function PlanForm({ quotationId, plan }: { quotationId: string; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { daysOff } = useBusiness();
  const { title, siteAddress, replaces } = plan;
  const { control, submit, formState } = useSchemaForm(planDraft, {
    title,
    siteAddress,
    instructions: "",
    tasks: plan.tasks,
  });
  const { field: tasksField, fieldState } = useController({ control, name: "tasks" });
  const tasks: DraftTask[] = tasksField.value;
  const [start, setStart] = useState(plan.startDate);
  const [typedStart, setTypedStart] = useState(start);
  const release = useLeaveGuard(formState.isDirty);

  function moveStart(day: Day): void {
    setTypedStart(day);
    // A date that is being typed passes through values that are no day.
    if (!field.day("Start date").safeParse(day).success) return;
    tasksField.onChange(
      tasks.map((task) => ({ ...task, dueDate: followStart(task.dueDate, start, day, daysOff) })),
    );
    setStart(day);
  }
  function openProject({ id }: { id: string }): void {
    release();
    router.replace(`/projects/${id}`);
  }
  const assign = submit(async (values) => {
    openProject(await projectService.create({ ...values, quotationId }));
    showToast(t("projects.plan.created"));
  });
  const replace = useWrite((id: string) => projectService.change(id, { quotationId }), {
    done: t("projects.plan.replaced"),
    onSuccess: openProject,
  });
  const saveSteps = useWrite(
    () =>
      projectService.saveSteps(
        tasks.map((task) => ({
          title: task.title,
          dueInDays: workingDaysUntil(start, task.dueDate, daysOff),
        })),
      ),
    { done: t("projects.plan.stepsSaved") },
  );
  const problem = fieldState.error && (fieldState.error.message ?? t("projects.plan.checkTasks"));

  return (
    <Page
      title={t("projects.plan.title")}
      subtitle={`${plan.clientName} · ${plan.quotationNumber}`}
      footer={
        <>
          <FormProblem control={control} />
          {problem ? <Notice tone="danger" text={problem} /> : null}
          <ActionButton
            kind={replaces ? "soft" : "solid"}
            label={
              tasks.length > 0
                ? t("projects.plan.assign", { count: tasks.length })
                : t("projects.plan.createEmpty")
            }
            busy={formState.isSubmitting}
            onPress={assign}
          />
        </>
      }
    >
      {replaces ? (
        <Section>
          <Txt>{t("projects.plan.replaceHint", { title: replaces.title })}</Txt>
          <ActionButton
            label={t("projects.plan.replace")}
            busy={replace.isPending}
            onPress={() => replace.mutate(replaces.id)}
          />
        </Section>
      ) : (
        <Shortages materials={plan.materials} />
      )}
      <PlanTasks tasks={tasks} lines={plan.lines} start={start} onChange={tasksField.onChange} />
      <Section>
        <FieldFrame label={t("projects.plan.start")} hint={t("projects.plan.startHint")}>
          <DateInput mode="date" label={t("projects.plan.start")} value={typedStart} onChange={moveStart} />
        </FieldFrame>
        <SiteFields control={control} />
      </Section>
      {formState.dirtyFields.tasks && tasks.length > 0 && (
        <ActionButton
          kind="plain"
          label={t("projects.plan.saveSteps")}
          busy={saveSteps.isPending}
          onPress={() => saveSteps.mutate()}
        />
      )}
    </Page>
  );
}
