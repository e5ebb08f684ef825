import { cameraPermission } from "./cameraPermission";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const { Camera } = jest.requireMock("expo-camera");

beforeEach(() => jest.resetAllMocks());

test.each([true, false])("isGranted returns %s without prompting", async (granted) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await cameraPermission.isGranted()).toBe(granted);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])("requestAccess returns the answer %s", async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await cameraPermission.requestAccess()).toBe(granted);
});
