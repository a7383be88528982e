import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export interface LocalNotification {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  address: string;
}

const CHANNEL = "alerts";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks for permission the first time, and does nothing once that is denied. */
export async function notify(
  { title, body, address }: LocalNotification,
  channelName: string,
): Promise<void> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const known = await Notifications.getPermissionsAsync();
  const { granted } =
    known.granted || !known.canAskAgain ? known : await Notifications.requestPermissionsAsync();
  if (!granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { address } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
}

export function onNotificationTap(open: (address: string) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    open(String(notification.request.content.data?.address ?? "/")),
  );
  return () => subscription.remove();
}
