import { groupOf, type Task } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Row, Tag } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";
import { QueueMark } from "@/modules/outbox";

export function toneOf({ status, blocked, overdue }: Task): Tone {
  if (blocked || overdue) return "danger";
  return ({ todo: "neutral", in_progress: "brand", done: "success" } as const)[status];
}

/** `underStatus` is for a place that already says "Done". */
export function TaskTags({ task, underStatus }: { task: Task; underStatus?: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const day = formats.day(task.dueDate);
  const timing = {
    overdue: <Tag tone="danger" label={t("tasks.overdueSince", { day })} />,
    today: <Tag tone="warning" label={t("tasks.dueToday")} />,
    upcoming: <Tag label={t("tasks.due", { day })} />,
    done: !underStatus && <Tag tone="success" label={t("tasks.status.done")} />,
  }[groupOf(task, formats.today())];
  return (
    <Row wrap gap="xs">
      {task.cancelled ? (
        <Tag label={t("tasks.cancelled")} />
      ) : task.archived ? (
        <Tag label={t("common.archived")} />
      ) : (
        timing
      )}
      {task.blocked && <Tag tone="danger" label={t("tasks.blocked")} />}
      {task.waiting && !task.blocked && task.status !== "done" && (
        <Tag tone="blue" label={t("tasks.waiting")} />
      )}
      <QueueMark subject={task.id} />
    </Row>
  );
}
