import { resetClock } from "./clock";
import { Device } from "./Device";
import { readState, readStateAfterRestart, type DeviceState } from "./deviceState";
import { expectInvariants } from "./expectInvariants";
import { labelFailure } from "./labelFailure";
import { seedDevice } from "./seedDevice";

async function createNewDevice() {
  resetClock();
  return new Device();
}

async function createDeviceWithOrphans() {
  const device = await seedDevice({ hasDraft: true });
  const { imageStore } = await device.startApp();
  await imageStore.writeBytes("first-orphan.jpg", Buffer.from("first"));
  await imageStore.writeBytes("second-orphan.jpg", Buffer.from("second"));
  await device.stopApp();
  return device;
}

async function startWithoutFault(initialDevice: Device) {
  const device = initialDevice.clone();
  const { result: library, ...recording } = await device.recordCalls(() => device.startApp());
  const expectedState = await readState(device, library);
  await device.stopApp();
  expectInvariants(expectedState);
  return { ...recording, expectedState };
}

async function expectStateAfterRestart(device: Device, expectedState: DeviceState) {
  expect(await readStateAfterRestart(device)).toEqual(expectedState);
}

describe.each([
  ["the first start", createNewDevice],
  ["a start with orphan files", createDeviceWithOrphans],
])("%s", (_name, createDevice) => {
  test("is completed by the next start after a crash at any call", async () => {
    const { crashes, expectedState } = await startWithoutFault(await createDevice());

    for (const { callName, device } of crashes) {
      await labelFailure(callName, expectStateAfterRestart(device, expectedState));
    }
  });

  test("is completed by the next start after a failure of any call", async () => {
    const initialDevice = await createDevice();
    const { callNames, expectedState } = await startWithoutFault(initialDevice);

    for (const [callIndex, callName] of callNames.entries()) {
      const device = initialDevice.clone();
      await device.injectFailure(callIndex, () => device.startApp());
      await labelFailure(callName, expectStateAfterRestart(device, expectedState));
    }
  });

  test("rejects or opens with every row, whichever call fails", async () => {
    const initialDevice = await createDevice();
    const { callNames, expectedState } = await startWithoutFault(initialDevice);

    for (const callIndex of callNames.keys()) {
      const device = initialDevice.clone();
      const result = await device.injectFailure(callIndex, () => device.startApp());
      if (result.status === "rejected") continue;
      expect((await readState(device, result.value)).tables).toEqual(expectedState.tables);
      await device.stopApp();
    }
  });
});

test("the library opens although an orphan file cannot be deleted", async () => {
  const device = await createDeviceWithOrphans();
  const { callNames } = await startWithoutFault(device);
  const callIndex = callNames.indexOf("deleteFile(first-orphan.jpg)");

  const result = await device.injectFailure(callIndex, () => device.startApp());
  await device.stopApp();

  expect(result.status).toBe("fulfilled");
});
