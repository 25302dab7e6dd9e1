import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions
} from "@react-navigation/bottom-tabs";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "../components/ui/Icon";
import { AssistantScreen } from "../features/assistant/AssistantScreen";
import { InboxScreen } from "../features/inbox/InboxScreen";
import { MyDayScreen } from "../features/myDay/MyDayScreen";
import {
  MAX_BADGE_COUNT,
  useUnreadConversationCount
} from "../features/notifications/useUnreadConversationCount";
import { PipelineScreen } from "../features/pipeline/PipelineScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { useTheme } from "../styles/useTheme";
import type { TabParams } from "./routes";

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadConversationCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: {
          fontSize: 11,
          fontWeight: "600",
          // Overlaps the item's padding, so that "Assistente" fits a 320 dp screen.
          minWidth: 62
        },
        tabBarBadgeStyle: {
          color: colors.onAccent,
          fontSize: 11,
          fontWeight: "700"
        },
        tabBarAllowFontScaling: false
      }}
    >
      <Tab.Screen
        name="MyDay"
        component={MyDayScreen}
        options={buildTabOptions(t("myDay.title"), "sun")}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={buildInboxOptions(t, unreadCount)}
      />
      <Tab.Screen
        name="Pipeline"
        component={PipelineScreen}
        options={buildTabOptions(t("pipeline.title"), "square-kanban")}
      />
      <Tab.Screen
        name="Search"
        component={SearchScreen}
        options={buildTabOptions(t("search.title"), "search")}
      />
      <Tab.Screen
        name="Assistant"
        component={AssistantScreen}
        options={buildTabOptions(t("assistant.title"), "sparkles")}
      />
    </Tab.Navigator>
  );
}

function buildInboxOptions(
  t: TFunction,
  count: number
): BottomTabNavigationOptions {
  const options = buildTabOptions(t("inbox.title"), "message-circle");
  if (count === 0) return options;
  return {
    ...options,
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: `${t("inbox.title")}, ${t("inbox.unreadCount", { count })}`
  };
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
