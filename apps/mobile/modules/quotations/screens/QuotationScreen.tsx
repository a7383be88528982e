import type { Quotation } from "@bqs/domain/quotations";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded, Page } from "@/common/components";
import { useServerData } from "@/common/services";
import { QuotationEditor } from "../components/QuotationEditor";

export function QuotationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useServerData<Quotation>(`/quotations/${id}`);
  if (data) return <QuotationEditor key={id} stored={data} />;
  return (
    <Page title={t("quotations.one")}>
      <NotLoaded error={error} refetch={refetch} />
    </Page>
  );
}
