import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";

import { createTestLibrary, type TestLibrary } from "./createTestLibrary";
import { createTestServices, type TestServices } from "./createTestServices";
import { resetStores } from "./resetStores";
import { changeAppState } from "./userFlows";

/** Starts the app as a new process would, and waits for the tab bar. */
export async function startApp(services: TestServices) {
  resetStores();
  render(<App services={services} />);
  await screen.findByLabelText(/^(Tags|タグ)$/, { includeHiddenElements: true });
}

/** A phone moves an app to the background before it kills it. A new process has new services. */
export async function restartApp(services: TestServices) {
  await changeAppState("background");
  screen.unmount();
  await startApp({ ...services });
}

/** Renders the real app. `prepare` seeds the library and configures the fakes first. */
export async function renderApp(
  prepare?: (library: TestLibrary, services: TestServices) => unknown,
) {
  const services = createTestServices();
  const library = await createTestLibrary(services);
  await prepare?.(library, services);
  await startApp(services);
  return { services, library };
}
