/** Stands in for the phone's native modules. Everything above them is the real app. */
import { configure } from "@testing-library/react-native";
import { AppState } from "react-native";
import "./files";
import "./network";

configure({ asyncUtilTimeout: 60_000 });
// A real server answers when it likes, so its updates cannot be wrapped in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const appStateListeners = new Set<(state: string) => void>();
Object.assign(AppState, {
  currentState: "active",
  addEventListener(_event, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
});

export function setAppState(state: "active" | "background") {
  AppState.currentState = state;
  for (const listener of [...appStateListeners]) listener(state);
}

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-file-system", () => jest.requireActual("./files"));
jest.mock("expo-print", () => ({
  printToFileAsync: async ({ html }) => ({ uri: jest.requireActual("./files").cached(html) }),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  // Android's answer once an "Only this time" has lapsed.
  getCameraPermissionsAsync: async () => ({ status: "denied", granted: false, canAskAgain: true }),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  getMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock("expo-image-manipulator", () => {
  const release = () => {};
  const manipulate = (uri) => ({
    release,
    resize() {},
    renderAsync: async () => ({ release, saveAsync: async () => ({ uri }) }),
  });
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } };
});

const mockSystem = () => jest.requireActual("./tray").system;
jest.mock("expo-notifications/build/NotificationChannelManager", () => mockSystem());
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => mockSystem());
jest.mock("expo-notifications/build/NotificationPresenterModule", () => mockSystem());
jest.mock("expo-notifications/build/NotificationScheduler", () => mockSystem());
jest.mock("expo-notifications/build/NotificationsEmitter", () => jest.requireActual("./tray").emitter);
jest.mock("expo-notifications/build/NotificationsHandler", () => ({ setNotificationHandler() {} }));
