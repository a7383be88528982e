import { z } from "zod";
import { field, ROLES } from "../common";
import { settingsInput } from "../settings";

export const INVITE_CODE_LENGTH = 6;

const email = field
  .requiredText("E-mail")
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, "E-mail must look like name@example.com.");

const typedPassword = (label: string): z.ZodString =>
  z
    .string({ error: `${label} is required.` })
    .min(1, `${label} is required.`)
    .max(200, `${label} can have at most 200 characters.`);

const newPassword = (label: string): z.ZodString =>
  typedPassword(label).min(8, `${label} needs at least 8 characters.`);

export const signInInput = z.object({ email, password: typedPassword("Password") });
export type SignInInput = z.output<typeof signInInput>;

export const signUpInput = z
  .object({
    email,
    password: newPassword("Password"),
    name: field.text("Your name").optional(),
    businessName: settingsInput.shape.name.optional(),
    inviteCode: field
      .text("Invite code")
      .length(INVITE_CODE_LENGTH, `Invite code has ${INVITE_CODE_LENGTH} characters.`)
      .toUpperCase()
      .optional(),
    timeZone: settingsInput.shape.timeZone.optional(),
    currency: settingsInput.shape.currency.optional(),
  })
  .refine((input) => (input.businessName === undefined) !== (input.inviteCode === undefined), {
    path: ["businessName"],
    error: "Give either a business name or an invite code.",
  });
export type SignUpInput = z.output<typeof signUpInput>;

export const passwordChange = z.object({
  currentPassword: typedPassword("Current password"),
  newPassword: newPassword("New password"),
});
export type PasswordChange = z.output<typeof passwordChange>;

export const passwordReset = z.object({
  email,
  code: field.requiredText("Reset code").toUpperCase(),
  newPassword: newPassword("New password"),
});
export type PasswordReset = z.output<typeof passwordReset>;

export const user = z.object({
  id: z.string(),
  businessId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  canSell: z.boolean(),
  active: z.boolean(),
});
export type User = z.output<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;
