import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, ListPage, Notice } from "@/common/components";
import { isListed, isWaiting, useEntries, useQueue, wakeQueue } from "@/common/services/queue";
import { EntryCard } from "../components/EntryCard";

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const flagged = useEntries((entry) => isListed(entry) && !isWaiting(entry));
  const waiting = useEntries(isWaiting);
  const unreadable = useQueue((state) => state.unreadable);
  const items = [...flagged, ...waiting];
  return (
    <ListPage
      title={t("outbox.title")}
      subtitle={t("outbox.intro")}
      header={unreadable > 0 ? <Notice text={t("outbox.unreadable", { count: unreadable })} /> : undefined}
      list={{ items, isPending: false, error: null, refetch: async () => wakeQueue(), loadMore() {} }}
      groupOf={(entry) => t(isWaiting(entry) ? "outbox.groups.waiting" : "outbox.groups.flagged")}
      renderItem={(entry) => <EntryCard linked entry={entry} />}
      empty={{ icon: "cloud-done-outline", title: t("outbox.empty"), hint: t("outbox.emptyHint") }}
      footer={
        waiting.length > 0 && (
          <ActionButton
            kind="soft"
            icon="cloud-upload-outline"
            label={t("outbox.sendNow")}
            onPress={wakeQueue}
          />
        )
      }
    />
  );
}
