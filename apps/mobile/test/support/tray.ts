/** The system's side of expo-notifications. */
const listeners = new Set<(tap) => void>();
let lastTap = null;

export const tray = {
  shown: [],
  /** As on a phone, the tap is remembered, also when the app is not running. */
  tap({ content }) {
    lastTap = { notification: { request: { content } } };
    for (const listener of listeners) listener(lastTap);
  },
};

export const emitter = {
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export const system = {
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: async () => {},
  scheduleNotificationAsync: async (_id, content, trigger) => void tray.shown.push({ content, trigger }),
  dismissAllNotificationsAsync: async () => void (tray.shown = []),
};
