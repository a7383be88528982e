import { DONE, openingName, type Opening, type TaskUpdate } from "@bqs/domain/tasks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Col, IconDisc, Pair, Row, Tag, Txt, type IconName } from "@/common/components";
import { useFormats } from "@/common/services";
import type { Tone } from "@/common/theme";
import { PhotoThumbnail } from "./PhotoThumbnail";

function lookOf({ blocked, progress, measured, note }: TaskUpdate): { icon: IconName; tone: Tone } {
  if (progress === DONE) return { icon: "checkmark", tone: "success" };
  if (blocked) return { icon: "hand-left", tone: "danger" };
  if (measured.length > 0) return { icon: "resize", tone: "violet" };
  if (progress !== null) return { icon: "trending-up", tone: "brand" };
  if (blocked === false) return { icon: "play", tone: "blue" };
  return { icon: note ? "chatbubble" : "camera", tone: "blue" };
}

interface Props {
  update: TaskUpdate;
  withTask?: boolean;
  /** The openings that a measured size may belong to. */
  lines?: readonly Opening[];
  /** The update's photo, while it has not left this phone. */
  localPhotoUri?: string;
  /** Drawn beside the time. */
  mark?: ReactNode;
}

export function UpdateEntry({ update, withTask, lines = [], localPhotoUri, mark }: Props): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { progress, previousProgress, blocked, note, unappliedReason } = update;
  const look = lookOf(update);
  const heading = withTask ? `${update.userName} · ${update.taskTitle}` : update.userName;
  const photo = update.photoUrl ?? localPhotoUri;
  const saysNothing = progress === null && blocked === null && !note && update.measured.length === 0;
  const nameOf = (lineId: string): string => {
    const line = lines.find(({ id }) => id === lineId);
    return line ? openingName(line, lines) : t("tasks.anOpening");
  };
  return (
    <Row top gap="md">
      <IconDisc {...look} />
      <Col gap="hair" grow>
        <Pair>
          <Txt type="label" numberOfLines={2}>
            {heading}
          </Txt>
          <Row gap="xs">
            {progress !== null && (
              <Tag tone={look.tone} label={t("tasks.change", { from: previousProgress, to: progress })} />
            )}
            {blocked !== null && (
              <Tag tone={look.tone} label={t(blocked ? "tasks.blocked" : "tasks.unblocked")} />
            )}
          </Row>
        </Pair>
        <Row wrap>
          <Txt type="small" color="softInk">
            {moment(update.at)}
          </Txt>
          {mark}
        </Row>
        {note ? <Txt>{note}</Txt> : null}
        {update.measured.map((size) => (
          <Txt key={size.lineId}>
            {t("tasks.measured", { name: nameOf(size.lineId), size: t("tasks.size", size) })}
          </Txt>
        ))}
        {photo ? (
          <PhotoThumbnail address={photo} caption={`${heading} · ${moment(update.at)}`} />
        ) : (
          saysNothing && <Txt color="softInk">{t("photos.onItsWay")}</Txt>
        )}
        {unappliedReason && (
          <Txt type="small" color="warning">
            {t(`tasks.unapplied.${unappliedReason}`)}
          </Txt>
        )}
      </Col>
    </Row>
  );
}
