import { ImageManipulator } from "expo-image-manipulator";

import { imageProcessor } from "./imageProcessor";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PHOTO_URI = "file:///cache/photo.heic";
const OUTPUT_URI = "file:///cache/output.jpg";

function mockImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: OUTPUT_URI });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    rotate: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

test.each([
  [4032, 3024, { width: 2000 }],
  [3024, 4032, { height: 2000 }],
])("prepareImage scales the long edge of a %i by %i image", async (width, height, expected) => {
  const { context } = mockImage(width, height);

  await imageProcessor.prepareImage(PHOTO_URI, 2000);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

test("prepareImage does not enlarge a small image", async () => {
  const { context } = mockImage(750, 1334);

  await imageProcessor.prepareImage(PHOTO_URI, 2000);

  expect(context.resize).not.toHaveBeenCalled();
});

test("prepareImage re-encodes even a small image as JPEG at quality 0.8", async () => {
  const { image } = mockImage(750, 1334);

  expect(await imageProcessor.prepareImage(PHOTO_URI, 2000)).toBe(OUTPUT_URI);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
});

test("rotateImage rotates by 90 degrees clockwise", async () => {
  const { context } = mockImage(1500, 2000);

  expect(await imageProcessor.rotateImage(PHOTO_URI)).toBe(OUTPUT_URI);
  expect(context.rotate).toHaveBeenCalledWith(90);
});

test("every native bitmap is released when saving fails", async () => {
  const { context, image } = mockImage(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error("No space left on device"));

  await expect(imageProcessor.prepareImage(PHOTO_URI, 2000)).rejects.toThrow("No space left");

  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  expect(context.release).toHaveBeenCalledTimes(1);
});
