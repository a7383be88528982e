import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadedPage } from "@/common/components";
import { ItemForm } from "../components/ItemForm";
import { useItem } from "../hooks/useItem";

export function NewItemScreen(): ReactElement {
  return <ItemForm />;
}

export function EditItemScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useItem(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedPage title={t("stock.editItem")} query={query}>
      {(item) => <ItemForm item={item} />}
    </LoadedPage>
  );
}
