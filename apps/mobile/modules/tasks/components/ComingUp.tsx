import type { Task } from "@bqs/domain/tasks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Col, Txt } from "@/common/components";
import { useServerList, useUser } from "@/common/services";
import { TaskRow } from "./TaskRow";

const SHOWN = 3;

/** One's next tasks after today's, so that a new one is on Home as soon as it is assigned. */
export function ComingUp({ todays }: { todays: readonly Task[] }): ReactNode {
  const { t } = useTranslation();
  const { items } = useServerList<Task>("/tasks", { assigneeId: useUser().id, open: true });
  const next = items.filter(({ id, status }) => status !== "done" && !todays.some((task) => task.id === id));
  if (next.length === 0) return null;
  return (
    <Col gap="sm">
      <Txt type="subheading" role="heading">
        {t("tasks.comingUp")}
      </Txt>
      {next.slice(0, SHOWN).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
    </Col>
  );
}
