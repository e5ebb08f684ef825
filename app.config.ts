import type { ExpoConfig } from "expo/config";

import englishStrings from "./i18n/native/en.json";
import packageJson from "./package.json";

const APPLICATION_ID = "app.keepline";
const LOCALES = { en: "./i18n/native/en.json", ja: "./i18n/native/ja.json" };

const config: ExpoConfig = {
  name: "Keepline",
  slug: "keepline",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon/light.png",
  locales: LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: {
      light: "./assets/icon/light.png",
      dark: "./assets/icon/dark.png",
      tinted: "./assets/icon/tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/icon/adaptive.png",
      monochromeImage: "./assets/icon/adaptive.png",
      backgroundColor: "#FFFFFF",
    },
    allowBackup: false,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: Object.keys(LOCALES) }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icon/splash.png",
        imageWidth: 180,
        backgroundColor: "#FAFAFA",
        dark: { image: "./assets/icon/dark.png", backgroundColor: "#18191A" },
      },
    ],
    "./plugins/withFontScaleHandling",
    "./plugins/withIcloudBackupExclusion",
    "./plugins/withoutMlKitMetrics",
  ],
};

export default config;
