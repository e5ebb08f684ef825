import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useRootNavigation } from "./useRootNavigation";

/**
 * While `isEnabled`, Cancel, the back gesture and Android Back wait for `confirmLeave`.
 * Call `allowLeave` before navigating away after a save.
 */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeave: () => Promise<boolean>,
): { allowLeave: () => void } {
  const navigation = useRootNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmLeave())) navigation.dispatch(data.action);
  });

  function allowLeave(): void {
    isLeaveAllowedRef.current = true;
  }

  return { allowLeave };
}
