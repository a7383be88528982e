import { whyLinesAreFixed, type InvoiceDetail } from "@bqs/domain/invoices";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionButton,
  Card,
  FactRow,
  LoadedPage,
  Notice,
  Page,
  Pair,
  Row,
  Section,
  Txt,
} from "@/common/components";
import { api, useBusiness, useFormats, useWrite } from "@/common/services";
import { PricedLines, shareDocument } from "@/modules/quotations";
import { edgeOf, InvoiceTags } from "../components/InvoiceRow";
import { DueDateSheet, PaymentSheet, UndoSheet } from "../components/InvoiceSheets";
import { PaymentList } from "../components/PaymentList";
import { useInvoice } from "../hooks/useInvoice";

/** The most characters that fit on a small phone in the largest type. */
const HERO_DIGITS = 11;

export function InvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedPage title={t("invoices.one")} query={useInvoice()}>
      {(invoice) => <InvoiceView invoice={invoice} />}
    </LoadedPage>
  );
}

function InvoiceView({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const business = useBusiness();
  const [sheet, setSheet] = useState<"payment" | "dueDate" | "void">();
  const { id, number, balance, archived, quotationId } = invoice;
  const isVoid = invoice.status === "void";
  const close = (): void => setSheet(undefined);
  const archive = useWrite(() => api.patch(`/invoices/${id}`, { archived: !archived }), {
    done: t("common.saved"),
  });
  const share = useWrite(() =>
    shareDocument({
      ...invoice,
      kind: "invoice",
      business,
      deadline: invoice.dueDate,
      // A void invoice must not print a balance due.
      ...(isVoid && { paid: undefined, stamp: t("invoices.statuses.void") }),
    }),
  );
  const footer = (
    <Row>
      <ActionButton
        grow
        kind="soft"
        label={t("invoices.share")}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
      {balance > 0 && (
        <ActionButton grow label={t("invoices.recordPayment")} onPress={() => setSheet("payment")} />
      )}
    </Row>
  );
  return (
    <Page title={number} subtitle={t("invoices.issuedOn", { day: day(invoice.issueDate) })} footer={footer}>
      {invoice.voidReason ? (
        <Notice tone="neutral" text={t("invoices.voidedBecause", { reason: invoice.voidReason })} />
      ) : null}
      <Card edge={edgeOf(invoice)}>
        <Pair>
          <Txt type="capitals" color="softInk">
            {t("invoices.balance")}
          </Txt>
          <InvoiceTags invoice={invoice} />
        </Pair>
        <Txt type={money(balance).length > HERO_DIGITS ? "heading" : "hero"} figure>
          {money(balance)}
        </Txt>
        <Txt type="small" color="softInk">
          {t("invoices.paidOfTotal", { paid: money(invoice.paid), total: money(invoice.total) })}
        </Txt>
      </Card>
      <Section>
        <FactRow
          icon="person-outline"
          label={t("invoices.client")}
          value={invoice.clientName}
          onPress={() => router.push(`/clients/${invoice.clientId}`)}
        />
        <FactRow
          icon="calendar-outline"
          label={t("invoices.dueDate")}
          value={day(invoice.dueDate)}
          onPress={() => setSheet("dueDate")}
        />
        {quotationId ? (
          <FactRow
            icon="document-text-outline"
            label={t("invoices.quotation")}
            value={t("invoices.openQuotation")}
            onPress={() => router.push(`/quotations/${quotationId}`)}
          />
        ) : null}
      </Section>
      <PaymentList payments={invoice.payments} />
      <PricedLines document={invoice} />
      {!whyLinesAreFixed(invoice) && (
        <ActionButton
          kind="soft"
          icon="create-outline"
          label={t("invoices.editLines")}
          onPress={() => router.push(`/invoices/${id}/edit`)}
        />
      )}
      {balance === 0 && (
        <ActionButton
          kind="plain"
          label={t(archived ? "common.restore" : "common.archive")}
          busy={archive.isPending}
          onPress={() => archive.mutate()}
        />
      )}
      {!isVoid && (
        <ActionButton
          kind="plain"
          tone="danger"
          label={t("invoices.voidTitle")}
          onPress={() => setSheet("void")}
        />
      )}

      {sheet === "payment" && <PaymentSheet invoice={invoice} onClose={close} />}
      {sheet === "dueDate" && <DueDateSheet invoice={invoice} onClose={close} />}
      {sheet === "void" && (
        <UndoSheet
          title={t("invoices.voidTitle")}
          warning={t("invoices.voidWarning", { number })}
          path={`/invoices/${id}/void`}
          onClose={close}
        />
      )}
    </Page>
  );
}
