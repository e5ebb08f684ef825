import type { Device } from "./Device";
import { readState, readStateAfterRestart, type DeviceState } from "./deviceState";
import { expectInvariants } from "./expectInvariants";
import { labelFailure } from "./labelFailure";
import type { Action, Operation } from "./operations/types";

/** The states that fault-free runs produce, which every run with a fault is compared with. */
interface ExpectedStates {
  before: DeviceState;
  after: DeviceState;
  afterFallback: DeviceState | undefined;
}

function isEqual<Value>(first: Value, second: Value) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A mismatch is reported as the difference from `expected`. */
function expectEither<Value>(actual: Value, expected: Value, alternative: Value) {
  if (!isEqual(actual, alternative)) expect(actual).toEqual(expected);
}

async function runWithoutFault(initialDevice: Device, action: Action) {
  const device = initialDevice.clone();
  const library = await device.startApp();
  const { callNames, crashes } = await device.recordCalls(() => action(library, device));
  return { device, callNames, crashes, state: await readStateAfterRestart(device) };
}

/** The operation rejects and changes nothing, or resolves and happens entirely. */
async function checkFailure(
  device: Device,
  action: Action,
  callIndex: number,
  expected: ExpectedStates,
) {
  const library = await device.startApp();
  const { status } = await device.injectFailure(callIndex, () => action(library, device));

  const stateBeforeRestart = await readState(device, library);
  const state = await readStateAfterRestart(device);
  expectInvariants(state);
  if (status === "rejected") {
    expect(stateBeforeRestart).toEqual(expected.before);
    expect(state).toEqual(expected.before);
  } else {
    expectEither(state, expected.after, expected.afterFallback);
  }
}

/** The rows and the images change together or not at all. */
async function checkCrash(crashedDevice: Device, { before, after }: ExpectedStates) {
  const state = await readStateAfterRestart(crashedDevice);
  expectInvariants(state);
  // A backup file is complete before the library records its date.
  expectEither(state.backupHash, before.backupHash, after.backupHash);
  expectEither(state, { ...before, backupHash: state.backupHash }, after);
}

/**
 * Injects a failure, and a crash, at each SQL statement and file operation of `operation` in turn.
 * `initialDevice` is left unchanged. The returned device is the result of the fault-free run.
 */
export async function checkOperation(initialDevice: Device, { run, runFallback }: Operation) {
  const before = await readStateAfterRestart(initialDevice);
  const { device, callNames, crashes, state: after } = await runWithoutFault(initialDevice, run);
  const afterFallback = runFallback && (await runWithoutFault(initialDevice, runFallback)).state;
  const expected = { before, after, afterFallback };
  expectInvariants(after);

  for (const crash of crashes) {
    await labelFailure(`Crash before ${crash.callName}`, checkCrash(crash.device, expected));
  }
  for (const [callIndex, callName] of callNames.entries()) {
    await labelFailure(
      `Failure of ${callName} at callIndex=${callIndex}`,
      checkFailure(initialDevice.clone(), run, callIndex, expected),
    );
  }
  return { device, before, after };
}
