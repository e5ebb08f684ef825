import { screen } from "@testing-library/react-native";

import { PARAGRAPH_INDENT } from "@/domain/text/paragraphIndents";
import { renderApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import { pressButton, pressControl } from "@/tests/support/userActions";
import {
  listHighlightedTexts,
  listStoredPhrases,
  saveTypedSource,
} from "@/tests/support/userFlows";

const FIRST_PARAGRAPH = "The tide went out. ".repeat(6).trim();
const SENTENCE = "Salt keeps.";
const SOURCE_TEXT = `${FIRST_PARAGRAPH}\n${SENTENCE}`;
const DISPLAY_TEXT = `${FIRST_PARAGRAPH}\n${PARAGRAPH_INDENT}${SENTENCE}`;
const EXACT_WHITE_SPACE = { normalizer: (text: string) => text };

async function openPhrase() {
  await renderApp((library) =>
    seedPhrase(library, { text: SENTENCE, source: { text: SOURCE_TEXT } }),
  );
  await pressButton(SENTENCE);
  await screen.findByText("On the page");
}

async function openSelectPhrases(modeName: string) {
  const app = await renderApp();
  await saveTypedSource(SOURCE_TEXT);
  await pressControl("radio", modeName);
  return app;
}

test("Phrase Detail indents the second paragraph", async () => {
  await openPhrase();

  expect(screen.getByText(DISPLAY_TEXT, EXACT_WHITE_SPACE)).toBeOnTheScreen();
});

test("a highlight after an indent covers exactly its phrase", async () => {
  await openPhrase();

  expect(listHighlightedTexts()).toEqual([SENTENCE]);
});

test("sentence selection indents the second paragraph", async () => {
  await openSelectPhrases("Tap sentences");

  expect(await screen.findByText(DISPLAY_TEXT, EXACT_WHITE_SPACE)).toBeOnTheScreen();
});

test("a sentence after an indent is saved with offsets into the stored text", async () => {
  const { library } = await openSelectPhrases("Tap sentences");

  await pressControl("link", SENTENCE);
  await pressButton("Add phrase");
  await pressButton("Save phrase");

  await screen.findByText("1 phrase from this page");
  expect(await listStoredPhrases(library)).toMatchObject([
    { text: SENTENCE, start: SOURCE_TEXT.indexOf(SENTENCE), end: SOURCE_TEXT.length },
  ]);
});

test("range selection shows the stored text without indents", async () => {
  await openSelectPhrases("Select text");

  expect(screen.getByLabelText("Text to select from")).toHaveTextContent(
    SOURCE_TEXT,
    EXACT_WHITE_SPACE,
  );
});
