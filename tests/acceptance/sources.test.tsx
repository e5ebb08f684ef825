import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedPhrase, seedSource } from "@/tests/support/seedLibrary";
import {
  openTab,
  pressButton,
  pressDialogButton,
  pressMenuItem,
  typeText,
} from "@/tests/support/userActions";
import { listHighlightedTexts, listStoredSources, selectPassage } from "@/tests/support/userFlows";

const PHRASE_TEXT = "Salt keeps.";

async function openSourceFromPhrase() {
  const app = await renderApp((library) =>
    seedPhrase(library, {
      text: PHRASE_TEXT,
      note: "An old saying.",
      tagNames: ["Life/Values"],
      source: { text: `So they said. ${PHRASE_TEXT}`, imagePaths: ["page.jpg"] },
    }),
  );
  await pressButton(PHRASE_TEXT);
  await pressButton("Open page");
  await screen.findByRole("button", { name: "Select phrases" });
  return app;
}

async function replaceSourceText(text: string) {
  await pressButton("Edit text");
  await typeText("Page text", text);
  await pressButton("Save source");
  await pressButton("Back to Phrase");
  await screen.findByText(text);
}

test("check 7: removing a phrase's words drops its highlight and says so", async () => {
  await openSourceFromPhrase();

  await replaceSourceText("So they said.");

  expect(screen.getByText("Original passage changed.")).toBeOnTheScreen();
  expect(listHighlightedTexts()).toEqual([]);
});

test("text added before a phrase moves its highlight with it", async () => {
  await openSourceFromPhrase();

  await replaceSourceText(`That is what all of them said. ${PHRASE_TEXT}`);

  expect(listHighlightedTexts()).toEqual([PHRASE_TEXT]);
});

test("selecting a lost phrase again keeps its tags and note", async () => {
  const editedText = "So they said. Salt endures.";
  await openSourceFromPhrase();
  await replaceSourceText(editedText);

  await pressButton("Select it again");
  await selectPassage(editedText, "Salt endures.");
  await pressButton("Use this passage");

  await waitFor(() => expect(listHighlightedTexts()).toEqual(["Salt endures."]));
  expect(screen.getByText("Life/Values")).toBeOnTheScreen();
  expect(screen.getByText("An old saying.")).toBeOnTheScreen();
});

test("a lost phrase cannot take the exact range of another phrase", async () => {
  await renderApp(async (library) => {
    const sourceId = await seedSource(library, { text: PHRASE_TEXT });
    await seedPhrase(library, { sourceId, text: PHRASE_TEXT });
    await seedPhrase(library, {
      sourceId,
      text: "Lost words.",
      start: 0,
      end: 1,
      rangeValid: false,
    });
  });
  await pressButton("Lost words.");
  await pressButton("Select it again");

  await pressButton("Select the whole text");

  expect(await screen.findByText("That passage is already another phrase.")).toBeOnTheScreen();
});

test("the page number and comment can be edited", async () => {
  await openSourceFromPhrase();

  await pressButton("Add a comment");
  await typeText("Page number", "xii");
  await typeText("Page comment", "From the preface.");
  await pressButton("Save source");

  expect(await screen.findByRole("heading", { name: "p. xii" })).toBeOnTheScreen();
  expect(screen.getByText("From the preface.")).toBeOnTheScreen();
});

test("a saved source can be moved to a new book", async () => {
  await openSourceFromPhrase();
  await pressButton("Edit text");

  await pressButton("Book: No book");
  await pressButton("New book…");
  await pressButton("Enter manually");
  await typeText("Title", "The Salt Road");
  await pressButton("Save book");
  await screen.findByLabelText("Book: The Salt Road");
  await pressButton("Save source");

  await screen.findByRole("button", { name: "Select phrases" });
  expect(await screen.findByText("The Salt Road")).toBeOnTheScreen();
});

test("discarding edits leaves the source as it was", async () => {
  const { library } = await openSourceFromPhrase();
  await pressButton("Edit text");
  await typeText("Page text", "A mistake.");

  await pressButton("Cancel");
  await pressDialogButton("Discard");

  await screen.findByRole("button", { name: "Select phrases" });
  expect(await listStoredSources(library)).toMatchObject([
    { text: `So they said. ${PHRASE_TEXT}` },
  ]);
});

test("deleting a source also closes the detail of its deleted phrase", async () => {
  await openSourceFromPhrase();

  await pressMenuItem("More actions", "Delete page");
  await screen.findByText(/any images and 1 phrase are deleted/);
  await pressDialogButton("Delete");

  expect(await screen.findByText(/No phrases yet/)).toBeOnTheScreen();
});

test("a source with no book and no phrase is reachable from Books", async () => {
  await renderApp((library) => seedSource(library, { text: "A loose leaf." }));

  await openTab("Books");
  await pressButton("Pages without a book");
  await pressButton("A loose leaf.");
  await pressButton("Select phrases");

  expect(await screen.findByLabelText("Text to select from")).toHaveTextContent("A loose leaf.");
});

test("the viewer explains a page image that fails to load", async () => {
  await openSourceFromPhrase();
  await pressButton("Enlarge page image 1");

  fireEvent(await screen.findByLabelText("Page image"), "error", {
    nativeEvent: { error: "File not found" },
  });

  expect(await screen.findByText("This photo can’t be shown")).toBeOnTheScreen();
});
