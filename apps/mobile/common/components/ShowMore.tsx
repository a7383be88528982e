import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./Buttons";

/** Pages a list that is part of something else that scrolls. */
export function ShowMore({ list }: { list: { hasMore: boolean; loadMore(): void } }): ReactNode {
  const { t } = useTranslation();
  return list.hasMore && <ActionButton kind="plain" label={t("common.showMore")} onPress={list.loadMore} />;
}
