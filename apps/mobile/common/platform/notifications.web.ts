import { showToast } from "../components/Toasts";
import type { LocalNotification } from "./notifications";

/** Phone browsers let only a service worker notify, so the page itself tells. */
export async function notify({ title }: LocalNotification): Promise<void> {
  showToast(title, "danger");
}

export async function clearNotifications(): Promise<void> {}

export function onNotificationTap(): () => void {
  return () => {};
}
