import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const rootDirectory = mkdtempSync(path.join(tmpdir(), "keepline-test-"));

afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

export function createTemporaryDirectory() {
  return mkdtempSync(rootDirectory + path.sep);
}

/** Returns the file's path. */
export function writeTemporaryFile(fileName: string, content: string | Uint8Array) {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}
