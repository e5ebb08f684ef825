afterEach(() => jest.useRealTimers());

export function pauseTimers() {
  // React schedules its own work with these two.
  jest.useFakeTimers({ doNotFake: ["setImmediate", "queueMicrotask"] });
}
