import type { OwnAttendance } from "@bqs/domain/attendance";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, IconDisc, Loaded, Pair, Row, Section, Tag, Txt } from "@/common/components";
import { useBusiness, useFormats, useServerData } from "@/common/services";
import { OWN_ATTENDANCE } from "@/common/services/queue";
import { QueueMark, RefusedEntries } from "@/modules/outbox";
import { useOwnDay } from "../hooks/useOwnDay";
import { STATUS_TONE } from "./DayRow";

export function CheckInCard(): ReactElement {
  const query = useServerData<OwnAttendance>("/attendance/today");
  return <Loaded query={query}>{(own) => <OwnDay {...own} />}</Loaded>;
}

export function OwnDay(known: OwnAttendance): ReactElement {
  const { t } = useTranslation();
  const { time, moment } = useFormats();
  const { workStart } = useBusiness();
  const { today, open, record, resting } = useOwnDay(known);

  function detail(): string {
    if (today?.checkOut) return t("attendance.doneForToday", { time: time(today.checkOut) });
    if (open?.checkIn && open.id !== today?.id)
      return t("attendance.openSince", { moment: moment(open.checkIn) });
    return t("attendance.workStarts", { time: workStart });
  }

  return (
    <>
      <Section>
        <Pair least={190}>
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
          </Row>
          <Col gap="xs" style={{ alignItems: "flex-end" }}>
            {today && <Tag tone={STATUS_TONE[today.status]} label={t(`attendance.status.${today.status}`)} />}
            <QueueMark subject={OWN_ATTENDANCE} />
          </Col>
        </Pair>
        {!today?.checkIn && (
          <ActionButton
            icon="log-in-outline"
            label={t("attendance.checkIn")}
            disabled={resting}
            onPress={() => record("check_in")}
          />
        )}
        {open && (
          <ActionButton
            kind="soft"
            icon="log-out-outline"
            label={t("attendance.checkOut")}
            disabled={resting}
            onPress={() => record("check_out")}
          />
        )}
      </Section>
      <RefusedEntries subject={OWN_ATTENDANCE} />
    </>
  );
}
