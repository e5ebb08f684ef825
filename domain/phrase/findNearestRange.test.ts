import fc from "fast-check";

import { findNearestRange } from "./findNearestRange";

test("findNearestRange prefers the later occurrence when it is nearer", () => {
  expect(findNearestRange("salt and more salt", "salt", 10)).toEqual({ start: 14, end: 18 });
});

test("findNearestRange prefers the earlier occurrence on a tie", () => {
  expect(findNearestRange("salt and more salt", "salt", 7)).toEqual({ start: 0, end: 4 });
});

test.each(["pepper", ""])("findNearestRange returns null for anchorText %j", (anchorText) => {
  expect(findNearestRange("salt", anchorText, 0)).toBeNull();
});

test("findNearestRange agrees with enumerating every occurrence", () => {
  const unit = fc.constantFrom("a", "b");
  fc.assert(
    fc.property(
      fc.string({ unit }),
      fc.string({ unit, minLength: 1, maxLength: 3 }),
      fc.nat(20),
      (text, anchorText, previousStart) => {
        const starts = [...text]
          .map((_, index) => index)
          .filter((index) => text.startsWith(anchorText, index));
        starts.sort(
          (first, second) => Math.abs(first - previousStart) - Math.abs(second - previousStart),
        );

        expect(findNearestRange(text, anchorText, previousStart)?.start).toBe(starts[0]);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
