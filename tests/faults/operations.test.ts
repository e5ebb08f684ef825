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

  test("a restore replaces an untouched library entirely or not at all", async () => {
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
