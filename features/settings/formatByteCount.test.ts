import { formatByteCount } from "./formatByteCount";

test.each([
  [0, "0 KB"],
  [1, "1 KB"],
  [999_000, "999 KB"],
  [999_001, "1 MB"],
  [12_340_000, "12.3 MB"],
  [999_990_000, "1 GB"],
  [2_456_000_000, "2.46 GB"],
])("formatByteCount(%d) is %s", (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected.replace(" ", "\u00a0"));
});
