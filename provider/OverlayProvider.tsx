import type { PropsWithChildren, ReactElement } from "react";

import { OverlayHost, OverlayLayer } from "@/components/shared/Overlay";
import { useDialogStore } from "@/stores/dialogStore";

import { DialogHost } from "./DialogHost";
import { ToastHost } from "./ToastHost";

/** Stacks, from the back: screens, sheets and menus, the dialog, the toast. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const isDialogVisible = useDialogStore((state) => state.isVisible);
  return (
    <>
      <OverlayLayer isCovered={isDialogVisible}>
        <OverlayHost>{children}</OverlayHost>
      </OverlayLayer>
      <DialogHost />
      <ToastHost />
    </>
  );
}
