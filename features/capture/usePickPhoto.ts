import { useTranslation } from "react-i18next";

import { useRootNavigation } from "@/features/shell/useRootNavigation";
import { useServices } from "@/provider/ServicesContext";
import { showErrorToast } from "@/stores/toastStore";

/** Returns the function that opens the picker. It explains a denial or failure and gives null. */
export function usePickPhoto(): () => Promise<string | null> {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { photoPicker } = useServices();

  return async () => {
    try {
      const result = await photoPicker.pickPhoto();
      if (result.status === "picked") return result.uri;
      if (result.status === "denied") navigation.navigate("PhotoAccess");
    } catch {
      showErrorToast(t("capture.photoError"));
    }
    return null;
  };
}
