import type { PersonWorkload } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconDisc, Loaded, Page, Row, Tag, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { HandOverSheet, TaskRow } from "@/modules/tasks";
import { usePeople } from "../hooks/useProjects";

export function WorkloadScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t("projects.workload.title")}>
      <Loaded query={usePeople()}>
        {({ items }) => (
          <Col gap="xl">
            {items.map((person) => (
              <PersonTasks key={person.id} person={person} />
            ))}
          </Col>
        )}
      </Loaded>
    </Page>
  );
}

function PersonTasks({ person }: { person: PersonWorkload }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const [handingOver, setHandingOver] = useState(false);
  const { name, open, overdue, blocked, onLeave, lastUpdate, tasks } = person;
  return (
    <Col gap="sm">
      <Row gap="md">
        <IconDisc icon="person" />
        <Col gap="hair" grow>
          <Txt type="subheading" role="heading">
            {name}
          </Txt>
          <Row wrap gap="xs">
            <Tag label={t("tasks.openCount", { count: open })} />
            {blocked > 0 && <Tag tone="danger" label={t("projects.blockedCount", { count: blocked })} />}
            {overdue > 0 && <Tag tone="warning" label={t("projects.overdueCount", { count: overdue })} />}
            {onLeave && <Tag tone="warning" label={t("tasks.onLeave")} />}
          </Row>
        </Col>
        {open > 0 && (
          <ActionButton
            kind="plain"
            label={t("projects.workload.reassign")}
            onPress={() => setHandingOver(true)}
          />
        )}
      </Row>
      {lastUpdate && (
        <Txt type="small" color="softInk">
          {t("projects.workload.lastUpdate", { moment: moment(lastUpdate.at), title: lastUpdate.taskTitle })}
        </Txt>
      )}
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {handingOver && <HandOverSheet person={person} onClose={() => setHandingOver(false)} />}
    </Col>
  );
}
