/** Stands in for the phone's native modules. Everything above them is the real app. */
import { configure } from "@testing-library/react-native";
import NodeWebSocket from "ws";

configure({ asyncUtilTimeout: 60_000 });
globalThis.WebSocket = NodeWebSocket;
// A real server answers when it likes, so its updates cannot be wrapped in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-notifications", () => ({
  setNotificationHandler: () => {},
  addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});
