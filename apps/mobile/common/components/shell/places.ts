import { belongsTo, type Audience, type Rights } from "@bqs/domain/common";
import type { IconName } from "../Icon";

/** The app's top-level screens, in the drawer's order. A name is also the first segment of its addresses. */
export const PLACES = {
  index: { icon: "home", who: "member", group: null },
  clients: { icon: "people", who: "seller", group: "sales" },
  quotations: { icon: "document-text", who: "seller", group: "sales" },
  projects: { icon: "construct", who: "owner", group: "work" },
  tasks: { icon: "checkbox", who: "member", group: "work" },
  stock: { icon: "cube", who: "owner", group: "work" },
  invoices: { icon: "receipt", who: "owner", group: "money" },
  ledger: { icon: "wallet", who: "owner", group: "money" },
  reports: { icon: "bar-chart", who: "owner", group: "money" },
  attendance: { icon: "time", who: "member", group: "people" },
  leave: { icon: "calendar", who: "member", group: "people" },
  team: { icon: "person-add", who: "owner", group: "people" },
  settings: { icon: "settings", who: "member", group: "business" },
} as const satisfies Record<string, { icon: IconName; who: Audience; group: string | null }>;

export type Place = keyof typeof PLACES;

const OWNER_ONLY = ["workload", "settings/steps", "settings/business"];

export const addressOf = (place: Place): string => (place === "index" ? "/" : `/${place}`);

export function tabsFor({ role, canSell }: Rights): Place[] {
  if (role === "owner") return ["index", "quotations", "projects", "stock"];
  return canSell
    ? ["index", "tasks", "clients", "quotations", "attendance"]
    : ["index", "tasks", "attendance", "leave"];
}

export function mayOpen(routeName: string, rights: Rights): boolean {
  if (OWNER_ONLY.includes(routeName)) return belongsTo("owner", rights);
  const place = routeName.split("/")[0] ?? "";
  return !(place in PLACES) || belongsTo(PLACES[place as Place].who, rights);
}
