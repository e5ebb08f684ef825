import { createContext, use, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Sheet, type SheetProps } from "@/components/shared/Sheet";

import { confirmDiscardEdits } from "./confirmDiscardEdits";

const SetHasEditsContext = createContext<(hasEdits: boolean) => void>(() => undefined);

/** A sheet that asks before it is dismissed while its content reports unsaved edits. */
export function FormSheet({ isVisible, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [hasEdits, setHasEdits] = useState(false);

  async function handleDismiss(): Promise<void> {
    if (!hasEdits || (await confirmDiscardEdits(t))) onDismiss();
  }

  return (
    <Sheet isVisible={isVisible} onDismiss={handleDismiss}>
      <SetHasEditsContext value={setHasEdits}>{children}</SetHasEditsContext>
    </Sheet>
  );
}

/** Tells the enclosing `FormSheet` whether dismissing it would lose edits. */
export function useReportUnsavedEdits(hasEdits: boolean): void {
  const setHasEdits = use(SetHasEditsContext);
  useEffect(() => setHasEdits(hasEdits), [setHasEdits, hasEdits]);
}
