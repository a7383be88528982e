import type { FastifyInstance, FastifySchemaCompiler } from "fastify";
import type { z } from "zod";
import { Refusal } from "../errors";

const FIELDS_REPORTED = 50;

/** Words for the issues that a schema has no message of its own for. */
const nameTheField: z.core.$ZodErrorMap = ({ path = [], code }) =>
  path.length === 0 && code === "invalid_type"
    ? "The request's body must be a JSON object."
    : `${path.join(".") || "The request"} is not valid.`;

/** Many clients name JSON as the type of every request, also of an action that has no body. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null) : parseJson(request, text, done),
  );
}

/** Forms and generated clients send a filter that is not set as `status=`. */
const withoutBlanks = (query: object): object =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

/** A schema calls null missing, which suits an emptied box in a form but is untrue of an optional field. */
function wordsFor({ input, path, message }: z.core.$ZodIssue): string {
  return input === null && path.length > 0
    ? `${path.join(".")} cannot be null. Give a value, or leave it out if it is optional.`
    : message;
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: object | null | undefined) => {
    const given = httpPart === "querystring" ? withoutBlanks(input ?? {}) : (input ?? {});
    const { data, error } = schema.safeParse(given, { error: nameTheField, reportInput: true });
    if (!error) return { value: data };
    const issues = error.issues.slice(0, FIELDS_REPORTED);
    const fields: Record<string, string> = {};
    for (const issue of issues) fields[issue.path.join(".")] ??= wordsFor(issue);
    return { error: new Refusal(400, "invalid", issues.map(wordsFor)[0] ?? "", fields) };
  };
