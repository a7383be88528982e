import type { Quotation } from "@bqs/domain/quotations";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ListPage } from "@/common/components";
import { useServerList } from "@/common/services";
import { QuotationRow } from "@/modules/quotations";

export function QuotationChoice({ onSkip }: { onSkip(): void }): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<Quotation>("/quotations", { uninvoiced: true });
  return (
    <ListPage
      title={t("invoices.new")}
      subtitle={t("invoices.chooseQuotation")}
      list={list}
      renderItem={(quotation) => (
        <QuotationRow quotation={quotation} onPress={() => router.setParams({ quotationId: quotation.id })} />
      )}
      empty={{ icon: "document-text-outline", title: t("invoices.noneToInvoice") }}
      footer={<ActionButton kind="soft" label={t("invoices.withoutQuotation")} onPress={onSkip} />}
    />
  );
}
