import type { Opening, TaskUpdate } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Empty, NotLoaded, Section, ShowMore } from "@/common/components";
import { useServerList } from "@/common/services";
import { UpdateEntry } from "./UpdateEntry";

/** Every update on a project, newest first. */
export function UpdateTimeline({ projectId, lines }: { projectId: string; lines: Opening[] }): ReactElement {
  const { t } = useTranslation();
  const list = useServerList<TaskUpdate>("/task-updates", { projectId });
  if (!list.first) return <NotLoaded {...list} />;
  if (list.items.length === 0) return <Empty icon="time-outline" title={t("tasks.noUpdates")} />;
  return (
    <Section>
      {list.items.map((update) => (
        <UpdateEntry key={update.id} update={update} lines={lines} withTask />
      ))}
      <ShowMore list={list} />
    </Section>
  );
}
