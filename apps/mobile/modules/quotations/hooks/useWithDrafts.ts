import { fold } from "@bqs/domain/common";
import type { Quotation } from "@bqs/domain/quotations";
import { useMemo } from "react";
import { isUnsent, useDrafts, type Draft } from "@/common/services/drafts";

export type ListedQuotation = { id: string } & (
  { draft: Draft; quotation?: Quotation } | { draft?: undefined; quotation: Quotation }
);

/** Unsent drafts come first, each in place of the quotation that it edits. */
export function useWithDrafts(
  quotations: Quotation[],
  q: string,
  listsNewDrafts: boolean,
): ListedQuotation[] {
  const { drafts } = useDrafts();
  return useMemo(() => {
    const unsent = (drafts ?? []).filter(isUnsent).flatMap((draft) => {
      const quotation = quotations.find(({ id }) => id === draft.base?.id);
      const matches = listsNewDrafts && fold(draft.unsent.at(-1)?.clientName).includes(fold(q.trim()));
      return quotation || matches ? { id: draft.id, draft, quotation } : [];
    });
    const others = quotations.filter((quotation) => !unsent.some((row) => row.quotation === quotation));
    return [...unsent, ...others.map((quotation) => ({ id: quotation.id, quotation }))];
  }, [drafts, quotations, q, listsNewDrafts]);
}
