import { getLocales, type Locale } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { Appearance } from "react-native";

import { resetDeviceFileSystem } from "@/tests/support/deviceFileSystem";

import { createDeviceServices } from "./createDeviceServices";
import { createTemporaryFile } from "./files/temporaryFiles";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  resetDeviceFileSystem();
});

test("the splash screen stays up until hideSplashScreen is called", () => {
  const services = createDeviceServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("openConnection opens the file name that installed apps already have", async () => {
  await createDeviceServices().openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith("keepline.db");
});

test("openConnection creates the image directory on a fresh install", async () => {
  const { openConnection, imageStore } = createDeviceServices();

  await openConnection();
  await imageStore.writeBytes("page.jpg", Uint8Array.of(1));

  expect(await imageStore.listFileNames()).toEqual(["page.jpg"]);
});

test("openConnection deletes the temporary files of the previous launch", async () => {
  const abandonedFile = createTemporaryFile("backup.db");
  abandonedFile.write("rows");

  await createDeviceServices().openConnection();

  expect(abandonedFile.exists).toBe(false);
});

test("getSystemLanguageTags keeps the order of preference", () => {
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag: "ja-JP" } as Locale, { languageTag: "en-GB" } as Locale]);

  expect(createDeviceServices().getSystemLanguageTags()).toEqual(["ja-JP", "en-GB"]);
});

test.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("setNativeAppearance maps %s to the colour scheme %s", (appearance, expected) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  createDeviceServices().setNativeAppearance(appearance);

  expect(setColorSchemeSpy).toHaveBeenCalledWith(expected);
});
