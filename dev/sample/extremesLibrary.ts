import { MAX_LENGTH } from "@/domain/limits";
import { DEFAULT_TAGS } from "@/domain/tag/defaultTags";
import { LARGE_BOOK_PAGE_COUNT } from "@/features/source/claimCopyrightNotice";

import type { SampleLibrary } from "./types";

const TOTAL_TAG_COUNT = 60;
const PHRASE_TAG_COUNT = 12;
const LONGEST_TAG_NAME = "Weather, Tides and Other Moods";
const LONG_TITLE =
  "A True and Complete Account of the Keeping of the Light at Farthing Rock, with Remarks upon the Weather, the Birds, and the Character of Visitors; ";
const LOG_ENTRY =
  "The wind backed to the south at dusk and the glass began to fall. I trimmed the lamp, wound the weights, and counted the steps on the way down, in case there should be a different number. Two ships passed, and neither needed me, which is the whole purpose of the work.\n";
const LAST_SENTENCE = "The relief boat came at last, and I found that I had not packed.";

/** Ends with a full stop, so that trimming cannot shorten the result. */
function repeatToLength(text: string, length: number): string {
  return ".".padStart(length, text);
}

const defaultKeys = DEFAULT_TAGS.map((tag) => tag.defaultKey);
const customTagNames = Array.from({ length: TOTAL_TAG_COUNT - defaultKeys.length }, (_, index) =>
  index === 0 ? LONGEST_TAG_NAME : `Theme ${index}`,
);
const longestPhraseText = repeatToLength(LOG_ENTRY, MAX_LENGTH.phraseText);
const fillerLength = MAX_LENGTH.sourceText - longestPhraseText.length - LAST_SENTENCE.length;

export const EXTREMES_LIBRARY: SampleLibrary = {
  customTagNames,
  unlinkedSources: [],
  books: [
    {
      title: repeatToLength(LONG_TITLE, MAX_LENGTH.bookTitle),
      author: "Bartholomew Fitzwilliam Ravenscroft-Delacroix and Wilhelmina Featherstonehaugh",
      publisher: "The Society for the Relief of Lighthouse Keepers and Their Correspondents",
      comment: LOG_ENTRY.repeat(4).trim(),
      sources: [
        {
          kind: "typed",
          pageLabel: "Appendix B, 998-1024",
          ageInDays: 1,
          comment: LOG_ENTRY.trim(),
          segments: [
            {
              text: longestPhraseText,
              tags: [...defaultKeys, ...customTagNames].slice(0, PHRASE_TAG_COUNT),
              note: LOG_ENTRY.repeat(3).trim(),
            },
            `\n${repeatToLength(LOG_ENTRY, fillerLength - 2)}\n`,
            { text: LAST_SENTENCE, tags: [LONGEST_TAG_NAME] },
          ],
        },
      ],
    },
    {
      title: "A Hundred Evenings",
      author: "Edith Farthing",
      // One more page raises the large-book copyright notice.
      sources: Array.from({ length: LARGE_BOOK_PAGE_COUNT }, (_, index) => ({
        kind: "typed",
        pageLabel: String(index + 1),
        ageInDays: 2,
        segments: [LOG_ENTRY.trim()],
      })),
    },
  ],
};
