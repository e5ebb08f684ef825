import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { phrases, sources } from "@/database/schema";
import type { Library } from "@/features/library/types";

import type { TestServices } from "./createTestServices";
import { pressButton, typeText } from "./userActions";

export async function openAddOption(option: "Camera" | "Photo" | "Type text") {
  await pressButton("Add a page");
  await pressButton(option);
}

async function waitForRecognition() {
  await screen.findByRole("button", { name: "Rotate", disabled: false });
}

/** Presses the shutter with a page in view that has `printedText` on it. */
export async function takePhoto(services: TestServices, printedText: string) {
  services.takePhoto.mockResolvedValue(services.imageStore.createTemporaryFile(printedText));
  await pressButton("Take photo");
}

export async function capturePage(services: TestServices, printedText: string) {
  await openAddOption("Camera");
  await takePhoto(services, printedText);
  await waitForRecognition();
}

export function setPickedPhoto(services: TestServices, printedText: string) {
  const uri = services.imageStore.createTemporaryFile(printedText);
  services.photoPicker.pickPhoto.mockResolvedValue({ status: "picked", uri });
}

export async function saveTypedSource(text: string) {
  await openAddOption("Type text");
  await typeText("Page text", text);
  await pressButton("Save source");
}

/** `fireEvent` skips an input that is not editable, which the selection view is on iOS. */
export async function selectPassage(sourceText: string, passage: string) {
  const input = await screen.findByLabelText("Text to select from");
  const start = sourceText.indexOf(passage);
  await act(async () =>
    input.props.onSelectionChange({
      nativeEvent: { selection: { start, end: start + passage.length } },
    }),
  );
}

export function listHighlightedTexts() {
  return screen.queryAllByTestId("highlight").map((element) => element.props.children);
}

export function waitForTextToDisappear(text: string | RegExp) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}

export function listStoredSources({ database }: Library) {
  return database.runQuery((handle) => handle.select().from(sources));
}

export function listStoredPhrases({ database }: Library) {
  return database.runQuery((handle) => handle.select().from(phrases));
}
