import { addDays } from "@bqs/domain/common";
import type { ReactElement } from "react";
import { Chip, Row, toggled } from "@/common/components";
import { formatDay } from "@/common/services";

const A_SUNDAY = "2023-12-31";
const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const weekdayName = (isoWeekday: number): string => formatDay(addDays(A_SUNDAY, isoWeekday), "EEE");

interface Props {
  value: number[];
  onChange(days: number[]): void;
}

export function DaysOffPicker({ value, onChange }: Props): ReactElement {
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {ISO_WEEKDAYS.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          label={weekdayName(day)}
          selected={value.includes(day)}
          onPress={() => onChange(toggled(value, day))}
        />
      ))}
    </Row>
  );
}
