import type { PersonWorkload, Task, TaskUpdate } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconDisc, ListPage, Pair, Row, Tag, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { space } from "@/common/theme";
import { HandOverSheet, TaskRow } from "@/modules/tasks";
import { usePeople } from "../hooks/useProjects";

export function WorkloadScreen(): ReactElement {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState<PersonWorkload>();
  const people = usePeople();
  // A task is a row of its own, so that only those in sight are drawn.
  const items = people.items.flatMap((person): (PersonWorkload | Task)[] => [person, ...person.tasks]);
  return (
    <>
      <ListPage
        title={t("projects.workload.title")}
        list={{ ...people, items }}
        empty={{ icon: "people-outline", title: t("common.noMatches") }}
        renderItem={(row) =>
          "tasks" in row ? (
            <PersonHeading person={row} onReassign={() => setLeaving(row)} />
          ) : (
            <TaskRow task={row} />
          )
        }
      />
      {leaving && <HandOverSheet person={leaving} onClose={() => setLeaving(undefined)} />}
    </>
  );
}

function PersonHeading({ person, onReassign }: { person: PersonWorkload; onReassign(): void }): ReactElement {
  const { t } = useTranslation();
  const { name, open, overdue, blocked, onLeave, lastUpdate } = person;
  return (
    <Col gap="sm" style={{ paddingTop: space.md }}>
      <Pair least={160}>
        <Row gap="md">
          <IconDisc icon="person" />
          <Col gap="hair" grow>
            <Txt type="subheading" role="heading">
              {name}
            </Txt>
            <Row wrap gap="xs">
              <Tag label={t("tasks.openCount", { count: open })} />
              {blocked > 0 && <Tag tone="danger" label={t("projects.blockedCount", { count: blocked })} />}
              {overdue > 0 && <Tag tone="danger" label={t("projects.overdueCount", { count: overdue })} />}
              {onLeave && <Tag tone="warning" label={t("tasks.onLeave")} />}
            </Row>
          </Col>
        </Row>
        {open > 0 && (
          <ActionButton kind="plain" label={t("projects.workload.reassign")} onPress={onReassign} />
        )}
      </Pair>
      {lastUpdate && <LastUpdate update={lastUpdate} />}
    </Col>
  );
}

function LastUpdate({ update }: { update: TaskUpdate }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { at, taskTitle, previousProgress, progress, note } = update;
  const change = progress !== null && t("tasks.change", { from: previousProgress, to: progress });
  return (
    <Col gap="hair">
      <Txt type="caption" color="softInk">
        {t("projects.workload.lastUpdate", { moment: moment(at) })}
      </Txt>
      <Txt type="small" numberOfLines={2}>
        {[taskTitle, change, note].filter(Boolean).join(" · ")}
      </Txt>
    </Col>
  );
}
