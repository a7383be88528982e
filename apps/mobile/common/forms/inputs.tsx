import { readTypedNumber } from "@bqs/domain/common";
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Icon } from "../components/Icon";
import { TypingReport } from "../components/Sheet";
import { Touchable } from "../components/Touchable";
import { Txt } from "../components/Txt";
import { DECIMAL_MARK } from "../services/format";
import { space, TYPE, useColors } from "../theme";
import { FieldFrame, useBoxStyles, type Focusable, type FrameProps } from "./FieldFrame";
import { useNextBox } from "./FormScroll";

export interface TextBoxProps extends FrameProps, Omit<TextInputProps, "onBlur" | "onChange"> {
  error?: string;
  after?: ReactNode;
  ref?: Ref<TextInput>;
  onBlur?(): void;
}

/** A phone must not capitalise or correct these. */
const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

export function TextBox({
  label,
  hint,
  grow,
  error,
  after,
  onBlur,
  ref,
  ...props
}: TextBoxProps): ReactElement {
  const styles = useBoxStyles();
  const [focused, setFocused] = useState(false);
  const reportTyping = useContext(TypingReport);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const next = useNextBox(input);
  // On iOS a named return key also puts a button above the keypads that have none.
  const returnKey: TextInputProps =
    next && !props.onSubmitEditing
      ? { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: () => next.focus() }
      : { returnKeyType: "done" };
  const isVerbatim = props.inputMode === "email" || props.inputMode === "url" || "secureTextEntry" in props;
  return (
    <FieldFrame {...{ label, hint, grow, error }} active={focused}>
      <View style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={useColors().hint}
          maxFontSizeMultiplier={TYPE.body.maxScale}
          style={[styles.input, props.multiline && styles.multiline]}
          onChange={() => reportTyping(true)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          {...(!props.multiline && returnKey)}
          {...(isVerbatim && VERBATIM)}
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
}: FrameProps & {
  value?: string;
  placeholder?: string;
  error?: string;
  ref?: Ref<Focusable>;
  onPress(): void;
}): ReactElement {
  const styles = useBoxStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={[frame.label, value || placeholder].filter(Boolean).join(": ")}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.invalid]}
      >
        <Txt color={value ? "ink" : "hint"} numberOfLines={2} style={{ flex: 1, marginVertical: space.sm }}>
          {value || placeholder}
        </Txt>
        <Icon name="chevron-down" size={20} />
      </Touchable>
    </FieldFrame>
  );
}
