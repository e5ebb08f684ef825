import { screen, waitFor } from "@testing-library/react-native";

import { getDraft } from "@/database/queries/drafts";
import { pauseTimers } from "@/tests/support/pauseTimers";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { pressButton, pressDialogButton, typeText } from "@/tests/support/userActions";
import { capturePage, changeAppState, openAddOption, takePhoto } from "@/tests/support/userFlows";

const PAGE_TEXT = "The carts came down at dusk.";

async function startTypedDraft() {
  const app = await renderApp();
  await openAddOption("Type text");
  await typeText("Page text", PAGE_TEXT);
  return app;
}

test("the draft is stored while the user types", async () => {
  const { library } = await startTypedDraft();

  await waitFor(async () =>
    expect(await library.database.runQuery(getDraft)).toMatchObject({ text: PAGE_TEXT }),
  );
});

test("backgrounding stores the draft at once", async () => {
  const { library } = await renderApp();
  await openAddOption("Type text");
  await screen.findByLabelText("Page text");
  pauseTimers();
  await typeText("Page text", PAGE_TEXT);

  await changeAppState("background");

  expect(await library.database.runQuery(getDraft)).toMatchObject({ text: PAGE_TEXT });
});

test("Resume after a restart brings back the typed text", async () => {
  const { services } = await startTypedDraft();
  await restartApp(services);

  await pressDialogButton("Resume");

  expect(await screen.findByLabelText("Page text")).toHaveDisplayValue(PAGE_TEXT);
});

test("starting another page offers the postponed draft", async () => {
  const { services } = await startTypedDraft();
  await restartApp(services);
  await pressDialogButton("Not now");

  await openAddOption("Camera");

  expect(await screen.findByText("You have an unfinished page")).toBeOnTheScreen();
});

test("pending recognition runs again after a restart and keeps the typing", async () => {
  const { services } = await renderApp();
  jest
    .spyOn(services.textRecognizer, "recognizeText")
    .mockReturnValueOnce(new Promise(() => undefined));
  await openAddOption("Camera");
  await takePhoto(services, PAGE_TEXT);
  await typeText("Page text", "Typed meanwhile.");
  await restartApp(services);

  await pressDialogButton("Resume");

  expect(await screen.findByDisplayValue(`Typed meanwhile. ${PAGE_TEXT}`)).toBeOnTheScreen();
});

test("a photo picked while Android had destroyed the activity opens in the editor", async () => {
  await renderApp((_library, { imageStore, photoPicker }) =>
    photoPicker.getPendingPhotoUri.mockResolvedValue(imageStore.createTemporaryFile(PAGE_TEXT)),
  );

  expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeOnTheScreen();
});

test("a cover photo picked while Android had destroyed the activity is not a page", async () => {
  const { services } = await startTypedDraft();
  const coverUri = services.imageStore.createTemporaryFile("TERN PRESS");
  services.photoPicker.getPendingPhotoUri.mockResolvedValue(coverUri);
  await restartApp(services);

  await pressDialogButton("Resume");

  expect(await screen.findByLabelText("Page text")).toHaveDisplayValue(PAGE_TEXT);
});

test("Cancel, then Keep editing, stays in the editor", async () => {
  await startTypedDraft();

  await pressButton("Cancel");
  await pressDialogButton("Keep editing");

  expect(screen.getByLabelText("Page text")).toHaveDisplayValue(PAGE_TEXT);
});

test("Cancel, then Discard, deletes the draft and its image", async () => {
  const { services, library } = await renderApp();
  await capturePage(services, PAGE_TEXT);

  await pressButton("Cancel");
  await pressDialogButton("Discard");

  await screen.findByText(/No phrases yet/);
  expect(await library.database.runQuery(getDraft)).toBeNull();
  expect(await services.imageStore.listFileNames()).toEqual([]);
});

test("Cancel leaves a blank draft without asking", async () => {
  await renderApp();
  await openAddOption("Type text");
  await screen.findByLabelText("Page text");

  await pressButton("Cancel");

  expect(await screen.findByText(/No phrases yet/)).toBeOnTheScreen();
});
