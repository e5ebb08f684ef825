import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/primitives/IconButton";
import { ScreenHeader } from "@/components/shared/ScreenHeader";

import { useRootNavigation } from "./useRootNavigation";

interface CloseHeaderProps {
  title?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a screen that has nothing to save: a close icon and a centred title. */
export function CloseHeader({ title, children }: CloseHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const closeButton = (
    <IconButton icon="close" iconSize={26} label={t("common.close")} onPress={navigation.goBack} />
  );
  return <ScreenHeader title={title} leading={closeButton} trailing={children} />;
}
