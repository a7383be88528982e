export { useLeaveGuard } from "../components/shell/useLeaveGuard";
export { DateInput } from "../platform/DateInput";
export { FieldFrame } from "./FieldFrame";
export { ChoiceField, DateField, FormProblem, NumberField, TextField, type TextFieldProps } from "./fields";
export { FormScroll } from "./FormScroll";
export { NumberBox, PickerBox, TextBox } from "./inputs";
export { useSchemaForm, type SchemaForm } from "./useSchemaForm";
