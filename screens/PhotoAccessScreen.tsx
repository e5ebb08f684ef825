import type { ReactElement } from "react";

import { Screen } from "@/components/shared/Screen";
import { PermissionDeniedView } from "@/features/capture/PermissionDeniedView";
import { CloseHeader } from "@/features/shell/CloseHeader";

export function PhotoAccessScreen(): ReactElement {
  return (
    <Screen>
      <CloseHeader />
      <PermissionDeniedView permission="photos" />
    </Screen>
  );
}
