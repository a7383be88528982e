import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Card, ListPage, Row, Tag, Txt } from "@/common/components";
import { useFormats, useServerList } from "@/common/services";

export function QuotationChoice({ onSkip }: { onSkip(): void }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const list = useServerList<Quotation>("/quotations", { status: "confirmed" });
  return (
    <ListPage
      title={t("invoices.new")}
      subtitle={t("invoices.chooseQuotation")}
      list={list}
      renderItem={({ id, number, clientName, total, invoiceId, withdrawnAt }) => (
        <Card
          edge={invoiceId || withdrawnAt ? "neutral" : "brand"}
          onPress={withdrawnAt ? undefined : () => router.setParams({ quotationId: id })}
        >
          <Row between top>
            <Txt type="strong" numberOfLines={1}>
              {clientName}
            </Txt>
            <Txt type="strong" figure>
              {money(total)}
            </Txt>
          </Row>
          <Row between>
            <Txt type="small" color="softInk">
              {number}
            </Txt>
            {invoiceId || withdrawnAt ? (
              <Tag label={t(withdrawnAt ? "invoices.withdrawn" : "invoices.invoiced")} />
            ) : null}
          </Row>
        </Card>
      )}
      empty={{ icon: "document-text-outline", title: t("invoices.noneToInvoice") }}
      footer={<ActionButton kind="soft" label={t("invoices.withoutQuotation")} onPress={onSkip} />}
    />
  );
}
