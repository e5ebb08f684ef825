import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { createMemoryFile, ignoreProgress } from "@/tests/support/importFiles";

import { prepareImport } from "./prepareImport";

const OVERSIZED_BYTE_COUNT = 50 * 1024 * 1024 + 1;
const SHIFT_JIS_RAIN = [0x89, 0x4a];

test("refuses a file over 50 MB without reading it", async () => {
  const file = { byteCount: OVERSIZED_BYTE_COUNT, readBytes: jest.fn() };

  const plan = prepareImport(await createTestLibrary(), file, ignoreProgress);

  await expect(plan).rejects.toMatchObject({ reason: "tooLarge" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("refuses a file over 50 MB whose size the picker did not know", async () => {
  const file = { byteCount: 0, readBytes: async () => new Uint8Array(OVERSIZED_BYTE_COUNT) };

  const plan = prepareImport(await createTestLibrary(), file, ignoreProgress);

  await expect(plan).rejects.toMatchObject({ reason: "tooLarge" });
});

test.each([
  ["Shift_JIS", "notUtf8", Buffer.from([...Buffer.from("Highlight\n"), ...SHIFT_JIS_RAIN])],
  ["Windows-1252", "notUtf8", Buffer.from("Highlight\nCafé noir", "latin1")],
  ["UTF-16", "notUtf8", Buffer.from("\uFEFFHighlight\nTide.", "utf16le")],
  ["prose", "unknownFormat", "Buy salt and rope."],
  ["a CSV without a Highlight column", "unknownFormat", "Title,Author\nSalt Roads,Mira Okafor"],
  ["a header without rows", "noEntries", "Highlight,Title\n"],
  ["an empty file", "noEntries", ""],
])("refuses %s as %s", async (_, reason, content) => {
  const plan = prepareImport(await createTestLibrary(), createMemoryFile(content), ignoreProgress);

  await expect(plan).rejects.toMatchObject({ reason });
});
