import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";
import {
  pressButton,
  pressControl,
  pressDialogButton,
  pressMenuItem,
  typeText,
} from "@/tests/support/userActions";
import { listHighlightedTexts, waitForTextToDisappear } from "@/tests/support/userFlows";

const PHRASE_TEXT = "Salt keeps.";
const SOURCE_TEXT = "Salt keeps. So they said. Salt keeps. The carts went home.";
const CITATION = "“Salt keeps.”\n— Ida Marsh, The Salt Road, p. 83";

async function renderPhrase(imagePaths = ["page.jpg"]) {
  return renderApp(async (library) => {
    const bookId = await seedBook(library, { title: "The Salt Road", author: "Ida Marsh" });
    const start = SOURCE_TEXT.lastIndexOf(PHRASE_TEXT);
    const source = { text: SOURCE_TEXT, bookId, pageLabel: "83", imagePaths };
    await seedPhrase(library, {
      text: PHRASE_TEXT,
      start,
      end: start + PHRASE_TEXT.length,
      source,
    });
  });
}

async function openPhrase(imagePaths?: string[]) {
  const app = await renderPhrase(imagePaths);
  await pressButton(PHRASE_TEXT);
  await screen.findByText("On the page");
  return app;
}

async function openQuoteImage() {
  const { services } = await openPhrase();
  const imageUri = services.imageStore.createTemporaryFile("quote image");
  services.viewCapture.captureFile.mockResolvedValue(imageUri);
  await pressMenuItem("More actions", "Quote image");
  return { services, imageUri };
}

test("check 6: the exact range is highlighted and the page image opens", async () => {
  const { services } = await openPhrase();
  const highlight = screen.getByTestId("highlight");
  expect(highlight).toHaveTextContent(PHRASE_TEXT);
  expect(highlight.parent?.parent?.children[0]).toBe("Salt keeps. So they said. ");

  await pressButton("View page image");

  expect((await screen.findByLabelText("Page image")).props.source).toMatchObject([
    { uri: services.imageStore.getUri("page.jpg") },
  ]);
});

test("View page image is hidden when the source has no image", async () => {
  await openPhrase([]);

  expect(screen.queryByRole("button", { name: "View page image" })).not.toBeOnTheScreen();
});

test("the book card opens Book Detail", async () => {
  await openPhrase();

  await pressButton("The Salt Road");

  expect(await screen.findByText("1 phrase • 1 page")).toBeOnTheScreen();
});

test("Edit text changes the phrase and not its highlight", async () => {
  await openPhrase();

  await pressMenuItem("More actions", "Edit text");
  await typeText("Phrase text", "Salt endures.");
  await pressButton("Save");

  expect(await screen.findByText("Salt endures.")).toBeOnTheScreen();
  expect(listHighlightedTexts()).toEqual([PHRASE_TEXT]);
});

test("a note can be added", async () => {
  await openPhrase();

  await pressButton("Add a note");
  await typeText("Note", "Grandmother said this too.");
  await pressButton("Save");

  expect(await screen.findByText("Grandmother said this too.")).toBeOnTheScreen();
});

test("dismissing a sheet with an unsaved note asks first", async () => {
  await openPhrase();
  await pressButton("Add a note");
  await typeText("Note", "Half a thought");

  await pressButton("Close");
  await pressDialogButton("Keep editing");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Half a thought");
});

test("tags can be edited", async () => {
  await openPhrase();

  await pressButton("Tag");
  await pressControl("checkbox", "Life/Values");
  await pressButton("Save tags");

  await waitForTextToDisappear("Save tags");
  expect(await screen.findByText("Life/Values")).toBeOnTheScreen();
});

test("Delete removes the phrase after confirmation and returns to the list", async () => {
  await openPhrase();

  await pressMenuItem("More actions", "Delete");
  await pressDialogButton("Delete");

  expect(await screen.findByText(/No phrases yet/)).toBeOnTheScreen();
});

test("Copy in the row menu copies the phrase with its citation", async () => {
  const { services } = await renderPhrase();

  await pressMenuItem("Phrase actions", "Copy");

  expect(services.clipboard.writeText).toHaveBeenCalledWith(CITATION);
});

test("Share sends the phrase with its citation", async () => {
  const { services } = await openPhrase();

  await pressButton("Share");

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(CITATION);
});

test("a quote image is copied to the clipboard", async () => {
  const { services } = await openQuoteImage();
  services.viewCapture.captureBase64.mockResolvedValue("cG5n");

  await pressButton("Copy");

  expect(services.clipboard.writeImage).toHaveBeenCalledWith("cG5n");
});

test("a quote image is saved to the picked directory", async () => {
  const { services, imageUri } = await openQuoteImage();
  const copyFile = jest.fn().mockResolvedValue("keepline-quote (2).png");
  services.filePicker.pickDirectory.mockResolvedValue({ copyFile });

  await pressButton("Save");

  expect(copyFile).toHaveBeenCalledWith("keepline-quote.png", imageUri);
  expect(await screen.findByText("Saved as keepline-quote (2).png.")).toBeOnTheScreen();
});

test("a shared quote image is deleted from the cache afterwards", async () => {
  const { services, imageUri } = await openQuoteImage();

  await pressButton("Share");

  expect(services.shareSheet.shareImage).toHaveBeenCalledWith(imageUri);
  expect(services.imageStore.files.has(imageUri)).toBe(false);
});
