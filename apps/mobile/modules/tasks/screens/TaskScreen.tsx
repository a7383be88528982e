import type { Opening, TaskDetail } from "@bqs/domain/tasks";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, Notice, NotLoaded, Page, Row, Section, Txt } from "@/common/components";
import { ApiError, useFormats, useMay } from "@/common/services";
import { MeasureSheet } from "../components/MeasureSheet";
import { OpeningList } from "../components/OpeningList";
import { ProgressButtons, ProgressCard } from "../components/ProgressCard";
import { SiteCard } from "../components/SiteCard";
import { TaskSheet } from "../components/TaskSheet";
import { UpdateEntry } from "../components/UpdateEntry";
import { useProgressDraft } from "../hooks/useProgressDraft";
import { useTask } from "../hooks/useTasks";

export function TaskScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useTask(useLocalSearchParams<{ id: string }>().id);
  if (!data)
    return (
      <Page title={t("tasks.task")}>
        <NotLoaded error={error} refetch={refetch} />
      </Page>
    );
  return <TaskPage key={data.id} task={data} handedOn={error instanceof ApiError && error.status === 404} />;
}

/** `handedOn` is a task that was given to someone else while its page was open. */
function TaskPage({ task, handedOn }: { task: TaskDetail; handedOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isOwner = useMay("owner");
  const draft = useProgressDraft(task);
  const [editing, setEditing] = useState(false);
  const [measuring, setMeasuring] = useState<Opening>();
  const editable = !task.cancelled && !task.archived;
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
            <Row key={itemId} between>
              <Txt>{name}</Txt>
              <Txt type="strong" figure>{`${formats.number(planned)} ${unit}`}</Txt>
            </Row>
          ))}
        </Section>
      )}
      {task.updates.length > 0 && (
        <Section title={t("tasks.history")}>
          {task.updates.map((update) => (
            <UpdateEntry key={update.id} update={update} />
          ))}
        </Section>
      )}
      {editing && <TaskSheet projectId={task.projectId} task={task} onClose={() => setEditing(false)} />}
      {measuring && (
        <MeasureSheet taskId={task.id} line={measuring} onClose={() => setMeasuring(undefined)} />
      )}
    </Page>
  );
}
