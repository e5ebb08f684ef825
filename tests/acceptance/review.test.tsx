import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { seedPhrase, seedSource } from "@/tests/support/seedLibrary";
import { pressButton, pressDialogButton, pressMenuItem } from "@/tests/support/userActions";

async function openReview() {
  await renderApp(async (library) => {
    await seedPhrase(library, {
      text: "Salt keeps.",
      source: { text: "So they said. Salt keeps." },
    });
    await seedPhrase(library, { text: "Herons wait.", lastReviewedAt: 1 });
  });
  await pressButton("Today’s phrases");
  await screen.findByText("1 of 2");
}

test("review shows one phrase at a time", async () => {
  await openReview();

  expect(screen.getByText("Salt keeps.")).toBeOnTheScreen();
  expect(screen.queryByText("Herons wait.")).not.toBeOnTheScreen();
});

test("Show in page shows the phrase in its page", async () => {
  await openReview();

  await pressButton("Show in page");

  expect(await screen.findByText("So they said. Salt keeps.")).toBeOnTheScreen();
});

test("reopening the review continues where the user stopped", async () => {
  await openReview();
  await pressButton("Next");
  await screen.findByText("2 of 2");

  await pressButton("Close");
  await pressButton("Today’s phrases");

  expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
});

test("deleting the page of reviewed phrases does not skip the next phrase", async () => {
  await renderApp(async (library) => {
    const sourceId = await seedSource(library, { text: "Salt keeps. Tides turn." });
    await seedPhrase(library, { text: "Salt keeps.", sourceId, lastReviewedAt: 1 });
    await seedPhrase(library, { text: "Tides turn.", sourceId, lastReviewedAt: 2 });
    await seedPhrase(library, { text: "Herons wait.", lastReviewedAt: 3 });
  });
  await pressButton("Today’s phrases");
  await pressButton("Next");
  await pressButton("Show in page");
  await pressButton("Open page");

  await pressMenuItem("More actions", "Delete page");
  await pressDialogButton("Delete");

  expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
});

test("the last phrase leads to the finished state", async () => {
  await openReview();

  await pressButton("Next");
  await pressButton("Finish");

  expect(await screen.findByText("That’s all for today")).toBeOnTheScreen();
});

test("an empty library has nothing to review", async () => {
  await renderApp();

  await pressButton("Today’s phrases");

  expect(await screen.findByText("Nothing to revisit yet")).toBeOnTheScreen();
});
