import type { Day } from "@bqs/domain/common";
import { movedUp, type DraftTask, type Plan } from "@bqs/domain/projects";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col } from "@/common/components";
import { useUser } from "@/common/services";
import { PersonPicker } from "@/modules/tasks";
import { PlanTaskCard } from "./PlanTaskCard";
import { PlanTaskSheet } from "./PlanTaskSheet";
import { TaskListActions } from "./TaskListActions";

interface Props {
  tasks: DraftTask[];
  lines: Plan["lines"];
  start: Day;
  onChange(tasks: DraftTask[]): void;
}

export function PlanTasks({ tasks, lines, start, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  // One past the last task stands for a new one.
  const [editing, setEditing] = useState<number>();
  const [reassigning, setReassigning] = useState<DraftTask[]>();
  const last = tasks.at(-1) ?? { assigneeId: user.id, assigneeName: user.name, dueDate: start };

  return (
    <Col gap="sm">
      {tasks.map((task, index) => (
        <PlanTaskCard
          key={index}
          task={task}
          onEdit={() => setEditing(index)}
          onReassign={() => setReassigning([task])}
          onMoveUp={index > 0 ? () => onChange(movedUp(tasks, index)) : undefined}
        />
      ))}
      <TaskListActions
        onAdd={() => setEditing(tasks.length)}
        others={[
          tasks.length > 1 && { label: t("projects.plan.allToOne"), onPress: () => setReassigning(tasks) },
        ]}
      />
      {editing !== undefined && (
        <PlanTaskSheet
          task={tasks[editing] ?? { ...last, title: "", lineIds: null }}
          isNew={editing === tasks.length}
          lines={lines}
          onReplace={(others) => {
            onChange([...tasks.slice(0, editing), ...others, ...tasks.slice(editing + 1)]);
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
      {reassigning && (
        <PersonPicker
          day={reassigning[0]?.dueDate}
          leaveUntil={reassigning.at(-1)?.dueDate}
          value={reassigning.length === 1 ? reassigning[0]?.assigneeId : undefined}
          planned={tasks.map(({ assigneeId }) => assigneeId)}
          onPick={({ id, name }) =>
            onChange(
              tasks.map((task) =>
                reassigning.includes(task) ? { ...task, assigneeId: id, assigneeName: name } : task,
              ),
            )
          }
          onClose={() => setReassigning(undefined)}
        />
      )}
    </Col>
  );
}
