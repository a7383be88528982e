import { movedUp, type ProjectDetail } from "@bqs/domain/projects";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconButton, Notice, Row, Sheet, Txt } from "@/common/components";
import { useWrite } from "@/common/services";
import { projectService } from "../hooks/useProjects";

export function OrderSheet({ project, onClose }: { project: ProjectDetail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [tasks, setTasks] = useState(project.tasks);
  const save = useWrite(
    () =>
      projectService.reorder(
        project.id,
        tasks.map(({ id }) => id),
      ),
    { onSuccess: onClose },
  );
  return (
    <Sheet
      title={t("projects.order.title")}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} busy={save.isPending} onPress={() => save.mutate()} />}
    >
      {tasks.map(({ id, title, assigneeName }, index) => (
        <Row key={id} gap="xs">
          <Col gap="hair" grow>
            <Txt type="strong" numberOfLines={2}>
              {title}
            </Txt>
            <Txt type="small" color="softInk">
              {assigneeName}
            </Txt>
          </Col>
          <IconButton
            icon="arrow-up"
            label={t("projects.plan.moveUp", { title })}
            disabled={index === 0}
            onPress={() => setTasks(movedUp(tasks, index))}
          />
          <IconButton
            icon="arrow-down"
            label={t("projects.order.moveDown", { title })}
            disabled={index === tasks.length - 1}
            onPress={() => setTasks(movedUp(tasks, index + 1))}
          />
        </Row>
      ))}
      {save.error && <Notice tone="danger" text={save.error.message} />}
    </Sheet>
  );
}
