import assert from "node:assert/strict";

import { SIDEWAYS_PREFIX } from "@/tests/support/createTestLibrary";
import { seedDraft } from "@/tests/support/seedDraft";

import { checkOperation } from "./checkOperation";
import { Device } from "./Device";
import { createOperation, OPERATION_NAMES } from "./operations/createOperation";
import { NEW_DRAFT_OPERATIONS } from "./operations/draftOperations";
import { previewLatestBackup, restoreLatestBackup } from "./operations/libraryOperations";
import { seedDevice, TEXTS } from "./seedDevice";

describe("with a fault at each SQL statement and file operation", () => {
  test.each(OPERATION_NAMES)("“%s” happens entirely or not at all", async (operationName) => {
    const device = await seedDevice({ hasDraft: !(operationName in NEW_DRAFT_OPERATIONS) });
    const operation = await createOperation(device, { operationName, rowIndex: 0, text: TEXTS[0] });
    if (!operation)
      throw new Error(`The seeded library does not offer operationName=${operationName}`);

    const { before, after } = await checkOperation(device, operation);

    expect(after).not.toEqual(before);
  });

  test.each(["retake the last page", "rotate the last page"])(
    "“%s” changes a recognised page's image and text together",
    async (operationName) => {
      const device = new Device();
      await seedDraft(await device.startApp(), `${SIDEWAYS_PREFIX}Rain came in from the west.`);
      const input = { operationName, rowIndex: 0, text: TEXTS[0] };
      const operation = await createOperation(device, input);
      assert.ok(operation);

      const { before, after } = await checkOperation(device, operation);

      expect(after.images).not.toEqual(before.images);
      expect(after.tables).not.toEqual(before.tables);
    },
  );

  test("a restore replaces an unmodified library entirely or not at all", async () => {
    const device = new Device();
    device.backupPath = (await seedDevice({ hasDraft: true })).backupPath;

    const { before, after } = await checkOperation(device, { run: restoreLatestBackup });

    expect(after).not.toEqual(before);
  });

  test("previewing a restore changes nothing", async () => {
    const device = await seedDevice({ hasDraft: true });

    const { before, after } = await checkOperation(device, { run: previewLatestBackup });

    expect(after).toEqual(before);
  });
});
