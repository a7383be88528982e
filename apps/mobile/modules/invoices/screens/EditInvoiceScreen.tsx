import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadedPage } from "@/common/components";
import { TypedInvoiceForm } from "../components/InvoiceForms";
import { useInvoice } from "../hooks/useInvoice";

export function EditInvoiceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LoadedPage fresh title={t("invoices.one")} query={useInvoice()}>
      {(invoice) => <TypedInvoiceForm invoice={invoice} />}
    </LoadedPage>
  );
}
