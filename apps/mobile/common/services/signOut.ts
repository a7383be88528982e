import { t } from "i18next";
import { ask } from "../components/Questions";
import { request } from "./api";
import { isUnsent, useDrafts } from "./drafts/current";
import { unsentCount } from "./queue/store";
import { endSession } from "./session";

/** Asks first if work is unsent. It needs no signal: the phone forgets the token either way. */
export async function signOut(): Promise<void> {
  const count = unsentCount() + (useDrafts.getState().drafts?.filter(isUnsent).length ?? 0);
  const question = {
    title: t("offline.signOutTitle"),
    message: t("offline.signOutMessage", { count }),
    yes: t("common.signOut"),
    no: t("offline.staySignedIn"),
    danger: true,
  };
  if (count > 0 && !(await ask(question))) return;
  request("POST", "/auth/logout", { data: {} }).catch(() => {});
  await endSession();
}
