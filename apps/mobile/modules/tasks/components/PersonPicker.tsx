import type { Day } from "@bqs/domain/common";
import type { PersonWorkload, Workload } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Col,
  Icon,
  IconDisc,
  NotLoaded,
  Row,
  Sheet,
  ShowMore,
  Tag,
  Touchable,
  Txt,
} from "@/common/components";
import { useFormats, useServerList } from "@/common/services";
import { size } from "@/common/theme";

interface Props {
  /** The day whose tasks and leave are shown for each person. Today unless given. */
  day?: Day;
  /** For several tasks: leave counts up to the last of their due dates. */
  leaveUntil?: Day;
  /** The id of the person chosen so far. */
  value?: string;
  /** The id of someone to leave out. */
  except?: string;
  /** The assignee of each task in a plan that is not saved yet. */
  planned?: readonly string[];
  /** The sheet closes itself afterwards. */
  onPick(person: PersonWorkload): void;
  onClose(): void;
}

export function PersonPicker({
  day,
  leaveUntil,
  value,
  except,
  planned = [],
  onPick,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const people = useServerList<PersonWorkload, Workload>("/workload", { day: day || undefined, leaveUntil });
  const workload = people.first;
  function loadOf({ id, open }: PersonWorkload): string {
    const count = planned.filter((assigneeId) => assigneeId === id).length;
    return (
      t("tasks.openCount", { count: open }) + (count > 0 ? ` · ${t("tasks.inThisPlan", { count })}` : "")
    );
  }
  return (
    <Sheet title={t("tasks.choosePerson")} onClose={onClose}>
      {!workload && <NotLoaded {...people} />}
      {workload &&
        people.items
          .filter((person) => person.id !== except)
          .map((person) => (
            <Touchable
              key={person.id}
              role="radio"
              aria-checked={person.id === value}
              onPress={() => {
                onPick(person);
                onClose();
              }}
            >
              <Row gap="md" style={{ minHeight: size.field }}>
                <IconDisc icon="person" tone={person.onLeave ? "warning" : "brand"} />
                <Col gap="hair" grow>
                  <Txt type="strong">{person.name}</Txt>
                  <Txt type="small" color="softInk">
                    {loadOf(person)}
                  </Txt>
                  {person.dueThatDay.length > 0 && (
                    <Txt type="small" color="warning" numberOfLines={2}>
                      {t("tasks.dueThatDay", {
                        day: formats.day(workload.day),
                        titles: person.dueThatDay.map((task) => task.title).join(", "),
                      })}
                    </Txt>
                  )}
                </Col>
                {person.onLeave && <Tag tone="warning" label={t("tasks.onLeave")} />}
                {person.id === value && <Icon name="checkmark-circle" color="brand" />}
              </Row>
            </Touchable>
          ))}
      <ShowMore list={people} />
    </Sheet>
  );
}
