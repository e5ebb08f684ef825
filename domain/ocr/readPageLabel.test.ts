import { readPageLabel } from "./readPageLabel";

test.each([
  [["83"], "83"],
  [["— 83 —"], "83"],
  [["８３"], "83"],
  [["[xii]"], "xii"],
  [["Winter Tides 83"], "83"],
  [["83 冬の潮"], "83"],
  [["83 Chapter 4"], "83"],
  [["Page 83 of 312", "27%"], "83"],
  [["83 / 312"], "83"],
  [["Loc 2851", "56%"], "Loc 2851"],
  [["Location 2,851 of 5,120"], "Loc 2851"],
  [["位置No. 2851/5120"], "Loc 2851"],
])("reads %j as %j", (marginTexts, expectedLabel) => {
  expect(readPageLabel(marginTexts)).toBe(expectedLabel);
});

test("orders the numbers of a right-to-left spread", () => {
  expect(readPageLabel(["13", "12"])).toBe("12-13");
});

test("prefers a standalone number to one in the title", () => {
  expect(readPageLabel(["The Winter of 1947", "83"])).toBe("83");
});

test.each(["Chapter 4", "Henry V", "9:41", "12 mins left in chapter"])(
  "finds no label in %j",
  (text) => {
    expect(readPageLabel([text])).toBeNull();
  },
);
