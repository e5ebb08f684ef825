import backup from "./backup.json";
import books from "./books.json";
import capture from "./capture.json";
import common from "./common.json";
import exportStrings from "./export.json";
import importStrings from "./import.json";
import phrases from "./phrases.json";
import review from "./review.json";
import settings from "./settings.json";
import sources from "./sources.json";
import tags from "./tags.json";

export const en = {
  backup,
  books,
  capture,
  common,
  export: exportStrings,
  import: importStrings,
  phrases,
  review,
  settings,
  sources,
  tags,
};
