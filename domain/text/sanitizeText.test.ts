import { sanitizeOptionalText, sanitizeText } from "./sanitizeText";

test("sanitizeText removes NUL", () => {
  expect(sanitizeText("ti\0de")).toBe("tide");
});

test("sanitizeText replaces a lone surrogate and keeps a pair", () => {
  expect(sanitizeText("\ud842 𠮷")).toBe("\ufffd 𠮷");
});

test("sanitizeText converts CRLF and CR to LF", () => {
  expect(sanitizeText("a\r\nb\rc")).toBe("a\nb\nc");
});

test("sanitizeOptionalText returns null for blank text", () => {
  expect(sanitizeOptionalText(" \u3000\n")).toBeNull();
});
