import type { Invoice, InvoiceStatus } from "@bqs/domain/invoices";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Pair, Row, Tag, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

const TONES: Record<InvoiceStatus, Tone> = {
  unpaid: "brand",
  partly_paid: "warning",
  paid: "success",
  void: "neutral",
};

export const edgeOf = ({ overdue, status }: Invoice): Tone => (overdue ? "danger" : TONES[status]);

export function InvoiceTags({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      {invoice.overdue && <Tag label={t("invoices.overdue")} tone="danger" />}
      <Tag label={t(`invoices.statuses.${invoice.status}`)} tone={TONES[invoice.status]} />
    </Row>
  );
}

export function InvoiceRow({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { money, day } = useFormats();
  const when =
    invoice.balance > 0
      ? t("invoices.dueOn", { day: day(invoice.dueDate) })
      : t("invoices.issuedOn", { day: day(invoice.issueDate) });
  return (
    <Card edge={edgeOf(invoice)} onPress={() => router.push(`/invoices/${invoice.id}`)}>
      <Pair>
        <Txt type="strong" numberOfLines={2}>
          {invoice.clientName}
        </Txt>
        <Txt type="strong" figure>
          {money(invoice.total)}
        </Txt>
      </Pair>
      <Row between wrap gap="xs">
        <Txt type="small" color="softInk">
          {invoice.number} · {when}
        </Txt>
        <InvoiceTags invoice={invoice} />
        {invoice.status === "partly_paid" && (
          <Txt type="label" figure>
            {t("invoices.left", { amount: money(invoice.balance) })}
          </Txt>
        )}
      </Row>
    </Card>
  );
}
