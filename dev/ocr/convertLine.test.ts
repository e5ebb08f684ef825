import { convertLine } from "./convertLine";

const bbox = { x0: 0, y0: 0, x1: 400, y1: 50 };
const baseline = { x0: 0, y0: 30, x1: 400, y1: 40, has_baseline: true };

test("convertLine removes spaces beside Japanese characters and keeps those in Latin text", () => {
  const line = convertLine({ text: "雨 の 日 、 「 New York 」 の コーヒー 。\n", bbox, baseline });

  expect(line.text).toBe("雨の日、「New York」のコーヒー。");
});

test("convertLine tilts the corner points along the baseline", () => {
  expect(convertLine({ text: "rain", bbox, baseline }).cornerPoints).toEqual([
    { x: 0, y: 0 },
    { x: 400, y: 10 },
    { x: 400, y: 50 },
    { x: 0, y: 40 },
  ]);
});
