import type { Plan } from "@bqs/domain/projects";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Notice, Section, Txt } from "@/common/components";
import { useWrite } from "@/common/services";
import { offerToVoid } from "@/modules/quotations";
import { projectService } from "../hooks/useProjects";

interface Props {
  quotationId: string;
  project: NonNullable<Plan["replaces"]>;
  onReplaced(): void;
}

/** A duplicate changes a running job. Of a finished one it is more often a repeat order. */
export function ReplaceOffer({ quotationId, project, onReplaced }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, changes, invoiceId } = project;
  const isRunning = project.status === "active";
  const replace = useWrite(() => projectService.change(id, { quotationId }), {
    done: t("projects.plan.replaced"),
    onSuccess() {
      onReplaced();
      void offerToVoid(invoiceId);
    },
  });
  async function askIfFinished(): Promise<void> {
    const question = {
      title: t("projects.plan.replaceFinished"),
      message: t("projects.plan.replaceFinishedHint"),
      yes: t("projects.plan.replace"),
      danger: true,
    };
    if (isRunning || (await ask(question))) replace.mutate();
  }
  return (
    <Section>
      <Txt>{t(isRunning ? "projects.plan.replaceHint" : "projects.plan.repeatHint", { title })}</Txt>
      {isRunning && changes.length > 0 && (
        <>
          <Notice text={changes.join("\n")} />
          <Txt type="small" color="softInk">
            {t("projects.plan.checkCover")}
          </Txt>
        </>
      )}
      <ActionButton
        kind={isRunning ? "solid" : "soft"}
        label={t("projects.plan.replace")}
        busy={replace.isPending}
        onPress={askIfFinished}
      />
    </Section>
  );
}
