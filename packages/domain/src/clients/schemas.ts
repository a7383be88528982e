import { z } from "zod";
import { field, listQuery, pageOf } from "../common";

export const LEAD_STATUSES = ["new", "contacted", "quoted", "won", "lost"] as const;
export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const clientInput = z.object({
  name: field.requiredText("Name"),
  phone: field.text("Phone").optional(),
  address: field.note("Site address").optional(),
  notes: field.note("Notes").optional(),
  source: field.text("Source").optional(),
  leadStatus: field.oneOf("Lead status", LEAD_STATUSES).optional(),
});
export type ClientInput = z.output<typeof clientInput>;

export const clientChanges = clientInput.extend({ archived: field.flag("Archived") }).partial();
export type ClientChanges = z.output<typeof clientChanges>;

export const client = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  notes: z.string(),
  leadStatus: z.enum(LEAD_STATUSES),
  source: z.string(),
  createdBy: z.string(),
  createdAt: z.string(),
  archived: z.boolean(),
});
export type Client = z.output<typeof client>;

export const clientDetail = client.extend({
  /** Whether the caller may delete it. Otherwise it can only be archived. */
  deletable: z.boolean(),
});
export type ClientDetail = z.output<typeof clientDetail>;

export const clientQuery = listQuery.extend({
  leadStatus: field.oneOf("Lead status", LEAD_STATUSES).optional(),
});
export type ClientQuery = z.output<typeof clientQuery>;

export const clientPage = pageOf(client).extend({
  counts: z.record(z.enum(["all", ...LEAD_STATUSES]), z.number()).optional(),
});
export type ClientPage = z.output<typeof clientPage>;
