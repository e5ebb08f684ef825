import { BOOK_SEARCH_MODES } from "./FakeBookSearch";

const FAULTS = ["failed", "storageFull", "slow", "stalled"] as const;

/** The preview's URL query parameters. */
export const PREVIEW_OPTIONS = {
  library: { values: ["sample", "extremes"], description: "Fills an empty library" },
  bookSearch: { values: BOOK_SEARCH_MODES, description: "Sets how book search responds" },
  camera: { values: ["denied", "failed"], description: "Makes the camera unavailable" },
  photos: { values: ["denied"], description: "Denies photo access" },
  ocr: { values: ["failed"], description: "Makes text recognition fail" },
  schema: { values: ["newer"], description: "Reports a newer library format" },
  database: { values: FAULTS, description: "Disrupts SQL statements" },
  files: { values: FAULTS, description: "Disrupts file reads and writes" },
  images: { values: FAULTS, description: "Disrupts image processing" },
} as const;

type OptionName = keyof typeof PREVIEW_OPTIONS;
type OptionValue<Name extends OptionName> = (typeof PREVIEW_OPTIONS)[Name]["values"][number];

/** Returns null when the URL omits `name`. Throws on a value that the option does not have. */
export function getPreviewOption<Name extends OptionName>(name: Name): OptionValue<Name> | null {
  const parameter = new URLSearchParams(window.location.search).get(name);
  if (parameter === null) return null;

  const values: readonly OptionValue<Name>[] = PREVIEW_OPTIONS[name].values;
  const value = values.find((candidate) => candidate === parameter);
  if (value === undefined) {
    throw new Error(`Invalid preview option ${name}=${parameter}; expected ${values.join("|")}`);
  }
  return value;
}
