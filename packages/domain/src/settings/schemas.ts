import { z } from "zod";
import { field, isTimeZone, LIMITS } from "../common";

const step = z.object({
  title: field.requiredText("Step"),
  /** Working days from the start of the plan. */
  dueInDays: field.wholeNumber("Due in", 0, LIMITS.days),
});
export type Step = z.output<typeof step>;

export const DEFAULT_STEPS: readonly Step[] = [
  { title: "Measure on site", dueInDays: 2 },
  { title: "Make", dueInDays: 7 },
  { title: "Fit", dueInDays: 10 },
  { title: "Hand over", dueInDays: 11 },
];

export const settingsInput = z.object({
  name: field.requiredText("Business name"),
  currency: field
    .text("Currency")
    .regex(/^[A-Za-z]{3}$/, "Currency must be a three-letter code such as USD.")
    .toUpperCase(),
  defaultTaxPct: field.percent("Default tax"),
  workStart: field.clockTime("Work start"),
  timeZone: field.text("Time zone").refine(isTimeZone, "Time zone must be a name such as Europe/Zurich."),
  daysOff: field
    .list("Days off", field.wholeNumber("Day off", 1, 7), 7)
    .refine((days) => new Set(days).size < 7, "Days off must leave at least one working day."),
  steps: field.list("Steps", step, LIMITS.tasks),
  address: field.note("Address"),
  phone: field.text("Phone"),
  taxNumber: field.text("Tax number"),
});
export const settingsChanges = settingsInput.partial();
export type SettingsChanges = z.output<typeof settingsChanges>;

export const business = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  defaultTaxPct: z.number(),
  workStart: z.string(),
  timeZone: z.string(),
  daysOff: z.array(z.number()),
  steps: z.array(step),
  address: z.string(),
  phone: z.string(),
  taxNumber: z.string(),
  /** For an owner only. Null when no code is valid. */
  inviteCode: z.string().nullable().optional(),
  inviteExpiresAt: z.string().nullable().optional(),
  createdAt: z.string(),
});
export type Business = z.output<typeof business>;
