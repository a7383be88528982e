import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { IconButton } from "../components/Buttons";
import { Touchable } from "../components/Touchable";
import { Txt } from "../components/Txt";
import { useBoxStyles } from "../forms/FieldFrame";
import { formatDay } from "../services/format";

export interface DateInputProps {
  label: string;
  mode: "date" | "time";
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  /** Names a button that empties it. A browser's picker has its own. */
  clearLabel?: string;
  onChange(value: string): void;
}

const withButton = { gap: 0, paddingHorizontal: 0, justifyContent: "space-between" } as const;

export function DateInput({ label, mode, value, clearLabel, onChange }: DateInputProps): ReactElement {
  const { box } = useBoxStyles();
  const date = value
    ? new Date(mode === "date" ? `${value}T12:00:00` : `2000-01-01T${value}:00`)
    : new Date();
  const picker = {
    mode,
    value: date,
    onChange({ type }: DateTimePickerEvent, chosen?: Date): void {
      if (type === "neutralButtonPressed") onChange("");
      if (type === "set" && chosen) onChange(format(chosen, mode === "date" ? "yyyy-MM-dd" : "HH:mm"));
    },
  };
  if (Platform.OS === "ios" && value) {
    return (
      <View style={[box, clearLabel ? withButton : null]}>
        <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />
        {clearLabel ? (
          <IconButton icon="close" label={`${clearLabel}: ${label}`} onPress={() => onChange("")} />
        ) : null}
      </View>
    );
  }
  // iOS's picker cannot be empty, so the first tap fills it with now.
  const open = (): void =>
    Platform.OS === "ios"
      ? picker.onChange({ type: "set" } as DateTimePickerEvent, date)
      : DateTimePickerAndroid.open({ ...picker, is24Hour: true, neutralButton: { label: clearLabel } });
  const shown = value && mode === "date" ? formatDay(value) : value;
  return (
    <Touchable label={label} aria-valuetext={shown} style={box} onPress={open}>
      <Txt>{shown}</Txt>
    </Touchable>
  );
}
