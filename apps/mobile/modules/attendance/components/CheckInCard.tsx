import type { AttendanceAction, OwnAttendance } from "@bqs/domain/attendance";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconDisc, Loaded, Row, Section, Tag, Txt } from "@/common/components";
import { api, refreshAll, useBusiness, useFormats, useServerData, useWrite } from "@/common/services";
import { STATUS_TONE } from "./DayRow";

export function CheckInCard(): ReactElement {
  const query = useServerData<OwnAttendance>("/attendance/today");
  return <Loaded query={query}>{(own) => <OwnDay {...own} />}</Loaded>;
}

export function OwnDay({ today, open }: OwnAttendance): ReactElement {
  const { t } = useTranslation();
  const { time, moment } = useFormats();
  const { workStart } = useBusiness();
  // Stays busy until the card has changed, so that a second tap finds nothing to repeat.
  const record = useWrite((action: AttendanceAction["action"]) =>
    api.post("/attendance", { action }).then(refreshAll),
  );

  function detail(): string {
    if (today?.checkOut) return t("attendance.doneForToday", { time: time(today.checkOut) });
    if (open?.checkIn && open.id !== today?.id)
      return t("attendance.openSince", { moment: moment(open.checkIn) });
    return t("attendance.workStarts", { time: workStart });
  }

  return (
    <Section>
      <Row gap="md">
        <IconDisc icon="time-outline" tone={today ? STATUS_TONE[today.status] : "brand"} />
        <Col gap="hair" grow>
          <Txt type="strong">
            {today?.checkIn
              ? t("attendance.checkedIn", { time: time(today.checkIn) })
              : t("attendance.notCheckedIn")}
          </Txt>
          <Txt type="small" color="softInk">
            {detail()}
          </Txt>
        </Col>
        {today && <Tag tone={STATUS_TONE[today.status]} label={t(`attendance.status.${today.status}`)} />}
      </Row>
      {!today?.checkIn && (
        <ActionButton
          icon="log-in-outline"
          label={t("attendance.checkIn")}
          busy={record.isPending}
          onPress={() => record.mutate("check_in")}
        />
      )}
      {open && (
        <ActionButton
          kind="soft"
          icon="log-out-outline"
          label={t("attendance.checkOut")}
          busy={record.isPending}
          onPress={() => record.mutate("check_out")}
        />
      )}
    </Section>
  );
}
