import { screen } from "@testing-library/react-native";

import { SIDEWAYS_PREFIX } from "@/tests/support/createTestLibrary";
import { renderApp } from "@/tests/support/renderApp";
import { pressButton, pressDialogButton, typeText } from "@/tests/support/userActions";
import { capturePage, listStoredSources, takePhoto } from "@/tests/support/userFlows";

const PRINTED_PAGE =
  "Nobody in the village owned a\nclock that agreed with another.\nThe carts came down from the\npans and whitened the cause-\n83";
const PAGE_TEXT =
  "Nobody in the village owned a clock that agreed with another. The carts came down from the pans and whitened the cause-";

async function openEditor(printedText = PRINTED_PAGE) {
  const app = await renderApp();
  await capturePage(app.services, printedText);
  return app;
}

test("Keep line breaks shows every recognised line", async () => {
  await openEditor();

  await pressButton("Keep line breaks");

  expect(screen.getByLabelText("Page text")).toHaveProp("defaultValue", PRINTED_PAGE);
});

test("Rotate recognises a sideways page again", async () => {
  await openEditor(SIDEWAYS_PREFIX + PRINTED_PAGE);

  await pressButton("Rotate");

  expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeOnTheScreen();
});

test("Retake replaces the image and its text", async () => {
  const { services } = await openEditor("A blurred line.");

  await pressButton("Retake");
  await takePhoto(services, PRINTED_PAGE);

  expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeOnTheScreen();
  expect(services.imageStore.files.size).toBe(1);
});

test.each(["Keep line breaks", "Rotate", "Retake"])(
  "%s leaves edits alone when the user declines",
  async (toolName) => {
    await openEditor();
    await typeText("Page text", "Corrected by hand.");

    await pressButton(toolName);
    await pressDialogButton("Keep my edits");

    expect(screen.getByLabelText("Page text")).toHaveDisplayValue("Corrected by hand.");
  },
);

test("Rotate replaces edits when the user agrees", async () => {
  await openEditor();
  await typeText("Page text", "Corrected by hand.");

  await pressButton("Rotate");
  await pressDialogButton("Replace");

  expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeOnTheScreen();
});

test("Add next page saves one source with the joined text, both images and a page range", async () => {
  const { services, library } = await openEditor();

  await pressButton("Add next page");
  await takePhoto(
    services,
    "way for a week or more after\nthe harvest, until the autumn\nrains came.\n84",
  );
  await screen.findByDisplayValue("83-84");
  await pressButton("Save source");

  await screen.findByLabelText("Text to select from");
  const [source] = await listStoredSources(library);
  expect(source).toMatchObject({
    text: "Nobody in the village owned a clock that agreed with another. The carts came down from the pans and whitened the causeway for a week or more after the harvest, until the autumn rains came.",
    pageLabel: "83-84",
    imagePaths: [`${source?.id}.jpg`, `${source?.id}_2.jpg`],
  });
});

test("Remove last page takes back its text and image", async () => {
  const { services } = await openEditor();
  await pressButton("Add next page");
  await takePhoto(services, "way.");

  await pressButton("Remove last page");

  expect(await screen.findByDisplayValue(PAGE_TEXT)).toBeOnTheScreen();
  expect(services.imageStore.files.size).toBe(1);
});

test("the viewer opens at the image that was tapped", async () => {
  const { services } = await openEditor();
  await pressButton("Add next page");
  await takePhoto(services, "way.");

  await pressButton("Enlarge page image 2");

  expect(await screen.findByRole("heading", { name: "2 of 2" })).toBeOnTheScreen();
});
