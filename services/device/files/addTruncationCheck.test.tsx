import { File, Paths } from "expo-file-system";

import { resetDeviceFileSystem } from "@/tests/support/deviceFileSystem";

import { addTruncationCheck } from "./addTruncationCheck";

const PHOTO_URI = "file:///photo.heic";
const COMPLETE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0x00, 0xff, 0xd9);

beforeEach(resetDeviceFileSystem);

function createProcessor(outputBytes: Uint8Array) {
  const output = new File(Paths.cache, "output.jpg");
  output.write(outputBytes);
  const getOutputUri = async () => output.uri;
  const processor = addTruncationCheck({ prepareImage: getOutputUri, rotateImage: getOutputUri });
  return { processor, output };
}

describe.each(["prepareImage", "rotateImage"] as const)("%s", (methodName) => {
  test("returns a complete JPEG", async () => {
    const { processor, output } = createProcessor(COMPLETE_JPEG);

    expect(await processor[methodName](PHOTO_URI, 2_000)).toBe(output.uri);
  });

  test("reports a truncated JPEG as full storage", async () => {
    const { processor } = createProcessor(COMPLETE_JPEG.slice(0, -1));

    await expect(processor[methodName](PHOTO_URI, 2_000)).rejects.toThrow("ENOSPC");
  });
});
