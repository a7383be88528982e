import { LIMITS } from "@bqs/domain/common";
import { DONE, PROGRESS_STEP, statusAt, type Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Notice, Ring, Row, Section, Txt } from "@/common/components";
import { TextBox } from "@/common/forms";
import { StepSlider } from "@/common/platform/StepSlider";
import { useWrite } from "@/common/services";
import type { ProgressDraft } from "../hooks/useProgressDraft";
import { useReport } from "../hooks/useReport";
import { BlockedSheet } from "./BlockedSheet";
import { TaskTags } from "./TaskTags";

interface Props {
  task: Task;
  draft: ProgressDraft;
  editable: boolean;
}

export function ProgressCard({ task, draft, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const [blocking, setBlocking] = useState(false);
  const report = useWrite(useReport(task.id));
  return (
    <Section>
      <Row gap="lg">
        <Ring percent={draft.progress} size={76} />
        <Col gap="xs" grow>
          <Txt type="subheading">{t(`tasks.status.${statusAt(draft.progress)}`)}</Txt>
          <TaskTags task={task} />
        </Col>
      </Row>
      {task.blocked && (
        <Notice tone="danger" text={t("tasks.blockedBecause", { reason: task.blockedNote })} />
      )}
      {editable && (
        <>
          <StepSlider
            label={t("tasks.progress")}
            value={draft.progress}
            max={DONE}
            step={PROGRESS_STEP}
            onChange={draft.setProgress}
          />
          <TextBox
            multiline
            label={t("tasks.note")}
            placeholder={t("tasks.notePlaceholder")}
            maxLength={LIMITS.note}
            value={draft.note}
            onChangeText={draft.setNote}
          />
          {task.blocked && (
            <ActionButton
              kind="soft"
              label={t("tasks.unblock")}
              busy={report.isPending}
              onPress={() => report.mutate({ blocked: false })}
            />
          )}
          {!task.blocked && task.status !== "done" && (
            <ActionButton
              kind="plain"
              tone="danger"
              icon="hand-left-outline"
              label={t("tasks.imBlocked")}
              onPress={() => setBlocking(true)}
            />
          )}
        </>
      )}
      {blocking && <BlockedSheet taskId={task.id} onClose={() => setBlocking(false)} />}
    </Section>
  );
}

/** Pinned under the page, within reach of a thumb. */
export function ProgressButtons({ task, draft }: Omit<Props, "editable">): ReactElement {
  const { t } = useTranslation();
  const finish =
    task.status === "done"
      ? ({
          tone: "neutral",
          icon: "arrow-undo",
          label: t("tasks.undoDone"),
          onPress: draft.undoDone,
        } as const)
      : ({
          tone: "success",
          icon: "checkmark",
          label: t("tasks.markDone"),
          onPress: draft.markDone,
        } as const);
  return (
    <Row>
      <ActionButton
        grow
        kind={draft.unsaved || task.status === "done" ? "soft" : "solid"}
        disabled={draft.busy}
        {...finish}
      />
      {draft.unsaved && (
        <ActionButton grow label={t("tasks.saveUpdate")} busy={draft.busy} onPress={draft.save} />
      )}
    </Row>
  );
}
