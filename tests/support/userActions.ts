import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

type Name = string | RegExp;

/** Does not wait for the handler's own promise, which may be waiting for a dialog. */
export async function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  await act(async () => {
    fireEvent.press(element);
  });
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await pressElement(control);
}

export function pressButton(name: Name) {
  return pressControl("button", name);
}

export async function pressDialogButton(name: Name) {
  const button = await within(await screen.findByTestId("dialog")).findByRole("button", { name });
  await pressElement(button);
  await waitFor(() => expect(screen.queryByTestId("dialog")).not.toBeOnTheScreen());
}

export async function pressMenuItem(menuName: Name, itemName: Name) {
  await pressButton(menuName);
  await pressControl("menuitem", itemName);
}

export async function openTab(name: string) {
  const tab = await screen.findByLabelText(name);
  await pressElement(tab);
}

export async function typeText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
