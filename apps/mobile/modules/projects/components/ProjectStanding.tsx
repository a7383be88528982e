import type { ProjectDetail } from "@bqs/domain/projects";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Ring, Row, Section, Txt } from "@/common/components";
import { ProjectTags } from "./ProjectTags";
import { Shortages } from "./Shortages";

export function ProjectStanding({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const { id, status, settled, materials, taskCount, openTasks } = project;
  const awaitsSettling =
    status === "completed" && !settled && materials.some(({ remaining }) => remaining > 0);
  return (
    <Section>
      <Row gap="lg">
        <Ring percent={project.progress} size={80} />
        <Col gap="sm" grow>
          <Txt type="strong">
            {t("projects.tasksDone", { done: taskCount - openTasks, count: taskCount })}
          </Txt>
          <ProjectTags project={project} />
        </Col>
      </Row>
      <Shortages materials={materials} />
      {awaitsSettling && (
        <>
          <Txt type="small" color="softInk">
            {t("projects.settleHint")}
          </Txt>
          <ActionButton
            label={t("stock.settle.title")}
            onPress={() => router.push(`/stock/settle?projectId=${id}`)}
          />
        </>
      )}
    </Section>
  );
}
