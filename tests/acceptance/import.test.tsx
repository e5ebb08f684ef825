import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { countPhrases } from "@/database/queries/phrases";
import type { PickedFile } from "@/services/types";
import { formatClippings } from "@/tests/support/clippings";
import { createMemoryFile, createNumberedCsv, importFile } from "@/tests/support/importFiles";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton, pressControl } from "@/tests/support/userActions";

const CLIPPINGS = formatClippings([
  { text: "The tide came in late." },
  { kind: "Bookmark" },
  { text: "雨の匂いがした。", titleLine: "雨の町 (山田 花)" },
  { kind: "Note", text: "Ask about the ferry.", position: "page 90" },
]);

async function openPickedFile() {
  await pressButton("Import from Kindle or Readwise");
  await pressButton("Choose a file");
}

async function chooseFile(file: PickedFile | null) {
  const app = await renderApp((_, { filePicker }) => filePicker.pickFile.mockResolvedValue(file));
  await openPickedFile();
  return app;
}

test("the preview shows the counts and books before anything is saved", async () => {
  const { library } = await chooseFile(createMemoryFile(CLIPPINGS));

  expect(await screen.findByText("雨の町")).toBeOnTheScreen();
  for (const label of ["Phrases: 2", "Books: 2", "Duplicates: 0", "Skipped: 2"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(await library.database.runQuery(countPhrases)).toBe(0);
});

test("the preview gives each skipped entry its reason", async () => {
  await chooseFile(createMemoryFile(CLIPPINGS));

  await pressControl("radio", "Skipped");

  expect(await screen.findByText("A bookmark, which has no text")).toBeOnTheScreen();
  expect(screen.getByText("Entry 2 • Salt Roads")).toBeOnTheScreen();
  expect(screen.getByText("A note with no highlighted text")).toBeOnTheScreen();
  expect(screen.getByText("Ask about the ferry.")).toBeOnTheScreen();
});

test("the preview renders only the first of thousands of skipped entries", async () => {
  await chooseFile(createMemoryFile(formatClippings([{ kind: "Bookmark" }]).repeat(3_000)));

  expect(await screen.findByLabelText("Skipped: 3,000")).toBeOnTheScreen();
  expect((await screen.findAllByText(/^Entry /)).length).toBeLessThan(100);
});

test("the preview says how a highlight over 2,000 characters is kept", async () => {
  await chooseFile(createMemoryFile(formatClippings([{ text: "Tide. ".repeat(400) }])));

  expect(await screen.findByText(/^1 highlight is over 2,000 characters/)).toBeOnTheScreen();
});

test("the preview names a field that is over its limit", async () => {
  await chooseFile(createMemoryFile(`Highlight,Tags\nTide.,${"a".repeat(31)}`));

  await pressControl("radio", "Adjusted");

  expect(await screen.findByText("A tag left out: over 30 characters")).toBeOnTheScreen();
});

test("imported highlights appear in the Phrases list", async () => {
  await chooseFile(createMemoryFile(CLIPPINGS));

  await pressButton("Import 2 phrases");
  await screen.findByText("2 phrases imported");
  await pressButton("Show phrases");

  expect(await screen.findByText("The tide came in late.")).toBeOnTheScreen();
  expect(screen.getByText("雨の匂いがした。")).toBeOnTheScreen();
});

test("a file that was imported before offers nothing to import", async () => {
  await renderApp(async (library, { filePicker }) => {
    await importFile(library, CLIPPINGS);
    filePicker.pickFile.mockResolvedValue(createMemoryFile(CLIPPINGS));
  });

  await pressButton(/^Settings/);
  await pressButton(/^Import highlights/);
  await pressButton("Choose a file");

  expect(await screen.findByText("Nothing new to import")).toBeOnTheScreen();
  expect(screen.getByLabelText("Duplicates: 2")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import \d/ })).not.toBeOnTheScreen();
});

test("closing the picker returns to the explanation", async () => {
  await chooseFile(null);

  expect(await screen.findByRole("button", { name: "Choose a file" })).toBeOnTheScreen();
});

test.each([
  [/up to 50 MB/, { byteCount: 60_000_000 }],
  [/choose Save As, then “CSV UTF-8”/, createMemoryFile(Buffer.from("Highlight\nCafé", "latin1"))],
  [/a column headed “Highlight”/, createMemoryFile("Buy salt and rope.")],
  [/has no highlights/, {}],
  [/couldn’t be read/, { readBytes: () => Promise.reject(new Error("EACCES")) }],
])("an unusable file shows %s", async (message, file) => {
  await chooseFile({ ...createMemoryFile(""), ...file });

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose another file" })).toBeOnTheScreen();
});

test("Cancel returns to the preview and saves nothing", async () => {
  let resumeInsert: (() => void) | undefined;
  const { library } = await renderApp((_, { connection, filePicker }) => {
    filePicker.pickFile.mockResolvedValue(createMemoryFile(CLIPPINGS));
    const { executeStatement } = connection;
    connection.executeStatement = async (statement, parameters) => {
      const isPhraseInsert = statement.startsWith('insert into "phrases"');
      if (isPhraseInsert) await new Promise<void>((resolve) => (resumeInsert = resolve));
      return executeStatement(statement, parameters);
    };
  });
  await openPickedFile();
  // pressButton would wait for the import to finish.
  fireEvent.press(await screen.findByRole("button", { name: "Import 2 phrases" }));
  await waitFor(() => expect(resumeInsert).toBeDefined());

  await pressButton("Cancel");
  await act(async () => resumeInsert?.());

  expect(await screen.findByText("Ready to import")).toBeOnTheScreen();
  expect(await library.database.runQuery(countPhrases)).toBe(0);
});

test("a full disk is named, and Retry imports once there is space", async () => {
  const { services } = await chooseFile(createMemoryFile(createNumberedCsv(200)));
  await services.connection.executeScript("PRAGMA max_page_count = 1");

  await pressButton("Import 200 phrases");
  await screen.findByText(/out of storage/);
  await services.connection.executeScript("PRAGMA max_page_count = 10000");
  await pressButton("Retry");

  expect(await screen.findByText("200 phrases imported")).toBeOnTheScreen();
});
