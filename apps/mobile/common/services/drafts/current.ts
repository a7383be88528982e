/** The signed-in user's drafts, and the loop that sends them. */
import type { Quotation } from "@bqs/domain/quotations";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { useEffect } from "react";
import { create } from "zustand";
import { showToast } from "../../components/Toasts";
import { onOtherTabWrite } from "../../platform/otherTabs";
import { ApiError, requestPromptly } from "../api";
import { dropCache } from "../cache/keepOnDisk";
import { onReconnect } from "../connection";
import { dataQuery, queryClient } from "../queryClient";
import { backOffMs } from "../queue/lane";
import { meaningOf } from "../queue/replies";
import { useSession } from "../session";
import { DraftBook, type Answer, type Draft, type Origin, type Revision } from "./draftBook";

/** The newest first. Undefined until they are read from the disk. */
export const useDrafts = create<{ drafts?: Draft[] }>(() => ({}));

export const isUnsent = (draft: Draft): boolean => draft.unsent.length > 0;

/** The draft that a form was filled from, unless another tab has saved over it since. */
export function draftAt({ draft }: Origin, drafts = useDrafts.getState().drafts): Draft | undefined {
  return drafts?.find(({ id, head }) => id === draft?.id && head === draft.head);
}

let book: DraftBook | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function answerTo(error: unknown): Answer {
  if (!(error instanceof ApiError)) throw error;
  return meaningOf({ status: error.status, body: error }) === "refused"
    ? { refusal: error }
    : { later: true };
}

function openBook(userId: string, token: string): DraftBook {
  const opened: DraftBook = new DraftBook({
    disk: AsyncStorage,
    userId,
    now: Date.now,
    send: (method, path, data, key) =>
      requestPromptly<Quotation>(method, path, { data, key, token }).then(
        (quotation) => ({ quotation }),
        answerTo,
      ),
    onChange: (drafts) => opened === book && useDrafts.setState({ drafts }),
    onSent(quotation, wasCopied) {
      if (opened !== book) return;
      queryClient.setQueryData(dataQuery<Quotation>(`/quotations/${quotation.id}`).queryKey, quotation);
      void queryClient.invalidateQueries({ queryKey: ["quotations"] });
      if (wasCopied) showToast(t("quotations.drafts.copied", { client: quotation.clientName }), "danger");
    },
  });
  return opened;
}

export async function uploadDrafts(): Promise<void> {
  const isLeft = await book?.upload();
  clearTimeout(retry);
  if (isLeft && book) retry = setTimeout(uploadDrafts, backOffMs(failures++));
  else failures = 0;
}

/** Resolves once it is on disk. The cache gives way if the phone is short of room. */
export async function saveDraft(origin: Origin, content: Omit<Revision, "key">): Promise<Draft> {
  const target = book as DraftBook;
  const save = (): Promise<Draft> => target.save(origin, { ...content, key: randomUUID() });
  return save()
    .catch(() => dropCache().then(save))
    .catch((cause: unknown) => {
      throw new Error(t("quotations.drafts.notStored"), { cause });
    });
}

export const discardDraft = async (id: string): Promise<void> => book?.discard(id);

/** For the shell: keeps sending the user's drafts while they are signed in. */
export function useDraftUploads(): void {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);
  useEffect(() => {
    if (!token || !userId) return;
    const opened = (book = openBook(userId, token));
    const load = (): Promise<void> =>
      opened.load().then(uploadDrafts, () => useDrafts.setState({ drafts: [] }));
    const stops = [
      onReconnect(uploadDrafts),
      onOtherTabWrite((key) => opened.records.idOf(key) && void load()),
    ];
    void load();
    return () => {
      for (const stop of stops) stop();
      clearTimeout(retry);
      book = undefined;
      useDrafts.setState({ drafts: undefined });
    };
  }, [token, userId]);
}
