const START_TIME = new Date(2026, 5, 1).getTime();
const STEP_MS = 60_000;

/** Freezes `Date.now`, so that every run of one operation writes the same timestamps and ids. */
export function resetClock() {
  jest.spyOn(Date, "now").mockReturnValue(START_TIME);
}

export function advanceClock() {
  jest.mocked(Date.now).mockReturnValue(Date.now() + STEP_MS);
}
