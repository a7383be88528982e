import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ask, Col, goBack } from "@/common/components";
import { useMay, useUser, useWrite } from "@/common/services";
import { offerToVoid } from "../services/offerToVoid";
import { quotationService } from "../services/quotationService";
import { standingOf } from "./StatusTags";

/** What is done with a stored quotation less often. */
export function MoreActions({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useMay("owner");
  const isAuthor = useUser().id === quotation.createdBy;
  const { status, archived, invoiceId } = quotation;

  const duplicate = useWrite(() => quotationService.take(quotation, "duplicate"), {
    done: t("quotations.duplicated"),
    onSuccess: ({ id }) => router.push(`/quotations/${id}`),
  });
  const archive = useWrite(() => quotationService.setArchived(quotation, !archived));
  const remove = useWrite(() => quotationService.remove(quotation), {
    done: t("quotations.deleted"),
    onSuccess: () => goBack("/quotations"),
  });
  const withdraw = useWrite(() => quotationService.take(quotation, "withdraw"), {
    onSuccess: () => offerToVoid(invoiceId),
  });

  async function askToDelete(): Promise<void> {
    if (await ask({ title: t("quotations.deleteTitle"), yes: t("common.delete"), danger: true }))
      remove.mutate();
  }

  async function askToWithdraw(): Promise<void> {
    const question = { title: t("quotations.withdrawTitle"), message: t("quotations.withdrawMessage") };
    if (await ask({ ...question, yes: t("quotations.withdraw"), danger: true })) withdraw.mutate();
  }

  return (
    <Col gap="hair">
      <ActionButton
        kind="plain"
        icon="copy-outline"
        label={t("quotations.duplicate")}
        busy={duplicate.isPending}
        onPress={duplicate.mutate}
      />
      {(status !== "draft" || archived) && (
        <ActionButton
          kind="plain"
          icon="archive-outline"
          label={t(archived ? "common.restore" : "common.archive")}
          busy={archive.isPending}
          onPress={archive.mutate}
        />
      )}
      {status === "draft" && (isOwner || isAuthor) && (
        <ActionButton
          kind="plain"
          tone="danger"
          icon="trash-outline"
          label={t("quotations.deleteDraft")}
          busy={remove.isPending}
          onPress={askToDelete}
        />
      )}
      {standingOf(quotation) === "confirmed" && isOwner && (
        <ActionButton
          kind="plain"
          tone="danger"
          icon="arrow-undo-outline"
          label={t("quotations.withdraw")}
          busy={withdraw.isPending}
          onPress={askToWithdraw}
        />
      )}
    </Col>
  );
}
