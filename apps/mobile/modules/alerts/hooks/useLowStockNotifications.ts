import type { Alert } from "@bqs/domain/alerts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { t } from "i18next";
import { useEffect } from "react";
import { clearNotifications, notify, onNotificationTap } from "@/common/platform/notifications";
import { useUser } from "@/common/services";
import { useSession } from "@/common/services/session";
import { addressOfSubject } from "../services/subjects";

async function notifyOfNew(userId: string, newestFirst: readonly Alert[]): Promise<void> {
  const key = `bqs.notified.${userId}`;
  // Ids sort by time, so the last one told of marks all before it.
  const lastTold = (await AsyncStorage.getItem(key)) ?? "";
  for (const alert of [...newestFirst].reverse()) {
    if (alert.kind !== "low_stock" || alert.read || alert.id <= lastTold) continue;
    await AsyncStorage.setItem(key, alert.id);
    const title = t("alerts.kinds.low_stock", { subject: alert.subject });
    await notify({ title, body: alert.detail, address: addressOfSubject(alert) }, t("common.alerts"));
  }
}

// Whoever signs in next must not find the last user's stock in the tray.
useSession.subscribe(({ token }, before) => {
  if (before.token && !token) clearNotifications().catch(console.warn);
});

/** Rounds run one after another, so that two cannot tell of the same alert. */
let lastRound = Promise.resolve();

/** One local notification for each low-stock alert, when the app first learns of it. */
export function useLowStockNotifications(alerts: readonly Alert[] | undefined): void {
  const { id } = useUser();
  useEffect(() => onNotificationTap((address) => router.push(address)), []);
  useEffect(() => {
    if (alerts) lastRound = lastRound.then(() => notifyOfNew(id, alerts)).catch(console.warn);
  }, [id, alerts]);
}
