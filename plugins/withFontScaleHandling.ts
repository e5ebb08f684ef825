import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** Otherwise a change of text size recreates the activity, which discards an open form. */
export default function withFontScaleHandling(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set(attributes["android:configChanges"]?.split("|")).add("fontScale");
    attributes["android:configChanges"] = [...configChanges].join("|");
    return modConfig;
  });
}
