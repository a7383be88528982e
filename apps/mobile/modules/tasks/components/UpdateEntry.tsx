import { DONE, type TaskUpdate } from "@bqs/domain/tasks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Col, IconDisc, Row, Tag, Txt, type IconName } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";

function markOf({ blocked, progress, measured }: TaskUpdate): { icon: IconName; tone: Tone } {
  if (progress === DONE) return { icon: "checkmark", tone: "success" };
  if (blocked) return { icon: "hand-left", tone: "danger" };
  if (measured.length > 0) return { icon: "resize", tone: "violet" };
  return progress === null ? { icon: "chatbubble", tone: "blue" } : { icon: "trending-up", tone: "brand" };
}

export function UpdateEntry({ update, withTask }: { update: TaskUpdate; withTask?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { progress, previousProgress, blocked, note, unappliedReason } = update;
  const mark = markOf(update);
  return (
    <Row top gap="md">
      <IconDisc {...mark} />
      <Col gap="hair" grow>
        <Row between top>
          <Txt type="label">{withTask ? `${update.userName} · ${update.taskTitle}` : update.userName}</Txt>
          {progress !== null && (
            <Tag tone={mark.tone} label={t("tasks.change", { from: previousProgress, to: progress })} />
          )}
          {blocked !== null && (
            <Tag tone={mark.tone} label={t(blocked ? "tasks.blocked" : "tasks.unblocked")} />
          )}
        </Row>
        <Txt type="small" color="softInk">
          {moment(update.at)}
        </Txt>
        {note ? <Txt>{note}</Txt> : null}
        {update.measured.map((size) => (
          <Txt key={size.lineId}>{t("tasks.measured", { size: t("tasks.size", size) })}</Txt>
        ))}
        {unappliedReason && (
          <Txt type="small" color="warning">
            {t(`tasks.unapplied.${unappliedReason}`)}
          </Txt>
        )}
      </Col>
    </Row>
  );
}
