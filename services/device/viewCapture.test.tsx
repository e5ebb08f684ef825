import { File } from "expo-file-system";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import {
  createExternalDirectory,
  resetDeviceFileSystem,
  writeTextFile,
} from "@/tests/support/deviceFileSystem";

import { viewCapture } from "./viewCapture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const view = {} as View;

beforeEach(resetDeviceFileSystem);

test.each([
  ["the path from iOS", "/external/capture.png"],
  ["the URI from Android", "file:///external/capture.png"],
])("captureFile moves %s into the cache", async (_description, location) => {
  const capture = writeTextFile(createExternalDirectory(), "capture.png", "pixels");
  jest.mocked(captureRef).mockResolvedValue(location);

  const uri = await viewCapture.captureFile(view);

  expect(await new File(uri).text()).toBe("pixels");
  expect(capture.exists).toBe(false);
});

test("captureBase64 requests a PNG without a data URI prefix", async () => {
  await viewCapture.captureBase64(view);

  expect(captureRef).toHaveBeenLastCalledWith(view, { format: "png", result: "base64" });
});
