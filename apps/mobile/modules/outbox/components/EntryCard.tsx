import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import {
  ActionButton,
  ask,
  Card,
  Col,
  IconButton,
  IconDisc,
  Notice,
  Row,
  showToast,
  Txt,
} from "@/common/components";
import { useFormats } from "@/common/services";
import {
  discardEntry,
  isAnswered,
  isUnsent,
  retryEntry,
  useListedAbout,
  usePhotoUri,
  type Entry,
} from "@/common/services/queue";
import { radius } from "@/common/theme";
import { describe } from "../services/describe";
import { EntryTag, toneOf } from "./EntryTag";

const PHOTO_HEIGHT = 180;

const showFailure = (error: Error): void => showToast(error.message, "danger");

/** `linked` adds a way to the entry's task or item. */
export function EntryCard({ entry, linked }: { entry: Entry; linked?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormats();
  const { icon, title, facts, note, href } = describe(entry);
  const uri = usePhotoUri(entry.photo);
  const unapplied = entry.kind === "taskUpdate" && entry.answer?.unappliedReason;
  return (
    <Card edge={toneOf(entry)}>
      <Col gap="sm">
        <Row gap="md">
          <IconDisc icon={icon} tone={toneOf(entry)} />
          <Col gap="hair" grow>
            <Txt type="strong">{title}</Txt>
            <Row wrap gap="xs">
              <Txt type="small" color="softInk">
                {moment(entry.at)}
              </Txt>
              <EntryTag entry={entry} />
            </Row>
          </Col>
          {linked && href && (
            <IconButton
              icon="chevron-forward"
              label={t("outbox.open", { name: title })}
              onPress={() => router.push(href)}
            />
          )}
        </Row>
        {facts.length > 0 && <Txt type="label">{facts.join("\n")}</Txt>}
        {note ? <Txt selectable>{note}</Txt> : null}
        {uri && (
          <Image
            accessibilityLabel={t("outbox.photo")}
            source={{ uri }}
            resizeMode="contain"
            style={{ height: PHOTO_HEIGHT, borderRadius: radius.sm }}
          />
        )}
        {unapplied && <Notice text={t(`tasks.unapplied.${unapplied}`)} />}
        {entry.refusal && <Notice tone="danger" text={entry.refusal.error} />}
        {entry.refusal && <RefusalButtons entry={entry} />}
        {!isUnsent(entry) && (
          <ActionButton
            kind="soft"
            label={t("outbox.understood")}
            onPress={() => void discardEntry(entry.id).catch(showFailure)}
          />
        )}
      </Col>
    </Card>
  );
}

function RefusalButtons({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  async function askAndDiscard(): Promise<void> {
    const title = t(isAnswered(entry) ? "outbox.discardPhotoTitle" : "outbox.discardTitle");
    if (await ask({ title, message: t("outbox.discardMessage"), yes: t("outbox.discard"), danger: true }))
      await discardEntry(entry.id).catch(showFailure);
  }
  return (
    <Row>
      <ActionButton
        grow
        kind="soft"
        icon="refresh"
        label={t(entry.refusal?.code === "counted_since" ? "outbox.retryNow" : "outbox.retry")}
        onPress={() => void retryEntry(entry.id).catch(showFailure)}
      />
      <ActionButton grow kind="plain" tone="danger" label={t("outbox.discard")} onPress={askAndDiscard} />
    </Row>
  );
}

/** The refusals about one task, item or day, for its own screen. */
export function RefusedEntries({ subject }: { subject: string }): ReactNode {
  return useListedAbout(subject).map((entry) => entry.refusal && <EntryCard key={entry.id} entry={entry} />);
}
