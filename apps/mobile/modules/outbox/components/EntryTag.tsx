import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/common/components";
import { isAnswered, isUnsent, useListedAbout, type Entry } from "@/common/services/queue";
import type { Tone } from "@/common/theme";

export function toneOf(entry: Entry): Tone {
  if (entry.refusal) return "danger";
  return isUnsent(entry) ? "blue" : "warning";
}

export function EntryTag({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const ofEntry = entry.refusal ? "refused" : "queued";
  const ofPhoto = entry.refusal ? "photoRefused" : "photoQueued";
  const state = isAnswered(entry) ? (entry.photo ? ofPhoto : "unapplied") : ofEntry;
  return <Tag tone={toneOf(entry)} label={t(`outbox.states.${state}`)} />;
}

/** Marks a task, an item or a day while something about it is unsent. A refusal comes first. */
export function QueueMark({ subject }: { subject: string }): ReactNode {
  const unsent = useListedAbout(subject).filter(isUnsent);
  const entry = unsent.find(({ refusal }) => refusal) ?? unsent.at(-1);
  return entry && <EntryTag entry={entry} />;
}
