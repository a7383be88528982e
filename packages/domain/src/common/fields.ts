/** Input rules shared by the app's forms and the server's routes. Each message names its field. */
import { z } from "zod";
import { Money, Percent, Price, Quantity, type Scale } from "./decimal";
import { LIMITS } from "./limits";

const grouped = (value: number): string => value.toLocaleString("en-US");

const missingOr =
  (label: string, otherwise: string) =>
  ({ input }: { input: unknown }): string =>
    input === undefined || input === null || input === ""
      ? `${label} is required.`
      : `${label} ${otherwise}.`;

/** Trimmed text that may be empty. */
export function text(label: string, max: number = LIMITS.name): z.ZodString {
  return z
    .string({ error: missingOr(label, "must be text") })
    .trim()
    .max(max, `${label} can have at most ${grouped(max)} characters.`)
    .refine((value) => !value.includes("\0"), `${label} contains a character that cannot be stored.`);
}

export function requiredText(label: string, max: number = LIMITS.name): z.ZodString {
  return text(label, max).min(1, `${label} is required.`);
}

export function note(label: string): z.ZodString {
  return text(label, LIMITS.note);
}

export function id(label: string): z.ZodString {
  return requiredText(label, 100);
}

function number(label: string, min: number, max: number): z.ZodNumber {
  return z
    .number({ error: missingOr(label, "must be a number") })
    .min(min, min === 0 ? `${label} cannot be negative.` : `${label} must be at least ${grouped(min)}.`)
    .max(max, `${label} can be at most ${grouped(max)}.`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodNumber {
  return number(label, min, max).int(`${label} must be a whole number.`);
}

const decimal =
  (scale: Scale, max: number) =>
  (label: string, { positive = false } = {}): z.ZodNumber => {
    const schema = number(label, 0, max).refine(
      scale.fits,
      `${label} can have at most ${scale.places} decimals.`,
    );
    return positive ? schema.refine((value) => value !== 0, `${label} must be more than 0.`) : schema;
  };

export const amount = decimal(Money, LIMITS.total);
export const price = decimal(Price, LIMITS.unitPrice);
export const quantity = decimal(Quantity, LIMITS.quantity);
export const percent = decimal(Percent, 100);

export function sizeMm(label: string): z.ZodNumber {
  return wholeNumber(label, 1, LIMITS.sizeMm);
}

export function flag(label: string): z.ZodBoolean {
  return z.boolean({ error: missingOr(label, "must be true or false") });
}

export function oneOf<const Values extends readonly string[]>(label: string, values: Values) {
  return z.enum(values, { error: missingOr(label, `must be one of: ${values.join(", ")}`) });
}

export function list<Item extends z.ZodType>(label: string, item: Item, max: number) {
  const tooMany = `${label} can have at most ${grouped(max)} entries.`;
  // Checking the length first refuses a huge list without looking at its entries.
  const bounded = (value: z.input<Item>[], context: z.RefinementCtx): z.input<Item>[] => {
    if (Array.isArray(value) && value.length > max) context.addIssue({ code: "custom", message: tooMany });
    return value;
  };
  return z.preprocess(
    bounded,
    z.array(item, { error: missingOr(label, "must be a list") }).max(max, tooMany),
  );
}

const inCalendar = (value: string): boolean => value >= "1970" && value < "3000";

export function day(label: string): z.ZodISODate {
  return z.iso
    .date({ error: missingOr(label, "must be a date such as 2027-01-31") })
    .refine(inCalendar, `${label} must be between 1970 and 2999.`);
}

export function month(label: string): z.ZodString {
  return text(label)
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, `${label} must be a month such as 2027-01.`)
    .refine(inCalendar, `${label} must be between 1970 and 2999.`);
}

export function clockTime(label: string): z.ZodString {
  return text(label).regex(/^([01]\d|2[0-3]):[0-5]\d$/, `${label} must be a time such as 09:00.`);
}

/** ISO 8601 also allows `09:20Z`, `+0530` and `+05`. */
const spelledInFull = (instant: string): string =>
  instant
    .replace(/T\d\d:\d\d(?=[Z+-])/, "$&:00")
    .replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours: string, minutes = "00") => `${hours}:${minutes}`);

/** Takes any offset and gives UTC, so that stored instants compare as strings. */
export function instant(label: string) {
  const error = missingOr(label, "must be a time such as 2027-01-31T09:00:00Z");
  return z
    .string({ error })
    .overwrite(spelledInFull)
    .check(z.iso.datetime({ offset: true, error }))
    .refine(inCalendar, `${label} must be between 1970 and 2999.`)
    .transform((value) => new Date(value).toISOString());
}

/** A field that a caller might expect to change. Sending it is refused with the reason, not ignored. */
export function fixed(reason: string): z.ZodOptional<z.ZodNever> {
  return z.never({ error: reason }).optional();
}

/** `true` or `false` in a query string. */
export function queryFlag(label: string) {
  return z.stringbool({ error: `${label} must be true or false.` });
}
