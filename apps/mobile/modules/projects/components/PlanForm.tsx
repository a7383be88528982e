import { field, type Day } from "@bqs/domain/common";
import { followStart, planDraft, workingDaysUntil, type DraftTask, type Plan } from "@bqs/domain/projects";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Notice, Page, Section, showToast } from "@/common/components";
import { DateInput, FieldFrame, FormProblem, useLeaveGuard, useSchemaForm } from "@/common/forms";
import { useBusiness, useWrite } from "@/common/services";
import { projectService } from "../hooks/useProjects";
import { PlanTasks } from "./PlanTasks";
import { ReplaceOffer } from "./ReplaceOffer";
import { Shortages } from "./Shortages";
import { SiteFields } from "./SiteFields";

export function PlanForm({ quotationId, plan }: { quotationId: string; plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { daysOff } = useBusiness();
  const { title, siteAddress, replaces, rival } = plan;
  const isChangedOrder = replaces?.status === "active";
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
    const secondJob = {
      title: t("projects.plan.secondJob"),
      message: t("projects.plan.secondJobHint"),
      yes: t("projects.plan.startSecondJob"),
    };
    if (isChangedOrder && !(await ask(secondJob))) return;
    openProject(await projectService.create({ ...values, quotationId }));
    showToast(t("projects.plan.created"));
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
            kind={isChangedOrder ? "soft" : "solid"}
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
      {replaces && (
        <ReplaceOffer quotationId={quotationId} project={replaces} onReplaced={() => openProject(replaces)} />
      )}
      {rival && (
        <Section>
          <Notice text={t("projects.plan.rival", { number: rival.number })} />
          <ActionButton
            kind="soft"
            label={t("projects.plan.openRival", { number: rival.number })}
            onPress={() => router.push(`/quotations/${rival.id}`)}
          />
        </Section>
      )}
      {!isChangedOrder && <Shortages materials={plan.materials} />}
      <PlanTasks tasks={tasks} lines={plan.lines} start={start} onChange={tasksField.onChange} />
      {formState.dirtyFields.tasks && tasks.length > 0 && (
        <ActionButton
          kind="plain"
          label={t("projects.plan.saveSteps")}
          busy={saveSteps.isPending}
          onPress={() => saveSteps.mutate()}
        />
      )}
      <Section>
        <FieldFrame
          label={t("projects.plan.start")}
          hint={t(daysOff.length > 0 ? "projects.plan.startHint" : "projects.plan.startHintNoDaysOff")}
        >
          <DateInput mode="date" label={t("projects.plan.start")} value={typedStart} onChange={moveStart} />
        </FieldFrame>
        <SiteFields control={control} />
      </Section>
    </Page>
  );
}
