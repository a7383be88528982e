import { setStringAsync } from "expo-clipboard";
import { t } from "i18next";
import { showToast } from "../components/Toasts";

/** Many browsers have no share sheet, so the text goes to the clipboard. */
export async function shareText(message: string): Promise<void> {
  await setStringAsync(message);
  showToast(t("common.copied"));
}
