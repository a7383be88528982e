/** How a draft that is only on this phone shows in the list and in the editor. */
import { PENDING_NUMBER } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, goBack, Notice, showToast, Tag } from "@/common/components";
import { discardDraft, isUnsent, summaryOf, useDrafts, type Draft } from "@/common/services/drafts";
import { QuotationCard } from "./QuotationCard";

export function DraftTag({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  return draft.refusal ? (
    <Tag tone="danger" label={t("quotations.drafts.refused")} />
  ) : (
    <Tag tone="warning" label={t("quotations.drafts.waiting")} />
  );
}

/** `number` is that of the quotation which it edits. */
export function DraftRow({ draft, number }: { draft: Draft; number?: string | null }): ReactElement {
  const { clientName, lineCount, total } = summaryOf(draft);
  return (
    <QuotationCard
      edge={draft.refusal ? "danger" : "warning"}
      clientName={clientName}
      number={number ?? PENDING_NUMBER}
      lineCount={lineCount}
      total={total}
      tags={<DraftTag draft={draft} />}
      remark={draft.refusal}
      onPress={() => router.push(`/quotations/${draft.id}`)}
    />
  );
}

/** Whether this phone made the quotation to keep its version beside one that changed elsewhere. */
export function useIsCopy(id: string | undefined): boolean {
  return useDrafts(({ drafts = [] }) => drafts.some(({ isCopy, base }) => isCopy && base?.id === id));
}

export function DraftNotice({ draft }: { draft: Draft | undefined }): ReactNode {
  const { t } = useTranslation();
  if (draft?.refusal)
    return <Notice tone="danger" text={t("quotations.drafts.refusedHint", { reason: draft.refusal })} />;
  return draft && isUnsent(draft) && <Notice text={t("quotations.drafts.waitingHint")} />;
}

export function DiscardDraftButton({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  async function discard(): Promise<void> {
    if (!(await ask({ title: t("quotations.drafts.discardTitle"), yes: t("common.discard"), danger: true })))
      return;
    await discardDraft(draft.id);
    goBack("/quotations");
  }
  return (
    <ActionButton
      kind="plain"
      tone="danger"
      icon="trash-outline"
      label={t(draft.base ? "quotations.drafts.discard" : "quotations.deleteDraft")}
      onPress={() => discard().catch((error: Error) => showToast(error.message, "danger"))}
    />
  );
}
