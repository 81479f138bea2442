import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/ui/Icon";
import { useColors } from "@/ui/theme";

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: "index", titleKey: "tabs.stations", icon: "water" },
  { route: "favourites", titleKey: "tabs.favourites", icon: "star" },
  { route: "map", titleKey: "tabs.map", icon: "map" },
  { route: "catches", titleKey: "tabs.catches", icon: "fish" },
  { route: "settings", titleKey: "tabs.settings", icon: "settings" },
] as const;

export default function TabLayout(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: "600" },
        tabBarAllowFontScaling: false,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.cardBackground,
        },
      }}
    >
      {TABS.map(({ route, titleKey, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={25}
                color={focused ? "primary" : "textMuted"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
