import { useDialogStore } from "@/stores/dialogStore";
import { usePhraseFilterStore } from "@/stores/phraseFilterStore";
import { useToastStore } from "@/stores/toastStore";

/** Stores are module state, which outlives a rendered app but not a process. */
export function resetStores() {
  useDialogStore.setState(useDialogStore.getInitialState());
  usePhraseFilterStore.setState(usePhraseFilterStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
}
