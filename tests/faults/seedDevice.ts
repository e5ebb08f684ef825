import { getPageImageFileName, getThumbnailFileName } from "@/domain/imageFileNames";
import { saveBook } from "@/features/book/bookOperations";
import { appendDraftPage } from "@/features/capture/draftOperations";
import { saveSource } from "@/features/source/sourceOperations";
import { removeTag } from "@/features/tag/tagOperations";
import { writeBackupFile } from "@/tests/support/backupFiles";
import { SIDEWAYS_PREFIX, type TestLibrary } from "@/tests/support/createTestLibrary";
import { seedDraft } from "@/tests/support/seedDraft";
import { getTagId, seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";

import { advanceClock, resetClock } from "./clock";
import { Device } from "./Device";

const bookId = "book";
const sourceId = "source";
const SOURCE_TEXT = "The tide turned at dusk. Nobody saw the boat.";

/** As a source's new text, these move, invalidate or restore the ranges of the seeded phrases. */
export const TEXTS = [
  "Later, at the CAFÉ: The tide turned at dusk.",
  "🌊 Nobody saw the boat. Nobody saw it.",
  "フネは夕暮れに岸を離れた。",
  SOURCE_TEXT,
] as const;

async function seedRows(library: TestLibrary) {
  const imagePaths = [0, 1].map((pageIndex) => getPageImageFileName(sourceId, pageIndex));
  await seedBook(library, { id: bookId, thumbnailPath: getThumbnailFileName(bookId) });
  await seedSource(library, {
    id: sourceId,
    bookId,
    kind: "camera",
    imagePaths,
    text: SOURCE_TEXT,
  });
  await seedPhrase(library, { sourceId, text: "The tide turned", tagNames: ["Life/Values"] });
  await seedPhrase(library, {
    sourceId,
    text: "Nobody saw",
    tagNames: ["Life/Values", "Scenery/Description"],
  });
  await removeTag(library, await getTagId(library, "Tech/Modern"));
}

/** Restoring this backup replaces a cover, adds a source with an image and re-anchors phrases. */
async function writeNewerBackup(device: Device) {
  const library = await device.startApp();
  const cover = {
    kind: "photo",
    uri: library.imageStore.createTemporaryFile("Newer cover"),
  } as const;
  await saveBook(library, { bookId, title: "Salt Roads", author: "", publisher: "", cover });
  await saveSource(library, {
    sourceId,
    bookId,
    text: "By then: Nobody saw it.",
    pageLabel: "",
    comment: "",
  });
  await seedPhrase(library, {
    text: "A gull stood on the mast.",
    tagNames: ["Life/Values"],
    source: { id: "added", kind: "camera", imagePaths: [getPageImageFileName("added", 0)] },
  });
  const backupPath = await writeBackupFile(library);
  await device.stopApp();
  return backupPath;
}

/** A small library on which every operation has an effect, with a backup from a second phone. */
export async function seedDevice({ hasDraft }: { hasDraft: boolean }) {
  resetClock();
  const device = new Device();
  const library = await device.startApp();
  await seedRows(library);
  if (hasDraft) {
    const draft = await seedDraft(library, "Rain came in from the west.");
    const photoUri = library.imageStore.createTemporaryFile(`${SIDEWAYS_PREFIX}It stayed a week.`);
    await appendDraftPage(library, draft, photoUri);
  }
  await device.stopApp();

  advanceClock();
  device.backupPath = await writeNewerBackup(device.clone());
  advanceClock();
  return device;
}
