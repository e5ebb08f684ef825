import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderExitButton } from "@/components/shared/HeaderExitButton";
import { ScreenHeader } from "@/components/shared/ScreenHeader";

import { useRootNavigation } from "./useRootNavigation";

/** The header of a form: Cancel and a centred title. */
export function CancelHeader({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <ScreenHeader
      title={title}
      leading={
        <HeaderExitButton kind="cancel" label={t("common.cancel")} onPress={navigation.goBack} />
      }
    />
  );
}
