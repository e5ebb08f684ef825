import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { LANGUAGES } from "@/domain/settings/types";

const USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client adds this key, and a build phase that removes it from release builds.
const DEVELOPMENT_USAGE_KEY = "NSLocalNetworkUsageDescription";
const BLOCKED_DOMAINS = ["firebaselogging.googleapis.com", "firebaselogging-pa.googleapis.com"];

function checkUsageKeys(filePath: string): void {
  const keys = readFileSync(filePath, "utf8").match(/NS\w+UsageDescription/g) ?? [];
  const releaseKeys = keys.filter((key) => key !== DEVELOPMENT_USAGE_KEY).sort();
  assert.deepEqual(releaseKeys, USAGE_KEYS, `${filePath} has the usage keys [${releaseKeys}]`);
}

/** Whitespace between XML tags is ignored. */
function assertFileContains(filePath: string, expectedText: string): void {
  const text = readFileSync(filePath, "utf8").replace(/>\s+</g, "><");
  assert.ok(text.includes(expectedText), `${filePath} does not contain ${expectedText}`);
}

export function checkIosProject(projectDirectory: string): void {
  const appDirectory = path.join(projectDirectory, "Keepline");
  const infoPlistPath = path.join(appDirectory, "Info.plist");

  checkUsageKeys(infoPlistPath);
  for (const language of LANGUAGES) {
    checkUsageKeys(path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`));
  }
  for (const key of USAGE_KEYS) {
    // The libraries' default descriptions begin with "Allow".
    assertFileContains(infoPlistPath, `<key>${key}</key><string>Keepline `);
  }

  assertFileContains(infoPlistPath, "<key>NSAllowsArbitraryLoads</key><false/>");
  assertFileContains(infoPlistPath, "<key>NSAllowsLocalNetworking</key><true/>");
  assertFileContains(infoPlistPath, "<key>NSPinnedDomains</key>");
  for (const domain of BLOCKED_DOMAINS) assertFileContains(infoPlistPath, `<key>${domain}</key>`);

  assertFileContains(path.join(appDirectory, "AppDelegate.swift"), "isExcludedFromBackup = true");
}
