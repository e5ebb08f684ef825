import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HeaderExitButton } from "@/components/shared/HeaderExitButton";
import { ScreenHeader } from "@/components/shared/ScreenHeader";
import { useIsNarrowWindow } from "@/theme";

import { useRootNavigation } from "./useRootNavigation";

function usePreviousRouteName(): string {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
    if (previousRoute && previousRoute.name !== "Tabs") return previousRoute.name;
    return (previousRoute && getFocusedRouteNameFromRoute(previousRoute)) ?? "Phrases";
  });
}

interface BackHeaderProps {
  title?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

/** The header of a pushed screen: a chevron with the previous screen's name. */
export function BackHeader({ title, children }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const screenNames: Record<string, string> = t("common.screenNames", { returnObjects: true });
  const screenName = screenNames[usePreviousRouteName()];
  const isLabelHidden = useIsNarrowWindow() && title !== undefined;

  const backButton = (
    <HeaderExitButton
      kind="back"
      label={isLabelHidden ? "" : (screenName ?? t("common.back"))}
      accessibilityLabel={screenName ? t("common.backTo", { screenName }) : t("common.back")}
      onPress={navigation.goBack}
    />
  );
  return <ScreenHeader title={title} leading={backButton} trailing={children} />;
}
