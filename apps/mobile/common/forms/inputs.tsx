import { readTypedNumber } from "@bqs/domain/common";
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Icon } from "../components/Icon";
import { TypingReport } from "../components/Sheet";
import { Touchable } from "../components/Touchable";
import { Txt } from "../components/Txt";
import { DECIMAL_MARK } from "../services/format";
import { useColors } from "../theme";
import { FieldFrame, useBoxStyles, type FrameProps } from "./FieldFrame";

export interface TextBoxProps extends FrameProps, Omit<TextInputProps, "onBlur" | "onChange"> {
  error?: string;
  after?: ReactNode;
  ref?: Ref<TextInput>;
  onBlur?(): void;
}

export function TextBox({ label, hint, grow, error, after, onBlur, ...props }: TextBoxProps): ReactElement {
  const styles = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const reportTyping = useContext(TypingReport);
  return (
    <FieldFrame {...{ label, hint, grow, error }}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColors().hint}
          style={[styles.input, props.multiline && styles.multiline]}
          onChange={() => reportTyping(true)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...props}
        />
        {after}
      </View>
    </FieldFrame>
  );
}

export interface NumberBoxProps extends Omit<TextBoxProps, "value"> {
  /** Null when empty, and NaN when the text is no number. */
  value: number | null | undefined;
  /** What an emptied box stands for, in place of null. */
  whenEmpty?: number | null;
  onChange(value: number | null): void;
}

export function NumberBox({
  value = null,
  whenEmpty = null,
  onChange,
  onBlur,
  ...props
}: NumberBoxProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const read = (text: string): number | null =>
    text.trim() === "" ? whenEmpty : readTypedNumber(text, DECIMAL_MARK);
  const isTyping = typed !== undefined && Object.is(read(typed), value);
  const spelled = value === null || Number.isNaN(value) ? "" : String(value).replace(".", DECIMAL_MARK);
  return (
    <TextBox
      inputMode="decimal"
      selectTextOnFocus
      value={isTyping ? typed : spelled}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => {
        // Shows how the text was read.
        if (!Number.isNaN(value)) setTyped(undefined);
        onBlur?.();
      }}
      {...props}
    />
  );
}

/** Looks like a field, and opens a sheet of choices. */
export function PickerBox({
  value,
  placeholder,
  onPress,
  ...frame
}: FrameProps & { value?: string; placeholder?: string; error?: string; onPress(): void }): ReactElement {
  const styles = useBoxStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={value ? `${frame.label}: ${value}` : frame.label}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.invalid]}
      >
        <Txt color={value ? "ink" : "hint"} style={{ flex: 1 }}>
          {value || placeholder}
        </Txt>
        <Icon name="chevron-down" size={20} />
      </Touchable>
    </FieldFrame>
  );
}
