import type { ProjectDetail } from "@bqs/domain/projects";
import type { Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Empty, IconButton, Row } from "@/common/components";
import { TaskRow, TaskSheet } from "@/modules/tasks";
import { ShiftSheet } from "./ProjectSheets";

type OpenSheet = { kind: "task"; task?: Task } | { kind: "shift" };

export function ProjectTasks({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const isEditable = project.status !== "cancelled";
  return (
    <Col gap="sm">
      {project.tasks.length === 0 && <Empty icon="checkbox-outline" title={t("projects.noTasks")} />}
      {project.tasks.map((task) => (
        <Row key={task.id} gap="hair">
          <Col grow>
            <TaskRow task={task} show="assignee" />
          </Col>
          {isEditable && (
            <IconButton
              icon="create-outline"
              color="brand"
              label={t("projects.editTask", { title: task.title })}
              onPress={() => setSheet({ kind: "task", task })}
            />
          )}
        </Row>
      ))}
      {isEditable && (
        <Row>
          <ActionButton
            grow
            kind="soft"
            icon="add"
            label={t("projects.addTask")}
            onPress={() => setSheet({ kind: "task" })}
          />
          {project.openTasks > 0 && (
            <ActionButton
              grow
              kind="soft"
              icon="calendar-outline"
              label={t("projects.shift.open")}
              onPress={() => setSheet({ kind: "shift" })}
            />
          )}
        </Row>
      )}
      {sheet?.kind === "task" && <TaskSheet projectId={project.id} task={sheet.task} onClose={close} />}
      {sheet?.kind === "shift" && <ShiftSheet project={project} onClose={close} />}
    </Col>
  );
}
