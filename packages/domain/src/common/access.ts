export const ROLES = ["owner", "employee"] as const;
export type Role = (typeof ROLES)[number];

/** Each audience includes the ones after it: any member, then sellers, then owners. */
export type Audience = "member" | "seller" | "owner";

export interface Rights {
  role: Role;
  canSell: boolean;
}

export function belongsTo(audience: Audience, { role, canSell }: Rights): boolean {
  return audience === "member" || role === "owner" || (audience === "seller" && canSell);
}
