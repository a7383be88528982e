import type { Opening, TaskDetail } from "@bqs/domain/tasks";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, LoadedPage, Notice, Page, Pair, Section, Txt } from "@/common/components";
import { ApiError, useFormats, useMay } from "@/common/services";
import { RefusedEntries } from "@/modules/outbox";
import { MeasureSheet } from "../components/MeasureSheet";
import { OpeningList } from "../components/OpeningList";
import { OwnUpdate } from "../components/OwnUpdate";
import { ProgressButtons, ProgressCard } from "../components/ProgressCard";
import { SiteCard } from "../components/SiteCard";
import { TaskSheet } from "../components/TaskSheet";
import { useProgressDraft } from "../hooks/useProgressDraft";
import { useTask } from "../hooks/useTasks";

export function TaskScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTask(useLocalSearchParams<{ id: string }>().id);
  const handedOn = query.error instanceof ApiError && query.error.status === 404;
  return (
    <LoadedPage title={t("tasks.task")} query={query}>
      {(task) => <TaskPage key={task.id} task={task} handedOn={handedOn} />}
    </LoadedPage>
  );
}

/** `handedOn` is a task that was given to someone else while its page was open. */
function TaskPage({ task, handedOn }: { task: TaskDetail; handedOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOwner = useMay("owner");
  const draft = useProgressDraft(task);
  const [editing, setEditing] = useState(false);
  const [measuring, setMeasuring] = useState<Opening>();
  const editable = !task.cancelled && !task.archived && (!handedOn || draft.unsaved);
  return (
    <Page
      title={task.title}
      subtitle={task.projectTitle}
      actions={
        isOwner && (
          <IconButton icon="create-outline" label={t("tasks.edit")} onPress={() => setEditing(true)} />
        )
      }
      footer={editable && <ProgressButtons task={task} draft={draft} />}
    >
      {handedOn && <Notice text={t("tasks.handedOn")} />}
      <RefusedEntries subject={task.id} />
      <ProgressCard task={task} draft={draft} editable={editable} />
      <SiteCard task={task} />
      {task.lines.length > 0 && (
        <Section title={t("tasks.openings")}>
          <OpeningList lines={task.lines} onMeasure={editable ? setMeasuring : undefined} />
        </Section>
      )}
      {task.materials.length > 0 && (
        <Section title={t("tasks.materials")}>
          {task.materials.map(({ itemId, name, planned, unit }) => (
            <Pair key={itemId}>
              <Txt>{name}</Txt>
              <Txt type="strong" figure>{`${formats.number(planned)} ${unit}`}</Txt>
            </Pair>
          ))}
        </Section>
      )}
      {task.updates.length > 0 && (
        <Section title={t("tasks.history")}>
          {task.updates.map((update) => (
            <OwnUpdate key={update.id} update={update} lines={task.lines} />
          ))}
        </Section>
      )}
      {editing && <TaskSheet projectId={task.projectId} task={task} onClose={() => setEditing(false)} />}
      {measuring && (
        <MeasureSheet
          key={measuring.id}
          task={task}
          line={measuring}
          onNext={setMeasuring}
          onClose={() => setMeasuring(undefined)}
        />
      )}
    </Page>
  );
}
