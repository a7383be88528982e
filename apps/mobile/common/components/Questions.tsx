import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { ActionButton } from "./Buttons";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

interface Question {
  title: string;
  message?: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { resolve(agreed: boolean): void } }>(() => ({}));

/** Resolves to whether the user agreed. iOS shows one sheet at a time, so don't ask from inside another. */
export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function QuestionHost(): ReactNode {
  const { t } = useTranslation();
  const { open } = useQuestion();
  if (!open) return null;
  const answering = (agreed: boolean) => (): void => {
    useQuestion.setState({ open: undefined });
    open.resolve(agreed);
  };
  return (
    <Sheet title={open.title} onClose={answering(false)}>
      {open.message ? <Txt color="softInk">{open.message}</Txt> : null}
      <ActionButton label={open.yes} tone={open.danger ? "danger" : "brand"} onPress={answering(true)} />
      <ActionButton label={open.no ?? t("common.cancel")} kind="plain" onPress={answering(false)} />
    </Sheet>
  );
}
