import { ATTENDANCE_STATUSES, type AttendanceDay } from "@bqs/domain/attendance";
import type { Day } from "@bqs/domain/common";
import type { Member } from "@bqs/domain/team";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Empty, NotLoaded, Row, Tag } from "@/common/components";
import { refreshAll } from "@/common/services";
import { useWholeList } from "../hooks/useWholeList";
import { CorrectionSheet } from "./CorrectionSheet";
import { DayRow, STATUS_TONE } from "./DayRow";

/** More than a screen holds. Drawing a large team at once would hold the screen up. */
const PEOPLE_AT_FIRST = 20;

/** Every employee on one day, those with no status yet included. */
export function DayGrid({ date }: { date: Day }): ReactElement {
  const { t } = useTranslation();
  const team = useWholeList<Member>("/team");
  const attendance = useWholeList<AttendanceDay>("/attendance", { from: date, to: date });
  const [correcting, setCorrecting] = useState<Member>();
  const [shown, setShown] = useState(PEOPLE_AT_FIRST);
  if (!team.all || !attendance.all)
    return <NotLoaded error={team.error ?? attendance.error} refetch={refreshAll} />;

  const days = attendance.all;
  const byPerson = new Map(days.map((day) => [day.userId, day]));
  const dayOf = ({ id }: Member): AttendanceDay | undefined => byPerson.get(id);
  const people = team.all.filter((person) => person.role === "employee" && (person.active || dayOf(person)));
  if (people.length === 0) {
    return (
      <Empty
        icon="people-outline"
        title={t("attendance.noEmployees")}
        hint={t("attendance.noEmployeesHint")}
        action={{ label: t("attendance.invite"), onPress: () => router.navigate("/team") }}
      />
    );
  }
  return (
    <Col gap="sm">
      <Row wrap>
        {ATTENDANCE_STATUSES.map((status) => (
          <Tag
            key={status}
            tone={STATUS_TONE[status]}
            label={`${t(`attendance.status.${status}`)} ${days.filter((day) => day.status === status).length}`}
          />
        ))}
      </Row>
      {people.slice(0, shown).map((person) => (
        <DayRow
          key={person.id}
          title={person.name}
          day={dayOf(person)}
          onPress={() => setCorrecting(person)}
        />
      ))}
      {people.length > shown && (
        <ActionButton kind="plain" label={t("common.showMore")} onPress={() => setShown(Infinity)} />
      )}
      {correcting && (
        <CorrectionSheet
          person={correcting}
          date={date}
          day={dayOf(correcting)}
          onClose={() => setCorrecting(undefined)}
        />
      )}
    </Col>
  );
}
