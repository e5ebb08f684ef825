import { screen, waitFor } from "@testing-library/react-native";
import { eq } from "drizzle-orm";

import { books, phrases, phraseTags, sources, tags } from "@/database/schema";
import type { Library } from "@/features/library/types";
import {
  openBookCommentForm,
  openBookForm,
  openNoteForm,
  openPhrase,
  openPhraseTextForm,
  openSource,
  openTagForm,
} from "@/tests/support/openScreens";
import {
  renderAppWithFailures,
  SOURCE_TEXT,
  WRITE_ERROR,
} from "@/tests/support/renderAppWithFailures";
import { waitForStoredValue } from "@/tests/support/waitForStoredValue";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { openTab, pressButton, pressControl, typeText } from "@/tests/support/userActions";
import { selectPassage, setPickedPhoto } from "@/tests/support/userFlows";

const TYPED_TEXT = "Low water";

async function openSourceForm() {
  await openSource();
  await pressButton("Edit text");
}

async function openNewBookForm() {
  await openTab("Books");
  await pressButton("Add a book");
  await pressButton("Enter manually");
}

async function openNewPhraseForm() {
  await openSource();
  await pressButton("Select phrases");
  await selectPassage(SOURCE_TEXT, "Nobody saw");
  await pressButton("Add phrase");
}

async function openPhraseTagsForm() {
  await openPhrase();
  await pressButton("Tag");
}

function listPhraseTags({ database }: Library) {
  return database.runQuery((handle) =>
    handle
      .select({ phraseText: phrases.text, tagName: tags.name })
      .from(phraseTags)
      .innerJoin(phrases, eq(phrases.id, phraseTags.phraseId))
      .innerJoin(tags, eq(tags.id, phraseTags.tagId)),
  );
}

test.each([
  ["a source's text", openSourceForm, "Page text", "Save source", sources.text],
  ["a phrase's text", openPhraseTextForm, "Phrase text", "Save", phrases.text],
  ["a phrase's note", openNoteForm, "Note", "Save", phrases.note],
  ["a new book", openNewBookForm, "Title", "Save book", books.title],
  ["a book's author", openBookForm, "Author", "Save book", books.author],
  ["a book's comment", openBookCommentForm, "Comment", "Save", books.comment],
  ["a new tag", openTagForm, "Tag name", "Save tag", tags.name],
])(
  "a failed save of %s keeps the typed text for a second save",
  async (_name, openForm, fieldLabel, saveLabel, column) => {
    const { library, failNextCommit } = await renderAppWithFailures();
    await openForm();
    await typeText(fieldLabel, TYPED_TEXT);
    const snapshot = await readSnapshot(library);

    failNextCommit();
    await pressButton(saveLabel);

    expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue(TYPED_TEXT);
    expect(await readSnapshot(library)).toEqual(snapshot);

    await pressButton(saveLabel);

    await waitForStoredValue(library, column, TYPED_TEXT);
  },
);

test.each([
  ["a new phrase", openNewPhraseForm, "Save phrase", "Nobody saw"],
  ["a phrase's tags", openPhraseTagsForm, "Save tags", "The tide turned"],
])(
  "a failed save of %s keeps the chosen tags for a second save",
  async (_name, openForm, saveLabel, phraseText) => {
    const tagName = "Thought/Insight";
    const { library, failNextCommit } = await renderAppWithFailures();
    await openForm();
    await pressControl("checkbox", tagName);
    const snapshot = await readSnapshot(library);

    failNextCommit();
    await pressButton(saveLabel);

    expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: tagName })).toBeChecked();
    expect(await readSnapshot(library)).toEqual(snapshot);

    await pressButton(saveLabel);

    await waitFor(async () =>
      expect(await listPhraseTags(library)).toContainEqual({ phraseText, tagName }),
    );
  },
);

test("a failed save of a book keeps the chosen cover photo for a second save", async () => {
  const { library, services, failNextCommit } = await renderAppWithFailures();
  await openBookForm();
  setPickedPhoto(services, "A new cover");
  await pressButton("Choose a photo");
  const snapshot = await readSnapshot(library);

  failNextCommit();
  await pressButton("Save book");

  expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
  expect(await readSnapshot(library)).toEqual(snapshot);

  await pressButton("Save book");

  await waitFor(async () =>
    expect(Object.values((await readSnapshot(library)).images)).toContain("A new cover"),
  );
});

test("a save on a full disk names the cause and keeps the typed text", async () => {
  const { library, failNextCommit } = await renderAppWithFailures();
  await openNoteForm();
  await typeText("Note", TYPED_TEXT);

  failNextCommit("database or disk is full");
  await pressButton("Save");

  expect(await screen.findByText(/^Your phone is out of storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(TYPED_TEXT);

  await pressButton("Save");

  await waitForStoredValue(library, phrases.note, TYPED_TEXT);
});
