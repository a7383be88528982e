import type { Task } from "@bqs/domain/tasks";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Col, Empty } from "@/common/components";
import { TaskRow } from "./TaskRow";

export function TodaysTasks({ tasks }: { tasks: readonly Task[] }): ReactElement {
  const { t } = useTranslation();
  if (tasks.length === 0) {
    const action = { label: t("tasks.seeAll"), onPress: () => router.navigate("/tasks") };
    return (
      <Card>
        <Empty
          icon="checkbox-outline"
          title={t("home.nothingYet")}
          hint={t("tasks.nothingToday")}
          action={action}
        />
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
