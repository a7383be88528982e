import type { StockItemDetail } from "@bqs/domain/stock";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ask, goBack, IconButton } from "@/common/components";
import { api, useWrite } from "@/common/services";
import { itemPath } from "../hooks/useItem";

export function ItemActions({ item }: { item: StockItemDetail }): ReactElement {
  const { t } = useTranslation();
  const path = itemPath(item.id);
  const toggleArchived = useWrite(() => api.patch(path, { archived: !item.archived }), {
    done: t("common.saved"),
  });
  const remove = useWrite(() => api.delete(path), {
    done: t("stock.deleted"),
    onSuccess: () => goBack("/stock"),
  });

  async function askAndRemove(): Promise<void> {
    const title = t("stock.deleteTitle", { name: item.name });
    if (await ask({ title, message: t("stock.deleteMessage"), yes: t("common.delete"), danger: true }))
      remove.mutate();
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t("common.edit")}
        onPress={() => router.push(`/stock/${item.id}/edit`)}
      />
      {item.deletable && !item.archived ? (
        <IconButton icon="trash-outline" color="danger" label={t("common.delete")} onPress={askAndRemove} />
      ) : (
        <IconButton
          icon={item.archived ? "arrow-undo-outline" : "archive-outline"}
          label={t(item.archived ? "common.restore" : "common.archive")}
          disabled={toggleArchived.isPending}
          onPress={() => toggleArchived.mutate()}
        />
      )}
    </>
  );
}
