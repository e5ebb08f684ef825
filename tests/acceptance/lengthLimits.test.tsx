import { screen } from "@testing-library/react-native";

import {
  openBookCommentForm,
  openBookForm,
  openNoteForm,
  openPhraseTextForm,
  openTagForm,
} from "@/tests/support/openScreens";
import { renderApp } from "@/tests/support/renderApp";
import { seedBook, seedPhrase } from "@/tests/support/seedLibrary";
import { pressButton, typeText } from "@/tests/support/userActions";
import { openAddOption } from "@/tests/support/userFlows";

async function openSourceEditor() {
  await openAddOption("Type text");
  await typeText("Page text", "A page.");
}

test.each([
  ["Page text", 50_000, openSourceEditor, "Save source"],
  ["Page number", 20, openSourceEditor, "Save source"],
  ["Page comment", 10_000, openSourceEditor, "Save source"],
  ["Title", 300, openBookForm, "Save book"],
  ["Author", 300, openBookForm, "Save book"],
  ["Publisher", 300, openBookForm, "Save book"],
  ["Comment", 10_000, openBookCommentForm, "Save"],
  ["Phrase text", 2_000, openPhraseTextForm, "Save"],
  ["Note", 10_000, openNoteForm, "Save"],
  ["Tag name", 30, openTagForm, "Save tag"],
])(
  "%s over %d characters names the limit and keeps the text",
  async (label, maxLength, openForm, saveLabel) => {
    const longText = "a".repeat(maxLength + 1);
    await renderApp(async (library) => {
      await seedBook(library);
      await seedPhrase(library, { text: "The tide turned" });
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
