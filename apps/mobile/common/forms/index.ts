export { useLeaveGuard } from "../components/shell/useLeaveGuard";
export { DateInput } from "../platform/DateInput";
export { FieldFrame } from "./FieldFrame";
export { ChoiceField, DateField, FormProblem, NumberField, TextField } from "./fields";
export { NumberBox, PickerBox, TextBox } from "./inputs";
export { useSchemaForm, type SchemaForm } from "./useSchemaForm";
