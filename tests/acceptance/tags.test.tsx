import { act, fireEvent, screen } from "@testing-library/react-native";

import { listTags } from "@/database/queries/tags";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import {
  openTab,
  pressButton,
  pressControl,
  pressDialogButton,
  pressMenuItem,
  typeText,
} from "@/tests/support/userActions";
import { waitForTextToDisappear } from "@/tests/support/userFlows";

const TAGGED_TEXTS = ["Salt keeps.", "Carts creak.", "Herons wait."];

async function openTags() {
  const app = await renderApp(async (library) => {
    for (const text of TAGGED_TEXTS) await seedPhrase(library, { text, tagNames: ["Life/Values"] });
    await seedPhrase(library, { text: "Untagged." });
  });
  await openTab("Tags");
  await screen.findByText("3 phrases");
  return app;
}

async function submitNewTag(name: string) {
  await pressButton("New tag");
  await typeText("Tag name", name);
  await pressButton("Save tag");
}

async function deleteLifeTag() {
  await pressMenuItem("Actions for Life/Values", "Delete");
  await screen.findByText(/comes off 3 phrases/);
  await pressDialogButton("Delete");
  await waitForTextToDisappear("Life/Values");
}

function listTagNames() {
  return screen.getAllByText(/\//).map((element) => element.props.children);
}

test("check 10: a name that differs only in case and spaces is refused", async () => {
  const { library } = await openTags();
  await submitNewTag("Leadership");
  await waitForTextToDisappear("Save tag");

  await submitNewTag("leadership ");

  expect(await screen.findByText("A tag with this name already exists.")).toBeOnTheScreen();
  expect(await library.database.runQuery(listTags)).toHaveLength(9);
});

test("check 11: deleting a tag leaves its phrases, without the tag", async () => {
  await openTags();

  await deleteLifeTag();

  await openTab("Phrases");
  await waitForTextToDisappear("Life/Values");
  for (const text of TAGGED_TEXTS) expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a default tag can be renamed, even by case alone", async () => {
  const { library } = await openTags();

  await pressMenuItem("Actions for Life/Values", "Rename or recolour");
  await typeText("Tag name", "life/values");
  await pressButton("Save tag");

  await screen.findByText("life/values");
  expect((await library.database.runQuery(listTags))[3]?.name).toBe("life/values");
});

test("a default tag can be recoloured", async () => {
  const { library } = await openTags();

  await pressMenuItem("Actions for Life/Values", "Rename or recolour");
  await pressControl("radio", "Red");
  await pressButton("Save tag");

  expect((await library.database.runQuery(listTags))[3]?.color).toBe("#D8463F");
});

test("Move down reorders the tags across a restart", async () => {
  const { services } = await openTags();

  await pressMenuItem("Actions for Scenery/Description", "Move down");
  await restartApp(services);
  await openTab("Tags");

  await screen.findByText("3 phrases");
  expect(listTagNames().slice(0, 3)).toEqual([
    "Psychology/Emotion",
    "Scenery/Description",
    "Thought/Insight",
  ]);
});

test("dropping a dragged tag stores its new index", async () => {
  const { library } = await openTags();

  await act(async () => fireEvent(screen.getByText("Life/Values"), "reorder", { from: 3, to: 0 }));

  expect((await library.database.runQuery(listTags))[0]?.name).toBe("Life/Values");
});

test("Restore default tags brings back a deleted one", async () => {
  await openTags();
  await deleteLifeTag();

  await pressButton("Restore default tags");

  expect(await screen.findByText("Life/Values")).toBeOnTheScreen();
});

test("tapping a tag shows its phrases", async () => {
  await openTags();

  await pressButton("Life/Values");

  expect(await screen.findByText("Salt keeps.")).toBeOnTheScreen();
  await waitForTextToDisappear("Untagged.");
});

test("deleting a tag removes it from the active filter", async () => {
  await openTags();
  await pressButton("Life/Values");
  await waitForTextToDisappear("Untagged.");

  await openTab("Tags");
  await deleteLifeTag();
  await openTab("Phrases");

  expect(await screen.findByText("Untagged.")).toBeOnTheScreen();
});
