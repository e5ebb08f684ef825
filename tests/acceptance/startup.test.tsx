import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { createTestLibrary } from "@/tests/support/createTestLibrary";
import { createTestServices } from "@/tests/support/createTestServices";
import { renderApp, startApp } from "@/tests/support/renderApp";
import { seedPhrase } from "@/tests/support/seedLibrary";
import { openTab, pressButton } from "@/tests/support/userActions";
import { openAddOption } from "@/tests/support/userFlows";

test("check 1: a fresh install has the eight default tags and no phrases", async () => {
  await startApp(createTestServices());
  expect(await screen.findByText("No phrases yet. Tap + to capture a page.")).toBeOnTheScreen();

  await openTab("Tags");

  expect((await screen.findAllByText(/\//)).map((element) => element.props.children)).toEqual([
    "Scenery/Description",
    "Psychology/Emotion",
    "Thought/Insight",
    "Life/Values",
    "Tech/Modern",
    "Business/Organisation",
    "Society/Culture",
    "Politics/Economy",
  ]);
  expect(screen.getAllByText("0 phrases")).toHaveLength(8);
});

test("a Japanese phone gets Japanese default tags", async () => {
  const services = createTestServices();
  services.getSystemLanguageTags.mockReturnValue(["ja-JP"]);
  await startApp(services);

  await openTab("タグ");

  expect(await screen.findByText("情景・描写")).toBeOnTheScreen();
});

test("starting asks for no permission", async () => {
  const { services } = await renderApp();
  await screen.findByText(/No phrases yet/);

  expect(services.cameraPermission.requestAccess).not.toHaveBeenCalled();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test("Retry after a failed open shows the library intact", async () => {
  const services = createTestServices();
  await seedPhrase(await createTestLibrary(services), { text: "Salt keeps." });
  jest.spyOn(services, "openConnection").mockRejectedValueOnce(new Error("disk I/O error"));
  render(<App services={services} />);
  await screen.findByText("Your library couldn’t be opened");

  await pressButton("Retry");

  expect(await screen.findByText("Salt keeps.")).toBeOnTheScreen();
});

test("a library from a newer version is refused untouched", async () => {
  const services = createTestServices();
  await services.connection.executeScript("PRAGMA user_version = 999");

  render(<App services={services} />);

  expect(await screen.findByText("Update Keepline to continue")).toBeOnTheScreen();
  expect(await services.connection.executeStatement("select name from sqlite_master")).toEqual([]);
});

test("a render error shows a recovery screen that leads back to the library", async () => {
  // React logs the error that the boundary catches.
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  await renderApp(async (library, services) => {
    await seedPhrase(library, { text: "Salt keeps." });
    services.CameraPreview = () => {
      throw new Error("Injected render error");
    };
  });
  await openAddOption("Camera");

  await pressButton("Reopen Keepline");

  expect(await screen.findByText("Salt keeps.")).toBeOnTheScreen();
  consoleError.mockRestore();
});

test("a recreated Android activity reuses the open library", async () => {
  const services = createTestServices();
  const openConnection = jest.spyOn(services, "openConnection");
  await startApp(services);

  screen.unmount();
  await startApp(services);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
