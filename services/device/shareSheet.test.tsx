import { Platform, Share } from "react-native";

import { shareSheet } from "./shareSheet";

const shareSpy = jest.spyOn(Share, "share");

beforeEach(() => shareSpy.mockReset().mockResolvedValue({ action: "dismissedAction" }));

test("shareText shares the text as the message", async () => {
  await shareSheet.shareText("low tide");

  expect(shareSpy).toHaveBeenCalledWith({ message: "low tide" });
});

test("shareImage shares the file on iOS and is absent on Android", async () => {
  const url = "file:///cache/quote.png";

  await shareSheet.shareImage?.(url);

  expect(shareSpy.mock.calls).toEqual(Platform.OS === "ios" ? [[{ url }]] : []);
});
