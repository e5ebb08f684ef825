import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkBundle } from "./checkBundle";

const RELEASE_SOURCES = ["/services/device/createDeviceServices.ts", "/node_modules/a/dev/b.js"];

let exportDirectory: string;

function writeExport(sources: string[]) {
  const fileMetadata = { android: { bundle: "index.hbc" }, ios: { bundle: "index.hbc" } };
  writeFileSync(path.join(exportDirectory, "metadata.json"), JSON.stringify({ fileMetadata }));
  writeFileSync(path.join(exportDirectory, "index.hbc.map"), JSON.stringify({ sources }));
}

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), "keepline-export-"));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

test("checkBundle accepts a bundle of release sources", () => {
  writeExport(RELEASE_SOURCES);

  expect(() => checkBundle(exportDirectory, "ios")).not.toThrow();
});

test.each(["/dev/FakeBookSearch.ts", "/domain/a.test.ts", "/node_modules/tesseract.js/index.js"])(
  "checkBundle rejects a bundle that contains %s",
  (source) => {
    writeExport([...RELEASE_SOURCES, source]);

    expect(() => checkBundle(exportDirectory, "ios")).toThrow(source);
  },
);

test("checkBundle rejects a source map whose paths have another form", () => {
  writeExport(["services/device/createDeviceServices.ts"]);

  expect(() => checkBundle(exportDirectory, "ios")).toThrow("lacks");
});
