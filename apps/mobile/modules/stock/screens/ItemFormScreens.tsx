import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded, Page } from "@/common/components";
import { ItemForm } from "../components/ItemForm";
import { useItem } from "../hooks/useItem";

export function NewItemScreen(): ReactElement {
  return <ItemForm />;
}

export function EditItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: item, error, refetch } = useItem(useLocalSearchParams<{ id: string }>().id);
  if (item) return <ItemForm item={item} />;
  return (
    <Page title={t("stock.editItem")}>
      <NotLoaded error={error} refetch={refetch} />
    </Page>
  );
}
