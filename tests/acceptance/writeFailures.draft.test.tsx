import { screen } from "@testing-library/react-native";

import { drafts, sources } from "@/database/schema";
import { renderAppWithFailures, WRITE_ERROR } from "@/tests/support/renderAppWithFailures";
import { waitForStoredValue } from "@/tests/support/waitForStoredValue";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { restartApp } from "@/tests/support/renderApp";
import { pressButton, pressDialogButton, typeText } from "@/tests/support/userActions";
import { openAddOption } from "@/tests/support/userFlows";

const TYPED_TEXT = "Rain came in from the west.";

/** Waits for the autosave, which would otherwise receive the injected failure. */
async function renderStoredDraft() {
  const app = await renderAppWithFailures();
  await openAddOption("Type text");
  await typeText("Page text", TYPED_TEXT);
  await waitForStoredValue(app.library, drafts.text, TYPED_TEXT);
  return app;
}

async function renderFailedAutosave() {
  const app = await renderAppWithFailures();
  await openAddOption("Type text");
  await screen.findByLabelText("Page text");
  app.failNextCommit();
  await typeText("Page text", TYPED_TEXT);
  await screen.findByText(/^Your draft couldn’t be stored/);
  return app;
}

test("a failed save of a new source keeps the typed text for a second save", async () => {
  const { library, failNextCommit } = await renderStoredDraft();
  const snapshot = await readSnapshot(library);

  failNextCommit();
  await pressButton("Save source");

  expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
  expect(screen.getByLabelText("Page text")).toHaveDisplayValue(TYPED_TEXT);
  expect(await readSnapshot(library)).toEqual(snapshot);

  await pressButton("Save source");

  await waitForStoredValue(library, sources.text, TYPED_TEXT);
});

test("a failed autosave keeps the typed text for Save source", async () => {
  const { library } = await renderFailedAutosave();
  expect(screen.getByLabelText("Page text")).toHaveDisplayValue(TYPED_TEXT);

  await pressButton("Save source");

  await waitForStoredValue(library, sources.text, TYPED_TEXT);
});

test("the next edit stores the text of a failed autosave", async () => {
  const { library } = await renderFailedAutosave();

  await typeText("Page number", "12");

  await waitForStoredValue(library, drafts.text, TYPED_TEXT);
});

test("a draft that could not be discarded is offered at the next start", async () => {
  const { services, failNextCommit } = await renderStoredDraft();
  await pressButton("Cancel");

  failNextCommit();
  await pressDialogButton("Discard");

  expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
  await restartApp(services);
  await pressDialogButton("Resume");
  expect(await screen.findByLabelText("Page text")).toHaveDisplayValue(TYPED_TEXT);
});
