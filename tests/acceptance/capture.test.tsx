import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/support/renderApp";
import { pressButton, typeText } from "@/tests/support/userActions";
import {
  capturePage,
  changeAppState,
  listStoredSources,
  openAddOption,
  saveTypedSource,
  setPickedPhoto,
} from "@/tests/support/userFlows";

const PRINTED_PAGE =
  "Nobody in the village owned a\nclock that agreed with another.\nThe carts came down from the\npans at dusk.\n83";
const PAGE_TEXT =
  "Nobody in the village owned a clock that agreed with another. The carts came down from the pans at dusk.";
const NO_TEXT_BANNER = "No text recognised. Type or edit manually.";

test("check 2: shooting a page shows its recognised text and thumbnail", async () => {
  const { services } = await renderApp();

  await capturePage(services, PRINTED_PAGE);

  expect(screen.getByLabelText("Page text")).toHaveDisplayValue(PAGE_TEXT);
  expect(screen.getByLabelText("Page number")).toHaveDisplayValue("83");
  expect(screen.getByRole("button", { name: "Enlarge page image 1" })).toBeOnTheScreen();
});

test("check 3: offline, a picked screenshot is recognised and saved", async () => {
  const { services, library } = await renderApp((_library, { connectivityMonitor }) =>
    connectivityMonitor.isOnline.mockResolvedValue(false),
  );
  setPickedPhoto(services, PRINTED_PAGE);
  await openAddOption("Photo");
  await screen.findByDisplayValue(PAGE_TEXT);

  await pressButton("Save source");

  await screen.findByRole("heading", { name: "Select phrases" });
  const [source] = await listStoredSources(library);
  expect(source).toMatchObject({
    kind: "photo",
    text: PAGE_TEXT,
    ocrStatus: "done",
    imagePaths: [`${source?.id}.jpg`],
  });
});

test("a photo is limited to a long edge of 2,000 pixels", async () => {
  const { services } = await renderApp();
  const prepareImage = jest.spyOn(services.imageProcessor, "prepareImage");

  await capturePage(services, PRINTED_PAGE);

  expect(prepareImage).toHaveBeenCalledWith(expect.any(String), 2_000);
});

test("recognition reads the stored image", async () => {
  const { services } = await renderApp();
  const recognizeText = jest.spyOn(services.textRecognizer, "recognizeText");

  await capturePage(services, PRINTED_PAGE);

  expect(recognizeText).toHaveBeenCalledWith(expect.stringContaining("/images/"));
});

test("the stored image is the only file that a capture leaves", async () => {
  const { services } = await renderApp();

  await capturePage(services, PRINTED_PAGE);

  expect([...services.imageStore.files.keys()]).toEqual([expect.stringContaining("/images/")]);
});

test("a page without text shows the banner and saves as empty", async () => {
  const { services, library } = await renderApp();
  await capturePage(services, "");
  expect(screen.getByText(NO_TEXT_BANNER)).toBeOnTheScreen();

  await pressButton("Save source");

  await screen.findByText("This page has no text yet");
  expect(await listStoredSources(library)).toMatchObject([{ text: "", ocrStatus: "empty" }]);
});

test("a recognition error shows the banner and saves as failed", async () => {
  const { services, library } = await renderApp();
  jest
    .spyOn(services.textRecognizer, "recognizeText")
    .mockRejectedValue(new Error("Injected failure"));
  await capturePage(services, PRINTED_PAGE);
  expect(screen.getByText(NO_TEXT_BANNER)).toBeOnTheScreen();

  await typeText("Page text", "Typed instead.");
  await pressButton("Save source");

  await screen.findByLabelText("Text to select from");
  expect(await listStoredSources(library)).toMatchObject([
    { text: "Typed instead.", ocrStatus: "failed" },
  ]);
});

test("the flash toggle reaches the camera", async () => {
  await renderApp();
  await openAddOption("Camera");

  await pressButton("Turn flash on");

  expect(screen.getByTestId("camera")).toHaveProp("isFlashOn", true);
});

test("a denied camera offers the system settings", async () => {
  const { services } = await renderApp();
  services.cameraPermission.requestAccess.mockResolvedValue(false);
  await openAddOption("Camera");

  await pressButton("Open settings");

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test("the camera starts when the user returns from the settings with access", async () => {
  const { services } = await renderApp();
  services.cameraPermission.requestAccess.mockResolvedValue(false);
  await openAddOption("Camera");
  await screen.findByText("Camera access is off");

  await changeAppState("active");

  expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

test("typing still works after photo access is denied", async () => {
  const { services } = await renderApp();
  services.photoPicker.pickPhoto.mockResolvedValue({ status: "denied" });
  await openAddOption("Photo");
  await screen.findByText("Photo access is off");
  await pressButton("Not now");

  await saveTypedSource(PAGE_TEXT);

  expect(await screen.findByLabelText("Text to select from")).toBeOnTheScreen();
});

test("Paste adds the clipboard after what was typed", async () => {
  const { services } = await renderApp();
  services.clipboard.readText.mockResolvedValue("Pasted.");
  await openAddOption("Type text");
  await typeText("Page text", "Typed.");

  await pressButton("Paste");

  expect(screen.getByLabelText("Page text")).toHaveProp("defaultValue", "Typed.\nPasted.");
});

test("a double tap on Save source creates one source and shows no error", async () => {
  const { library } = await renderApp();
  await openAddOption("Type text");
  await typeText("Page text", PAGE_TEXT);
  const saveButton = screen.getByRole("button", { name: "Save source" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await screen.findByLabelText("Text to select from");
  expect(await listStoredSources(library)).toHaveLength(1);
  expect(screen.queryByText(/couldn’t be saved/)).not.toBeOnTheScreen();
});
