import { buildReport } from "./buildReport";

function createPage(category: string, expectedText: string) {
  return {
    category,
    origin: "rendered",
    imageWidth: 100,
    imageHeight: 100,
    blocks: [{ lines: [{ text: "high" }, { text: "water" }] }],
    expected: { text: expectedText, pageLabel: null },
  };
}

test("scores a category beside its baselines", () => {
  expect(buildReport([createPage("prose", "high water")]).prose).toMatchObject({
    "raw CER %": 10,
    "joined CER %": 0,
    "CER %": 0,
    "exact texts": 1,
    "correct labels": 1,
  });
});

test("averages the pages of one origin across categories", () => {
  const report = buildReport([
    createPage("prose", "high water"),
    createPage("verse", "high\nwater"),
  ]);

  expect(report["all rendered"]).toMatchObject({ pages: 2, "CER %": 5, "exact texts": 1 });
});
