import { t } from "i18next";
import { Linking } from "react-native";
import { showToast } from "../components/Toasts";

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(() =>
    showToast(t("common.cannotCall"), "danger"),
  );
}
