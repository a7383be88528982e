import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { QuotedInvoiceForm, TypedInvoiceForm } from "../components/InvoiceForms";
import { QuotationChoice } from "../components/QuotationChoice";

export function NewInvoiceScreen(): ReactElement {
  const { quotationId } = useLocalSearchParams<{ quotationId?: string }>();
  const [typing, setTyping] = useState(false);
  if (quotationId) return <QuotedInvoiceForm quotationId={quotationId} />;
  return typing ? <TypedInvoiceForm /> : <QuotationChoice onSkip={() => setTyping(true)} />;
}
