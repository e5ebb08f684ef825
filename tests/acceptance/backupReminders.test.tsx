import { screen, waitFor } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";

import { saveSettings } from "@/features/library/saveSettings";
import { createOutputDirectory } from "@/tests/support/nodeFiles";
import { renderApp, restartApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import { createTemporaryDirectory } from "@/tests/support/temporaryFiles";
import { pressButton } from "@/tests/support/userActions";

const NOTICE = /cloud backup leaves it out/;
const OVERDUE_LABEL = "Settings, backup due";

const getPastTime = (dayCount: number) => subDays(Date.now(), dayCount).getTime();

async function renderAppWithPhrases(
  phraseCount: number,
  editAgeInDays = 0,
  backupAgeInDays?: number,
) {
  const updatedAt = getPastTime(editAgeInDays);
  const app = await renderApp(async (library) => {
    for (let index = 0; index < phraseCount; index += 1) {
      await seedPhrase(library, { text: `Wave ${index}.`, updatedAt, source: { updatedAt } });
    }
    if (backupAgeInDays)
      await saveSettings(library, { lastBackupAt: getPastTime(backupAgeInDays) });
  });
  await screen.findAllByText(/^Wave/);
  return app;
}

/** Settings reads its storage figure after every query of the Phrases screen has finished. */
async function waitForQueries() {
  await pressButton(/^Settings/);
  await screen.findByText(/^Photos/);
  await pressButton("Back to Phrases");
}

test("the notice is absent before the fifth phrase", async () => {
  await renderAppWithPhrases(4);
  await waitForQueries();

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});

test("the notice is absent for a user who has already backed up", async () => {
  await renderAppWithPhrases(5, 0, 1);
  await waitForQueries();

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});

test("the notice appears with the fifth phrase and leads to Back up", async () => {
  await renderAppWithPhrases(5);
  await screen.findByText(NOTICE);

  await pressButton("Back up");

  expect(await screen.findByText("Keep your library safe")).toBeOnTheScreen();
});

test("a dismissed notice does not return after a restart", async () => {
  const { services } = await renderAppWithPhrases(5);
  await pressButton("Not now");
  await waitFor(() => expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen());

  await restartApp(services);
  await waitForQueries();

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});

test.each([
  { editAgeInDays: 31, backupAgeInDays: undefined, expectedLabel: OVERDUE_LABEL },
  { editAgeInDays: 31, backupAgeInDays: 90, expectedLabel: OVERDUE_LABEL },
  { editAgeInDays: 29, backupAgeInDays: 90, expectedLabel: "Settings" },
  { editAgeInDays: 91, backupAgeInDays: 90, expectedLabel: "Settings" },
])(
  "the Settings button reads $expectedLabel for editAgeInDays=$editAgeInDays and backupAgeInDays=$backupAgeInDays days",
  async ({ editAgeInDays, backupAgeInDays, expectedLabel }) => {
    await renderAppWithPhrases(1, editAgeInDays, backupAgeInDays);
    await waitForQueries();

    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  },
);

test("backing up clears the dot", async () => {
  const { services } = await renderAppWithPhrases(1, 31);
  const directory = createOutputDirectory(createTemporaryDirectory());
  services.filePicker.pickDirectory.mockResolvedValue(directory);
  await pressButton(OVERDUE_LABEL);

  await pressButton(/^Back up/);
  await pressButton("Choose a folder");
  await pressButton("Done");
  await pressButton("Back to Phrases");

  expect(await screen.findByRole("button", { name: "Settings" })).toBeOnTheScreen();
});
