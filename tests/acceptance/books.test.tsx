import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { listBooks } from "@/database/queries/books";
import { renderApp } from "@/tests/support/renderApp";
import { seedBook, seedPhrase, seedSource } from "@/tests/support/seedLibrary";
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  pressMenuItem,
  typeText,
} from "@/tests/support/userActions";
import { listStoredPhrases, openAddOption, takePhoto } from "@/tests/support/userFlows";

async function openBook() {
  const app = await renderApp(async (library) => {
    const bookId = await seedBook(library, {
      id: "salt",
      comment: "Read twice.",
      thumbnailPath: "thumb_salt.jpg",
    });
    await seedPhrase(library, {
      text: "Salt keeps.",
      tagNames: ["Life/Values"],
      source: { bookId, pageLabel: "10", imagePaths: ["ten.jpg"] },
    });
    await seedPhrase(library, {
      text: "Carts creak.",
      source: { bookId, pageLabel: "xii", imagePaths: ["twelve.jpg"] },
    });
    await seedSource(library, { bookId, pageLabel: "9" });
  });
  await openTab("Books");
  await pressButton("The Salt Road");
  await screen.findByText("Read twice.");
  return app;
}

async function openBooks(books: { title: string; author?: string }[]) {
  await renderApp(async (library) => {
    for (const book of books) await seedBook(library, book);
  });
  await openTab("Books");
}

async function listTexts(pattern: RegExp) {
  return (await screen.findAllByText(pattern)).map((element) => element.props.children);
}

test("check 12: deleting a book with its sources removes its phrases and image files", async () => {
  const { services } = await openBook();

  await pressMenuItem("More actions", "Delete book");
  await screen.findByText(/3 pages and 2 phrases/);
  await pressDialogButton("Delete sources and phrases");

  await screen.findByText("No books yet.");
  await openTab("Phrases");
  expect(await screen.findByText(/No phrases yet/)).toBeOnTheScreen();
  expect(await services.imageStore.listFileNames()).toEqual([]);
});

test("Keep sources unlinked deletes only the book and its cover", async () => {
  const { services, library } = await openBook();

  await pressMenuItem("More actions", "Delete book");
  await pressDialogButton("Keep sources unlinked");

  expect(await screen.findByRole("button", { name: "Pages without a book" })).toHaveTextContent(
    /3/,
  );
  expect(await listStoredPhrases(library)).toHaveLength(2);
  expect(await services.imageStore.listFileNames()).toEqual(["ten.jpg", "twelve.jpg"]);
});

test("books are sorted by title, ignoring case and accents, with numbers by value", async () => {
  const expectedTitles = ["apple book", "Écluse book", "Fen book 2", "Fen book 10"];

  await openBooks([...expectedTitles].reverse().map((title) => ({ title })));

  expect(await listTexts(/ book/)).toEqual(expectedTitles);
});

test("the filter matches an author", async () => {
  await openBooks([{ title: "Salt book", author: "Ida Marsh" }, { title: "Fen book" }]);

  await typeText("Title or author", "marsh");

  expect(await listTexts(/ book/)).toEqual(["Salt book"]);
});

test("a book's pages are in reading order", async () => {
  await openBook();

  expect((await listTexts(/^p\. /)).slice(0, 3)).toEqual(["p. xii", "p. 9", "p. 10"]);
});

test("a book's phrases can be filtered by tag", async () => {
  await openBook();
  expect(screen.getAllByLabelText("Phrase actions")).toHaveLength(2);

  fireEvent.press(screen.getByLabelText("Life/Values"));

  await waitFor(() => expect(screen.getAllByLabelText("Phrase actions").length).toBe(1));
});

test("the book's comment can be edited", async () => {
  await openBook();

  await pressButton("Comment: Read twice.");
  await typeText("Comment", "Read three times.");
  await pressButton("Save");

  expect(await screen.findByText("Read three times.")).toBeOnTheScreen();
});

test("Edit changes the book's details and keeps its comment and cover", async () => {
  const { library } = await openBook();

  await pressMenuItem("More actions", "Edit");
  await typeText("Author", "Ida Marsh");
  await pressButton("Save book");

  await screen.findByText("Ida Marsh");
  expect(await library.database.runQuery(listBooks)).toMatchObject([
    { author: "Ida Marsh", comment: "Read twice.", thumbnailPath: "thumb_salt.jpg" },
  ]);
});

test("a photographed cover replaces the stored one", async () => {
  const { services } = await openBook();
  await pressMenuItem("More actions", "Edit");

  await pressButton("Photograph cover");
  await takePhoto(services, "new cover");
  await pressButton("Save book");

  await screen.findByText("Read twice.");
  expect(services.imageStore.readContent(services.imageStore.getUri("thumb_salt.jpg"))).toBe(
    "new cover",
  );
});

test("a cover photo that is removed again is deleted from the cache", async () => {
  const { services } = await openBook();
  const fileCount = services.imageStore.files.size;
  await pressMenuItem("More actions", "Edit");
  await pressButton("Photograph cover");
  await takePhoto(services, "new cover");

  await pressButton("Remove cover");

  expect(services.imageStore.files.size).toBe(fileCount);
});

test("a book needs a title", async () => {
  await openBook();
  await pressMenuItem("More actions", "Edit");

  await typeText("Title", "  ");
  await pressButton("Save book");

  expect(await screen.findByText("Enter the book’s title.")).toBeOnTheScreen();
});

test("a page added from a book starts in that book", async () => {
  await openBook();

  await pressButton("Add a page to this book");
  await pressButton("Type text");

  expect(await screen.findByLabelText("Book: The Salt Road")).toBeOnTheScreen();
});

test("the next page starts in the book that was used last", async () => {
  await renderApp((library) => seedBook(library));
  await openAddOption("Type text");
  await typeText("Page text", "The first page.");
  await pressButton("Book: No book");
  await pressControl("radio", "The Salt Road");
  await pressButton("Save source");
  await pressButton("Done");

  await openAddOption("Type text");

  expect(await screen.findByLabelText("Book: The Salt Road")).toBeOnTheScreen();
});
