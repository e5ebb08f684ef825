import type { ReactElement } from "react";

import { Icon } from "@/components/primitives/Icon";

export function CheckCircle({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" color="primary" />
  ) : (
    <Icon name="ellipse-outline" color="textTertiary" />
  );
}
