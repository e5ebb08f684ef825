import { containsWholeWords } from "./containsWholeWords";

test.each([
  ["The tide came.", "The tide"],
  ["“Late,” she said.", "Late"],
  ["She said 'late'.", "late"],
  ["A party for art.", "art"],
  ["船は岸を離れた", "岸を"],
  ["船のGPSが壊れた", "GPS"],
])("%j contains %j", (text, substring) => {
  expect(containsWholeWords(text, substring)).toBe(true);
});

test.each([
  ["The party", "art"],
  ["The artist", "art"],
  ["The chart", "art"],
  ["We can’t sail.", "can"],
  ["В порту", "порт"],
  ["In 1984", "84"],
])("%j has %j only inside a word", (text, substring) => {
  expect(containsWholeWords(text, substring)).toBe(false);
});
