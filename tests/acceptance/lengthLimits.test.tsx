import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";
import { openTab, pressButton, pressMenuItem, typeText } from "@/tests/support/userActions";
import { openAddOption } from "@/tests/support/userFlows";

async function openSourceEditor() {
  await openAddOption("Type text");
  await typeText("Page text", "A page.");
}

async function openBookDetail() {
  await openTab("Books");
  await pressButton("The Salt Road");
}

async function openBookForm() {
  await openBookDetail();
  await pressMenuItem("More actions", "Edit");
}

async function openBookComment() {
  await openBookDetail();
  await pressButton("Add a comment");
}

async function openPhraseText() {
  await pressButton("Salt keeps.");
  await pressMenuItem("More actions", "Edit text");
}

async function openPhraseNote() {
  await pressButton("Salt keeps.");
  await pressButton("Add a note");
}

async function openTagForm() {
  await openTab("Tags");
  await pressButton("New tag");
}

test.each([
  ["Page text", 50_000, openSourceEditor, "Save source"],
  ["Page number", 20, openSourceEditor, "Save source"],
  ["Page comment", 10_000, openSourceEditor, "Save source"],
  ["Title", 300, openBookForm, "Save book"],
  ["Author", 300, openBookForm, "Save book"],
  ["Publisher", 300, openBookForm, "Save book"],
  ["Comment", 10_000, openBookComment, "Save"],
  ["Phrase text", 2_000, openPhraseText, "Save"],
  ["Note", 10_000, openPhraseNote, "Save"],
  ["Tag name", 30, openTagForm, "Save tag"],
])(
  "%s over %d characters names the limit and keeps the text",
  async (label, maxLength, openForm, saveLabel) => {
    const longText = "a".repeat(maxLength + 1);
    await renderApp(async (library) => {
      await seedBook(library);
      await seedPhrase(library, { text: "Salt keeps." });
    });
    await openForm();

    await typeText(label, longText);
    await pressButton(saveLabel);

    expect(
      await screen.findByText(`Use ${maxLength.toLocaleString("en")} characters or fewer.`, {
        exact: false,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(longText);
  },
);
