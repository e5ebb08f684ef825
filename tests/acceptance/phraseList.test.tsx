import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import {
  pressButton,
  pressControl,
  pressDialogButton,
  pressElement,
  typeText,
} from "@/tests/support/userActions";
import { listHighlightedTexts, waitForTextToDisappear } from "@/tests/support/userFlows";

const FEAR = "Fear is a poor pilot.";
const GRIEF = "Grief keeps its own tide table.";
const BREAD = "Bread first, then opinions.";

async function renderPhrases() {
  const app = await renderApp(async (library) => {
    await seedPhrase(library, {
      text: FEAR,
      tagNames: ["Psychology/Emotion"],
      source: { text: `${FEAR} The heron knew it.` },
    });
    await seedPhrase(library, { text: GRIEF, tagNames: ["Psychology/Emotion", "Life/Values"] });
    await seedPhrase(library, { text: BREAD, tagNames: ["Life/Values"] });
  });
  await screen.findByText(FEAR);
  return app;
}

function expectListedPhrases(expectedTexts: string[]) {
  return waitFor(() =>
    expect([FEAR, GRIEF, BREAD].filter((text) => screen.queryByText(text))).toEqual(expectedTexts),
  );
}

async function toggleTagFilter(tagName: string) {
  await pressElement(screen.getByLabelText(tagName));
}

async function selectPhrases(firstText: string, secondText: string) {
  fireEvent(screen.getByText(firstText), "longPress");
  await pressControl("checkbox", secondText);
  await screen.findByText("2 selected");
}

test("check 5: tag filters combine with AND", async () => {
  await renderPhrases();

  await toggleTagFilter("Psychology/Emotion");
  await expectListedPhrases([FEAR, GRIEF]);

  await toggleTagFilter("Life/Values");
  await expectListedPhrases([GRIEF]);
});

test("search ignores case and marks the match", async () => {
  await renderPhrases();

  await typeText("Search phrases", "TIDE");

  await expectListedPhrases([GRIEF]);
  expect(listHighlightedTexts()).toEqual(["tide"]);
});

test("the source-text toggle finds a phrase through its page and shows the excerpt", async () => {
  await renderPhrases();
  await typeText("Search phrases", "heron");
  await screen.findByText("No phrases match");

  fireEvent(screen.getByRole("switch", { name: "Also search page text" }), "valueChange", true);

  expect(await screen.findByText(/The heron knew it/)).toBeOnTheScreen();
  await expectListedPhrases([FEAR]);
});

test("Clear filters removes both the query and the tags", async () => {
  await renderPhrases();
  await toggleTagFilter("Life/Values");
  await typeText("Search phrases", "pilot");

  await pressButton("Clear filters");

  await expectListedPhrases([FEAR, GRIEF, BREAD]);
});

test("scrolling loads phrases beyond the first page", async () => {
  await renderApp(async (library) => {
    for (let index = 0; index < 40; index += 1)
      await seedPhrase(library, { text: `Line ${index}.` });
  });
  await screen.findByText("Line 39.");
  expect(screen.queryByText("Line 0.")).not.toBeOnTheScreen();

  await waitFor(() => {
    fireEvent.scroll(screen.getByTestId("phrase-list"), {
      nativeEvent: { contentOffset: { x: 0, y: 3_200 } },
    });
    expect(screen.getByText("Line 0.")).toBeOnTheScreen();
  });
});

test("long-press selects several phrases to tag together", async () => {
  await renderPhrases();
  await selectPhrases(FEAR, BREAD);

  await pressButton("Tag selected phrases");
  await pressControl("checkbox", "Thought/Insight");
  await pressButton("Save tags");

  await waitForTextToDisappear("2 selected");
  await toggleTagFilter("Thought/Insight");
  await expectListedPhrases([FEAR, BREAD]);
});

test("long-press selects several phrases to delete together", async () => {
  await renderPhrases();
  await selectPhrases(FEAR, BREAD);

  await pressButton("Delete selected phrases");
  await screen.findByText("Delete 2 phrases?");
  await pressDialogButton("Delete");

  await expectListedPhrases([GRIEF]);
});

test("Select all takes only the phrases that match the filter", async () => {
  await renderPhrases();
  await toggleTagFilter("Life/Values");
  await expectListedPhrases([GRIEF, BREAD]);
  fireEvent(screen.getByText(GRIEF), "longPress");

  await pressButton("Select all");

  expect(await screen.findByText("2 selected")).toBeOnTheScreen();
});

test("changing the filter ends the selection", async () => {
  await renderPhrases();
  await selectPhrases(FEAR, BREAD);

  await toggleTagFilter("Life/Values");

  expect(screen.queryByText("2 selected")).not.toBeOnTheScreen();
});
