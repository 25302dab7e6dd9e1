import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/ui/Icon";
import { InboxScreen } from "../features/inbox/InboxScreen";
import { useTheme } from "../styles/useTheme";
import type { TabParams } from "./routes";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontSize: 11,
          fontWeight: "600",
          marginHorizontal: -4
        },
        tabBarAllowFontScaling: false
      }}
    >
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={buildTabOptions(t("inbox.title"), "message-circle")}
      />
    </Tab.Navigator>
  );
}

function buildTabOptions(
  title: string,
  icon: IconName
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={icon}
        size={22}
        color={focused ? "accent" : "textSecondary"}
      />
    )
  };
}
