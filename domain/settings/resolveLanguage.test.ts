import { resolveLanguage } from "./resolveLanguage";

test("resolveLanguage takes the first supported system language", () => {
  expect(resolveLanguage("system", ["fr-FR", "ja-JP", "en-GB"])).toBe("ja");
});

test("resolveLanguage falls back to English", () => {
  expect(resolveLanguage("system", ["fr-FR"])).toBe("en");
});

test("resolveLanguage prefers the user's choice to the system's", () => {
  expect(resolveLanguage("en", ["ja-JP"])).toBe("en");
});
