import type { AttendanceDay, AttendanceStatus } from "@bqs/domain/attendance";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Tag, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

export const STATUS_TONE: Record<AttendanceStatus | "none", Tone> = {
  present: "success",
  late: "warning",
  absent: "danger",
  on_leave: "blue",
  none: "neutral",
};

interface Props {
  title: string;
  day: AttendanceDay | undefined;
  onPress?(): void;
}

export function DayRow({ title, day, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { time } = useFormats();
  const status = day?.status ?? "none";
  const notes = [
    day?.checkIn &&
      (day.checkOut
        ? t("attendance.workedFromTo", { from: time(day.checkIn), to: time(day.checkOut) })
        : t("attendance.checkedIn", { time: time(day.checkIn) })),
    day?.recordedOffline && t("attendance.offline"),
    day?.editedByName &&
      day.editReason &&
      t("attendance.correctedBy", { name: day.editedByName, reason: day.editReason }),
  ].filter(Boolean);
  return (
    <Card edge={STATUS_TONE[status]} onPress={onPress}>
      <Pair least={140}>
        <Txt type="strong">{title}</Txt>
        <Tag tone={STATUS_TONE[status]} label={t(`attendance.status.${status}`)} />
      </Pair>
      {notes.length > 0 && (
        <Txt type="small" color="softInk">
          {notes.join(" · ")}
        </Txt>
      )}
    </Card>
  );
}
