import type { ErrorBody } from "@bqs/domain/common";

/** An answer for the user, as opposed to a fault of the server. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { error: this.message, code: this.code, fields: this.fields };
  }
}

/** Input that is wrong whatever is stored. */
export const invalid = (field: string, message: string): Refusal =>
  new Refusal(400, "invalid", message, { [field]: message });

export const unreadable = ({ message }: Error): Refusal =>
  new Refusal(400, "invalid", `The request could not be read: ${message}`);

export const tooLarge = (): Refusal =>
  new Refusal(413, "too_large", "This is too large. A file can have 10 MB, other data 1 MB.");

export const forbidden = (): Refusal => new Refusal(403, "forbidden", "Your role does not allow this.");

export const notFound = (what: string): Refusal => new Refusal(404, "not_found", `${what} was not found.`);

/** A rule refuses, given what is stored. With `field`, a form shows the message beside it. */
export const conflict = (code: string, message: string, field?: string): Refusal =>
  new Refusal(409, code, message, field ? { [field]: message } : undefined);

export function found<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw notFound(what);
  return value;
}
