import { ATTENDANCE_STATUSES, type AttendanceDay } from "@bqs/domain/attendance";
import { LIMITS, type Day, type Page } from "@bqs/domain/common";
import type { Member } from "@bqs/domain/team";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, Empty, NotLoaded, Row, Tag } from "@/common/components";
import { refreshAll, useServerData } from "@/common/services";
import { CorrectionSheet } from "./CorrectionSheet";
import { DayRow, STATUS_TONE } from "./DayRow";

/** Every employee on one day, those with no status yet included. */
export function DayGrid({ date }: { date: Day }): ReactElement {
  const { t } = useTranslation();
  const limit = LIMITS.pageSize;
  const team = useServerData<Page<Member>>("/team", { limit });
  const attendance = useServerData<Page<AttendanceDay>>("/attendance", { from: date, to: date, limit });
  const [correcting, setCorrecting] = useState<Member>();
  if (!team.data || !attendance.data)
    return <NotLoaded error={team.error ?? attendance.error} refetch={refreshAll} />;

  const days = attendance.data.items;
  const dayOf = ({ id }: Member): AttendanceDay | undefined => days.find((day) => day.userId === id);
  const people = team.data.items.filter(
    (person) => person.role === "employee" && (person.active || dayOf(person)),
  );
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
      {people.map((person) => (
        <DayRow
          key={person.id}
          title={person.name}
          day={dayOf(person)}
          onPress={() => setCorrecting(person)}
        />
      ))}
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
