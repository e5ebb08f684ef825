import assert from "node:assert/strict";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

// External storage is what the photo permission requests before Android 13.
const REQUESTED_PERMISSIONS = [
  "CAMERA",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const REMOVED_PERMISSIONS = ["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW"];
const REMOVED_COMPONENTS = [
  "AlarmManagerSchedulerBroadcastReceiver",
  "JobInfoSchedulerService",
  "TransportBackendDiscovery",
];

interface ManifestElement {
  $: { "android:name": string; "tools:node"?: string };
}

function isRemoved(element: ManifestElement): boolean {
  return element.$["tools:node"] === "remove";
}

function getUnqualifiedNames(elements: ManifestElement[]): string[] {
  return elements.map((element) => element.$["android:name"].replace(/^.*\./, "")).sort();
}

/** Checks the app's own manifest. Gradle merges the libraries' manifests into it when it builds. */
export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const manifestPath = path.join(projectDirectory, "app/src/main/AndroidManifest.xml");
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(document);
  const permissions = document.manifest["uses-permission"] ?? [];
  const components = [...(application.service ?? []), ...(application.receiver ?? [])];

  assert.deepEqual(
    {
      allowBackup: application.$["android:allowBackup"],
      handlesFontScale: activity.$["android:configChanges"]?.includes("fontScale"),
      requestedPermissions: getUnqualifiedNames(permissions.filter((entry) => !isRemoved(entry))),
      removedPermissions: getUnqualifiedNames(permissions.filter(isRemoved)),
      removedComponents: getUnqualifiedNames(components.filter(isRemoved)),
    },
    {
      allowBackup: "false",
      handlesFontScale: true,
      requestedPermissions: REQUESTED_PERMISSIONS,
      removedPermissions: REMOVED_PERMISSIONS,
      removedComponents: REMOVED_COMPONENTS,
    },
  );
}
