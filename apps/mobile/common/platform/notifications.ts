// Not from the package's index: that sets up remote push, which throws in Expo Go on Android.
import { dismissAllNotificationsAsync } from "expo-notifications/build/dismissAllNotificationsAsync";
import { AndroidImportance } from "expo-notifications/build/NotificationChannelManager.types";
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-notifications/build/NotificationPermissions";
import type { NotificationResponse } from "expo-notifications/build/Notifications.types";
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications/build/NotificationsEmitter";
import { setNotificationHandler } from "expo-notifications/build/NotificationsHandler";
import { scheduleNotificationAsync } from "expo-notifications/build/scheduleNotificationAsync";
import { setNotificationChannelAsync } from "expo-notifications/build/setNotificationChannelAsync";
import { Platform } from "react-native";

export interface LocalNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  address: string;
}

const CHANNEL = "alerts";

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission the first time, and does nothing once that is denied. */
export async function notify(
  { title, body, address }: LocalNotification,
  channelName: string,
): Promise<void> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === "android")
    await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
  const known = await getPermissionsAsync();
  const { granted } = known.granted || !known.canAskAgain ? known : await requestPermissionsAsync();
  if (!granted) return;
  await scheduleNotificationAsync({
    content: { title, body, sound: true, data: { address } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}

export const clearNotifications = (): Promise<void> => dismissAllNotificationsAsync();

/** A tap that started the app came before anything listened, so the last one is looked up too. */
export function onNotificationTap(open: (address: string) => void): () => void {
  function follow(tap: NotificationResponse | null): void {
    const address = tap?.notification.request.content.data?.address;
    if (typeof address !== "string") return;
    clearLastNotificationResponse();
    open(address);
  }
  const subscription = addNotificationResponseReceivedListener(follow);
  follow(getLastNotificationResponse());
  return () => subscription.remove();
}
