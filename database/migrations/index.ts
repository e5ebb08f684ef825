import initialSchema from "./0000_initial_schema.sql";
import phraseCountsAndImageReplacements from "./0001_phrase_counts_and_image_replacements.sql";

/** In order of release. Append new migrations; never edit one. */
export const MIGRATIONS: readonly string[] = [initialSchema, phraseCountsAndImageReplacements];
