import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, IconDisc, Row, Txt } from "@/common/components";
import { TaskRow } from "./TaskRow";

export function TodaysTasks({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const { t } = useTranslation();
  if (tasks.length === 0) {
    return (
      <Card onPress={() => router.navigate("/tasks")}>
        <Row gap="md">
          <IconDisc icon="checkbox-outline" />
          <Col gap="hair" grow>
            <Txt type="strong">{t("tasks.nothingToday")}</Txt>
            <Txt type="small" color="brand">
              {t("tasks.seeAll")}
            </Txt>
          </Col>
        </Row>
      </Card>
    );
  }
  return (
    <Col gap="sm">
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Col>
  );
}
