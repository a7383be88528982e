import type { Day } from "@bqs/domain/common";
import type { DraftTask, Plan } from "@bqs/domain/projects";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Row } from "@/common/components";
import { useUser } from "@/common/services";
import { PersonPicker } from "@/modules/tasks";
import { PlanTaskCard } from "./PlanTaskCard";
import { PlanTaskSheet } from "./PlanTaskSheet";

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
  const splice = (index: number, count: number, others: DraftTask[]): void =>
    onChange([...tasks.slice(0, index), ...others, ...tasks.slice(index + count)]);
  const moveUp = (index: number) => (): void =>
    splice(index - 1, 2, tasks.slice(index - 1, index + 1).reverse());

  return (
    <Col gap="sm">
      {tasks.map((task, index) => (
        <PlanTaskCard
          key={index}
          task={task}
          onEdit={() => setEditing(index)}
          onReassign={() => setReassigning([task])}
          onMoveUp={index > 0 ? moveUp(index) : undefined}
        />
      ))}
      <Row>
        <ActionButton
          grow
          kind="soft"
          icon="add"
          label={t("projects.addTask")}
          onPress={() => setEditing(tasks.length)}
        />
        {tasks.length > 1 && (
          <ActionButton
            grow
            kind="soft"
            label={t("projects.plan.allToOne")}
            onPress={() => setReassigning(tasks)}
          />
        )}
      </Row>
      {editing !== undefined && (
        <PlanTaskSheet
          task={tasks[editing] ?? { ...last, title: "", lineIds: null }}
          isNew={editing === tasks.length}
          lines={lines}
          onReplace={(others) => {
            splice(editing, 1, others);
            setEditing(undefined);
          }}
          onClose={() => setEditing(undefined)}
        />
      )}
      {reassigning && (
        <PersonPicker
          day={reassigning[0]?.dueDate}
          value={reassigning.length === 1 ? reassigning[0]?.assigneeId : undefined}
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
