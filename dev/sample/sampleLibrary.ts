import { ENGLISH_BOOKS } from "./englishBooks";
import { JAPANESE_BOOKS } from "./japaneseBooks";
import type { SampleLibrary } from "./types";

export const SAMPLE_LIBRARY: SampleLibrary = {
  customTagNames: ["Vocabulary", "Writing"],
  books: [...ENGLISH_BOOKS, ...JAPANESE_BOOKS],
  unlinkedSources: [
    {
      kind: "typed",
      ageInDays: 12,
      comment: "From a talk at the town library.",
      segments: [
        "Someone asked how she knows that a chapter is finished. ",
        { text: "Write until it is true, then cut until it is short.", tags: ["Writing"] },
        " Later, about first drafts: ",
        { text: "You cannot steer a boat that is still tied up.", tags: ["Writing", "life"] },
      ],
    },
    {
      kind: "photo",
      ageInDays: 93,
      comment: "Leaflet from the map exhibition.",
      segments: [
        "The surveyors of this coast worked from open boats, and drew the harbours larger than life because they had been so glad to reach them. ",
        { text: "Every map is also a portrait of the person who needed it.", tags: ["society"] },
        " The blank interior was not unknown to the people who lived there. Nobody had asked them.",
      ],
    },
  ],
};
