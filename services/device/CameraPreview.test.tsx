import { fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import type { CameraHandle, CameraPreviewProps } from "@/services/types";

import { CameraPreview } from "./CameraPreview";

function renderCamera(props: Partial<CameraPreviewProps> = {}) {
  render(<CameraPreview onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test("takePhoto returns the URI of the photo", async () => {
  const ref = createRef<CameraHandle>();
  const camera = renderCamera({ ref });
  camera.instance.takePictureAsync = async () => ({ uri: "file:///cache/Camera/1.jpg" });

  expect(await ref.current?.takePhoto()).toBe("file:///cache/Camera/1.jpg");
});

test("takePhoto rejects after the preview unmounts", async () => {
  const ref = createRef<CameraHandle>();
  renderCamera({ ref });
  const handle = ref.current;

  screen.unmount();

  await expect(handle?.takePhoto()).rejects.toThrow("unmounted");
});

test.each([
  [true, "on"],
  [undefined, "off"],
])("isFlashOn=%s sets the flash %s", (isFlashOn, expected) => {
  expect(renderCamera({ isFlashOn }).props.flash).toBe(expected);
});

test("the focus is not locked", () => {
  expect(renderCamera().props.autofocus).toBeUndefined();
});

test.each([
  ["cameraReady", "onReady"],
  ["mountError", "onError"],
])("the %s event calls %s", (eventName, propName) => {
  const handler = jest.fn();

  fireEvent(renderCamera({ [propName]: handler }), eventName);

  expect(handler).toHaveBeenCalledTimes(1);
});

test("the barcode scanner is off without onBarcode", () => {
  expect(renderCamera().props.onBarcodeScanned).toBeUndefined();
});

test("onBarcode receives the digits of an EAN-13 barcode", () => {
  const onBarcode = jest.fn();
  const camera = renderCamera({ onBarcode });

  fireEvent(camera, "barcodeScanned", { type: "ean13", data: "9780306406157" });

  expect(camera.props.barcodeScannerSettings).toEqual({ barcodeTypes: ["ean13"] });
  expect(onBarcode).toHaveBeenCalledWith("9780306406157");
});
