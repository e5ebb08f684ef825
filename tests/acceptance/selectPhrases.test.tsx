import { screen, within } from "@testing-library/react-native";

import { renderApp, restartApp } from "@/tests/support/renderApp";
import { pressButton, pressControl, typeText } from "@/tests/support/userActions";
import { listStoredPhrases, saveTypedSource, selectPassage } from "@/tests/support/userFlows";

const SOURCE_TEXT = "Mr. Reed shut the gate. Salt keeps what it touches. The carts went home.";
const SENTENCE = "Salt keeps what it touches.";

async function openSelectPhrases(sourceText = SOURCE_TEXT) {
  const app = await renderApp();
  await saveTypedSource(sourceText);
  await screen.findByLabelText("Text to select from");
  return app;
}

async function openTagPicker() {
  await selectPassage(SOURCE_TEXT, SENTENCE);
  await pressButton("Add phrase");
}

async function savePhrase() {
  await pressButton("Save phrase");
  await screen.findByText("1 phrase from this page");
}

test("check 4: a tagged sentence appears in Phrases with both chips", async () => {
  await openSelectPhrases();
  await openTagPicker();
  await pressControl("checkbox", "Thought/Insight");
  await pressControl("checkbox", "Life/Values");
  await savePhrase();

  await pressButton("Done");

  const row = within(await screen.findByTestId("phrase-list")).getByRole("button", {
    name: SENTENCE,
  });
  expect(within(row).getByText("Thought/Insight")).toBeOnTheScreen();
  expect(within(row).getByText("Life/Values")).toBeOnTheScreen();
});

test("Add phrase disappears when the selection collapses", async () => {
  await openSelectPhrases();
  await selectPassage(SOURCE_TEXT, SENTENCE);
  expect(screen.getByRole("button", { name: "Add phrase" })).toBeOnTheScreen();

  await selectPassage(SOURCE_TEXT, "");

  expect(screen.queryByRole("button", { name: "Add phrase" })).not.toBeOnTheScreen();
});

test("a saved phrase is highlighted in the text", async () => {
  await openSelectPhrases();
  await openTagPicker();

  await savePhrase();

  expect(within(screen.getByLabelText("Text to select from")).getByText(SENTENCE)).toHaveStyle({
    backgroundColor: "#FCE37D",
  });
});

test("New tag creates a tag and gives it to the phrase", async () => {
  await openSelectPhrases();
  await openTagPicker();

  await pressButton("New tag");
  await typeText("Tag name", "Proverbs");
  await pressButton("Save tag");
  await savePhrase();

  expect(
    within(screen.getByRole("button", { name: SENTENCE })).getByText("Proverbs"),
  ).toBeOnTheScreen();
});

test("selecting an existing phrase's range opens its tags", async () => {
  await openSelectPhrases();
  await openTagPicker();
  await pressControl("checkbox", "Life/Values");
  await savePhrase();

  await openTagPicker();

  expect(await screen.findByRole("button", { name: "Save tags" })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Life/Values" })).toBeChecked();
});

test("a selection over 2,000 characters is refused", async () => {
  const longText = "a".repeat(2_001);
  await openSelectPhrases(longText);

  await selectPassage(longText, longText);

  expect(screen.getByText("Select a shorter passage.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add phrase" })).toBeDisabled();
});

test("pasted text of exactly 2,000 characters can be selected whole with one tap", async () => {
  const longText = "a".repeat(2_000);
  const { library } = await openSelectPhrases(longText);

  await pressButton("Select the whole text");
  await savePhrase();

  expect(await listStoredPhrases(library)).toMatchObject([{ text: longText }]);
});

test("tapping adjacent sentences selects them together", async () => {
  const { library } = await openSelectPhrases();
  await pressControl("radio", "Tap sentences");

  await pressControl("link", "Mr. Reed shut the gate.");
  await pressControl("link", SENTENCE);
  await pressButton("Add phrase");
  await savePhrase();

  expect(await listStoredPhrases(library)).toMatchObject([
    { text: `Mr. Reed shut the gate. ${SENTENCE}` },
  ]);
});

test("the selection mode is remembered after a restart", async () => {
  const { services } = await openSelectPhrases();
  await pressControl("radio", "Tap sentences");
  await screen.findByRole("link", { name: SENTENCE });

  await restartApp(services);
  await saveTypedSource(SOURCE_TEXT);

  expect(await screen.findByRole("radio", { name: "Tap sentences" })).toBeChecked();
});

test("the first source shows the copyright notice without blocking selection", async () => {
  await openSelectPhrases();

  await selectPassage(SOURCE_TEXT, SENTENCE);

  expect(
    screen.getByText(/private use, and avoid copying large parts of a book/),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add phrase" })).toBeEnabled();
});
