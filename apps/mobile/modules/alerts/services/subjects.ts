import { ALERT_SUBJECTS, type Alert } from "@bqs/domain/alerts";

export function addressOfSubject({ kind, refId }: Alert): string {
  const addresses = {
    "stock-item": `/stock/${refId}`,
    quotation: `/quotations/${refId}`,
    task: `/tasks/${refId}`,
    project: `/projects/${refId}${kind === "size_differs" ? "?tab=details" : ""}`,
    user: "/team",
    leave: "/leave",
  };
  return addresses[ALERT_SUBJECTS[kind]];
}
