import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useController, useFormState, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { Notice } from "../components/Cards";
import { Chips, type Choice } from "../components/Choices";
import { DateInput } from "../platform/DateInput";
import { FieldFrame, type FrameProps } from "./FieldFrame";
import { useFormScroll } from "./FormScroll";
import { NumberBox, TextBox, type NumberBoxProps, type TextBoxProps } from "./inputs";

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoxProps = Omit<TextBoxProps, "value" | "defaultValue">;
export type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> & BoxProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & BoxProps & Pick<NumberBoxProps, "whenEmpty">): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberBox
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = "date",
  clearLabel,
  onPicked,
  ...frame
}: Bound<Values, Output> &
  FrameProps & {
    mode?: "date" | "time";
    clearLabel?: string;
    onPicked?(value: string): void;
  }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...frame} ref={ref} error={fieldState.error?.message}>
      <DateInput
        label={frame.label}
        mode={mode}
        clearLabel={clearLabel}
        value={value ?? ""}
        onChange={(picked) => {
          onChange(picked);
          onPicked?.(picked);
        }}
      />
    </FieldFrame>
  );
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Bound<Values, Output> & FrameProps & { options: readonly Choice<unknown>[] }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...frame} ref={ref} error={fieldState.error?.message}>
      <Chips<unknown> wrap label={frame.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

/** A refusal that belongs to no field. */
export function FormProblem<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, "control">): ReactNode {
  const message = useFormState({ control }).errors.root?.message;
  const place = useRef<View>(null);
  const { reveal } = useFormScroll();
  useEffect(() => reveal(place.current), [message, reveal]);
  return message ? (
    <View ref={place}>
      <Notice tone="danger" text={message} />
    </View>
  ) : null;
}
