import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { listBooks } from "@/database/queries/books";
import { pauseTimers } from "@/tests/support/pauseTimers";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { seedBook } from "@/tests/support/seedLibrary";
import { openTab, pressButton, typeText } from "@/tests/support/userActions";
import { openAddOption } from "@/tests/support/userFlows";

const OFFLINE_MESSAGE = "Book search needs a connection. Enter details manually.";

async function openBookSearch(prepare?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(prepare);
  await openTab("Books");
  await pressButton("Add a book");
  return { ...app, search: jest.spyOn(app.services.bookSearch, "search") };
}

async function choosePrideAndPrejudice() {
  await typeText("Title or ISBN", "Pride");
  await pressButton("Pride and Prejudice");
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test("check 8: a chosen result saves with a thumbnail that still shows offline", async () => {
  const { services, library } = await openBookSearch();
  await typeText("Title or ISBN", "Pride");
  const result = await screen.findByRole("button", { name: "Pride and Prejudice" });
  expect(within(result).getByText("Jane Austen")).toBeOnTheScreen();
  await pressButton("Pride and Prejudice");
  await pressButton("Save book");
  await screen.findByRole("heading", { name: "Pride and Prejudice" });

  services.connectivityMonitor.isOnline.mockResolvedValue(false);
  await restartApp(services);
  await openTab("Books");

  const [book] = await library.database.runQuery(listBooks);
  const coverUri = services.imageStore.getUri(`thumb_${book?.id}.jpg`);
  const cover = await screen.findByTestId("stored-cover", { includeHiddenElements: true });
  expect(cover.props.source).toMatchObject([{ uri: coverUri }]);
  expect(services.imageStore.files.has(coverUri)).toBe(true);
});

test("check 9: offline, Book Search says so on opening and a manual book saves", async () => {
  await openBookSearch((_library, { connectivityMonitor }) =>
    connectivityMonitor.isOnline.mockResolvedValue(false),
  );
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await pressButton("Enter manually");
  await typeText("Title", "The Salt Road");
  await pressButton("Save book");

  expect(await screen.findByRole("heading", { name: "The Salt Road" })).toBeOnTheScreen();
});

test("the trimmed query is sent once, 400 ms after typing stops", async () => {
  const { search } = await openBookSearch();
  pauseTimers();
  await typeText("Title or ISBN", "Pri");
  await advanceTime(300);
  await typeText("Title or ISBN", " Pride ");

  await advanceTime(399);
  expect(search).not.toHaveBeenCalled();

  await advanceTime(1);
  expect(search.mock.calls).toEqual([["Pride"]]);
});

test("a query of one character is not sent", async () => {
  const { search } = await openBookSearch();
  pauseTimers();

  await typeText("Title or ISBN", " P ");
  await advanceTime(1_000);

  expect(search).not.toHaveBeenCalled();
});

test("a late response does not replace a newer one", async () => {
  const { search } = await openBookSearch();
  let sendLateResponse = () => {};
  search.mockReturnValueOnce(
    new Promise((resolve) => {
      sendLateResponse = () =>
        resolve([{ externalId: "late", title: "A Late Answer", authors: [] }]);
    }),
  );
  await typeText("Title or ISBN", "late");
  await waitFor(() => expect(search).toHaveBeenCalled());
  await typeText("Title or ISBN", "Walden");
  await screen.findByText("Henry David Thoreau");

  pauseTimers();
  sendLateResponse();
  await advanceTime(1_000);

  expect(screen.getByText("Henry David Thoreau")).toBeOnTheScreen();
  expect(screen.queryByText("A Late Answer")).not.toBeOnTheScreen();
});

test("an error status shows the unavailable message, and Retry searches again", async () => {
  const { services } = await openBookSearch();
  services.bookSearch.mode = "errorStatus";
  await typeText("Title or ISBN", "Walden");
  await screen.findByText("Search unavailable, try again or enter manually.");

  services.bookSearch.mode = "success";
  await pressButton("Retry");

  expect(await screen.findByText("Henry David Thoreau")).toBeOnTheScreen();
});

test("a search without results still offers manual entry", async () => {
  await openBookSearch();

  await typeText("Title or ISBN", "zzz");

  expect(await screen.findByText("No books found")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Enter manually" })).toBeOnTheScreen();
});

test("choosing a book that is already in the library opens it", async () => {
  const { library } = await openBookSearch((library) =>
    seedBook(library, {
      title: "Pride and Prejudice",
      author: "Austen, Jane",
      comment: "My old copy.",
    }),
  );

  await choosePrideAndPrejudice();

  expect(await screen.findByText("My old copy.")).toBeOnTheScreen();
  expect(await library.database.runQuery(listBooks)).toHaveLength(1);
});

test("New book… returns to the editor with the book selected and the draft intact", async () => {
  await renderApp();
  await openAddOption("Type text");
  await typeText("Page text", "Half a page.");
  await pressButton("Book: No book");
  await pressButton("New book…");

  await choosePrideAndPrejudice();
  await pressButton("Save book");

  expect(await screen.findByLabelText("Book: Pride and Prejudice")).toBeOnTheScreen();
  expect(screen.getByLabelText("Page text")).toHaveDisplayValue("Half a page.");
});

test("a scanned ISBN is searched for", async () => {
  await openBookSearch();
  await pressButton("Scan barcode");

  fireEvent(await screen.findByTestId("camera"), "barcode", "9784101010137");

  expect(await screen.findByText("夏目漱石")).toBeOnTheScreen();
});

test("the scanner keeps looking after a Japanese book's second barcode", async () => {
  await openBookSearch();
  await pressButton("Scan barcode");

  fireEvent(await screen.findByTestId("camera"), "barcode", "1920193003703");

  expect(screen.getByText(/That barcode isn’t the ISBN/)).toBeOnTheScreen();
});

test("Cancel during the cover download does not offer to discard the save", async () => {
  const { services } = await openBookSearch();
  jest.spyOn(services.imageStore, "downloadTemporaryFile").mockReturnValue(new Promise(jest.fn()));
  await choosePrideAndPrejudice();
  await typeText("Title", "First Impressions");
  await pressButton("Save book");

  await pressButton("Cancel");

  expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("First Impressions");
});
