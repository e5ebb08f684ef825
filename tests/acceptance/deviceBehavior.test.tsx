import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Dimensions } from "react-native";

import { renderApp } from "@/tests/support/renderApp";
import { pressButton, typeText } from "@/tests/support/userActions";
import { capturePage, openAddOption, saveTypedSource } from "@/tests/support/userFlows";

const window = Dimensions.get("window");

beforeEach(() => Dimensions.set({ window }));

test("a change of text size remounts an input with what was typed", async () => {
  await renderApp();
  await openAddOption("Type text");
  await typeText("Page text", "Half a page.");

  act(() => Dimensions.set({ window: { ...window, fontScale: window.fontScale + 0.5 } }));

  expect(screen.getByLabelText("Page text")).toHaveProp("defaultValue", "Half a page.");
});

test("an open sheet hides the screen behind it from screen readers", async () => {
  await renderApp();

  await pressButton("Add a page");

  await screen.findByText("Photograph a page");
  expect(screen.queryByRole("button", { name: "Settings" })).not.toBeOnTheScreen();
});

test("the hardware Back button closes a sheet", async () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp();
  await pressButton("Add a page");
  await screen.findByText("Photograph a page");

  await act(async () => addEventListener.mock.lastCall?.[1]());

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});

test("a validation error is announced to screen readers", async () => {
  await renderApp();

  await saveTypedSource("");

  await screen.findByText("Type or paste some text first.");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Type or paste some text first.",
  );
});

test("capturing and saving a page give haptic feedback", async () => {
  const { services } = await renderApp();

  await capturePage(services, "Salt keeps.");
  await pressButton("Save source");

  await screen.findByLabelText("Text to select from");
  expect(services.haptics.playFeedback.mock.calls).toEqual([["impact"], ["success"]]);
});
