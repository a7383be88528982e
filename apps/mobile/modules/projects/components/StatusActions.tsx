import { statusObstacle, type Project, type ProjectChanges, type ProjectStatus } from "@bqs/domain/projects";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Col } from "@/common/components";
import { useWrite } from "@/common/services";
import { projectService } from "../hooks/useProjects";

export function StatusActions({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useWrite(
    (changes: ProjectChanges) => projectService.change(project.id, changes),
    { done: t("common.saved") },
  );
  const canBecome = (status: ProjectStatus): boolean =>
    status !== project.status && !statusObstacle(project, status);
  async function cancel(): Promise<void> {
    const agreed = await ask({
      title: t("projects.cancelTitle"),
      message: t("projects.cancelMessage"),
      yes: t("projects.actions.cancel"),
      no: t("projects.keep"),
      danger: true,
    });
    if (agreed) mutate({ status: "cancelled" });
  }
  return (
    <Col gap="sm">
      {canBecome("completed") && (
        <ActionButton
          tone="success"
          label={t("projects.actions.complete")}
          disabled={isPending}
          onPress={() => mutate({ status: "completed" })}
        />
      )}
      {canBecome("active") && (
        <ActionButton
          kind="soft"
          label={t("projects.actions.reopen")}
          disabled={isPending}
          onPress={() => mutate({ status: "active" })}
        />
      )}
      {project.status === "active" ? (
        <ActionButton
          kind="plain"
          tone="danger"
          label={t("projects.actions.cancel")}
          disabled={isPending}
          onPress={cancel}
        />
      ) : (
        <ActionButton
          kind="plain"
          tone="neutral"
          label={t(project.archived ? "common.restore" : "common.archive")}
          disabled={isPending}
          onPress={() => mutate({ archived: !project.archived })}
        />
      )}
    </Col>
  );
}
