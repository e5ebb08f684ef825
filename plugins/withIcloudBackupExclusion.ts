import type { ExpoConfig } from "expo/config";
import { CodeGenerator, withAppDelegate } from "expo/config-plugins";

const LAUNCH_ANCHOR = /return super\.application\(application, didFinishLaunchingWithOptions:/;

// The attribute is set at each launch because file operations can reset it.
const EXCLUSION_SOURCE = `    do {
      var documentsUrl = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }`;

/**
 * Keeps Documents, which holds the database and the images, out of iCloud backups.
 * Prebuild fails if a new AppDelegate template no longer contains `LAUNCH_ANCHOR`.
 */
export default function withIcloudBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: "icloud-backup-exclusion",
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}
