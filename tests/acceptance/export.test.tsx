import { screen } from "@testing-library/react-native";

import { importFile } from "@/tests/support/importFiles";
import { renderApp } from "@/tests/support/renderApp";
import { openTab, pressButton, pressControl, pressMenuItem } from "@/tests/support/userActions";

async function renderAppWithTwoBooks() {
  const writeText = jest.fn(async (fileName: string, _text: string) => fileName);
  const { services } = await renderApp(async (library, { filePicker }) => {
    await importFile(library, "Highlight,Title\nThe tide came.,Salt Roads\n雨が降る。,雨の町");
    filePicker.pickDirectory.mockResolvedValue({ writeText });
  });
  return { services, writeText };
}

async function openLibraryExport() {
  await pressButton(/^Settings/);
  await pressButton(/^Export library/);
}

test("exports the library as Markdown and shows the name that the file was given", async () => {
  const { writeText } = await renderAppWithTwoBooks();
  writeText.mockResolvedValue("Keepline (2).md");
  await openLibraryExport();

  await pressButton("Choose a folder");

  expect(await screen.findByText(/“Keepline \(2\)\.md” is in the folder/)).toBeOnTheScreen();
  expect(writeText).toHaveBeenCalledWith(
    expect.stringMatching(/^Keepline .*\.md$/),
    "# Salt Roads\n\n> The tide came.\n\n# 雨の町\n\n> 雨が降る。\n",
  );
});

test("exports one book as CSV from Book Detail", async () => {
  const { writeText } = await renderAppWithTwoBooks();
  await openTab("Books");
  await pressButton(/^Salt Roads/);
  await pressMenuItem("More actions", "Export");

  await pressControl("radio", "CSV");
  await pressButton("Choose a folder");

  await screen.findByText("Export saved");
  expect(writeText).toHaveBeenCalledWith(
    expect.stringMatching(/^Salt Roads .*\.csv$/),
    expect.stringMatching(/Date\r\nThe tide came\.,Salt Roads,.*\r\n$/),
  );
});

test("closing the directory picker keeps the chosen format", async () => {
  const { services } = await renderAppWithTwoBooks();
  services.filePicker.pickDirectory.mockResolvedValue(null);
  await openLibraryExport();

  await pressControl("radio", "CSV");
  await pressButton("Choose a folder");

  expect(await screen.findByRole("radio", { name: "CSV" })).toBeChecked();
});

test.each([
  ["ENOSPC (No space left on device)", /out of storage/],
  ["EACCES (Permission denied)", /choose another folder/],
])("%s shows its cause, and Retry saves the file", async (errorMessage, expectedMessage) => {
  const { writeText } = await renderAppWithTwoBooks();
  writeText.mockRejectedValueOnce(new Error(errorMessage));
  await openLibraryExport();

  await pressButton("Choose a folder");
  await screen.findByText(expectedMessage);
  await pressButton("Retry");

  expect(await screen.findByText("Export saved")).toBeOnTheScreen();
});

test("an empty library has nothing to export", async () => {
  await renderApp();

  await openLibraryExport();

  expect(await screen.findByText("No phrases to export yet")).toBeOnTheScreen();
});
