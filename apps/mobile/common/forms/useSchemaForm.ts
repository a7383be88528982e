import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { ApiError } from "../services/api";
import { refreshAll } from "../services/queries";

export type SchemaForm<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output> & {
  /** Makes a press handler that validates and saves. A refusal shows beside its field, or in `FormProblem`. */
  submit(save: (values: Output) => Promise<unknown>): () => Promise<void>;
};

/** The defaults are read once, so a refresh never overwrites typing. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    // Not on blur: an error that appears as a finger lands on a button moves that button away.
    mode: "onSubmit",
  });
  const saving = useRef(false);

  function showRefusal(error: Error): void {
    const fields = Object.entries(error instanceof ApiError ? error.fields : {});
    const ours = fields.filter(([path]) => get(form.getValues(), path) !== undefined);
    for (const [path, message] of ours)
      form.setError(path as FieldPath<Values>, { message }, { shouldFocus: true });
    if (ours.length === 0) form.setError("root", { message: error.message });
  }

  const submit = (save: (values: Output) => Promise<unknown>) => async (): Promise<void> => {
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit((values) => save(values).then(() => void refreshAll(), showRefusal))()
      .finally(() => (saving.current = false));
  };
  return { ...form, formState: form.formState, submit };
}
