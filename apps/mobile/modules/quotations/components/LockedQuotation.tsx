import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, FactRow, Notice, Row, Section } from "@/common/components";
import { useBusiness, useFormats, useMay, useWrite } from "@/common/services";
import { shareQuotation } from "../services/quotationService";
import { PricedLines } from "./LineSummary";
import { MoreActions } from "./MoreActions";
import { QuotationPage } from "./QuotationPage";
import { standingOf } from "./StatusTags";

export function LockedQuotation({ quotation }: { quotation: Quotation }): ReactElement {
  const { t } = useTranslation();
  const { day } = useFormats();
  const business = useBusiness();
  const isOwner = useMay("owner");
  const { id, clientId, projectId, invoiceId } = quotation;
  const standing = standingOf(quotation);
  const stands = standing === "confirmed";
  const share = useWrite(() =>
    shareQuotation(quotation, business, stands ? undefined : t(`quotations.statuses.${standing}`)),
  );

  const footer = (
    <>
      {isOwner && (projectId || stands) && (
        <ActionButton
          icon="construct-outline"
          label={t(projectId ? "quotations.openProject" : "quotations.createProject")}
          onPress={() =>
            router.push(projectId ? `/projects/${projectId}` : `/projects/new?quotationId=${id}`)
          }
        />
      )}
      <Row>
        <ActionButton
          grow
          kind="soft"
          icon="share-outline"
          label={t("quotations.share")}
          busy={share.isPending}
          onPress={share.mutate}
        />
        {isOwner && (invoiceId || stands) && (
          <ActionButton
            grow
            kind="soft"
            icon="receipt-outline"
            label={t(invoiceId ? "quotations.openInvoice" : "quotations.createInvoice")}
            onPress={() =>
              router.push(invoiceId ? `/invoices/${invoiceId}` : `/invoices/new?quotationId=${id}`)
            }
          />
        )}
      </Row>
    </>
  );
  return (
    <QuotationPage quotation={quotation} footer={footer}>
      <Notice tone="neutral" text={t("quotations.locked")} />
      {stands && !isOwner && <Notice tone="success" text={t("quotations.ownerPlans")} />}
      <Section>
        <FactRow
          icon="person-outline"
          label={t("quotations.client")}
          value={quotation.clientName}
          onPress={() => router.push(`/clients/${clientId}`)}
        />
        <FactRow
          icon="calendar-outline"
          label={t("quotations.validUntil")}
          value={day(quotation.validUntil)}
        />
      </Section>
      <PricedLines document={quotation} />
      <MoreActions quotation={quotation} />
    </QuotationPage>
  );
}
