import type { ReactElement } from "react";
import { useColorScheme, View } from "react-native";
import { useBoxStyles } from "../forms/FieldFrame";
import { size, TYPE, useColors } from "../theme";
import type { DateInputProps } from "./DateInput";

export function DateInput({ label, mode, value, onChange }: DateInputProps): ReactElement {
  const { fontFamily, fontSize } = TYPE.body.style;
  const style = {
    fontFamily,
    fontSize,
    color: useColors().ink,
    // Colours the browser's own calendar and its button.
    colorScheme: useColorScheme(),
    flex: 1,
    minWidth: 0,
    height: size.target,
    border: 0,
    background: "none",
  };
  return (
    <View style={useBoxStyles().box}>
      <input
        type={mode}
        aria-label={label}
        value={value}
        style={style}
        onChange={({ target }) => onChange(target.value)}
      />
    </View>
  );
}
