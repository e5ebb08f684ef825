import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";

import { haptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ImpactFeedbackStyle: { Light: "light" },
  NotificationFeedbackType: { Success: "success" },
  impactAsync: jest.fn().mockResolvedValue(undefined),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  selectionAsync: jest.fn().mockResolvedValue(undefined),
}));

test.each([
  ["impact", impactAsync, ["light"]],
  ["selection", selectionAsync, []],
  ["success", notificationAsync, ["success"]],
] as const)("playFeedback plays %s feedback", (kind, nativeFunction, expectedArguments) => {
  haptics.playFeedback(kind);

  expect(nativeFunction).toHaveBeenCalledWith(...expectedArguments);
});

test("playFeedback handles a rejection from the native module", () => {
  const rejection = Promise.reject(new Error("No vibrator"));
  const catchSpy = jest.spyOn(rejection, "catch");
  jest.mocked(selectionAsync).mockReturnValueOnce(rejection);

  haptics.playFeedback("selection");

  expect(catchSpy).toHaveBeenCalled();
});
