import { usePreventRemove } from "@react-navigation/native";
import { useNavigation } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { askBeforeClosing, undoBrowserBack } from "../../platform/device";
import { ask } from "../Questions";

/** Asks before leaving unsaved typing. Call the returned function just before navigating after a save. */
export function useLeaveGuard(hasUnsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsaved, async ({ data }) => {
    const question = {
      title: t("common.discardTitle"),
      yes: t("common.discard"),
      no: t("common.keepEditing"),
      danger: true,
    };
    if (released.current || (await ask(question))) navigation.dispatch(data.action);
    // The router follows the browser's history with a reset.
    else if (data.action.type === "RESET") undoBrowserBack();
  });
  useEffect(() => {
    if (!hasUnsaved) return;
    released.current = false;
    return askBeforeClosing();
  }, [hasUnsaved]);
  return () => void (released.current = true);
}
