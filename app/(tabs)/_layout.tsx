import type { ReactElement } from "react";
import { Tabs } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FreezeWhenHidden } from "@/components/app/freeze-when-hidden";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: "index", name: "home", icon: "home" },
  { route: "lessons", name: "lessons", icon: "book" },
  { route: "commands", name: "commands", icon: "terminal" },
  { route: "analytics", name: "analytics", icon: "stats-chart" },
  { route: "settings", name: "settings", icon: "settings" },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={({ children }) => <FreezeWhenHidden>{children}</FreezeWhenHidden>}
      screenOptions={{
        freezeOnBlur: true,
        headerShown: false,
        tabBarInactiveTintColor: palette["muted-foreground"],
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        // The label may use its tab's padding, which "Commands" needs at 320 wide.
        tabBarLabelStyle: {
          fontSize: 10,
          lineHeight: 14,
          fontWeight: "600",
          maxWidth: "120%",
        },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={22}
                tone={focused ? "primary" : "muted-foreground"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
