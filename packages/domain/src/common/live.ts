import type { Audience } from "./access";

/**
 * What can change, named after the first segment of its routes, and who always hears of it.
 * A change can also name the people whom it concerns, such as a task's assignee.
 */
export const RESOURCE_AUDIENCE = {
  alerts: null,
  attendance: "owner",
  clients: "seller",
  invoices: "owner",
  leave: "owner",
  ledger: "owner",
  payments: "owner",
  projects: "owner",
  quotations: "seller",
  settings: "member",
  "stock-items": "seller",
  "stock-moves": "owner",
  tasks: "owner",
  team: "owner",
} as const satisfies Record<string, Audience | null>;

export type Resource = keyof typeof RESOURCE_AUDIENCE;

export type LiveMessage = { type: "ready" } | { type: "changed"; resources: Resource[] };

/** The close code of a socket whose token is missing, wrong or no longer valid. */
export const LIVE_SIGNED_OUT = 4401;
