import type { TaskUpdate } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Empty, NotLoaded, Section } from "@/common/components";
import { useServerList } from "@/common/services";
import { UpdateEntry } from "./UpdateEntry";

/** Every update on a project, newest first. */
export function UpdateTimeline({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<TaskUpdate>("/task-updates", { projectId });
  if (!list.first) return <NotLoaded {...list} />;
  if (list.items.length === 0) return <Empty icon="time-outline" title={t("tasks.noUpdates")} />;
  return (
    <Section>
      {list.items.map((update) => (
        <UpdateEntry key={update.id} update={update} withTask />
      ))}
      {list.hasMore && <ActionButton kind="plain" label={t("tasks.earlier")} onPress={list.loadMore} />}
    </Section>
  );
}
