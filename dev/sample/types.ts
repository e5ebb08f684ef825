interface SamplePhrase {
  text: string;
  /** A default tag's `defaultKey`, or one of `SampleLibrary.customTagNames`. */
  tags: string[];
  note?: string;
}

export interface SampleSource {
  kind: "camera" | "photo" | "typed";
  pageLabel?: string;
  ageInDays: number;
  /** The text in order. Each object in it is also saved as a phrase. */
  segments: (string | SamplePhrase)[];
  comment?: string;
  /** Applied to the text after the phrases are saved. */
  laterEdit?: { search: string; replacement: string };
}

export interface SampleBook {
  title: string;
  author: string;
  publisher?: string;
  /** A book without it has no thumbnail. */
  coverColor?: string;
  comment?: string;
  sources: SampleSource[];
}

export interface SampleLibrary {
  customTagNames: string[];
  books: SampleBook[];
  unlinkedSources: SampleSource[];
}
