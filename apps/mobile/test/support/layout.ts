import { ScrollView, TextInput, View } from "react-native";

// Jest lays nothing out, and its views lack the DOM methods that a phone's have.
for (const { prototype } of [ScrollView, TextInput, View]) {
  Object.assign(prototype, {
    getBoundingClientRect: () => ({ top: 0, bottom: 0 }),
    compareDocumentPosition: () => 0,
  });
}

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(80),
  };
});
