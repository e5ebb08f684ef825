import { escapeMarkdown } from "./escapeMarkdown";

test.each([
  ["*not* _emphasis_", "\\*not\\* \\_emphasis\\_"],
  ["# not a heading", "\\# not a heading"],
  ["- not a list", "\\- not a list"],
  ["1984. Not a list", "1984\\. Not a list"],
  ["![alt](x.png)", "!\\[alt\\](x.png)"],
  ["<b>&amp;</b>", "\\<b\\>\\&amp;\\</b\\>"],
  ["    not code", "\u00A0\u00A0\u00A0\u00A0not code"],
  ["one\ntwo\n\nthree", "one  \ntwo\n\nthree"],
  ["Salt & well-worn rope, 3.5 m (50%).", "Salt & well-worn rope, 3.5 m (50%)."],
])("escapes %j as %j", (text, expected) => {
  expect(escapeMarkdown(text)).toBe(expected);
});
