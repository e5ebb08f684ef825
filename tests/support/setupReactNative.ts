import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";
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

// Queries and animations run on real timers, so React renders between a test's steps, as it does
// on a phone. Tests wait for what the user would see, in place of wrapping each update in `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
