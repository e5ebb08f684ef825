import { screen, waitFor } from "@testing-library/react-native";

import { books, phrases, sources, tags } from "@/database/schema";
import { openBook, openPhrase, openSource } from "@/tests/support/openScreens";
import { renderAppWithFailures, WRITE_ERROR } from "@/tests/support/renderAppWithFailures";
import { readSnapshot } from "@/tests/support/readSnapshot";
import { openTab, pressDialogButton, pressMenuItem } from "@/tests/support/userActions";

const DELETIONS = [
  {
    name: "a phrase",
    openScreen: openPhrase,
    menuLabel: "More actions",
    itemLabel: "Delete",
    confirmLabel: "Delete",
    table: phrases,
  },
  {
    name: "a source",
    openScreen: openSource,
    menuLabel: "More actions",
    itemLabel: "Delete page",
    confirmLabel: "Delete",
    table: sources,
  },
  {
    name: "a book alone",
    openScreen: openBook,
    menuLabel: "More actions",
    itemLabel: "Delete book",
    confirmLabel: "Keep sources unlinked",
    table: books,
  },
  {
    name: "a book with its sources",
    openScreen: openBook,
    menuLabel: "More actions",
    itemLabel: "Delete book",
    confirmLabel: "Delete sources and phrases",
    table: sources,
  },
  {
    name: "a tag",
    openScreen: () => openTab("Tags"),
    menuLabel: "Actions for Life/Values",
    itemLabel: "Delete",
    confirmLabel: "Delete",
    table: tags,
  },
];

test.each(DELETIONS)(
  "a failed deletion of $name changes nothing and can be repeated",
  async ({ openScreen, menuLabel, itemLabel, confirmLabel, table }) => {
    const { library, failNextCommit } = await renderAppWithFailures();
    const countRows = () => library.database.runQuery(async (handle) => handle.$count(table));
    const initialRowCount = await countRows();
    const snapshot = await readSnapshot(library);
    await openScreen();

    failNextCommit();
    await pressMenuItem(menuLabel, itemLabel);
    await pressDialogButton(confirmLabel);

    expect(await screen.findByText(WRITE_ERROR)).toBeOnTheScreen();
    expect(await readSnapshot(library)).toEqual(snapshot);

    await pressMenuItem(menuLabel, itemLabel);
    await pressDialogButton(confirmLabel);

    await waitFor(async () => expect(await countRows()).toBe(initialRowCount - 1));
  },
);
