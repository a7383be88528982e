import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Card, Col, Ring, Row, Txt } from "@/common/components";
import { size, space } from "@/common/theme";
import { TaskTags, toneOf } from "./TaskTags";

interface Props {
  task: Task;
  /** What the list around it does not already say. */
  show?: "project" | "assignee";
  /** An icon button at the right end. */
  action?: ReactNode;
  /** In place of opening the task's page. */
  onPress?(): void;
}

export function TaskRow({ task, show = "project", action, onPress }: Props): ReactElement {
  return (
    <View>
      <Card dense edge={toneOf(task)} onPress={onPress ?? (() => router.push(`/tasks/${task.id}`))}>
        <Row gap="md" style={action ? { paddingRight: size.target - space.md } : undefined}>
          <Col grow style={{ gap: 0 }}>
            <Txt type="strong" numberOfLines={2}>
              {task.title}
            </Txt>
            <Txt type="small" color="softInk" numberOfLines={1}>
              {show === "project" ? task.projectTitle : task.assigneeName}
            </Txt>
          </Col>
          <Ring percent={task.progress} />
        </Row>
        <TaskTags task={task} />
        {task.blocked && (
          <Txt type="small" color="danger" numberOfLines={1}>
            {task.blockedNote}
          </Txt>
        )}
      </Card>
      {/* Over the card, since a button cannot hold another. */}
      {action && <View style={{ position: "absolute", top: space.sm, right: 0 }}>{action}</View>}
    </View>
  );
}
