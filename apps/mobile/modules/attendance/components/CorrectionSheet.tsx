import {
  ATTENDANCE_STATUSES,
  attendanceCorrection,
  attendanceId,
  type AttendanceDay,
} from "@bqs/domain/attendance";
import { addDays, instantAt, type Day } from "@bqs/domain/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { ActionButton, Row, Sheet } from "@/common/components";
import { ChoiceField, DateField, FormProblem, TextField, useSchemaForm } from "@/common/forms";
import { api, useBusiness, useFormats } from "@/common/services";

/** The form holds clock times, empty for none, where the server takes instants. */
const correctionForm = attendanceCorrection.extend({ checkIn: z.string(), checkOut: z.string() });

const endsNextDay = (checkIn: string, checkOut: string): boolean => checkOut !== "" && checkOut < checkIn;

interface Props {
  person: { id: string; name: string };
  date: Day;
  day: AttendanceDay | undefined;
  onClose(): void;
}

export function CorrectionSheet({ person, date, day, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { timeZone } = useBusiness();
  const { control, submit, formState, watch } = useSchemaForm(correctionForm, {
    status: day?.status ?? "present",
    checkIn: day?.checkIn ? formats.time(day.checkIn) : "",
    checkOut: day?.checkOut ? formats.time(day.checkOut) : "",
    editReason: "",
  });
  const { dirtyFields, isSubmitting } = formState;
  const instant = (on: Day, time: string): string | null => (time ? instantAt(on, time, timeZone) : null);
  const save = submit(async ({ checkIn, checkOut, ...rest }) => {
    await api.patch(`/attendance/${attendanceId(person.id, date)}`, {
      ...rest,
      ...(dirtyFields.checkIn && { checkIn: instant(date, checkIn) }),
      ...(dirtyFields.checkOut && {
        checkOut: instant(addDays(date, endsNextDay(checkIn, checkOut) ? 1 : 0), checkOut),
      }),
    });
    onClose();
  });
  return (
    <Sheet
      title={t("attendance.correction.title", { name: person.name, day: formats.day(date) })}
      onClose={onClose}
      footer={<ActionButton label={t("attendance.correction.save")} busy={isSubmitting} onPress={save} />}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t("attendance.correction.status")}
        options={ATTENDANCE_STATUSES.map((value) => ({ value, label: t(`attendance.status.${value}`) }))}
      />
      <Row gap="md" top>
        <DateField
          control={control}
          name="checkIn"
          mode="time"
          clearLabel={t("common.clear")}
          label={t("attendance.correction.checkIn")}
          grow
        />
        <DateField
          control={control}
          name="checkOut"
          mode="time"
          clearLabel={t("common.clear")}
          label={t("attendance.correction.checkOut")}
          hint={
            endsNextDay(watch("checkIn"), watch("checkOut")) ? t("attendance.correction.nextDay") : undefined
          }
          grow
        />
      </Row>
      <TextField control={control} name="editReason" label={t("attendance.correction.reason")} />
      <FormProblem control={control} />
    </Sheet>
  );
}
