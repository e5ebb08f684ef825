import "react-native-gesture-handler/jestSetup";

import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";

// Only libraries with native views are mocked here. Capabilities reach <App> as fake services.
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// FlashList 2.0.2's own jestSetup refers to an export that the package does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(() => notify()));
