import type { ProjectDetail } from "@bqs/domain/projects";
import type { Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Empty, IconButton, Row, Txt } from "@/common/components";
import { TaskRow, TaskSheet } from "@/modules/tasks";
import { useArchivedTasks } from "../hooks/useProjects";
import { ShiftSheet } from "./ProjectSheets";

type OpenSheet = { kind: "task"; task?: Task } | { kind: "shift" };

export function ProjectTasks({ project }: { project: ProjectDetail }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = (): void => setSheet(undefined);
  const archived = useArchivedTasks(project.id);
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
      {archived.length > 0 && (
        <Txt type="capitals" color="softInk" role="heading">
          {t("projects.archivedTasks")}
        </Txt>
      )}
      {archived.map((task) => (
        <TaskRow key={task.id} task={task} show="assignee" onPress={() => setSheet({ kind: "task", task })} />
      ))}
      {sheet?.kind === "task" && <TaskSheet projectId={project.id} task={sheet.task} onClose={close} />}
      {sheet?.kind === "shift" && <ShiftSheet project={project} onClose={close} />}
    </Col>
  );
}
