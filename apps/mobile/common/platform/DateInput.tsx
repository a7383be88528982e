import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { Touchable } from "../components/Touchable";
import { Txt } from "../components/Txt";
import { useBoxStyles } from "../forms/FieldFrame";
import { formatDay } from "../services/format";

export interface DateInputProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onChange(value: string): void;
}

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const { box } = useBoxStyles();
  const date = value
    ? new Date(mode === "date" ? `${value}T12:00:00` : `2000-01-01T${value}:00`)
    : new Date();
  const picker = {
    mode,
    value: date,
    onChange({ type }: DateTimePickerEvent, chosen?: Date): void {
      if (type === "set" && chosen) onChange(format(chosen, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
    },
  };
  if (Platform.OS === "ios" && value) {
    return (
      <View style={box}>
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
      </View>
    );
  }
  // iOS's picker cannot be empty, so the first tap fills it with now.
  const open = (): void =>
    Platform.OS === "ios"
      ? picker.onChange({ type: "set" } as DateTimePickerEvent, date)
      : DateTimePickerAndroid.open(picker);
  return (
    <Touchable label={label} style={box} onPress={open}>
      <Txt>{value && mode === "date" ? formatDay(value) : value}</Txt>
    </Touchable>
  );
}
