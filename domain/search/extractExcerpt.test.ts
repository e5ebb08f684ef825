import { extractExcerpt } from "./extractExcerpt";

test("extractExcerpt returns a short text whole, on one line", () => {
  expect(extractExcerpt("Low tide.\nNo boats.", "boats")).toBe("Low tide. No boats.");
});

test("extractExcerpt starts at a word shortly before a late match", () => {
  const text = `${"The causeway was under water. ".repeat(9)}A heron waited.`;

  expect(extractExcerpt(text, "heron")).toBe("…was under water. A heron waited.");
});

test("extractExcerpt splits no surrogate pair", () => {
  expect(extractExcerpt(`${"𠮷".repeat(99)}の家だ${"𠮷".repeat(99)}`, "家")?.isWellFormed()).toBe(
    true,
  );
});

test("extractExcerpt returns null without a match", () => {
  expect(extractExcerpt("Low tide.", "heron")).toBeNull();
});
