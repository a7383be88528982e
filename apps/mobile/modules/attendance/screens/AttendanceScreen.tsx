import type { AttendanceDay } from "@bqs/domain/attendance";
import { addDays, field, LIMITS, type Day } from "@bqs/domain/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, IconButton, ListPage, Page, Row } from "@/common/components";
import { DateInput } from "@/common/forms";
import { useFormats, useMay, useServerList } from "@/common/services";
import { CheckInCard } from "../components/CheckInCard";
import { DayGrid } from "../components/DayGrid";
import { DayRow } from "../components/DayRow";

export function AttendanceScreen(): ReactElement {
  return useMay("owner") ? <TeamDay /> : <OwnHistory />;
}

function TeamDay(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const [typed, setTyped] = useState<Day>();
  const date = field.day("Day").safeParse(typed).data ?? formats.today();
  return (
    <Page title={t("common.places.attendance")} subtitle={formats.day(date, "EEEE, d MMM yyyy")}>
      <Row gap="hair">
        <IconButton
          icon="chevron-back"
          label={t("attendance.dayBefore")}
          onPress={() => setTyped(addDays(date, -1))}
        />
        <Col grow>
          <DateInput label={t("attendance.day")} mode="date" value={typed ?? date} onChange={setTyped} />
        </Col>
        <IconButton
          icon="chevron-forward"
          label={t("attendance.dayAfter")}
          onPress={() => setTyped(addDays(date, 1))}
        />
      </Row>
      {/* A list keeps its rows while the next ones load, and another day's would mislead. */}
      <DayGrid key={date} date={date} />
    </Page>
  );
}

function OwnHistory(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const to = formats.today();
  const list = useServerList<AttendanceDay>("/attendance", { from: addDays(to, 1 - LIMITS.days), to });
  return (
    <ListPage
      title={t("common.places.attendance")}
      header={<CheckInCard />}
      list={list}
      groupOf={({ date }) => formats.day(date, "MMMM yyyy")}
      empty={{ icon: "time-outline", title: t("attendance.noHistory"), hint: t("attendance.noHistoryHint") }}
      renderItem={(day) => <DayRow title={formats.day(day.date, "EEEE, d MMM")} day={day} />}
    />
  );
}
