import type { FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { Refusal } from "../errors";

const FIELDS_REPORTED = 50;

/** Words for the issues that a schema has no message of its own for. */
const nameTheField: z.core.$ZodErrorMap = ({ path = [], code }) =>
  path.length === 0 && code === "invalid_type"
    ? "The request's body must be a JSON object."
    : `${path.join(".") || "The request"} is not valid.`;

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const { data, error } = schema.safeParse(input ?? {}, { error: nameTheField });
    if (!error) return { value: data };
    const fields: Record<string, string> = {};
    for (const { path, message } of error.issues.slice(0, FIELDS_REPORTED))
      fields[path.join(".")] ??= message;
    return { error: new Refusal(400, "invalid", error.issues[0]?.message ?? "", fields) };
  };
