import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QuotationEditor } from "../components/QuotationEditor";

export function NewQuotationScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <QuotationEditor clientId={clientId} />;
}
