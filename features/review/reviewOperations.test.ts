import { phrases } from "@/database/schema";
import { removePhrases } from "@/features/phrase/phraseOperations";
import { createTestLibrary, type TestLibrary } from "@/tests/support/createTestLibrary";
import { seedPhrase } from "@/tests/support/seedLibrary";

import { loadDailyPhrases, markPhraseReviewed } from "./reviewOperations";

// The first two are one local day, but two UTC days.
const MORNING = new Date(2026, 5, 1, 7).getTime();
const NIGHT = new Date(2026, 5, 1, 23).getTime();
const NEXT_DAY = new Date(2026, 5, 2, 0, 5).getTime();

let library: TestLibrary;

beforeEach(async () => {
  library = await createTestLibrary();
  for (const [index, id] of [..."abcdef"].entries())
    await seedPhrase(library, { id, text: id, lastReviewedAt: 100 - index, updatedAt: 1 });
  await seedPhrase(library, { id: "g", text: "g", lastReviewedAt: null, updatedAt: 1 });
});

async function loadDailyIds(now: number) {
  return (await loadDailyPhrases(library, now)).map((phrase) => phrase.id).join("");
}

async function finishReview(now: number) {
  for (const phraseId of await loadDailyIds(now))
    await markPhraseReviewed(library, { phraseId, now });
}

test("the five least recently reviewed phrases are chosen, the unreviewed first", async () => {
  expect(await loadDailyIds(MORNING)).toBe("gfedc");
});

test("the phrases stay the same through the local day", async () => {
  await finishReview(MORNING);

  expect(await loadDailyIds(NIGHT)).toBe("gfedc");
});

test("the next day starts with the phrases that were left out", async () => {
  await finishReview(MORNING);

  expect(await loadDailyIds(NEXT_DAY)).toMatch(/^ba...$/);
});

test("a deleted phrase is replaced at the end", async () => {
  await loadDailyIds(MORNING);

  await removePhrases(library, ["f"]);

  expect(await loadDailyIds(NIGHT)).toBe("gedcb");
});

test("reviewing leaves updatedAt alone", async () => {
  await finishReview(MORNING);

  expect(
    await library.database.runQuery((handle) =>
      handle.selectDistinct({ updatedAt: phrases.updatedAt }).from(phrases),
    ),
  ).toEqual([{ updatedAt: 1 }]);
});
