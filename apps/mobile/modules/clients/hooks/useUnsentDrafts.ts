import { isUnsent, summaryOf, useDrafts, type Draft } from "@/common/services/drafts";

/** The client's quotations, or edits to them, that only this phone has. */
export function useUnsentDrafts(clientId: string): Draft[] {
  const { drafts = [] } = useDrafts();
  return drafts.filter((draft) => isUnsent(draft) && summaryOf(draft).clientId === clientId);
}
