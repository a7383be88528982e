import type { Day } from "@bqs/domain/common";
import type { PersonWorkload } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Icon, IconDisc, Loaded, Row, Sheet, Tag, Touchable, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { size } from "@/common/theme";
import { useWorkload } from "../hooks/useTasks";

interface Props {
  /** The day whose tasks and leave are shown for each person. Today unless given. */
  day?: Day;
  /** The id of the person chosen so far. */
  value?: string;
  /** The id of someone to leave out. */
  except?: string;
  /** The sheet closes itself afterwards. */
  onPick(person: PersonWorkload): void;
  onClose(): void;
}

export function PersonPicker({ day, value, except, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Sheet title={t("tasks.choosePerson")} onClose={onClose}>
      <Loaded query={useWorkload(day)}>
        {(workload) =>
          workload.items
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
                      {t("tasks.openCount", { count: person.open })}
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
            ))
        }
      </Loaded>
    </Sheet>
  );
}
