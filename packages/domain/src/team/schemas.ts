import { z } from "zod";
import { user } from "../accounts";
import { field, pageOf, ROLES } from "../common";

export const member = user.extend({ openTasks: z.number() });
export type Member = z.output<typeof member>;

export const memberPage = pageOf(member);

export const memberChanges = z
  .object({
    role: field.oneOf("Role", ROLES),
    canSell: field.flag("Sales permission"),
    active: field.flag("Active"),
    archived: field.fixed("A person cannot be archived. Deactivate them instead."),
  })
  .partial();
export type MemberChanges = z.output<typeof memberChanges>;

export const invite = z.object({ inviteCode: z.string(), expiresAt: z.string() });
export type Invite = z.output<typeof invite>;

export const resetCode = z.object({ code: z.string(), expiresAt: z.string() });
export type ResetCode = z.output<typeof resetCode>;
