import { photoPicker } from "./photoPicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.requireMock("expo-image-picker");
const PHOTO_URI = "file:///cache/ImagePicker/photo.jpg";
const PICKED_RESULT = { canceled: false, assets: [{ uri: PHOTO_URI }] };

beforeEach(() => {
  jest.resetAllMocks();
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test("pickPhoto returns the picked photo", async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.pickPhoto()).toEqual({ status: "picked", uri: PHOTO_URI });
});

test("pickPhoto reports a cancellation", async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto()).toEqual({ status: "cancelled" });
});

test("pickPhoto does not open the picker when access is denied", async () => {
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto()).toEqual({ status: "denied" });
  expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  ["a photo", PICKED_RESULT, PHOTO_URI],
  ["no result", null, null],
  ["an error result", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" }, null],
])("getPendingPhotoUri handles %s", async (_description, result, expected) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingPhotoUri()).toBe(expected);
});
