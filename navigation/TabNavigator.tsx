import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/primitives/Icon";
import { BooksScreen } from "@/screens/BooksScreen";
import { PhrasesScreen } from "@/screens/PhrasesScreen";
import { TagsScreen } from "@/screens/TagsScreen";
import { size, typography, useThemeColors } from "@/theme";

import type { TabParamList } from "./types";

const TAB_ICONS = { Phrases: "bookmark", Books: "library", Tags: "pricetags" } as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  function getTabOptions(name: keyof TabParamList): BottomTabNavigationOptions {
    return {
      title: t(`common.screenNames.${name}`),
      tabBarAccessibilityLabel: t(`common.screenNames.${name}`),
      headerShown: false,
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: colors.textTertiary,
      tabBarLabelStyle: { ...typography.chip, fontWeight: "400" },
      tabBarStyle: { height: size.tabBar + insets.bottom, elevation: 0 },
      tabBarIcon: ({ focused }) =>
        focused ? (
          <Icon name={TAB_ICONS[name]} color="primary" />
        ) : (
          <Icon name={`${TAB_ICONS[name]}-outline`} color="textTertiary" />
        ),
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Phrases" component={PhrasesScreen} />
      <Tab.Screen name="Books" component={BooksScreen} />
      <Tab.Screen name="Tags" component={TagsScreen} />
    </Tab.Navigator>
  );
}
