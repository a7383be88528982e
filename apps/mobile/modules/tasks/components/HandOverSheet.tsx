import { LIMITS, type Day, type Page } from "@bqs/domain/common";
import type { Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Empty, Loaded, Notice, Row, Sheet, Tick, toggled } from "@/common/components";
import { useServerData, useWrite } from "@/common/services";
import { taskService } from "../hooks/useTasks";
import { PersonPicker } from "./PersonPicker";
import { TaskTags } from "./TaskTags";

interface Props {
  person: { id: string; name: string };
  /** Only tasks due within these days. */
  from?: Day;
  to?: Day;
  onClose(): void;
}

export function HandOverSheet({ person, from, to, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useServerData<Page<Task>>("/tasks", {
    assigneeId: person.id,
    open: true,
    dueFrom: from,
    dueTo: to,
    limit: LIMITS.pageSize,
  });
  const [kept, setKept] = useState<string[]>([]);
  const [picking, setPicking] = useState(false);
  const moving = query.data?.items.filter(({ id }) => !kept.includes(id)) ?? [];
  const taskIds = moving.map(({ id }) => id);
  const handOver = useWrite((assigneeId: string) => taskService.reassign({ taskIds, assigneeId }), {
    done: t("tasks.handedOver"),
    onSuccess: onClose,
  });

  return (
    <Sheet
      title={t("tasks.handOver", { name: person.name })}
      onClose={onClose}
      footer={
        <Row>
          <ActionButton kind="plain" label={t("tasks.notNow")} onPress={onClose} />
          <ActionButton
            grow
            label={t("tasks.handOverTo")}
            disabled={taskIds.length === 0}
            busy={handOver.isPending}
            onPress={() => setPicking(true)}
          />
        </Row>
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="checkbox-outline" title={t("tasks.nothingToHandOver")} />
          ) : (
            items.map((task) => (
              <Tick
                key={task.id}
                label={task.title}
                hint={task.projectTitle}
                checked={!kept.includes(task.id)}
                onPress={() => setKept(toggled(kept, task.id))}
              >
                <TaskTags task={task} />
              </Tick>
            ))
          )
        }
      </Loaded>
      {handOver.error && <Notice tone="danger" text={handOver.error.message} />}
      {picking && (
        <PersonPicker
          day={moving[0]?.overdue ? undefined : moving[0]?.dueDate}
          leaveUntil={moving.at(-1)?.dueDate}
          except={person.id}
          onPick={({ id }) => handOver.mutate(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
