import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Card, Col, Ring, Row, Txt } from "@/common/components";
import { TaskTags, toneOf } from "./TaskTags";

interface Props {
  task: Task;
  /** What the list around it does not already say. */
  show?: "project" | "assignee" | "both";
  /** In place of opening the task's page. */
  onPress?(): void;
}

export function TaskRow({ task, show = "project", onPress }: Props): ReactElement {
  const context = [show !== "project" && task.assigneeName, show !== "assignee" && task.projectTitle];
  return (
    <Card edge={toneOf(task)} onPress={onPress ?? (() => router.push(`/tasks/${task.id}`))}>
      <Row gap="md">
        <Col gap="hair" grow>
          <Txt type="strong" numberOfLines={2}>
            {task.title}
          </Txt>
          <Txt type="small" color="softInk" numberOfLines={1}>
            {context.filter(Boolean).join(" · ")}
          </Txt>
          <TaskTags task={task} />
        </Col>
        <Ring percent={task.progress} />
      </Row>
      {task.blocked && (
        <Txt type="small" color="danger" numberOfLines={2}>
          {task.blockedNote}
        </Txt>
      )}
    </Card>
  );
}
