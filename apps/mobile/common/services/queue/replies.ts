import type { Entry, Refusal } from "./entries";

/** `status` is 0 when the server did not answer. `body` is an error's, unless the status is 2xx. */
export interface Reply {
  status: number;
  body?: unknown;
}

export const refusalIn = ({ status, body }: Reply): Refusal => ({ ...(body as Refusal), status });

/** `crash` passes too, unless it keeps happening to one entry on a server that is otherwise well. */
export function meaningOf(reply: Reply): "taken" | "signedOut" | "crash" | "passing" | "refused" {
  const { status, code } = refusalIn(reply);
  if (status >= 200 && status < 300) return "taken";
  if (status === 401 || code === "deactivated") return "signedOut";
  if (status === 500) return "crash";
  return status < 400 || status === 408 || status === 429 || status > 500 ? "passing" : "refused";
}

export function taken(entry: Entry, { body }: Reply, now: number): Entry {
  if (entry.answeredAt === undefined)
    return { ...entry, answer: body || undefined, answeredAt: now } as Entry;
  return { ...entry, answer: { ...entry.answer, ...(body as object) }, photo: undefined } as Entry;
}

/**
 * The server remembers a 409 under its key, so only a new key gets a new decision. After any other
 * refusal the key stays: an earlier attempt may have been applied with its reply lost.
 */
export function retried(entry: Entry, now: number): Entry {
  const { status, code } = entry.refusal ?? {};
  return {
    ...entry,
    refusal: undefined,
    doubtful: true,
    // Derived, so that two tabs which retry the same entry agree.
    key: status === 409 || status === 422 ? `${entry.id}.${entry.order}` : entry.key,
    at: code === "counted_since" ? new Date(now).toISOString() : entry.at,
  };
}
