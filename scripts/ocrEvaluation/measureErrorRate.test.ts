import { measureErrorRate } from "./measureErrorRate";

test.each([
  ["tide", 0],
  ["tile", 0.25],
  ["tie", 0.25],
  ["tides", 0.25],
  ["", 1],
])("measures %j against 'tide' as %d", (actualText, expectedRate) => {
  expect(measureErrorRate(actualText, "tide")).toBe(expectedRate);
});
