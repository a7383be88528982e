import { LIMITS } from "@bqs/domain/common";
import { DONE, PROGRESS_STEP, statusAt, type Task } from "@bqs/domain/tasks";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, Col, Notice, Ring, Row, Section, Txt } from "@/common/components";
import { useIsPastDoubleTap } from "@/common/components/strayTaps";
import { TextBox } from "@/common/forms";
import { StepSlider } from "@/common/platform/StepSlider";
import { useQueuedTap } from "@/common/services/queue";
import type { ProgressDraft } from "../hooks/useProgressDraft";
import { useReport } from "../hooks/useReport";
import { BlockedSheet } from "./BlockedSheet";
import { PhotoField } from "./PhotoField";
import { TaskTags } from "./TaskTags";

interface Props {
  task: Task;
  draft: ProgressDraft;
  editable: boolean;
}

export function ProgressCard({ task, draft, editable }: Props): ReactElement {
  const { t } = useTranslation();
  const [blocking, setBlocking] = useState(false);
  const isSettled = useIsPastDoubleTap();
  const { tap: report } = useQueuedTap(useReport(task));
  return (
    <Section>
      <Row gap="lg">
        <Ring percent={draft.progress} size={76} />
        <Col gap="xs" grow>
          <Txt type="subheading">{t(`tasks.status.${statusAt(draft.progress)}`)}</Txt>
          <TaskTags underStatus task={task} />
        </Col>
      </Row>
      {task.blocked && (
        <Notice tone="danger" text={t("tasks.blockedBecause", { reason: task.blockedNote })} />
      )}
      {editable && (
        <>
          <Col style={{ pointerEvents: isSettled ? "auto" : "none" }}>
            <StepSlider
              label={t("tasks.progress")}
              value={draft.progress}
              max={DONE}
              step={PROGRESS_STEP}
              onChange={draft.setProgress}
            />
          </Col>
          <TextBox
            multiline
            label={t("tasks.note")}
            placeholder={t("tasks.notePlaceholder")}
            maxLength={LIMITS.note}
            value={draft.note}
            onChangeText={draft.setNote}
          />
          <PhotoField value={draft.photo} onChange={draft.setPhoto} />
          {task.blocked && (
            <ActionButton kind="soft" label={t("tasks.unblock")} onPress={() => report({ blocked: false })} />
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
      {blocking && <BlockedSheet task={task} onClose={() => setBlocking(false)} />}
    </Section>
  );
}

/** Pinned under the page, within reach of a thumb. Neither ever takes the other's place. */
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
      <ActionButton
        grow
        kind={draft.unsaved ? "solid" : "soft"}
        label={t("tasks.saveUpdate")}
        disabled={draft.busy || !draft.unsaved}
        onPress={draft.save}
      />
    </Row>
  );
}
