import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(benchmarks|dev|scripts|tests)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(@?tesseract\.js[^/]*|libsql|react-native-web)\//,
];
// Finding this source proves that paths have the form that the patterns above expect.
const DEVICE_SERVICES_SOURCE = "/services/device/createDeviceServices.ts";

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformMetadataSchema, ios: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(directory: string, fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(directory, fileName), "utf8"));
}

export function checkBundle(exportDirectory: string, platform: "android" | "ios"): void {
  const { fileMetadata } = metadataSchema.parse(readJson(exportDirectory, "metadata.json"));
  const sourceMapName = `${fileMetadata[platform].bundle}.map`;
  const { sources } = sourceMapSchema.parse(readJson(exportDirectory, sourceMapName));

  assert.ok(
    sources.includes(DEVICE_SERVICES_SOURCE),
    `The ${platform} bundle lacks ${DEVICE_SERVICES_SOURCE}`,
  );
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(source)),
  );
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(", ")}`,
  );
}
