import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./release/checkAndroidProject";
import { checkBundle } from "./release/checkBundle";
import { checkIosProject } from "./release/checkIosProject";
import { exportBundles, generateNativeProjects } from "./release/expoCommands";

async function checkRelease(temporaryDirectory: string): Promise<void> {
  const prebuildDirectory = path.join(temporaryDirectory, "prebuild");
  generateNativeProjects(prebuildDirectory);
  await checkAndroidProject(path.join(prebuildDirectory, "android"));
  checkIosProject(path.join(prebuildDirectory, "ios"));
  console.log("The native projects have the intended permissions and privacy settings.");

  const exportDirectory = path.join(temporaryDirectory, "export");
  exportBundles(exportDirectory);
  checkBundle(exportDirectory, "android");
  checkBundle(exportDirectory, "ios");
  console.log("The Android and iOS bundles contain no development code.");
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "keepline-release-"));

checkRelease(temporaryDirectory)
  .catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
  })
  .finally(() => rmSync(temporaryDirectory, { recursive: true }));
