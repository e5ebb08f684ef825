import { Keyboard } from "react-native";
import { create } from "zustand";

import type { ButtonVariant } from "@/components/primitives/Button";

interface DialogRequest<Value> {
  title: string;
  message: string;
  choices: readonly { value: Value; label: string; variant: ButtonVariant }[];
  /** Defaults to "Cancel". */
  dismissLabel?: string;
}

interface DialogState {
  /** Stays set while the dialog fades out. */
  request: DialogRequest<unknown> | null;
  isVisible: boolean;
  /** A null `choiceIndex` dismisses the dialog. */
  closeDialog: (choiceIndex: number | null) => void;
}

export const useDialogStore = create<DialogState>(() => ({
  request: null,
  isVisible: false,
  closeDialog: () => undefined,
}));

/** Resolves with the chosen value, or with null when the user dismisses the dialog. */
export function requestChoice<const Value>(request: DialogRequest<Value>): Promise<Value | null> {
  useDialogStore.getState().closeDialog(null);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    function closeDialog(choiceIndex: number | null): void {
      useDialogStore.setState({ isVisible: false });
      resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
    }
    useDialogStore.setState({ request, isVisible: true, closeDialog });
  });
}

/** Asks before a destructive action. */
export async function requestConfirmation({
  confirmLabel,
  ...request
}: Omit<DialogRequest<never>, "choices"> & { confirmLabel: string }): Promise<boolean> {
  const choices = [{ value: true, label: confirmLabel, variant: "destructive" }] as const;
  return (await requestChoice({ ...request, choices })) ?? false;
}
