import type { ProjectDetail } from "@bqs/domain/projects";
import type { Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Empty, IconButton, Txt } from "@/common/components";
import { TaskRow, TaskSheet } from "@/modules/tasks";
import { useArchivedTasks } from "../hooks/useProjects";
import { OrderSheet } from "./OrderSheet";
import { ShiftSheet } from "./ProjectSheets";
import { TaskListActions } from "./TaskListActions";

type OpenSheet = { kind: "task"; task?: Task } | { kind: "shift" | "order" };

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
        <TaskRow
          key={task.id}
          task={task}
          show="assignee"
          action={
            isEditable && (
              <IconButton
                icon="create-outline"
                color="brand"
                label={t("projects.editTask", { title: task.title })}
                onPress={() => setSheet({ kind: "task", task })}
              />
            )
          }
        />
      ))}
      {isEditable && (
        <TaskListActions
          onAdd={() => setSheet({ kind: "task" })}
          others={[
            project.openTasks > 0 && {
              label: t("projects.shift.open"),
              onPress: () => setSheet({ kind: "shift" }),
            },
            project.taskCount > 1 && {
              label: t("projects.order.open"),
              onPress: () => setSheet({ kind: "order" }),
            },
          ]}
        />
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
      {sheet?.kind === "order" && <OrderSheet project={project} onClose={close} />}
    </Col>
  );
}
