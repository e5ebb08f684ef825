import { screen } from "@testing-library/react-native";

import { renderApp, restartApp } from "@/tests/support/renderApp";
import { seedSource } from "@/tests/support/seedLibrary";
import { pressButton, pressControl } from "@/tests/support/userActions";
import { darkColors } from "@/theme/tokens/colors";

test("appearance and language follow the system by default", async () => {
  await renderApp();

  await pressButton("Settings");

  expect(await screen.findAllByRole("radio", { name: "System", checked: true })).toHaveLength(2);
});

test("choosing Dark recolours the app and the system's own controls", async () => {
  const { services } = await renderApp();
  await pressButton("Settings");

  await pressControl("radio", "Dark");

  await screen.findByRole("radio", { name: "Dark", checked: true });
  expect(screen.getByText("Storage used")).toHaveStyle({ color: darkColors.textPrimary });
  expect(services.setNativeAppearance).toHaveBeenLastCalledWith("dark");
});

test("choosing Japanese translates the open screen", async () => {
  await renderApp();
  await pressButton("Settings");

  await pressControl("radio", "日本語");

  expect(await screen.findByRole("heading", { name: "設定" })).toBeOnTheScreen();
});

test("the chosen language survives a restart", async () => {
  const { services } = await renderApp();
  await pressButton("Settings");
  await pressControl("radio", "日本語");
  await screen.findByText("外観");

  await restartApp(services);

  expect(await screen.findByRole("button", { name: "設定" })).toBeOnTheScreen();
});

test("storage used adds the photos and the database", async () => {
  await renderApp(async (library) => {
    await seedSource(library, { imagePaths: ["page.jpg"] });
    await library.imageStore.writeBytes("page.jpg", new Uint8Array(2_000_000));
  });

  await pressButton(/^Settings/);

  expect(await screen.findByText("Photos take 2 MB")).toBeOnTheScreen();
  expect(screen.getByText(/^2\.\d MB$/)).toBeOnTheScreen();
});

test("Settings shows the copyright notice", async () => {
  await renderApp();

  await pressButton("Settings");

  expect(await screen.findByText(/avoid copying large parts of a book/)).toBeOnTheScreen();
});

test("Your data names book search as the one thing that goes online", async () => {
  await renderApp();
  await pressButton("Settings");

  await pressButton(/^Your data/);

  expect(await screen.findByText("Only book search goes online")).toBeOnTheScreen();
  expect(screen.getByText(/goes to Open Library/)).toBeOnTheScreen();
});
