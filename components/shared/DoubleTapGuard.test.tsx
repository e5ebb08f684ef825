import { act, render, screen } from "@testing-library/react-native";

import { pauseTimers } from "@/tests/support/pauseTimers";

import { DoubleTapGuard } from "./DoubleTapGuard";

test.each([
  [300, true],
  [350, false],
])("after %d ms, covering the parent is %s", (elapsedMs, isCovering) => {
  pauseTimers();
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.toJSON() !== null).toBe(isCovering);
});
